import { COMPLAINT_TEXT, createCouple, createJudgedCase, REPLY_TEXT } from '@test/factories';
import { press } from '@test/interactions';
import { renderApp } from '@test/renderApp';
import { screen, waitFor } from '@testing-library/react-native';

async function openNewVerdict(fields = {}) {
  const couple = await createCouple();
  const { id } = await createJudgedCase(couple, fields);
  await renderApp({ user: couple.complainant });
  await press(/New verdict$/);
  await screen.findByRole('button', { name: 'Report this verdict' });
  return { ...couple, id };
}

it('counts up to the final figures', async () => {
  await openNewVerdict({ statement: `${COMPLAINT_TEXT} [fault=65]` });

  expect(await screen.findByText('65%')).toBeOnTheScreen();
  expect(screen.getByText('35%')).toBeOnTheScreen();
});

it('shows the partner’s statement on request', async () => {
  await openNewVerdict();

  await press('What Riley said');

  expect(screen.getByText(REPLY_TEXT)).toBeOnTheScreen();
});

it('clears the mark on Home once read', async () => {
  await openNewVerdict();

  await press('Back');

  expect(await screen.findByText('All quiet in court')).toBeOnTheScreen();
});

it('shows the partner’s readiness live', async () => {
  const { respondent, id } = await openNewVerdict();

  await respondent.client.post(`/cases/${id}/reconcile`);

  expect(await screen.findByText('Riley is ready')).toBeOnTheScreen();
});

it('celebrates when both are ready', async () => {
  const { respondent, id } = await openNewVerdict();
  await respondent.client.post(`/cases/${id}/reconcile`);

  await press('I’m ready to make up');

  expect(await screen.findByText('You made up!')).toBeOnTheScreen();
});

it('shows no ratio, statements or share button when unscored', async () => {
  await openNewVerdict({ statement: `${COMPLAINT_TEXT} [unscored]` });

  expect(screen.getByText('No score for this one')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/Share of the fault|What Riley said|Share verdict/)).toBeNull();
});

it('reports the verdict', async () => {
  await openNewVerdict();

  await press('Report this verdict');
  await press('It’s hurtful or offensive', 'radio');
  await press('Send report');

  expect(await screen.findByRole('button', { name: 'Reported' })).toBeDisabled();
});

it('removes the case from the viewer’s history', async () => {
  const { complainant } = await openNewVerdict();

  await press('Remove from my history');
  await press('Remove');

  await waitFor(async () =>
    expect((await complainant.client.get('/cases')).data.items).toEqual([]),
  );
});

it('anonymises a partner who deletes their account', async () => {
  const { respondent } = await openNewVerdict();

  await respondent.client.delete('/me');

  expect(await screen.findByRole('heading', { name: 'Former partner' })).toBeOnTheScreen();
  expect(screen.queryByText(/Riley/)).toBeNull();
});
