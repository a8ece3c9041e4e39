import {
  COMPLAINT_TEXT,
  createClient,
  createComplaint,
  createCouple,
  REPLY_TEXT,
} from '@test/factories';
import { fillField, press } from '@test/interactions';
import { setAppState } from '@test/platform/appState';
import { dropResponses, failRequests, setIsOffline } from '@test/platform/network';
import { renderApp } from '@test/renderApp';
import { screen } from '@testing-library/react-native';

async function openRespond() {
  const couple = await createCouple();
  const { id } = await createComplaint(couple.complainant, {
    statement: `${COMPLAINT_TEXT} [fault=70]`,
  });
  const app = await renderApp({ user: couple.respondent, url: `gavelpaw://cases/${id}` });
  await screen.findByText('Jamie brought a case');
  return { ...couple, ...app, id };
}

it('shows the title and not the complaint', async () => {
  await openRespond();

  expect(screen.getByRole('heading', { name: 'The soaking pan' })).toBeOnTheScreen();
  expect(screen.queryByText(/cooked all week/)).toBeNull();
});

it('leads from the reply to the verdict, with the viewer first', async () => {
  await openRespond();

  await fillField('Your side', REPLY_TEXT);
  await press('Send my reply');

  expect(
    await screen.findByLabelText('Share of the fault: Riley 30%, Jamie 70%'),
  ).toBeOnTheScreen();
});

it('says so when a reply that seemed to fail had arrived', async () => {
  const { id } = await openRespond();
  dropResponses(`POST /cases/${id}/reply`);
  failRequests(`GET /cases/${id}`);
  await fillField('Your side', REPLY_TEXT);
  setAppState('background');

  await press('Send my reply');
  await screen.findByRole('button', { name: 'Retry' });
  setAppState('active');

  expect(
    await screen.findByText('Your first send had already reached the judge'),
  ).toBeOnTheScreen();
});

it('closes the case on Let’s talk instead', async () => {
  await openRespond();

  await press('Let’s talk instead');
  await press('Yes, let’s talk');

  expect(await screen.findByText('You chose to talk instead')).toBeOnTheScreen();
});

it.each([
  [/Jamie withdrew this case/, (user, id) => user.client.post(`/cases/${id}/withdraw`)],
  [/You two are no longer linked/, (user) => user.client.delete('/links')],
  [
    /7 days to reply have run out/,
    (_user, id) => createClient().post(`/dev/cases/${id}/backdate`, { days: 8 }),
  ],
])('keeps the text on screen with the reason %s', async (reason, closeCase) => {
  const { complainant, id } = await openRespond();
  await fillField('Your side', REPLY_TEXT);

  await closeCase(complainant, id);

  expect(await screen.findByText(reason)).toBeOnTheScreen();
  expect(screen.getByLabelText('Your side')).toHaveDisplayValue(REPLY_TEXT);
});

it('opens the draft after an offline restart', async () => {
  const { restart } = await openRespond();
  await fillField('Your side', REPLY_TEXT);
  setIsOffline(true);

  await restart();
  await press(/Unsent reply/);

  expect(await screen.findByLabelText('Your side')).toHaveDisplayValue(REPLY_TEXT);
});
