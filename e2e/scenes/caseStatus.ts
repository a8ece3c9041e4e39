import { randomUUID } from 'node:crypto';

import { type Content, DEFAULT_CONTENT } from '../fixtures/content';
import {
  backdateCase,
  type Couple,
  createAccount,
  createAnsweredCase,
  createCouple,
  createFailedCase,
} from '../fixtures/factories';
import type { Phone } from '../fixtures/Phone';
import { createQueryScenes, createWaitingCase } from './arrangements';
import type { Arrange, SceneGroup } from './types';

type Role = keyof Couple;
type ChangeCase = (caseId: string, couple: Couple) => Promise<unknown>;

const withdrawAs =
  (role: Role): ChangeCase =>
  (caseId, couple) =>
    couple[role].request(`POST /cases/${caseId}/withdraw`);
const unlink: ChangeCase = (_caseId, { riley }) => riley.request('DELETE /links');
const expire: ChangeCase = (caseId) => backdateCase(caseId, 8);

function openClosedCase(role: Role, close: ChangeCase, expectedText: string): Arrange {
  return async (phone, content) => {
    const { caseId, ...couple } = await createWaitingCase(content);
    await close(caseId, couple);
    await phone.launchAtCase(couple[role], caseId);
    await phone.expectText(expectedText);
  };
}

function openFailedCase(role: Role, expectedText: string, change?: ChangeCase): Arrange {
  return async (phone, content) => {
    const couple = await createCouple(content);
    const caseId = await createFailedCase(couple, content);
    await change?.(caseId, couple);
    await phone.launchAtCase(couple[role], caseId);
    await phone.expectText(expectedText);
  };
}

async function openWaitingCase(phone: Phone, content: Content) {
  const { jamie, caseId } = await createWaitingCase(content);
  await phone.launchAtCase(jamie, caseId);
  await phone.case.expectWaiting();
}

export const caseStatusScenes: SceneGroup = {
  id: 'case',
  title: 'A case without a verdict',
  scenes: [
    { id: 'waiting', description: 'Waiting', hasUserText: true, arrange: openWaitingCase },
    {
      id: 'reminded',
      description: 'Waiting, after a reminder',
      arrange: async (phone, content) => {
        await openWaitingCase(phone, content);
        await phone.tap('Send a gentle nudge');
        await phone.expectText('has been nudged');
      },
    },
    {
      id: 'withdraw',
      description: 'Withdrawing',
      arrange: async (phone, content) => {
        await openWaitingCase(phone, content);
        await phone.tap('Withdraw complaint');
        await phone.expectText('Withdraw this complaint?');
      },
    },
    {
      id: 'judging',
      description: 'Judging',
      arrange: async (phone) => {
        const couple = await createCouple();
        const caseId = await createAnsweredCase(couple, { directive: '[slow]' });
        await phone.launchAtCase(couple.jamie, caseId);
        await phone.expectText('Order in the court');
      },
    },
    {
      id: 'failed-complainant',
      description: 'Failed: complainant',
      arrange: openFailedCase('jamie', 'your energy is back'),
    },
    {
      id: 'failed-respondent',
      description: 'Failed: respondent',
      hasUserText: true,
      arrange: openFailedCase('riley', 'can ask for another try'),
    },
    {
      id: 'failed-no-energy',
      description: 'Failed, with no energy to retry',
      arrange: openFailedCase('jamie', 'out of energy', (_id, { jamie }) => jamie.setBalance(0)),
    },
    {
      id: 'failed-erased',
      description: 'Failed more than 7 days ago',
      arrange: openFailedCase('jamie', 'can’t be tried again', expire),
    },
    {
      id: 'withdrawn-complainant',
      description: 'Withdrawn: complainant',
      arrange: openClosedCase('jamie', withdrawAs('jamie'), 'You withdrew this complaint'),
    },
    {
      id: 'withdrawn-respondent',
      description: 'Withdrawn: respondent',
      arrange: openClosedCase('riley', withdrawAs('jamie'), 'withdrew this complaint'),
    },
    {
      id: 'declined-complainant',
      description: 'Talking instead: complainant',
      hasUserText: true,
      arrange: openClosedCase('jamie', withdrawAs('riley'), 'would rather talk'),
    },
    {
      id: 'declined-respondent',
      description: 'Talking instead: respondent',
      arrange: openClosedCase('riley', withdrawAs('riley'), 'You chose to talk instead'),
    },
    {
      id: 'expired-complainant',
      description: 'Expired: complainant',
      arrange: openClosedCase('jamie', expire, 'didn’t reply within 7 days'),
    },
    {
      id: 'expired-respondent',
      description: 'Expired: respondent',
      arrange: openClosedCase('riley', expire, 'The 7 days to reply have passed'),
    },
    {
      id: 'unlinked',
      description: 'Closed by unlinking: both',
      arrange: openClosedCase('jamie', unlink, 'This case closed when you two unlinked'),
    },
    {
      id: 'missing',
      description: 'Removed, or another account’s',
      arrange: async (phone) => {
        phone.errors.allowStatus(404);
        await phone.launchAtCase(await createAccount(), randomUUID());
        await phone.expectText('No such case here');
      },
    },
    ...createQueryScenes('GET /cases/*', async (phone) => {
      const { jamie, caseId } = await createWaitingCase(DEFAULT_CONTENT);
      await phone.launchAtCase(jamie, caseId);
      await phone.getHeading(/^Case$/).waitFor();
    }),
  ],
};
