import { fillField, press } from '@test/interactions';
import { requestLog } from '@test/platform/network';
import { renderApp } from '@test/renderApp';
import { screen } from '@testing-library/react-native';

const getBirthYear = (age) => String(new Date().getFullYear() - age);

async function submitBirthYear(text) {
  await renderApp();
  await press('Get started');
  await fillField('Birth year', text);
  await press('Continue');
}

it('refuses age 13 without contacting the server', async () => {
  await submitBirthYear(getBirthYear(13));

  expect(await screen.findByText(/You need to be 14 or older/)).toBeOnTheScreen();
  expect(requestLog).toEqual([]);
});

it('refuses someone who turns 14 later this year', async () => {
  await submitBirthYear(getBirthYear(14));

  await press('Not yet');

  expect(await screen.findByText(/You need to be 14 or older/)).toBeOnTheScreen();
});

it('accepts someone who has turned 14 this year', async () => {
  await submitBirthYear(getBirthYear(14));

  await press('Yes, I have');

  expect(await screen.findByLabelText('Your name')).toBeOnTheScreen();
});

it('accepts full-width digits and spaces', async () => {
  await submitBirthYear(' １９９５ ');

  expect(await screen.findByLabelText('Your name')).toBeOnTheScreen();
});

it.each(['95', getBirthYear(-1), '1800'])('asks again for the year %s', async (text) => {
  await submitBirthYear(text);

  expect(await screen.findByText(/Enter the year you were born/)).toBeOnTheScreen();
});
