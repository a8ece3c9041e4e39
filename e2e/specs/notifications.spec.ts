import { DEFAULT_CONTENT } from '../fixtures/content';
import { createJudgedCase } from '../fixtures/factories';
import { expect, test } from '../fixtures/test';

const { title } = DEFAULT_CONTENT;

test('a complaint’s notification opens the reply form', async ({ phone, couple }) => {
  await phone.launch(couple.riley);
  await phone.home.waitUntilLoaded();

  await couple.jamie.fileComplaint(DEFAULT_CONTENT);
  await phone.device.tapNotification('A complaint has arrived');

  await phone.expectText('Jamie brought a case');
});

test('a verdict’s notification, sent while the app was closed, opens the verdict', async ({
  phone,
  couple,
}) => {
  await createJudgedCase(couple);

  await phone.launch(couple.jamie, { fakes: { notificationPermission: 'granted' } });
  await phone.device.tapNotification('The verdict is in');

  await phone.case.expectVerdict();
});

test('Home updates live while notifications are switched off', async ({ phone, couple }) => {
  await phone.launch(couple.riley);
  await phone.home.openSettings();
  const profileUpdate = phone.page.waitForResponse((response) => response.url().endsWith('/me'));
  await phone.getSwitch('Notifications').click();
  await profileUpdate;
  await phone.goBack();

  await couple.jamie.fileComplaint(DEFAULT_CONTENT);

  await expect(phone.getButton(`${title}, From Jamie`)).toBeVisible();
  expect(await phone.device.listNotificationTitles()).toEqual([]);
});

test('a denied permission shows a banner on Home', async ({ phone, couple }) => {
  await phone.launch(couple.riley, { fakes: { permissionPromptOutcome: 'denied' } });

  await phone.expectText('Notifications are off. Check Home for new cases.');
});

test('a new verdict is marked on Home until it is read', async ({ phone, couple }) => {
  await phone.launch(couple.jamie);
  await phone.home.waitUntilLoaded();
  await createJudgedCase(couple);

  await phone.tap(/New verdict$/);
  await phone.case.expectVerdict();
  await phone.goBack();

  await phone.expectText('All quiet in court');
});

test('a reminder notifies the partner, and the next one must wait', async ({
  phone,
  partnerPhone,
  couple,
}) => {
  const caseId = await couple.jamie.fileComplaint(DEFAULT_CONTENT);
  await partnerPhone.launch(couple.riley);
  await phone.launchAtCase(couple.jamie, caseId);

  await phone.tap('Send a gentle nudge');

  await expect(phone.getButton('Nudge again in')).toBeDisabled();
  await partnerPhone.device.tapNotification('A gentle reminder');
  await partnerPhone.expectText('Jamie brought a case');
});

test('the reminder link names the case and not its title', async ({ phone, couple }) => {
  const caseId = await couple.jamie.fileComplaint(DEFAULT_CONTENT);
  await phone.launchAtCase(couple.jamie, caseId);

  await phone.tap('Send a link');

  const { message } = await phone.device.getSharedItem('text');
  expect(message).toContain(`/case/${caseId}`);
  expect(message).not.toContain(title);
});
