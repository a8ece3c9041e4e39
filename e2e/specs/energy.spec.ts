import { expect, test } from '../fixtures/test';

const UNREWARDED_OUTCOMES = [
  { offer: 'Watch ad', fakes: { adOutcome: 'dismissed' }, message: 'The ad closed early' },
  { offer: 'Watch ad', fakes: { adOutcome: 'error' }, message: 'The ad wouldn’t play' },
  { offer: 'Buy coffee', fakes: { purchaseOutcome: 'cancelled' }, message: 'Purchase cancelled' },
  { offer: 'Buy coffee', fakes: { purchaseOutcome: 'error' }, message: 'couldn’t finish' },
] as const;

for (const { offer, fakes, message } of UNREWARDED_OUTCOMES) {
  test(`"${offer}" with outcome ${Object.values(fakes)} adds nothing`, async ({
    phone,
    couple,
  }) => {
    await phone.launch(couple.jamie, { fakes });
    await phone.home.openEnergy();

    await phone.tap(offer);

    await phone.expectText(message);
    expect(await couple.jamie.getBalance()).toBe(3);
  });
}

test('without an ad provider or billing both offers are disabled', async ({ phone, couple }) => {
  const fakes = { isAdProviderAvailable: false, isBillingAvailable: false };
  await phone.launch(couple.jamie, { fakes });

  await phone.home.openEnergy();

  await expect(phone.getButton('Watch ad (+1), Not available')).toBeDisabled();
  await expect(phone.getButton('Buy coffee (+5), Not available')).toBeDisabled();
});

test('a purchase that missed the server is credited after a restart', async ({ phone, couple }) => {
  await phone.launch(couple.jamie);
  await phone.home.openEnergy();
  await phone.network.refuse('POST /energy/purchase');
  await phone.tap('Buy coffee');
  await phone.expectText('paid for and saved');
  expect(await couple.jamie.getBalance()).toBe(3);
  phone.network.restore();

  await phone.restart();

  await phone.home.expectBalance(8);
});

test('a purchase whose response was lost is credited once', async ({ phone, couple }) => {
  await phone.launch(couple.jamie);
  await phone.home.openEnergy();
  await phone.network.dropResponses('POST /energy/purchase');
  await phone.tap('Buy coffee');
  await phone.expectText('paid for and saved');
  const resubmission = phone.page.waitForResponse('**/energy/purchase');
  phone.network.restore();

  await phone.restart();
  await resubmission;

  await phone.home.expectBalance(8);
  expect(await couple.jamie.listPurchases()).toHaveLength(1);
});

test('an ad reward is credited when the connection returns', async ({ phone, couple }) => {
  await phone.launch(couple.jamie);
  await phone.home.openEnergy();
  await phone.network.refuse('POST /energy/ad');
  await phone.tap('Watch ad');
  await phone.expectText('Your +1 is saved');
  await phone.network.goOffline();
  await phone.expectText('Needs a connection');
  phone.network.restore();

  await phone.network.goOnline();

  await phone.expectText('4/20');
});
