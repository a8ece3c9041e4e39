import { DEFAULT_CONTENT } from '../fixtures/content';
import { backdateCase, createFailedCase } from '../fixtures/factories';
import { expect, test } from '../fixtures/test';

const { reply } = DEFAULT_CONTENT;

test.describe('while the respondent writes', () => {
  let caseId: string;

  test.beforeEach(async ({ phone, partnerPhone, couple }) => {
    caseId = await couple.jamie.fileComplaint(DEFAULT_CONTENT);
    await phone.launchAtCase(couple.jamie, caseId);
    await partnerPhone.launchAtCase(couple.riley, caseId);
    await phone.case.expectWaiting();
    await partnerPhone.form.writeReply();
  });

  test('a withdrawal keeps the reply on screen and refunds nothing', async ({
    phone,
    partnerPhone,
    couple,
  }) => {
    await phone.tap('Withdraw complaint');
    await phone.tapInDialog('Withdraw');

    await phone.expectText('You withdrew this complaint');
    await partnerPhone.expectText('Jamie withdrew this case');
    await partnerPhone.form.expectStatement(reply);
    expect(await couple.jamie.getBalance()).toBe(2);
  });

  test('"Let’s talk instead" closes the case for both', async ({ phone, partnerPhone }) => {
    await partnerPhone.tap('Let’s talk instead');
    await partnerPhone.tapInDialog('Yes, let’s talk');

    await partnerPhone.expectText('You chose to talk instead');
    await phone.expectText('Riley would rather talk');
  });

  test('the case expires for both after 7 days', async ({ phone, partnerPhone }) => {
    await backdateCase(caseId, 7);

    await phone.expectText('Riley didn’t reply within 7 days');
    await partnerPhone.expectText('The 7 days to reply have run out');
    await expect(partnerPhone.getButton('Send my reply')).toBeDisabled();
  });

  test('unlinking closes the case', async ({ phone, partnerPhone }) => {
    await phone.goBack();
    await phone.home.openSettings();

    await phone.tap('Unlink');
    await phone.tapInDialog('Unlink');

    await phone.home.expectUnlinked();
    await partnerPhone.expectText('You two are no longer linked');
    await partnerPhone.form.expectStatement(reply);
  });
});

test('a retry that fails again is refunded and offered again', async ({ phone, couple }) => {
  const caseId = await createFailedCase(couple);
  await phone.launchAtCase(couple.jamie, caseId);
  const retry = phone.page.waitForResponse('**/retry');

  await phone.tap('Try again');

  expect(await (await retry).json()).toMatchObject({ status: 'judging' });
  await couple.jamie.waitForStatus(caseId, 'failed');
  await expect(phone.getButton('Try again')).toBeEnabled();
  expect(await couple.jamie.getBalance()).toBe(3);
});
