import type { Account } from '../fixtures/Account';
import { type Content, DEFAULT_CONTENT } from '../fixtures/content';
import {
  type Couple,
  createCouple,
  createJudgedCase,
  createOnePhoneCase,
  logInSeededAccount,
} from '../fixtures/factories';
import type { Phone } from '../fixtures/Phone';
import type { Scene } from './types';

/** The seeded account, or for other content a new one with a short history and a case to answer. */
export async function getAccountWithHistory(content: Content): Promise<Account> {
  if (content === DEFAULT_CONTENT) return logInSeededAccount();
  const couple = await createCouple(content);
  await createJudgedCase(couple, { content, directive: '[fault=60]' });
  await createJudgedCase(couple, { content, directive: '[fault=0]' });
  await createOnePhoneCase(couple.jamie, content);
  await couple.riley.fileComplaint(content);
  return couple.jamie;
}

/** Launches as the complainant of a new couple. */
export async function launchAsCouple(phone: Phone, content: Content): Promise<Couple> {
  const couple = await createCouple(content);
  await phone.launch(couple.jamie);
  await phone.home.waitUntilLoaded();
  return couple;
}

export async function createWaitingCase(content: Content): Promise<Couple & { caseId: string }> {
  const couple = await createCouple(content);
  return { ...couple, caseId: await couple.jamie.fileComplaint(content) };
}

/** The loading, error and offline states of a screen whose data comes from `endpoint`. */
export function createQueryScenes(
  endpoint: string,
  openScreen: (phone: Phone) => Promise<void>,
): Scene[] {
  async function openWithError(phone: Phone) {
    await phone.network.blockSockets();
    await phone.network.refuse(endpoint);
    await openScreen(phone);
    await phone.expectText('That didn’t load');
  }

  return [
    {
      id: 'loading',
      description: 'Loading',
      arrange: async (phone) => {
        await phone.network.blockSockets();
        await phone.network.stall(endpoint);
        await openScreen(phone);
        await phone.expectLoading();
      },
    },
    { id: 'error', description: 'The server is unreachable', arrange: openWithError },
    {
      id: 'offline',
      description: 'Offline, with nothing loaded',
      arrange: async (phone) => {
        await openWithError(phone);
        await phone.network.goOffline();
        await phone.expectText('This will load once');
      },
    },
  ];
}
