import type { FakeSettingValues } from '../../dev/fakes/FakeSettings';
import { createAccount } from '../fixtures/factories';
import type { Phone } from '../fixtures/Phone';
import { createQueryScenes } from './arrangements';
import type { Arrange, SceneGroup } from './types';

interface EnergyState {
  balance: number;
  watchedAdCount?: number;
  fakes?: Partial<FakeSettingValues>;
}

async function openEnergy(phone: Phone, { balance, watchedAdCount = 2, fakes }: EnergyState) {
  const account = await createAccount();
  await account.claimAdRewards(watchedAdCount);
  await account.setBalance(balance);
  await phone.launch(account, { fakes });
  await phone.home.openEnergy();
  return account;
}

function tapOffer(offer: string, expectedText: string, fakes?: EnergyState['fakes']): Arrange {
  return async (phone) => {
    await openEnergy(phone, { balance: 0, fakes });
    await phone.tap(offer);
    await phone.expectText(expectedText);
  };
}

function tapOfferWithoutServer(offer: string, expectedText: string): Arrange {
  return async (phone, content) => {
    await phone.network.refuse('POST /energy/*');
    await tapOffer(offer, expectedText)(phone, content);
  };
}

export const energyScenes: SceneGroup = {
  id: 'energy',
  title: 'Energy',
  scenes: [
    { id: 'empty', description: 'Empty', arrange: (phone) => openEnergy(phone, { balance: 0 }) },
    {
      id: 'no-ads-left',
      description: 'Rested, with no ads left today',
      arrange: (phone) => openEnergy(phone, { balance: 3, watchedAdCount: 5 }),
    },
    {
      id: 'full',
      description: 'At the limit of 20',
      arrange: (phone) => openEnergy(phone, { balance: 20 }),
    },
    {
      id: 'unavailable',
      description: 'A build without ads or billing',
      arrange: (phone) =>
        openEnergy(phone, {
          balance: 2,
          fakes: { isAdProviderAvailable: false, isBillingAvailable: false },
        }),
    },
    { id: 'ad-credited', description: 'Ad watched', arrange: tapOffer('Watch ad', '+1 energy') },
    {
      id: 'ad-dismissed',
      description: 'Ad closed early',
      arrange: tapOffer('Watch ad', 'The ad closed early', { adOutcome: 'dismissed' }),
    },
    {
      id: 'ad-failed',
      description: 'Ad failed',
      arrange: tapOffer('Watch ad', 'The ad wouldn’t play', { adOutcome: 'error' }),
    },
    {
      id: 'ad-pending',
      description: 'Ad watched, server unreachable',
      arrange: tapOfferWithoutServer('Watch ad', 'Your +1 is saved'),
    },
    {
      id: 'coffee-credited',
      description: 'Coffee bought',
      arrange: tapOffer('Buy coffee', '+5 energy'),
    },
    {
      id: 'coffee-cancelled',
      description: 'Purchase cancelled',
      arrange: tapOffer('Buy coffee', 'Purchase cancelled', { purchaseOutcome: 'cancelled' }),
    },
    {
      id: 'coffee-failed',
      description: 'Purchase failed',
      arrange: tapOffer('Buy coffee', 'The store couldn’t finish', { purchaseOutcome: 'error' }),
    },
    {
      id: 'coffee-pending',
      description: 'Coffee paid for, server unreachable',
      arrange: tapOfferWithoutServer('Buy coffee', 'paid for and saved'),
    },
    {
      id: 'coffee-deferred',
      description: 'Coffee paid for, with no room for it',
      arrange: async (phone) => {
        const account = await openEnergy(phone, { balance: 15 });
        phone.errors.allowStatus(409);
        await phone.network.intercept('POST /energy/purchase', async (route) => {
          await account.setBalance(16);
          await route.continue();
        });
        await phone.tap('Buy coffee');
        await phone.expectText('as soon as there’s room');
      },
    },
    {
      id: 'offline-loaded',
      description: 'Offline, with the last known balance',
      arrange: async (phone) => {
        await openEnergy(phone, { balance: 1 });
        await phone.network.goOffline();
        await phone.expectText('Needs a connection');
      },
    },
    ...createQueryScenes('GET /energy', async (phone) => {
      await phone.launch(await createAccount());
      await phone.tap('Energy');
      await phone.getHeading('Energy').waitFor();
    }),
  ],
};
