import { sendRequest } from '../fixtures/Account';
import { DEFAULT_CONTENT } from '../fixtures/content';
import { createAccount, createJudgedCase } from '../fixtures/factories';
import { expect, test } from '../fixtures/test';

const { title, statement, reply, privateNote } = DEFAULT_CONTENT;

test('check 1: a 13-year-old is refused with an age message', async ({ phone }) => {
  await phone.launch(null);

  await phone.auth.submitAge(13);

  await phone.expectText('You need to be 14 or older');
  await expect(phone.getField('Email')).toHaveCount(0);
  expect(phone.network.listRequests()).toEqual([]);
});

test('check 2: an invite link prefills ABC123, and Confirm links both Homes', async ({
  phone,
  partnerPhone,
}) => {
  const [jamie, riley] = await Promise.all([createAccount('Jamie'), createAccount('Riley')]);
  await sendRequest('PUT /dev/link-code', { userId: jamie.id, code: 'ABC123' });
  await phone.launch(jamie);
  await phone.home.expectUnlinked();

  await partnerPhone.launch(riley, { path: '/invite/ABC123' });
  await expect(partnerPhone.getField('Partner’s code')).toHaveValue('ABC123');
  await partnerPhone.expectText('Jamie invited you');
  await partnerPhone.tap('Confirm');

  await partnerPhone.home.expectPartner('Jamie');
  await phone.home.expectPartner('Riley');
});

test('check 3: a complaint takes energy from 3 to 2 and awaits a reply', async ({
  phone,
  couple,
}) => {
  await phone.launch(couple.jamie);
  await phone.home.expectBalance(3);

  await phone.home.openComplaintForm();
  await phone.form.writeComplaint();
  await phone.form.sendComplaint();

  await phone.case.expectWaiting();
  await phone.goBack();
  await phone.home.expectBalance(2);
  await expect(phone.getButton(`${title}, Waiting for Riley`)).toBeVisible();
  expect(await couple.jamie.listCases()).toMatchObject([{ status: 'awaitingReply' }]);
});

test('check 4: the respondent sees the title and not the statement', async ({ phone, couple }) => {
  const caseId = await couple.jamie.fileComplaint(DEFAULT_CONTENT);
  await phone.launch(couple.riley);

  await phone.tap(title);

  await phone.expectText('Jamie brought a case');
  await phone.expectText(title);
  await phone.expectAbsent(statement);
  expect(JSON.stringify(await couple.riley.getCase(caseId))).not.toContain(statement);
});

test('check 5: after the reply both phones show one verdict whose faults sum to 100', async ({
  phone,
  partnerPhone,
  couple,
}) => {
  const caseId = await couple.jamie.fileComplaint(DEFAULT_CONTENT);
  await phone.launchAtCase(couple.jamie, caseId);
  await phone.case.expectWaiting();
  await partnerPhone.launchAtCase(couple.riley, caseId);
  await partnerPhone.form.writeReply();

  await partnerPhone.form.sendReply();

  await Promise.all([phone.case.expectVerdict(), partnerPhone.case.expectVerdict()]);
  const faults = await phone.case.getFaultsByName();
  expect(faults.Jamie! + faults.Riley!).toBe(100);
  expect(await partnerPhone.case.getFaultsByName()).toEqual(faults);
  const { verdict } = await couple.jamie.getCase(caseId);
  await phone.expectText(verdict!.summary);
  await partnerPhone.expectText(verdict!.summary);
});

