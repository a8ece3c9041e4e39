import { createClient, createUser } from '@test/factories';
import { fillField, press } from '@test/interactions';
import { renderApp } from '@test/renderApp';
import { screen, waitFor } from '@testing-library/react-native';

/** Returns the code that was mailed. */
async function requestCode() {
  const { email } = await createUser();
  await renderApp();
  await press('I already have an account');
  await fillField('Email', email);
  await press('Forgot password?');
  await press('Send code');
  return waitFor(async () => {
    const { data: messages } = await createClient().get('/dev/mail', { params: { email } });
    return /\d{6}/.exec(messages[0].body)[0];
  });
}

async function submitCode(code) {
  await fillField('6-digit code', code);
  await fillField('New password', 'another password');
  await press('Save and sign in');
}

it('signs in with the mailed code, typed with a space', async () => {
  const code = await requestCode();

  await submitCode(`${code.slice(0, 3)} ${code.slice(3)}`);

  expect(await screen.findByText('Open cases')).toBeOnTheScreen();
});

it('says that a wrong code is wrong', async () => {
  const code = await requestCode();

  await submitCode(code === '000000' ? '000001' : '000000');

  expect(await screen.findByText(/That code is wrong or has expired/)).toBeOnTheScreen();
});
