import { randomUUID } from 'node:crypto';

import { API_URL } from '../environment';
import type { Content } from '../fixtures/content';
import { createAccount, createCouple } from '../fixtures/factories';
import type { Phone } from '../fixtures/Phone';
import { createWaitingCase } from './arrangements';
import type { SceneGroup } from './types';

async function openLinkPartner(phone: Phone, { nameA }: Content) {
  await phone.launch(await createAccount(nameA));
  await phone.home.openLinkPartner();
}

async function openServerPage(phone: Phone, path: string, heading: string) {
  await phone.page.goto(API_URL + path);
  await phone.expectText(heading);
}

export const linkingScenes: SceneGroup = {
  id: 'link',
  title: 'Link partner',
  scenes: [
    { id: 'empty', description: 'No code entered', arrange: openLinkPartner },
    {
      id: 'invited',
      description: 'Opened from an invite',
      hasUserText: true,
      arrange: async (phone, { nameA, nameB }) => {
        const { code } = await (await createAccount(nameB)).issueLinkCode();
        await phone.launch(await createAccount(nameA), { path: `/invite/${code}` });
        await phone.expectText('invited you');
        await phone.expectText('Works once');
      },
    },
    {
      id: 'code-expired',
      description: 'An expired code',
      arrange: async (phone, content) => {
        phone.errors.allowStatus(410);
        await openLinkPartner(phone, content);
        const code = await (await createAccount()).expireLinkCode();
        await phone.fillFields({ 'Partner’s code': code });
        await phone.expectText('That code has expired');
      },
    },
    {
      id: 'loading',
      description: 'Own code loading',
      arrange: async (phone) => {
        await phone.network.stall('POST /links/code');
        await phone.launch(await createAccount());
        await phone.tap('Link partner');
        await phone.expectText('Got their code?');
        await phone.expectLoading();
      },
    },
    {
      id: 'offline',
      description: 'Offline',
      arrange: async (phone) => {
        await phone.launch(await createAccount());
        await phone.home.waitUntilLoaded();
        await phone.network.goOffline();
        await phone.tap('Link partner');
        await phone.expectText('Got their code?');
      },
    },
    {
      id: 'already-linked',
      description: 'An invite opened while linked',
      hasUserText: true,
      arrange: async (phone, content) => {
        const { jamie } = await createCouple(content);
        const { code } = await (await createAccount()).issueLinkCode();
        await phone.launch(jamie, { path: `/invite/${code}` });
        await phone.expectText('To accept another invite');
      },
    },
    {
      id: 'image',
      description: 'The invite as a QR image',
      hasUserText: true,
      arrange: async (phone, content) => {
        await openLinkPartner(phone, content);
        await phone.tap('Show QR code');
        await phone.expectText('Scan with your camera');
      },
    },
  ],
};

export const serverPageScenes: SceneGroup = {
  id: 'page',
  title: 'Web pages behind shared links',
  scenes: [
    {
      id: 'invite',
      description: 'Invite',
      hasUserText: true,
      arrange: async (phone, { nameB }) => {
        const { code } = await (await createAccount(nameB)).issueLinkCode();
        await openServerPage(phone, `/invite/${code}`, 'invited you');
      },
    },
    {
      id: 'invite-expired',
      description: 'Expired invite',
      arrange: async (phone) => {
        phone.errors.allowStatus(410);
        const code = await (await createAccount()).expireLinkCode();
        await openServerPage(phone, `/invite/${code}`, 'This invite has expired');
      },
    },
    {
      id: 'invite-used',
      description: 'Used invite',
      arrange: async (phone) => {
        phone.errors.allowStatus(410);
        const code = await (await createAccount()).linkWith(await createAccount());
        await openServerPage(phone, `/invite/${code}`, 'This invite has been used');
      },
    },
    {
      id: 'invite-unknown',
      description: 'Unknown invite',
      arrange: async (phone) => {
        phone.errors.allowStatus(404);
        await openServerPage(phone, '/invite/ZZZZZZ', 'We can’t find this invite');
      },
    },
    {
      id: 'case',
      description: 'Link to a case',
      arrange: async (phone, content) => {
        const { caseId } = await createWaitingCase(content);
        await openServerPage(phone, `/case/${caseId}`, 'A case is waiting for you');
      },
    },
    {
      id: 'case-incomplete',
      description: 'Truncated link to a case',
      arrange: async (phone) => {
        phone.errors.allowStatus(404);
        await openServerPage(phone, `/case/${randomUUID().slice(0, 8)}`, 'This link is incomplete');
      },
    },
  ],
};
