import type { Account } from '../fixtures/Account';
import {
  backdateCase,
  createAccount,
  createCouple,
  createFailedCase,
  createJudgedCase,
  createOnePhoneCase,
} from '../fixtures/factories';
import type { Phone } from '../fixtures/Phone';
import { createQueryScenes, getAccountWithHistory } from './arrangements';
import type { SceneGroup } from './types';

async function openBoard(phone: Phone, account: Account) {
  await phone.launch(account);
  await phone.tap('Record board');
  await phone
    .getHeading(/^(Record board|Judge Miso knocked)/)
    .first()
    .waitFor();
}

export const boardScenes: SceneGroup = {
  id: 'board',
  title: 'Record board',
  scenes: [
    {
      id: 'history',
      description: 'Tallies and history',
      hasUserText: true,
      arrange: async (phone, content) => {
        await openBoard(phone, await getAccountWithHistory(content));
        await phone.expectText('Share of the fault, case by case');
      },
    },
    {
      id: 'empty',
      description: 'No cases yet',
      arrange: async (phone) => {
        await openBoard(phone, (await createCouple()).jamie);
        await phone.expectText('A spotless record');
      },
    },
    {
      id: 'unlinked',
      description: 'Unlinked, with cases that have no score',
      arrange: async (phone, content) => {
        const couple = await createCouple();
        const { jamie } = couple;
        const withTitle = (title: string) => ({ ...content, title });
        await jamie.setBalance(6);
        await backdateCase(await jamie.fileComplaint(withTitle('Seven alarms')), 20);
        await backdateCase(await createFailedCase(couple, withTitle('Wrong exit')), 9);
        await createJudgedCase(couple, { content: withTitle('Friday'), directive: '[unscored]' });
        await createOnePhoneCase(jamie, content);
        await jamie.fileComplaint(withTitle('Left on read'));
        await jamie.request('DELETE /links');
        await openBoard(phone, jamie);
        await phone.expectText('Your tallies start once');
      },
    },
    ...createQueryScenes('GET /board', async (phone) => openBoard(phone, await createAccount())),
    {
      id: 'crash',
      description: 'A rendering error, on any screen',
      arrange: async (phone) => {
        phone.errors.allow(/TypeError/);
        await phone.network.intercept('GET /board', (route) => route.fulfill({ json: {} }));
        await openBoard(phone, (await createCouple()).jamie);
        await phone.expectText('Judge Miso knocked something over');
      },
    },
  ],
};
