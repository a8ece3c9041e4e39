import {
  COMPLAINT_TEXT,
  createComplaint,
  createCouple,
  createJudgedCase,
  createUser,
  setEnergy,
} from '@test/factories';
import { press } from '@test/interactions';
import { failRequests, requestLog } from '@test/platform/network';
import { renderApp } from '@test/renderApp';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FlatList } from 'react-native';

async function openBoard(user) {
  await renderApp({ user });
  await press('Record board');
}

it('tallies each partner’s losses', async () => {
  const couple = await createCouple();
  for (const faultA of [70, 60, 20]) {
    await createJudgedCase(couple, { statement: `${COMPLAINT_TEXT} [fault=${faultA}]` });
  }

  await openBoard(couple.respondent);

  expect(await screen.findByLabelText('Jamie: 2 losses')).toBeOnTheScreen();
  expect(screen.getByLabelText('Riley: 1 loss')).toBeOnTheScreen();
});

it('keeps an old couple’s cases in the history', async () => {
  const couple = await createCouple();
  await createJudgedCase(couple, { statement: `${COMPLAINT_TEXT} [fault=50]` });
  await couple.respondent.client.delete('/links');

  await openBoard(couple.complainant);

  expect(
    await screen.findByRole('button', { name: 'The soaking pan, Today, Draw' }),
  ).toBeOnTheScreen();
});

it('loads the next page at the end of the list', async () => {
  const { complainant } = await createCouple();
  for (let index = 0; index < 21; index += 1) {
    await setEnergy(complainant, 1);
    const { id } = await createComplaint(complainant);
    await complainant.client.post(`/cases/${id}/withdraw`);
  }
  await openBoard(complainant);
  await screen.findByText('History');

  await waitFor(() => {
    fireEvent(screen.UNSAFE_getByType(FlatList), 'endReached');
    expect(screen.UNSAFE_getByType(FlatList).props.data).toHaveLength(21);
  });
});

it('shows the empty history after Retry', async () => {
  const restoreRequests = failRequests('GET /board');
  await renderApp({ user: await createUser() });
  // The socket's first message refetches everything, which would load the board without Retry.
  await waitFor(() => expect(requestLog).toContain('GET /notifications'));
  await press('Record board');
  await screen.findByRole('button', { name: 'Retry', disabled: false });

  restoreRequests();
  await press('Retry');

  expect(await screen.findByText('A spotless record')).toBeOnTheScreen();
});
