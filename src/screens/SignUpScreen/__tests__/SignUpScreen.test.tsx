import { randomUUID } from 'node:crypto';

import { createLinkCode, createUser } from '@test/factories';
import { fillField, press } from '@test/interactions';
import { failRequests } from '@test/platform/network';
import { renderApp } from '@test/renderApp';
import { screen } from '@testing-library/react-native';

async function signUp({ email = `${randomUUID()}@example.com`, password = 'test password' } = {}) {
  await press('Get started');
  await fillField('Birth year', '1995');
  await press('Continue');
  await fillField('Your name', 'Riley');
  await fillField('Email', email);
  await fillField('Password', password);
  await press('Create account');
}

it('opens a first-run Home', async () => {
  await renderApp();

  await signUp();

  expect(await screen.findByRole('button', { name: /^Link partner/ })).toBeOnTheScreen();
});

it('says that the email is taken, whatever its case and spacing', async () => {
  const { email } = await createUser();
  await renderApp();

  await signUp({ email: ` ${email.toUpperCase()} ` });

  expect(await screen.findByText(/already an account with this email/)).toBeOnTheScreen();
});

it('states the password limits beside a short password', async () => {
  await renderApp();

  await signUp({ password: 'short' });

  expect(await screen.findByText('Use 8 to 128 characters')).toBeOnTheScreen();
});

it('retries with the typed values once the server is reachable', async () => {
  await renderApp();
  const restoreRequests = failRequests('POST /auth/signup');
  await signUp();
  await screen.findByText(/We can’t reach Gavelpaw/);

  restoreRequests();
  await press('Retry');

  expect(await screen.findByText('Open cases')).toBeOnTheScreen();
});

it('opens an invite that arrived before a restart and the sign-up', async () => {
  const code = await createLinkCode(await createUser('Jamie'));
  const { restart } = await renderApp({ url: `gavelpaw://link?code=${code}` });
  await screen.findByText(/Your invite is waiting/);
  await restart();

  await signUp();

  expect(await screen.findByText('Jamie invited you')).toBeOnTheScreen();
});
