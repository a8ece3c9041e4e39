import { PASSWORD, sendRequest } from '../fixtures/Account';
import { DEFAULT_CONTENT } from '../fixtures/content';
import { createAccount, createJudgedCase } from '../fixtures/factories';
import { expect, test } from '../fixtures/test';

const { title, statement, privateNote } = DEFAULT_CONTENT;
const NEW_PASSWORD = 'a brand new password';

test('the emailed code resets a forgotten password', async ({ phone }) => {
  const { email } = await createAccount();
  const listMail = () => sendRequest<{ body: string }[]>(`GET /dev/mail?email=${email}`);
  await phone.launch(null);
  await phone.auth.requestResetCode(email);
  await expect.poll(listMail).toHaveLength(1);
  const [code] = /\d{6}/.exec((await listMail())[0]!.body)!;

  await phone.fillFields({ '6-digit code': code, 'New password': NEW_PASSWORD });
  await phone.tap('Save and sign in');

  await phone.home.waitUntilLoaded();
  await expect(
    sendRequest('POST /auth/login', { email, password: NEW_PASSWORD }),
  ).resolves.toHaveProperty('accessToken');
});

test('a new password signs out other phones only', async ({ phone, partnerPhone: otherPhone }) => {
  const jamie = await createAccount();
  // Requests that are in flight during the change carry a revoked token.
  phone.errors.allowStatus(401);
  otherPhone.errors.allowStatus(401);
  await otherPhone.launch(null);
  await otherPhone.auth.signIn(jamie.email);
  await otherPhone.home.waitUntilLoaded();
  await phone.launch(jamie);
  await phone.home.openSettings();

  await phone.tap('Change password');
  await phone.fillFields({ 'Current password': PASSWORD, 'New password': NEW_PASSWORD });
  await phone.tap('Save password');

  await otherPhone.expectText('You’ve been signed out');
  await phone.restart();
  await phone.home.expectBalance(3);
});

test('a new name reaches the partner’s Home', async ({ phone, partnerPhone, couple }) => {
  await partnerPhone.launch(couple.riley);
  await partnerPhone.home.expectPartner('Jamie');
  await phone.launch(couple.jamie);
  await phone.home.openSettings();

  await phone.tap('Edit name');
  await phone.fillFields({ 'Display name': '민지 🐱' });
  await phone.tap('Save');

  await partnerPhone.home.expectPartner('민지 🐱');
});

test('the export holds the user’s cases and no note', async ({ phone, couple }) => {
  await createJudgedCase(couple);
  await couple.jamie.fileComplaint(DEFAULT_CONTENT);
  await phone.launch(couple.jamie);
  await phone.home.openSettings();

  await phone.tap('Export my data');

  const { contents } = await phone.device.getSharedItem('file');
  expect(JSON.parse(contents).cases).toHaveLength(2);
  expect(contents).toContain(statement);
  expect(contents).not.toContain(privateNote);
});

test('signing out removes the draft from the phone', async ({ phone, couple }) => {
  await phone.launch(couple.jamie);
  await phone.home.openComplaintForm();
  await phone.form.writeComplaint();
  await phone.goBack();
  await phone.home.openSettings();

  await phone.tap('Sign out');
  await phone.expectText('You have an unsent draft');
  await phone.tapInDialog('Sign out');

  await phone.expectText('One very fair cat');
  expect(await phone.page.evaluate(() => JSON.stringify(sessionStorage))).not.toContain(statement);
});

test('deleting an account anonymises the partner’s open verdict', async ({
  phone,
  partnerPhone,
  couple,
}) => {
  await partnerPhone.launchAtCase(couple.riley, await createJudgedCase(couple));
  await partnerPhone.case.expandStatements();
  await partnerPhone.expectText(statement);
  await phone.launch(couple.jamie);
  await phone.home.openSettings();
  // Requests that are in flight during the deletion carry a revoked token.
  phone.errors.allowStatus(401);

  await phone.tap('Delete account');
  await phone.tapInDialog('Delete for good');

  await phone.expectText('One very fair cat');
  await partnerPhone.expectText('What Former partner said');
  await partnerPhone.expectAbsent(statement);
  await partnerPhone.expectAbsent('Jamie');
});

test('the app lock hides everything until the owner unlocks it', async ({ phone, couple }) => {
  await couple.riley.fileComplaint(DEFAULT_CONTENT);
  await phone.launch(couple.jamie);
  await phone.home.openSettings();
  await phone.getSwitch('App lock').click();
  await expect(phone.getSwitch('App lock')).toBeChecked();
  await phone.device.configure({ authenticationOutcome: 'failure' });

  await phone.restart();
  await phone.expectText('Gavelpaw is locked');
  await phone.expectAbsent(title);
  await phone.device.configure({ authenticationOutcome: 'success' });
  await phone.tap('Unlock');

  await phone.expectText(title);
});
