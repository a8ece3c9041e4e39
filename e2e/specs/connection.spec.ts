import { Account } from '../fixtures/Account';
import { DEFAULT_CONTENT } from '../fixtures/content';
import { expect, test } from '../fixtures/test';

const { statement, reply, privateNote } = DEFAULT_CONTENT;
const POLLING_INTERVAL_MS = 10_000;
const REQUEST_TIMEOUT_MS = 15_000;

function corruptAccessToken({ name, email, tokens }: Account): Account {
  return new Account(name, email, { ...tokens, accessToken: 'invalid' });
}

test('an offline cold start reaches the complaint draft, which sends once online', async ({
  phone,
  couple,
}) => {
  await phone.launch(couple.jamie);
  await phone.home.openComplaintForm();
  await phone.network.goOffline();
  await phone.form.writeComplaint();

  await phone.restart();
  await phone.home.expectPartner('Riley');
  await phone.tap(/Unsent complaint$/);

  await phone.form.expectStatement(statement);
  await phone.expectAbsent(privateNote);
  await phone.network.goOnline();
  await phone.form.sendComplaint();
  await phone.case.expectWaiting();
  expect(phone.network.listRequests('POST /cases')[0]!.postDataJSON()).toMatchObject({
    privateNote,
  });
});

test('an offline cold start reaches the reply draft', async ({ phone, couple }) => {
  await phone.launchAtCase(couple.riley, await couple.jamie.fileComplaint(DEFAULT_CONTENT));
  await phone.form.writeReply();
  await phone.network.goOffline();

  await phone.restart();
  await phone.tap(/Unsent reply$/);

  await phone.form.expectStatement(reply);
  await expect(phone.getButton('Send my reply')).toBeDisabled();
});

test('after the socket drops, polling delivers the verdict', async ({ phone, couple }) => {
  const caseId = await couple.jamie.fileComplaint(DEFAULT_CONTENT);
  const dropSockets = await phone.network.interceptSockets();
  await phone.page.clock.install();
  await phone.launchAtCase(couple.jamie, caseId);
  await phone.case.expectWaiting();
  await dropSockets();
  await couple.riley.sendReply(caseId, reply);
  await couple.riley.waitForStatus(caseId, 'judged');

  await phone.page.clock.fastForward(POLLING_INTERVAL_MS);

  await phone.case.expectVerdict();
});

test('a 401 refreshes the tokens once and stays signed in', async ({ phone, couple }) => {
  phone.errors.allowStatus(401);

  await phone.launch(corruptAccessToken(couple.jamie));

  await phone.home.waitUntilLoaded();
  await phone.home.expectPartner('Riley');
  expect(phone.network.listRequests('POST /auth/refresh')).toHaveLength(1);
});

test('a refused refresh returns to Welcome', async ({ phone, couple: { jamie } }) => {
  phone.errors.allowStatus(401);
  await jamie.request('POST /auth/logout', { refreshToken: jamie.tokens.refreshToken });

  await phone.launch(jamie);

  await phone.expectText('You’ve been signed out. Sign in');
  expect(phone.network.listRequests('POST /auth/refresh')).toHaveLength(1);
});

test('a refresh that cannot reach the server signs nobody out', async ({ phone, couple }) => {
  phone.errors.allowStatus(401);
  await phone.network.refuse('POST /auth/refresh');
  await phone.launch(corruptAccessToken(couple.jamie));
  await phone.expectText('We can’t reach Gavelpaw');
  phone.network.restore();

  await phone.restart();

  await phone.home.expectPartner('Riley');
});

// XMLHttpRequest's timeout runs in the browser's network code, which a fake clock does not reach.
test('an unanswered request times out after 15 s with Retry', async ({ phone, couple }) => {
  await phone.launch(couple.jamie);
  await phone.home.openComplaintForm();
  await phone.form.writeComplaint();
  await phone.network.stall('POST /cases');
  const startedAt = Date.now();

  await phone.form.sendComplaint();

  await expect(phone.getText('That took too long')).toBeVisible({
    timeout: 2 * REQUEST_TIMEOUT_MS,
  });
  expect(Date.now() - startedAt).toBeGreaterThanOrEqual(REQUEST_TIMEOUT_MS);
  phone.network.restore();
  await phone.tap('Retry');
  await phone.case.expectWaiting();
});
