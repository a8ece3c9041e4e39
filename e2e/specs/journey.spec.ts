import { API_URL } from '../environment';
import { DEFAULT_CONTENT } from '../fixtures/content';
import { createEmail } from '../fixtures/factories';
import type { Phone } from '../fixtures/Phone';
import { expect, test } from '../fixtures/test';

const { title, reply } = DEFAULT_CONTENT;
const LATENCY_MS = 400;

/** Taps `label` while responses from `endpoint` are lost after the server has committed. */
async function tapWithLostResponse(phone: Phone, label: string, endpoint: string) {
  await phone.network.dropResponses(endpoint);
  const failure = phone.page.waitForEvent(
    'requestfailed',
    (request) => request === phone.network.listRequests(endpoint).at(-1),
  );
  await phone.tap(label);
  await failure;
  phone.network.restore();
}

test.use({ contextOptions: { reducedMotion: 'no-preference' } });

test('a new couple goes from invite to account deletion on a bad connection', async ({
  phone: jamie,
  partnerPhone: riley,
}) => {
  test.slow();

  await test.step('Jamie signs up and shares an invite, which Riley opens', async () => {
    await jamie.launch(null);
    await jamie.network.addLatency(LATENCY_MS);
    await jamie.auth.signUp('Jamie', createEmail());
    await jamie.home.openLinkPartner();
    await jamie.tap('Share invite');
    const { message } = await jamie.device.getSharedItem('text');
    await riley.launch(null, { path: message.split(API_URL)[1] });
    await riley.network.addLatency(LATENCY_MS);
    await riley.auth.signUp('Riley', createEmail());
    await riley.expectText('Jamie invited you');
  });

  await test.step('they link although the response is lost', async () => {
    await tapWithLostResponse(riley, 'Confirm', 'POST /links');
    await riley.home.expectPartner('Jamie');
    await jamie.home.expectPartner('Riley');
  });

  await test.step('Jamie’s complaint is charged once although the response is lost', async () => {
    await jamie.home.openComplaintForm();
    await jamie.form.writeComplaint();
    await tapWithLostResponse(jamie, 'Send and notify', 'POST /cases');
    await jamie.case.expectWaiting();
    await jamie.goBack();
    await jamie.home.expectBalance(2);
    await expect(jamie.getButton(/Unsent complaint$/)).toHaveCount(0);
    await jamie.tap(title);
    await jamie.network.goOffline();
  });

  await test.step('Riley writes offline, and the response to the reply is lost', async () => {
    await riley.device.tapNotification('A complaint has arrived');
    await riley.expectText('Jamie brought a case');
    await riley.network.goOffline();
    await riley.form.writeReply();
    await riley.expectText('You’re offline');
    await riley.network.goOnline();
    await riley.form.expectStatement(reply);
    await tapWithLostResponse(riley, 'Send my reply', 'POST /cases/*/reply');
    await riley.case.expectVerdict();
  });

  await test.step('Jamie gets the same verdict once back online', async () => {
    await jamie.network.goOnline();
    await jamie.case.expectVerdict();
    expect(await jamie.case.getFaultsByName()).toEqual(await riley.case.getFaultsByName());
  });

  await test.step('they make up although a response is lost', async () => {
    await tapWithLostResponse(jamie, 'I’m ready to make up', 'POST /cases/*/reconcile');
    await riley.expectText('Jamie is ready');
    await riley.tap('I’m ready to make up');
    await jamie.expectText('You made up!');
    await riley.expectText('You made up!');
    await expect(jamie.getText('We can’t reach Gavelpaw')).toHaveCount(0);
  });

  await test.step('Riley deletes the account although the response is lost', async () => {
    riley.errors.allowStatus(401);
    await riley.goBack();
    await riley.home.openSettings();
    await riley.tap('Delete account');
    await tapWithLostResponse(riley, 'Delete for good', 'DELETE /me');
    await riley.expectText('One very fair cat');
    await jamie.expectText('What Former partner said');
    await jamie.goBack();
    await jamie.home.expectUnlinked();
  });
});
