import { PASSWORD } from '../fixtures/Account';
import { DEFAULT_CONTENT, repeatToLength } from '../fixtures/content';
import { createAccount } from '../fixtures/factories';
import { expect, test } from '../fixtures/test';

const { title, statement } = DEFAULT_CONTENT;

test('a wrong password is refused and the email stays', async ({ phone }) => {
  const { email } = await createAccount();
  phone.errors.allowStatus(401);
  await phone.launch(null);

  await phone.auth.signIn(email, `not ${PASSWORD}`);

  await phone.expectText('That email and password don’t match');
  await expect(phone.getField('Email')).toHaveValue(email);
});

test.describe('link code', () => {
  test('a used code is refused', async ({ phone }) => {
    const code = await (await createAccount()).linkWith(await createAccount());
    phone.errors.allowStatus(410);

    await phone.launch(await createAccount(), { path: `/invite/${code}` });

    await phone.expectText('That code has already been used');
    await expect(phone.getButton('Confirm')).toBeDisabled();
  });

  test('an expired code is refused', async ({ phone }) => {
    const code = await (await createAccount()).expireLinkCode();
    phone.errors.allowStatus(410);

    await phone.launch(await createAccount(), { path: `/invite/${code}` });

    await phone.expectText('That code has expired');
    await expect(phone.getButton('Confirm')).toBeDisabled();
  });

  test('the user’s own code is refused and stays in the field', async ({ phone }) => {
    const jamie = await createAccount();
    const { code } = await jamie.issueLinkCode();
    phone.errors.allowStatus(409);
    await phone.launch(jamie);
    await phone.home.openLinkPartner();

    await phone.fillFields({ 'Partner’s code': code });

    await phone.expectText('That’s your own code');
    await expect(phone.getField('Partner’s code')).toHaveValue(code);
  });
});

test.describe('complaint', () => {
  test.beforeEach(async ({ phone, couple }) => {
    await phone.launch(couple.jamie);
    await phone.home.openComplaintForm();
    await phone.form.writeComplaint();
  });

  test('a short statement cannot be sent', async ({ phone }) => {
    await phone.fillFields({ 'Your side': '   The pan.   ' });

    await phone.expectText('12 more characters to go');
    await expect(phone.getButton('Send and notify')).toBeDisabled();
  });

  test('a long statement is kept whole and cannot be sent', async ({ phone }) => {
    const longStatement = repeatToLength(statement, 1005);

    await phone.fillFields({ 'Your side': longStatement });

    await phone.expectText('5 characters too many');
    await expect(phone.getButton('Send and notify')).toBeDisabled();
    await phone.form.expectStatement(longStatement);
  });

  test('without energy the text survives a visit to Energy', async ({ phone, couple }) => {
    await couple.jamie.setBalance(0);
    await phone.expectText('Judge Miso is out of energy');

    await phone.tap('Get energy');
    await phone.tap('Watch ad');
    await phone.expectText('+1 energy');
    await phone.goBack();

    await phone.form.expectStatement(statement);
    await phone.form.sendComplaint();
    await phone.case.expectWaiting();
  });

  test('a second open case is refused at no charge', async ({ phone, couple }) => {
    phone.errors.allowStatus(409);
    await phone.network.intercept('POST /cases', async (route) => {
      await couple.riley.fileComplaint({ ...DEFAULT_CONTENT, title: 'Thermostat wars' });
      await route.continue();
    });

    await phone.form.sendComplaint();

    await phone.expectText('You two already have a case waiting');
    await phone.form.expectStatement(statement);
    expect(await couple.jamie.getBalance()).toBe(3);
  });

  test('a double tap files one case', async ({ phone, couple }) => {
    await phone.getButton('Send and notify').dblclick();

    await phone.case.expectWaiting();
    expect(phone.network.listRequests('POST /cases')).toHaveLength(1);
    expect(await couple.jamie.getBalance()).toBe(2);
  });

  test('an unreachable server is reported, and Retry sends once', async ({ phone, couple }) => {
    await phone.network.refuse('*');
    await phone.form.sendComplaint();
    await phone.expectText('We can’t reach Gavelpaw');
    await phone.form.expectStatement(statement);
    phone.network.restore();

    await phone.tap('Retry');

    await phone.case.expectWaiting();
    expect(await couple.jamie.listCases()).toMatchObject([{ title }]);
    expect(await couple.jamie.getBalance()).toBe(2);
  });
});
