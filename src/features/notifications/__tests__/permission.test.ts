import { createCouple, createUser, linkUsers } from '@test/factories';
import { setAppState } from '@test/platform/appState';
import { createDevice, renderApp } from '@test/renderApp';
import { screen, waitFor } from '@testing-library/react-native';

const DENIED_NOTICE = 'Notifications are off. Check Home for new cases.';

test('asks for permission when a partner links, and not before', async () => {
  const [user, partner] = await Promise.all([createUser('Jamie'), createUser('Riley')]);
  const { device } = await renderApp({ user });
  await screen.findByText('Not linked yet');
  expect(device.notificationPresenter.permissionPromptCount).toBe(0);

  await linkUsers(user, partner);

  await waitFor(() => expect(device.notificationPresenter.permissionPromptCount).toBe(1));
});

test('a refusal shows the banner on Home', async () => {
  const { complainant } = await createCouple();
  const device = createDevice({ permissionPromptOutcome: 'denied' });

  await renderApp({ user: complainant, device });

  expect(await screen.findByText(DENIED_NOTICE)).toBeOnTheScreen();
});

test('the banner goes once permission is granted in the system settings', async () => {
  const device = createDevice({ notificationPermission: 'denied' });
  await renderApp({ user: await createUser(), device });
  await screen.findByText(DENIED_NOTICE);

  setAppState('background');
  device.configure({ notificationPermission: 'granted' });
  setAppState('active');

  await waitFor(() => expect(screen.queryByText(DENIED_NOTICE)).not.toBeOnTheScreen());
});
