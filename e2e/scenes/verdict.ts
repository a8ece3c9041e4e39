import type { Content } from '../fixtures/content';
import {
  createAccount,
  createCouple,
  createJudgedCase,
  createOnePhoneCase,
} from '../fixtures/factories';
import type { Phone } from '../fixtures/Phone';
import { getAccountWithHistory } from './arrangements';
import type { SceneGroup } from './types';

async function openVerdictFromHistory(phone: Phone, content: Content) {
  const account = await getAccountWithHistory(content);
  const cases = await account.listCases();
  const { id } = cases.find(({ status, mode }) => status === 'judged' && mode === 'remote')!;
  // Other scenes need the seeded verdict to stay unread.
  await phone.network.stall('POST /cases/*/read');
  await phone.launchAtCase(account, id);
  await phone.case.expectVerdict();
}

async function openNewVerdict(phone: Phone, content: Content, directive = '') {
  const couple = await createCouple(content);
  const caseId = await createJudgedCase(couple, { content, directive });
  await phone.launchAtCase(couple.riley, caseId);
  await phone.expectText('Report this verdict');
  return { ...couple, caseId };
}

export const verdictScenes: SceneGroup = {
  id: 'verdict',
  title: 'Verdict',
  scenes: [
    {
      id: 'complainant',
      description: 'Complainant, whose partner is ready to make up',
      hasUserText: true,
      arrange: openVerdictFromHistory,
    },
    {
      id: 'respondent',
      description: 'Respondent, ready to make up, with both statements open',
      hasUserText: true,
      arrange: async (phone, content) => {
        await openNewVerdict(phone, content);
        await phone.tap('I’m ready to make up');
        await phone.expectText('You’re ready');
        await phone.case.expandStatements();
      },
    },
    {
      id: 'made-up',
      description: 'A draw, made up',
      arrange: async (phone, content) => {
        const { jamie, caseId } = await openNewVerdict(phone, content, '[fault=50]');
        await jamie.request(`POST /cases/${caseId}/reconcile`);
        await phone.tap('I’m ready to make up');
        await phone.expectText('You made up!');
      },
    },
    {
      id: 'one-phone',
      description: 'One-phone trial',
      arrange: async (phone, content) => {
        const owner = await createAccount();
        await phone.launchAtCase(owner, await createOnePhoneCase(owner, content));
        await phone.case.expectVerdict();
      },
    },
    {
      id: 'former-partner',
      description: 'After the partner deleted their account',
      arrange: async (phone, content) => {
        const { jamie } = await openNewVerdict(phone, content);
        await jamie.request('DELETE /me');
        await phone.expectText('What Former partner said');
      },
    },
    {
      id: 'unscored',
      description: 'No score',
      arrange: async (phone, content) => {
        await openNewVerdict(phone, content, '[unscored]');
        await phone.expectText('No score for this one');
      },
    },
    {
      id: 'report',
      description: 'Reporting',
      arrange: async (phone, content) => {
        await openVerdictFromHistory(phone, content);
        await phone.tap('Report this verdict');
        await phone.expectText('What’s wrong with it?');
      },
    },
    {
      id: 'remove',
      description: 'Removing from history',
      arrange: async (phone, content) => {
        await openVerdictFromHistory(phone, content);
        await phone.tap('Remove from my history');
        await phone.expectText('Remove this case?');
      },
    },
    {
      id: 'share',
      description: 'Share as an image',
      hasUserText: true,
      arrange: async (phone, content) => {
        await openVerdictFromHistory(phone, content);
        await phone.tap('Share verdict');
        await phone.expectText('never in the image');
      },
    },
    {
      id: 'share-anonymous',
      description: 'Share without names or summary',
      arrange: async (phone, content) => {
        await openVerdictFromHistory(phone, content);
        await phone.tap('Share verdict');
        await phone.getSwitch('Show names').click();
        await phone.getSwitch('Show summary').click();
        await phone.expectText('Ginger cat');
      },
    },
  ],
};
