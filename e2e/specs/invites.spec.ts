import { API_URL } from '../environment';
import { createAccount, createEmail } from '../fixtures/factories';
import { expect, test } from '../fixtures/test';

test('a code typed in lower case with a dash links the couple', async ({ phone }) => {
  const { code } = await (await createAccount('Riley')).issueLinkCode();
  await phone.launch(await createAccount());
  await phone.home.openLinkPartner();

  await phone
    .getField('Partner’s code')
    .pressSequentially(`${code.slice(0, 3)}-${code.slice(3)}`.toLowerCase());
  await phone.tap('Confirm');

  await phone.home.expectPartner('Riley');
});

test('the shared invite opens a page whose button carries the code', async ({
  phone,
  partnerPhone,
}) => {
  const jamie = await createAccount();
  const { code } = await jamie.issueLinkCode();
  await phone.launch(jamie);
  await phone.home.openLinkPartner();

  await phone.tap('Share invite');
  const { message } = await phone.device.getSharedItem('text');
  await partnerPhone.page.goto(message.slice(message.indexOf(API_URL)));

  await partnerPhone.expectText('Jamie invited you');
  await expect(partnerPhone.page.getByRole('link', { name: 'Open in Gavelpaw' })).toHaveAttribute(
    'href',
    `gavelpaw://link?code=${code}`,
  );
});

test('an invite on a cold start links nobody until Confirm, and has Home beneath it', async ({
  phone,
}) => {
  const { code } = await (await createAccount('Riley')).issueLinkCode();
  await phone.launch(await createAccount(), { path: `/link?code=${code}` });
  await phone.expectText('Riley invited you');

  await phone.goBack();

  await phone.home.expectUnlinked();
  expect(phone.network.listRequests('POST /links')).toEqual([]);
});

test('an invite opens over the running app', async ({ phone }) => {
  const { code } = await (await createAccount('Riley')).issueLinkCode();
  await phone.launch(await createAccount());
  await phone.home.openSettings();

  await phone.device.openLink(`/link?code=${code}`);

  await phone.expectText('Riley invited you');
  await expect(phone.getField('Partner’s code')).toHaveValue(code);
});

test('an invite opened while signed out survives a restart and sign-up', async ({ phone }) => {
  const { code } = await (await createAccount('Riley')).issueLinkCode();
  await phone.launch(null, { path: `/invite/${code}` });
  await phone.expectText('Your invite is waiting');
  await phone.restart();

  await phone.auth.signUp('Jamie', createEmail());
  await phone.tap('Confirm');

  await phone.home.expectPartner('Riley');
});