test('check 6: a private note reaches no screen, response or socket message', async ({
  phone,
  partnerPhone,
  couple,
}) => {
  const socketMessages: string[] = [];
  for (const { page } of [phone, partnerPhone]) {
    page.on('websocket', (socket) =>
      socket.on('framereceived', ({ payload }) => socketMessages.push(String(payload))),
    );
  }
  await phone.launch(couple.jamie);
  await partnerPhone.launch(couple.riley);
  await phone.home.openComplaintForm();
  await phone.form.writeComplaint({ ...DEFAULT_CONTENT, privateNote: "I'm jealous of her friend" });
  await phone.form.sendComplaint();
  await partnerPhone.tap(title);
  await partnerPhone.form.writeReply();

  await partnerPhone.form.sendReply();

  for (const eachPhone of [phone, partnerPhone]) {
    await eachPhone.case.expandStatements();
    await eachPhone.expectText(statement);
    await eachPhone.expectAbsent('jealous');
  }
  const { id, privateNote: sentNote } = phone.network
    .listRequests('POST /cases')[0]!
    .postDataJSON();
  const responses = [await couple.jamie.getCase(id), await couple.riley.getCase(id)];
  expect(sentNote).toContain('jealous');
  expect(JSON.stringify(responses)).not.toContain('jealous');
  expect(socketMessages.join()).toContain(statement);
  expect(socketMessages.join()).not.toContain('jealous');
});

test('check 7: the handover hides Turn A, and the verdict lists both names', async ({ phone }) => {
  await phone.launch(await createAccount());
  await phone.tap('One-phone trial');

  await phone.form.finishTurnA();
  await phone.expectAbsent(statement);
  await phone.expectAbsent(privateNote);
  await phone.form.writeTurnB();
  await phone.expectAbsent(statement);
  await phone.tap('Ask Judge Miso');

  await phone.case.expectVerdict();
  expect(Object.keys(await phone.case.getFaultsByName())).toEqual(['Jamie', 'Riley']);
});

test('check 8: malformed JSON twice fails the case and restores the energy', async ({
  phone,
  couple,
}) => {
  const caseId = await couple.jamie.fileComplaint(DEFAULT_CONTENT);
  await phone.launch(couple.jamie);
  await phone.home.expectBalance(2);
  await phone.tap(title);

  await couple.riley.sendReply(caseId, `${reply} [malformed]`);

  await phone.expectText('Judge Miso lost the thread');
  await phone.goBack();
  await phone.home.expectBalance(3);
  expect(await couple.jamie.getCase(caseId)).toMatchObject({ status: 'failed' });
});

test('check 9: an ad takes energy from 0 to 1, and the sixth is refused', async ({ phone }) => {
  const jamie = await createAccount();
  await jamie.setBalance(0);
  await phone.launch(jamie);
  await phone.home.openEnergy();

  await phone.tap('Watch ad');
  await phone.expectText('1/3');
  for (const remainingCount of [4, 3, 2, 1]) await phone.tap(`Watch ad (+1), ${remainingCount} of`);

  await expect(phone.getButton('Watch ad (+1), That’s all 5 for today')).toBeDisabled();
  await expect(jamie.claimAdRewards(1)).rejects.toThrow('ad_limit_reached');
  expect(await jamie.getBalance()).toBe(5);
});

test('check 10: a coffee adds 5 energy and records a purchase', async ({ phone }) => {
  const jamie = await createAccount();
  await phone.launch(jamie);
  await phone.home.openEnergy();

  await phone.tap('Buy coffee');

  await phone.expectText('8/20');
  expect(await jamie.listPurchases()).toMatchObject([{ energyAdded: 5 }]);
});

test('check 11: the record board counts two losses against one', async ({ phone, couple }) => {
  for (const directive of ['[fault=70]', '[fault=60]', '[fault=20]']) {
    await createJudgedCase(couple, { directive });
  }
  await phone.launch(couple.jamie);

  await phone.tap('Record board');

  await expect(phone.page.getByRole('img', { name: 'Jamie: 2 losses' })).toBeVisible();
  await expect(phone.page.getByRole('img', { name: 'Riley: 1 loss' })).toBeVisible();
});

test('check 12: offline, Send keeps the draft and shows a message', async ({ phone, couple }) => {
  await phone.launch(couple.jamie);
  await phone.home.openComplaintForm();
  await phone.form.writeComplaint();
  await phone.network.goOffline();
  await expect(phone.getButton('Send and notify')).toBeDisabled();

  await phone.getButton('Send and notify').click({ force: true });

  await phone.expectText('You’re offline. Your draft is saved');
  await phone.form.expectStatement(statement);
  expect(phone.network.listRequests('POST /cases')).toEqual([]);
});
