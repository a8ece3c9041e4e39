import { randomUUID } from 'node:crypto';

import { waitFor } from '@testing-library/react-native';
import axios, { type AxiosInstance } from 'axios';

import type { CaseDetail, TokenPair } from '@/api/generated';

export interface TestUser {
  id: string;
  email: string;
  password: string;
  displayName: string;
  tokens: TokenPair;
  /** Calls the server as this user, bypassing the app and its simulated network. */
  client: AxiosInstance;
}

export interface TestCouple {
  complainant: TestUser;
  respondent: TestUser;
}

export const COMPLAINT_TEXT = 'I cooked all week and the pan is still soaking in the sink.';
export const REPLY_TEXT = 'I meant to wash it after my call, but the call ran late.';

export function createClient(accessToken?: string) {
  return axios.create({
    adapter: 'http',
    baseURL: process.env.TEST_API_URL,
    headers: accessToken ? { Authorization: `Bearer ${accessToken}` } : {},
  });
}

export async function createUser(displayName = 'Jamie'): Promise<TestUser> {
  const account = { email: `${randomUUID()}@example.com`, password: 'test password', displayName };
  const { data: tokens } = await createClient().post('/auth/signup', {
    ...account,
    birthYear: 1995,
    timeZone: 'UTC',
  });
  return { ...account, id: tokens.userId, tokens, client: createClient(tokens.accessToken) };
}

export async function createLinkCode(user: TestUser): Promise<string> {
  return (await user.client.post('/links/code')).data.code;
}

export async function linkUsers(inviter: TestUser, invitee: TestUser) {
  await invitee.client.post('/links', { code: await createLinkCode(inviter) });
}

/** Jamie, who files the factories' complaints, and Riley, who answers them. */
export async function createCouple(): Promise<TestCouple> {
  const [complainant, respondent] = await Promise.all([createUser('Jamie'), createUser('Riley')]);
  await linkUsers(complainant, respondent);
  return { complainant, respondent };
}

export async function createComplaint(complainant: TestUser, fields = {}): Promise<CaseDetail> {
  const { data } = await complainant.client.post('/cases', {
    id: randomUUID(),
    mode: 'remote',
    title: 'The soaking pan',
    statement: COMPLAINT_TEXT,
    ...fields,
  });
  return data;
}

export async function replyToCase(respondent: TestUser, caseId: string, fields = {}) {
  await respondent.client.post(`/cases/${caseId}/reply`, { statement: REPLY_TEXT, ...fields });
}

function waitForCaseStatus(user: TestUser, caseId: string, status: CaseDetail['status']) {
  return waitFor(async (): Promise<CaseDetail> => {
    const { data } = await user.client.get(`/cases/${caseId}`);
    expect(data.status).toBe(status);
    return data;
  });
}

/** `fields` overrides those of the complaint. Returns the case as the complainant sees it. */
export async function createJudgedCase({ complainant, respondent }: TestCouple, fields = {}) {
  const { id } = await createComplaint(complainant, fields);
  await replyToCase(respondent, id);
  return waitForCaseStatus(complainant, id, 'judged');
}

export async function setEnergy(user: TestUser, balance: number) {
  await createClient().put('/dev/energy', { userId: user.id, balance });
}
