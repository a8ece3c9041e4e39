import { COMPLAINT_TEXT, createClient, createCouple, createUser } from '@test/factories';
import { fillField, press } from '@test/interactions';
import { requestLog, setIsOffline } from '@test/platform/network';
import { createDevice, renderApp } from '@test/renderApp';
import { screen, waitFor } from '@testing-library/react-native';

const findHome = () => screen.findByRole('button', { name: /^Energy 3 of 3/ });
const revokeSession = (user) =>
  createClient().post('/auth/logout', { refreshToken: user.tokens.refreshToken });

it('refreshes once when every first request gets a 401', async () => {
  const user = await createUser();

  await renderApp({ user: { ...user, tokens: { ...user.tokens, accessToken: 'expired' } } });
  await findHome();

  expect(requestLog.filter((route) => route === 'POST /auth/refresh')).toHaveLength(1);
});

it('returns to Welcome with the reason when the session is revoked', async () => {
  const user = await createUser();
  await renderApp({ user });
  await findHome();

  await revokeSession(user);

  expect(await screen.findByText(/You’ve been signed out/)).toBeOnTheScreen();
});

it('keeps a draft through a revoked session and the next sign-in', async () => {
  const { complainant: user } = await createCouple();
  await renderApp({ user });
  await press('File complaint');
  await fillField('Your side', COMPLAINT_TEXT);

  await revokeSession(user);
  await press('I already have an account');
  await fillField('Email', user.email);
  await fillField('Password', user.password);
  await press('Sign in');
  await press(/Unsent complaint/);

  expect(await screen.findByLabelText('Your side')).toHaveDisplayValue(COMPLAINT_TEXT);
});

it('does not show one account’s draft to another', async () => {
  const { complainant, respondent } = await createCouple();
  const { device } = await renderApp({ user: complainant });
  await press('File complaint');
  await fillField('Your side', COMPLAINT_TEXT);

  await renderApp({ user: respondent, device });
  await press('File complaint');

  expect(await screen.findByLabelText('Your side')).toHaveDisplayValue('');
});

it('stays signed in on a cold start without a network', async () => {
  const { complainant: user } = await createCouple();
  const { restart } = await renderApp({ user });
  await screen.findByText('You & Riley');

  setIsOffline(true);
  await restart();

  expect(await screen.findByText('You & Riley')).toBeOnTheScreen();
});

it('starts signed out after a reinstall that left tokens in the keychain', async () => {
  const { device } = await renderApp({ user: await createUser() });
  const reinstalledDevice = Object.assign(createDevice(), { secureStorage: device.secureStorage });

  await renderApp({ device: reinstalledDevice });

  expect(await screen.findByRole('button', { name: 'Get started' })).toBeOnTheScreen();
});

it('sends the device’s time zone when the profile has another', async () => {
  const user = await createUser();
  await user.client.patch('/me', { timeZone: 'Pacific/Auckland' });

  await renderApp({ user });

  await waitFor(async () =>
    expect((await user.client.get('/me')).data.timeZone).not.toBe('Pacific/Auckland'),
  );
});
