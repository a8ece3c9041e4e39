import type { Content } from '../fixtures/content';
import { createAccount } from '../fixtures/factories';
import type { Phone } from '../fixtures/Phone';
import type { SceneGroup } from './types';

async function openTrial(phone: Phone, { nameA }: Content) {
  await phone.launch(await createAccount(nameA));
  await phone.tap('One-phone trial');
}

async function openHandover(phone: Phone, content: Content) {
  await openTrial(phone, content);
  await phone.form.finishTurnA(content);
}

export const trialScenes: SceneGroup = {
  id: 'trial',
  title: 'One-phone trial',
  scenes: [
    {
      id: 'turn-a',
      description: 'First turn',
      hasUserText: true,
      arrange: async (phone, content) => {
        await openTrial(phone, content);
        await phone.form.writeTurnA(content);
      },
    },
    { id: 'handover', description: 'Handover', hasUserText: true, arrange: openHandover },
    {
      id: 'turn-b',
      description: 'Second turn',
      hasUserText: true,
      arrange: async (phone, content) => {
        await openHandover(phone, content);
        await phone.form.writeTurnB(content);
      },
    },
    {
      id: 'turn-b-restored',
      description: 'Second turn, after a restart',
      arrange: async (phone, content) => {
        await openHandover(phone, content);
        await phone.form.writeTurnB(content);
        await phone.restart();
        await phone.tap(/Unfinished one-phone trial$/);
        await phone.tap(/let me write$/);
        await phone.expectText('Your side is saved');
      },
    },
    {
      id: 'cancel',
      description: 'Cancelling the trial',
      arrange: async (phone, content) => {
        await openHandover(phone, content);
        await phone.tap('Cancel trial');
        await phone.expectText('Cancel this trial?');
      },
    },
    {
      id: 'no-energy',
      description: 'No energy',
      arrange: async (phone) => {
        const account = await createAccount();
        await account.setBalance(0);
        await phone.launch(account);
        await phone.tap('One-phone trial');
        await phone.expectText('A trial takes 1 energy');
      },
    },
  ],
};
