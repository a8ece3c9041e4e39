import { createCouple } from '@test/factories';
import { fillField, press } from '@test/interactions';
import { renderApp } from '@test/renderApp';
import { screen } from '@testing-library/react-native';

async function signIn({ email, password }) {
  await press('I already have an account');
  await fillField('Email', email);
  await fillField('Password', password);
  await press('Sign in');
}

test('signing in opens Home', async () => {
  const { complainant } = await createCouple();
  await renderApp();

  await signIn(complainant);

  expect(await screen.findByText('You & Riley')).toBeOnTheScreen();
});

test('the session survives a restart', async () => {
  const { complainant } = await createCouple();
  const { restart } = await renderApp();
  await signIn(complainant);
  await screen.findByText('You & Riley');

  await restart();

  expect(await screen.findByText('3/3')).toBeOnTheScreen();
});
