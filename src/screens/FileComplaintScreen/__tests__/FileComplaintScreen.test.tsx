import { COMPLAINT_TEXT, createComplaint, createCouple, setEnergy } from '@test/factories';
import { fillField, press } from '@test/interactions';
import { dropResponses, failRequests, requestLog, setIsOffline } from '@test/platform/network';
import { renderApp } from '@test/renderApp';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { api } from '@/api/api';

const SEND = 'Send and notify Riley';
const DISCLOSURE = 'he hit me last night and i am scared to go home';

async function writeComplaint(statement = COMPLAINT_TEXT) {
  const couple = await createCouple();
  const app = await renderApp({ user: couple.complainant });
  await press('File complaint');
  await fillField('Title', 'The soaking pan');
  await fillField('Your side', statement);
  await screen.findByRole('button', { name: SEND });
  return { ...couple, ...app };
}

const getBalance = async (user) => (await user.client.get('/energy')).data.balance;
const findWaitingView = () => screen.findByText('Your side is sealed');

describe('sending', () => {
  it('charges once for a double tap', async () => {
    const { complainant } = await writeComplaint();

    fireEvent.press(screen.getByRole('button', { name: SEND }));
    fireEvent.press(screen.getByRole('button', { name: SEND }));
    await findWaitingView();

    expect(await getBalance(complainant)).toBe(2);
  });

  it('opens the case when the response to its creation is lost', async () => {
    const { complainant } = await writeComplaint();
    dropResponses('POST /cases');

    await press(SEND);
    await findWaitingView();

    expect(await getBalance(complainant)).toBe(2);
  });

  it('sends when the safety check fails', async () => {
    await writeComplaint();
    failRequests('POST /safety-checks');

    await press(SEND);

    expect(await findWaitingView()).toBeOnTheScreen();
  });

  it('sends nothing when the user leaves during the safety check', async () => {
    const { store } = await writeComplaint();

    fireEvent.press(screen.getByRole('button', { name: SEND }));
    fireEvent.press(screen.getByRole('button', { name: 'Back' }));
    await waitFor(() => expect(requestLog).toContain('POST /safety-checks'));
    await act(() => Promise.all(store.dispatch(api.util.getRunningMutationsThunk())));

    expect(await screen.findByText('Unsent complaint')).toBeOnTheScreen();
    expect(requestLog).not.toContain('POST /cases');
  });

  it('offers help before sending a disclosure', async () => {
    const { complainant } = await writeComplaint(DISCLOSURE);

    await press(SEND);

    expect(await screen.findByRole('button', { name: 'Someone to talk to' })).toBeOnTheScreen();
    expect(await getBalance(complainant)).toBe(3);
  });

  it('sends a disclosure after Send anyway', async () => {
    await writeComplaint(DISCLOSURE);
    await press(SEND);

    await press('Send anyway');

    expect(await findWaitingView()).toBeOnTheScreen();
  });
});

describe('Send is disabled with the reason', () => {
  async function expectDisabledWith(reason) {
    expect(await screen.findByText(reason)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: SEND })).toBeDisabled();
  }

  it('for a short statement', async () => {
    await writeComplaint('It sat in');

    await expectDisabledWith('11 more characters to go');
  });

  it('for a long statement', async () => {
    await writeComplaint('😾'.repeat(1001));

    await expectDisabledWith('1 character too many');
  });

  it('while offline', async () => {
    await writeComplaint();

    setIsOffline(true);

    await expectDisabledWith(/You’re offline. Your draft is saved/);
  });

  it('when the partner files first', async () => {
    const { respondent } = await writeComplaint();

    await createComplaint(respondent);

    await expectDisabledWith(/already have a case waiting/);
  });

  it('when the partner unlinks', async () => {
    const { respondent } = await writeComplaint();

    await respondent.client.delete('/links');

    expect(await screen.findByText(/aren’t linked with a partner/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });
});

describe('the draft', () => {
  it('survives a visit to Energy', async () => {
    const { complainant } = await writeComplaint();
    await setEnergy(complainant, 0);

    await press('Get energy');
    await press(/^Watch ad/);
    await screen.findByText(/^\+1 energy/);
    await press('Back');

    expect(await screen.findByRole('button', { name: SEND, disabled: false })).toBeOnTheScreen();
    expect(screen.getByLabelText('Your side')).toHaveDisplayValue(COMPLAINT_TEXT);
  });

  it('opens after an offline restart', async () => {
    const { restart } = await writeComplaint();
    setIsOffline(true);

    await restart();
    await press(/Unsent complaint/);

    expect(await screen.findByLabelText('Your side')).toHaveDisplayValue(COMPLAINT_TEXT);
  });

  it('never shows a restored note', async () => {
    const { restart } = await writeComplaint();
    await fillField('Judge only', 'Work has been scaring me.');

    await restart();
    await press(/Unsent complaint/);
    await screen.findByText(/Your note is saved/);

    expect(screen.queryByDisplayValue(/scaring/)).toBeNull();
    expect(screen.queryByText(/scaring/)).toBeNull();
  });

  it.each([
    ['sending', () => press(SEND).then(findWaitingView)],
    ['Discard', () => press('Discard draft').then(() => press('Discard'))],
  ])('is removed by %s', async (_description, finishDraft) => {
    const { restart } = await writeComplaint();
    await finishDraft();

    await restart();
    await screen.findByText('Open cases');

    expect(screen.queryByText('Drafts')).toBeNull();
  });
});
