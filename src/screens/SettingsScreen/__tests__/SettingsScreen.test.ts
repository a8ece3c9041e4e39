import { COMPLAINT_TEXT, createCouple, createJudgedCase } from '@test/factories';
import { fillField, press, pressInDialog } from '@test/interactions';
import { failRequests, setIsOffline } from '@test/platform/network';
import { renderApp } from '@test/renderApp';
import { screen, waitFor } from '@testing-library/react-native';

const NETWORK_ERROR = /We can’t reach Gavelpaw/;

let couple;
let user;

const getProfile = async () => (await user.client.get('/me')).data;
const findWelcomeScreen = () => screen.findByRole('button', { name: 'Get started' });

async function openSettings() {
  const app = await renderApp({ user });
  await press('Settings');
  await screen.findByText(user.email);
  return app;
}

async function openSettingsWithDraft() {
  const app = await renderApp({ user });
  await screen.findByText('You & Riley');
  await press(/^File complaint/);
  await fillField('Your side', COMPLAINT_TEXT);
  await press('Back');
  await press('Settings');
  return app;
}

beforeEach(async () => {
  couple = await createCouple();
  user = couple.complainant;
});

test('unlinking ends the link and offers a new one', async () => {
  await openSettings();

  await press('Unlink');
  pressInDialog('Unlink');

  expect(await screen.findByRole('button', { name: /^Link partner/ })).toBeOnTheScreen();
  expect((await getProfile()).partner).toBeNull();
});

test('a failed unlink keeps the dialog open with the reason', async () => {
  await openSettings();
  failRequests('DELETE /links');

  await press('Unlink');
  pressInDialog('Unlink');

  expect(await screen.findByText(NETWORK_ERROR)).toBeOnTheScreen();
  expect(screen.getByText('Unlink from Riley?')).toBeOnTheScreen();
});

test('the notifications switch is saved to the account', async () => {
  await openSettings();

  await press('Notifications', 'switch');

  await waitFor(async () => expect((await getProfile()).pushEnabled).toBe(false));
  await screen.findByRole('switch', { name: 'Notifications', checked: false });
});

test('the notifications switch returns to its position when saving fails', async () => {
  await openSettings();
  failRequests('PATCH /me');

  await press('Notifications', 'switch');

  await screen.findByText(NETWORK_ERROR);
  await screen.findByRole('switch', { name: 'Notifications', checked: true });
});

test('the export holds the user’s statement and no private note', async () => {
  await createJudgedCase(couple, { privateNote: 'I am jealous of her friend' });
  const { device } = await openSettings();

  await press('Export my data');

  await waitFor(() => expect(device.shareSheet.sharedItems).toHaveLength(1));
  const [{ fileName, contents }] = device.shareSheet.sharedItems;
  expect(fileName).toBe('gavelpaw-data.json');
  expect(contents).toContain(COMPLAINT_TEXT);
  expect(contents).not.toContain('jealous');
});

test('a failed export can be retried', async () => {
  const { device } = await openSettings();
  const restoreRequests = failRequests('GET /me/export');
  await press('Export my data');
  await screen.findByText(NETWORK_ERROR);
  restoreRequests();

  await press('Retry');

  await waitFor(() => expect(device.shareSheet.sharedItems).toHaveLength(1));
});

test('signing out works offline and lasts through a restart', async () => {
  const { restart } = await openSettings();
  setIsOffline(true);

  await press('Sign out');
  pressInDialog('Sign out');
  await findWelcomeScreen();
  await restart();

  expect(await findWelcomeScreen()).toBeOnTheScreen();
});

test('signing out warns about an unsent draft', async () => {
  await openSettingsWithDraft();

  await press('Sign out');

  expect(screen.getByText(/You have an unsent draft on this phone/)).toBeOnTheScreen();
});

test.each([
  ['Sign out', 'Sign out'],
  ['Delete account', 'Delete for good'],
])('%s leaves no draft or profile on the phone', async (rowLabel, confirmLabel) => {
  const { device } = await openSettingsWithDraft();

  await press(rowLabel);
  pressInDialog(confirmLabel);

  await findWelcomeScreen();
  const storedText = [...device.keyValueStorage.entries.values()].join();
  expect(storedText).not.toContain(COMPLAINT_TEXT);
  expect(storedText).not.toContain(user.email);
});

test('deleting the account while offline keeps the drafts', async () => {
  const { device } = await openSettingsWithDraft();
  setIsOffline(true);

  await press('Delete account');
  pressInDialog('Delete for good');

  await screen.findByText(NETWORK_ERROR);
  expect([...device.keyValueStorage.entries.values()].join()).toContain(COMPLAINT_TEXT);
});

test('deleting the account removes it from the server', async () => {
  await openSettings();

  await press('Delete account');
  pressInDialog('Delete for good');

  await findWelcomeScreen();
  await expect(getProfile()).rejects.toMatchObject({ status: 401 });
});

test('Help stays reachable when the profile fails to load', async () => {
  failRequests('GET /me');
  await renderApp({ user });

  await press('Settings');

  expect(await screen.findByText(NETWORK_ERROR)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Someone to talk to' })).toBeOnTheScreen();
});
