import { randomUUID } from 'node:crypto';

import {
  COMPLAINT_TEXT,
  createClient,
  createComplaint,
  createCouple,
  createUser,
  replyToCase,
} from '@test/factories';
import { press } from '@test/interactions';
import { failRequests, requestLog } from '@test/platform/network';
import { renderApp } from '@test/renderApp';
import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

async function openWaitingCase(fields = {}) {
  const couple = await createCouple();
  const { id } = await createComplaint(couple.complainant, fields);
  const { device } = await renderApp({ user: couple.complainant, url: `gavelpaw://cases/${id}` });
  await screen.findByText('Your side is sealed');
  return { ...couple, id, device };
}

it('allows one reminder a day', async () => {
  await openWaitingCase();

  await press('Send a gentle nudge');

  expect(await screen.findByRole('button', { name: /^Nudge again in 2[34]h/ })).toBeDisabled();
});

it('shares a link without the title', async () => {
  const { device, id } = await openWaitingCase();

  await press('Send a link');

  const [{ message }] = device.shareSheet.sharedItems;
  expect(message).toContain(id);
  expect(message).not.toContain('soaking');
});

it('withdraws after confirmation', async () => {
  await openWaitingCase();

  await press('Withdraw complaint');
  await press('Withdraw');

  expect(await screen.findByText('You withdrew this complaint')).toBeOnTheScreen();
});

it('says when the partner would rather talk', async () => {
  const { respondent, id } = await openWaitingCase();

  await respondent.client.post(`/cases/${id}/withdraw`);

  expect(await screen.findByText('Riley would rather talk')).toBeOnTheScreen();
});

it('says when the case expired', async () => {
  const { id } = await openWaitingCase();

  await createClient().post(`/dev/cases/${id}/backdate`, { days: 8 });

  expect(await screen.findByText('Riley didn’t reply within 7 days')).toBeOnTheScreen();
});

it('retries a failed case without retyping', async () => {
  const { respondent, id } = await openWaitingCase({ statement: `${COMPLAINT_TEXT} [malformed]` });
  await replyToCase(respondent, id);

  await press('Try again');

  await waitFor(() => expect(requestLog).toContain(`POST /cases/${id}/retry`));
});

it('announces the verdict when it arrives', async () => {
  const { respondent, id } = await openWaitingCase();

  await replyToCase(respondent, id);

  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('The verdict is in'),
  );
});

it('explains a link to a case of another account', async () => {
  await renderApp({ user: await createUser(), url: `gavelpaw://cases/${randomUUID()}` });

  expect(await screen.findByText('No such case here')).toBeOnTheScreen();
});

it('offers Retry when the case fails to load', async () => {
  const caseId = randomUUID();
  failRequests(`GET /cases/${caseId}`);

  await renderApp({ user: await createUser(), url: `gavelpaw://cases/${caseId}` });

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});
