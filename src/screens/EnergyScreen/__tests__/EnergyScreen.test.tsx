import { randomUUID } from 'node:crypto';

import { createUser, setEnergy } from '@test/factories';
import { press } from '@test/interactions';
import { dropResponses, failRequests } from '@test/platform/network';
import { createDevice, renderApp } from '@test/renderApp';
import { screen, waitFor } from '@testing-library/react-native';

const AD = /^Watch ad/;
const COFFEE = /^Buy coffee/;

async function openEnergy({ balance = 0, ...deviceSettings } = {}) {
  const user = await createUser();
  await setEnergy(user, balance);
  const app = await renderApp({ user, device: createDevice(deviceSettings) });
  await press(/^Energy \d+ of/);
  await screen.findByRole('button', { name: AD });
  return { user, ...app };
}

const getBalance = async (user) => (await user.client.get('/energy')).data.balance;

it.each([
  [AD, 'Energy 1 of 3'],
  [COFFEE, 'Energy 5 of 20'],
])('%s leads to %s', async (offer, expectedMeter) => {
  await openEnergy();

  await press(offer);

  expect(await screen.findByLabelText(expectedMeter)).toBeOnTheScreen();
});

it.each([
  [{ adOutcome: 'dismissed' }, AD, /The ad closed early/],
  [{ adOutcome: 'error' }, AD, /The ad wouldn’t play/],
  [{ purchaseOutcome: 'cancelled' }, COFFEE, /Purchase cancelled/],
  [{ purchaseOutcome: 'error' }, COFFEE, /The store couldn’t finish/],
])('explains %o and adds nothing', async (deviceSettings, offer, expectedMessage) => {
  const { user } = await openEnergy(deviceSettings);

  await press(offer);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(await getBalance(user)).toBe(0);
});

it.each([
  [{ isAdProviderAvailable: false }, /^Watch ad.*Not available/],
  [{ isBillingAvailable: false }, /^Buy coffee.*Not available/],
  [{ balance: 20 }, /^Watch ad.*can’t hold any more/],
  [{ balance: 16 }, /^Buy coffee.*No room/],
])('disables an offer with its reason for %o', async (options, expectedName) => {
  await openEnergy(options);

  expect(screen.getByRole('button', { name: expectedName })).toBeDisabled();
});

it('disables the sixth ad of the day', async () => {
  const { user } = await openEnergy();

  await Promise.all(
    Array.from({ length: 5 }, () => user.client.post('/energy/ad', { rewardId: randomUUID() })),
  );

  expect(await screen.findByRole('button', { name: /all 5 for today/ })).toBeDisabled();
});

it.each([
  ['request', failRequests],
  ['response', dropResponses],
])('credits a purchase once after a lost %s and a restart', async (_description, breakRoute) => {
  const { user, restart, device } = await openEnergy();
  const restoreRoute = breakRoute('POST /energy/purchase');
  await press(COFFEE);
  await screen.findByText(/Your coffee is paid for and saved/);

  restoreRoute();
  await restart();

  await waitFor(() =>
    expect(device.keyValueStorage.getString(`v1/${user.id}/pendingEnergyCredits`)).toBe('[]'),
  );
  expect(await getBalance(user)).toBe(5);
});

it('credits a purchase that finished while the app was not running', async () => {
  const user = await createUser();
  const device = createDevice();
  await device.billing.buy('coffee');

  await renderApp({ user, device });

  expect(await screen.findByRole('button', { name: /^Energy 8 of 20/ })).toBeOnTheScreen();
});

it('credits a purchase that met the cap once there is room', async () => {
  const { user, device } = await openEnergy({ balance: 15 });
  device.billing.buy = () => setEnergy(user, 18).then(() => `fake-${randomUUID()}`);
  await press(COFFEE);
  await screen.findByText(/as soon as there’s room/);

  await setEnergy(user, 14);

  expect(await screen.findByLabelText('Energy 19 of 20')).toBeOnTheScreen();
});
