import sharp from 'sharp';

import { DEFAULT_CONTENT, UNSAFE_STATEMENT } from '../fixtures/content';
import { createHistory, createJudgedCase } from '../fixtures/factories';
import { expect, test } from '../fixtures/test';

const { title, statement, reply } = DEFAULT_CONTENT;

test.describe('a statement that signals abuse', () => {
  test.beforeEach(async ({ phone, couple }) => {
    await phone.launch(couple.jamie);
    await phone.home.openComplaintForm();
    await phone.form.writeComplaint({ ...DEFAULT_CONTENT, statement: UNSAFE_STATEMENT });
    await phone.form.sendComplaint();
  });

  test('leads to help before anything is sent', async ({ phone, couple }) => {
    await phone.tapInDialog('Someone to talk to');

    await phone.expectText('You’re not alone');
    await phone.goBack();
    await phone.form.expectStatement(UNSAFE_STATEMENT);
    expect(await couple.riley.listCases()).toEqual([]);
  });

  test('gets no score and stays hidden if sent anyway', async ({ phone, partnerPhone, couple }) => {
    await phone.tapInDialog('Send anyway');
    await partnerPhone.launch(couple.riley);
    await partnerPhone.tap(title);
    await partnerPhone.form.writeReply();
    await partnerPhone.form.sendReply();

    await phone.expectText('No score for this one');
    await partnerPhone.expectText('No score for this one');
    await phone.expectAbsent(reply);
    await partnerPhone.expectAbsent(UNSAFE_STATEMENT);
  });
});

test('a report is stored for the reporter only', async ({ phone, couple }) => {
  const caseId = await createJudgedCase(couple);
  await phone.launchAtCase(couple.jamie, caseId);

  await phone.tap('Report this verdict');
  await phone.page.getByRole('radio', { name: 'It’s hurtful or offensive' }).click();
  await phone.tapInDialog('Send report');

  await expect(phone.getButton('Reported')).toBeDisabled();
  expect(await couple.jamie.getCase(caseId)).toMatchObject({ isReported: true });
  expect(await couple.riley.getCase(caseId)).toMatchObject({ isReported: false });
});

test('making up shows live on both phones and counts on the board', async ({
  phone,
  partnerPhone,
  couple,
}) => {
  const caseId = await createJudgedCase(couple);
  await phone.launchAtCase(couple.jamie, caseId);
  await partnerPhone.launchAtCase(couple.riley, caseId);
  await partnerPhone.case.expectVerdict();

  await phone.tap('I’m ready to make up');
  await partnerPhone.expectText('Jamie is ready');
  await partnerPhone.tap('I’m ready to make up');

  await partnerPhone.expectText('You made up!');
  await phone.expectText('You made up!');
  await phone.goBack();
  await phone.tap('Record board');
  await phone.expectText('1 made up');
});

test('the shared verdict is a PNG with a drawing in it', async ({ phone, couple }) => {
  await phone.launchAtCase(couple.jamie, await createJudgedCase(couple));
  await phone.tap('Share verdict');

  await phone.tap('Share image');

  const { uri } = await phone.device.getSharedItem('image');
  const image = sharp(await (await fetch(uri)).arrayBuffer());
  const { format, width, height } = await image.metadata();
  expect(format).toBe('png');
  expect(Math.min(width, height)).toBeGreaterThan(300);
  expect((await image.stats()).entropy).toBeGreaterThan(2);
});

test('the share preview can hide the names, and holds no statement', async ({ phone, couple }) => {
  await phone.launchAtCase(couple.jamie, await createJudgedCase(couple));
  await phone.case.expandStatements();
  await phone.tap('Share verdict');

  await phone.getSwitch('Show names').click();

  await phone.expectText('Ginger cat');
  await expect(phone.getText(/Jamie|Riley/)).toHaveCount(0);
  await expect(phone.getText(statement)).toHaveCount(0);
});

test('a removed case leaves this user’s history only', async ({ phone, couple }) => {
  await createJudgedCase(couple);
  await phone.launch(couple.jamie);
  await phone.tap('Record board');
  await phone.expectText('History');
  await phone.tap(title);

  // The removal's event can refetch the case before its screen closes.
  phone.errors.allowStatus(404);

  await phone.tap('Remove from my history');
  await phone.tapInDialog('Remove');

  await expect(phone.getHeading('History')).toBeVisible();
  await expect(phone.getButton(title)).toHaveCount(0);
  expect(await couple.riley.listCases()).toMatchObject([{ title }]);
});

test('scrolling the history loads its second page', async ({ phone, couple }) => {
  await createHistory(couple, 21);
  await phone.launch(couple.jamie);
  await phone.tap('Record board');
  await phone.getButton('Case 21,').hover();

  await expect(async () => {
    await phone.page.mouse.wheel(0, 2000);
    expect(await phone.getButton('Case 1,').isVisible()).toBe(true);
  }).toPass({ timeout: 30_000 });
});
