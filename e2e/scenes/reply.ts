import type { Content } from '../fixtures/content';
import { backdateCase } from '../fixtures/factories';
import type { Phone } from '../fixtures/Phone';
import { createWaitingCase } from './arrangements';
import type { SceneGroup } from './types';

async function writeReply(phone: Phone, content: Content) {
  const waitingCase = await createWaitingCase(content);
  await phone.launchAtCase(waitingCase.riley, waitingCase.caseId);
  await phone.form.writeReply(content);
  return waitingCase;
}

export const replyScenes: SceneGroup = {
  id: 'reply',
  title: 'Respond',
  scenes: [
    {
      id: 'started',
      description: 'A reply that is still too short',
      hasUserText: true,
      arrange: async (phone, content) => {
        await writeReply(phone, { ...content, reply: 'It sat in' });
        await phone.expectText('11 more characters to go');
      },
    },
    {
      id: 'decline',
      description: '“Let’s talk instead”',
      hasUserText: true,
      arrange: async (phone, content) => {
        await writeReply(phone, content);
        await phone.tap('Let’s talk instead');
        await phone.expectText('Talk it over instead?');
      },
    },
    {
      id: 'withdrawn',
      description: 'Withdrawn while writing',
      arrange: async (phone, content) => {
        const { jamie, caseId } = await writeReply(phone, content);
        await jamie.request(`POST /cases/${caseId}/withdraw`);
        await phone.expectText('withdrew this case');
      },
    },
    {
      id: 'expired',
      description: 'Expired while writing',
      arrange: async (phone, content) => {
        const { caseId } = await writeReply(phone, content);
        await backdateCase(caseId, 8);
        await phone.expectText('The 7 days to reply have run out');
      },
    },
  ],
};
