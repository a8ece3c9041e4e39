import { COMPLAINT_TEXT, createUser, REPLY_TEXT, setEnergy } from '@test/factories';
import { fillField, press } from '@test/interactions';
import { dropResponses, failRequests, setIsOffline } from '@test/platform/network';
import { renderApp } from '@test/renderApp';
import { screen } from '@testing-library/react-native';

const CONTINUE = 'I’m Sam, let me write';
const DISCLOSURE = 'he hit me last night and i am scared to go home';

async function writeTurnA(statement = COMPLAINT_TEXT) {
  const user = await createUser('Jamie');
  const app = await renderApp({ user });
  await screen.findByText('Not linked yet');
  await press('One-phone trial');
  await fillField('Their name', 'Sam');
  await fillField('Title', 'The soaking pan');
  await fillField('Your side', statement);
  return { user, ...app };
}

async function reachHandover() {
  const context = await writeTurnA();
  await press('Seal my side');
  await screen.findByRole('button', { name: CONTINUE });
  return context;
}

async function writeTurnB(statement = REPLY_TEXT) {
  const context = await reachHandover();
  await press(CONTINUE);
  await fillField('Your side', statement);
  return context;
}

function expectTurnAHidden() {
  expect(screen.queryByDisplayValue(COMPLAINT_TEXT, { includeHiddenElements: true })).toBeNull();
  expect(screen.queryByText(COMPLAINT_TEXT, { includeHiddenElements: true })).toBeNull();
}

it('judges two turns without a partner link', async () => {
  await writeTurnB();

  await press('Ask Judge Miso');

  expect(
    await screen.findByLabelText(/^Share of the fault: Jamie \d+%, Sam \d+%/),
  ).toBeOnTheScreen();
});

it('hides Turn A at the handover', async () => {
  await reachHandover();

  expectTurnAHidden();
});

it('resumes at the handover after going back from Turn B', async () => {
  await reachHandover();
  await press(CONTINUE);

  await press('Back');
  await press(/Unfinished one-phone trial/);
  await screen.findByRole('button', { name: CONTINUE });

  expectTurnAHidden();
});

async function restartDuringTurnB() {
  const { restart } = await writeTurnB();
  await restart();
  await press('One-phone trial');
  await press(CONTINUE);
  await screen.findByText(/Your side is saved/);
}

it('never shows Turn B’s restored statement', async () => {
  await restartDuringTurnB();

  expect(screen.queryByDisplayValue(REPLY_TEXT)).toBeNull();
});

it('sends Turn B’s restored statement', async () => {
  await restartDuringTurnB();

  await press('Ask Judge Miso');
  await press('What Sam said');

  expect(screen.getByText(REPLY_TEXT)).toBeOnTheScreen();
});

it('charges once when Turn B is edited and resent after a lost response', async () => {
  const { user } = await writeTurnB();
  failRequests('GET /cases');
  const restoreResponses = dropResponses('POST /cases');
  await press('Ask Judge Miso');
  await screen.findByRole('button', { name: 'Retry' });
  restoreResponses();

  await fillField('Your side', `${REPLY_TEXT} And another thing.`);
  await press('Ask Judge Miso');
  await screen.findByLabelText(/^Share of the fault/);

  expect((await user.client.get('/energy')).data.balance).toBe(2);
});

it('replaces the form, not Help, when the case arrives behind Help', async () => {
  await writeTurnB();

  await press('Ask Judge Miso');
  await press('Help');
  await screen.findByLabelText(/^Share of the fault/, { includeHiddenElements: true });

  expect(screen.queryByDisplayValue(REPLY_TEXT, { includeHiddenElements: true })).toBeNull();
});

it('keeps Turn A when Turn B is discarded from the offer of help', async () => {
  await writeTurnB(DISCLOSURE);
  await press('Ask Judge Miso');

  await press('Discard what I wrote');
  await press(CONTINUE);

  expect(await screen.findByLabelText('Your side')).toHaveDisplayValue('');
  expect(screen.getByText('The soaking pan')).toBeOnTheScreen();
});

it('tells the second writer about the AI model and the account', async () => {
  await reachHandover();

  await press(CONTINUE);

  expect(await screen.findByText('An AI model reads what you write')).toBeOnTheScreen();
  expect(screen.getByText('The case is kept in Jamie’s account.')).toBeOnTheScreen();
});

it('discards both turns on Cancel trial', async () => {
  await reachHandover();

  await press('Cancel trial');
  await press('Delete and leave');
  await press('One-phone trial');

  expect(await screen.findByLabelText('Your side')).toHaveDisplayValue('');
});

it('finishes Turn A offline', async () => {
  await writeTurnA();
  setIsOffline(true);

  await press('Seal my side');

  expect(await screen.findByRole('button', { name: CONTINUE })).toBeOnTheScreen();
});

it('offers help at the end of Turn A, before the handover', async () => {
  await writeTurnA(DISCLOSURE);

  await press('Seal my side');

  expect(await screen.findByRole('button', { name: 'Someone to talk to' })).toBeOnTheScreen();
});

it('checks energy before anyone writes', async () => {
  const user = await createUser();
  await setEnergy(user, 0);
  await renderApp({ user });

  await press('One-phone trial');

  expect(await screen.findByRole('button', { name: 'Get energy' })).toBeOnTheScreen();
  expect(screen.queryByLabelText('Your side')).toBeNull();
});
