import { createClient, createUser } from '@test/factories';
import { fillField, press } from '@test/interactions';
import { renderApp } from '@test/renderApp';
import { screen } from '@testing-library/react-native';

const NEW_PASSWORD = 'a different password';

let user;
let restart;

async function submitPasswords(currentPassword, newPassword) {
  await fillField('Current password', currentPassword);
  await fillField('New password', newPassword);
  await press('Save password');
}

beforeEach(async () => {
  user = await createUser();
  ({ restart } = await renderApp({ user }));
  await press('Settings');
  await press('Change password');
});

test('the new password signs in', async () => {
  await submitPasswords(user.password, NEW_PASSWORD);

  await screen.findByText('Password changed');
  const login = createClient().post('/auth/login', { email: user.email, password: NEW_PASSWORD });
  await expect(login).resolves.toMatchObject({ status: 200 });
});

test('this phone keeps a working session', async () => {
  await submitPasswords(user.password, NEW_PASSWORD);
  await screen.findByText('Password changed');

  await restart();

  expect(await screen.findByText('3/3')).toBeOnTheScreen();
});

test('a wrong current password is explained', async () => {
  await submitPasswords('not my password', NEW_PASSWORD);

  expect(await screen.findByText('That isn’t your current password.')).toBeOnTheScreen();
});
