import { type Content, repeatToLength, UNSAFE_STATEMENT } from '../fixtures/content';
import type { Couple } from '../fixtures/factories';
import type { Phone } from '../fixtures/Phone';
import { launchAsCouple } from './arrangements';
import type { SceneGroup } from './types';

async function writeComplaint(phone: Phone, content: Content): Promise<Couple> {
  const couple = await launchAsCouple(phone, content);
  await phone.home.openComplaintForm();
  await phone.form.writeComplaint(content);
  return couple;
}

export const complaintScenes: SceneGroup = {
  id: 'complaint',
  title: 'File complaint',
  scenes: [
    {
      id: 'empty',
      description: 'Empty',
      arrange: async (phone, content) => {
        await launchAsCouple(phone, content);
        await phone.home.openComplaintForm();
        await phone.expectText('Tell me what happened');
      },
    },
    {
      id: 'written',
      description: 'Ready to send',
      hasUserText: true,
      arrange: async (phone, content) => {
        await writeComplaint(phone, content);
        await phone.expectText('Draft saved on this phone');
      },
    },
    {
      id: 'invalid',
      description: 'Too long and too short',
      arrange: async (phone, content) => {
        const title = repeatToLength('The pan, the plates and all the rest ', 46);
        await writeComplaint(phone, { ...content, title, statement: 'It sat in' });
        await phone.expectText('6 characters too many');
      },
    },
    {
      id: 'restored-offline',
      description: 'A restored draft, offline',
      arrange: async (phone, content) => {
        await writeComplaint(phone, content);
        await phone.goBack();
        await phone.network.goOffline();
        await phone.tap(/Unsent complaint$/);
        await phone.expectText('Your note is saved');
      },
    },
    {
      id: 'no-energy',
      description: 'No energy',
      arrange: async (phone, content) => {
        const { jamie } = await writeComplaint(phone, content);
        await jamie.setBalance(0);
        await phone.expectText('Judge Miso is out of energy');
      },
    },
    {
      id: 'open-case',
      description: 'The partner filed first',
      arrange: async (phone, content) => {
        const { riley } = await writeComplaint(phone, content);
        await riley.fileComplaint(content);
        await phone.expectText('You two already have a case');
      },
    },
    {
      id: 'unlinked',
      description: 'The partner unlinked',
      arrange: async (phone, content) => {
        const { riley } = await writeComplaint(phone, content);
        await riley.request('DELETE /links');
        await phone.expectText('You aren’t linked with a partner');
      },
    },
    {
      id: 'send-failed',
      description: 'Sending failed',
      arrange: async (phone, content) => {
        await writeComplaint(phone, content);
        await phone.network.refuse('POST /cases');
        await phone.form.sendComplaint();
        await phone.expectText('We can’t reach Gavelpaw');
      },
    },
    {
      id: 'support',
      description: 'The offer of help before sending',
      arrange: async (phone, content) => {
        await writeComplaint(phone, { ...content, statement: UNSAFE_STATEMENT });
        await phone.form.sendComplaint();
        await phone.expectText('That’s a lot to carry');
      },
    },
    {
      id: 'discard',
      description: 'Discarding the draft',
      arrange: async (phone, content) => {
        await writeComplaint(phone, content);
        await phone.tap('Discard draft');
        await phone.expectText('Discard this draft?');
      },
    },
  ],
};
