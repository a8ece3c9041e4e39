import { createComplaint, createCouple, replyToCase } from '@test/factories';
import { press, pressInDialog } from '@test/interactions';
import { setAppState } from '@test/platform/appState';
import { failRequests, requestLog } from '@test/platform/network';
import { createDevice, renderApp, stopApp } from '@test/renderApp';
import { screen, waitFor } from '@testing-library/react-native';

const ACKNOWLEDGEMENT_ROUTE = 'POST /notifications/acknowledgements';

let complainant;
let respondent;
let device;

function getPresentedCaseIds() {
  return device.notificationPresenter.presentedNotifications.map(({ caseId }) => caseId);
}

function waitForInboxSize(user, size) {
  return waitFor(async () => {
    expect((await user.client.get('/notifications')).data.items).toHaveLength(size);
  });
}

async function waitForAcknowledgement(user) {
  await waitFor(() => expect(requestLog).toContain(ACKNOWLEDGEMENT_ROUTE));
  await waitForInboxSize(user, 0);
}

async function createUndeliveredComplaint() {
  const complaint = await createComplaint(complainant);
  await waitForInboxSize(respondent, 1);
  return complaint;
}

beforeEach(async () => {
  ({ complainant, respondent } = await createCouple());
  device = createDevice({ notificationPermission: 'granted' });
});

test('presents and acknowledges a complaint that arrives while the app is open', async () => {
  await renderApp({ user: respondent, device });
  await waitFor(() => expect(requestLog).toContain('GET /notifications'));

  const complaint = await createComplaint(complainant);

  await waitForAcknowledgement(respondent);
  expect(getPresentedCaseIds()).toEqual([complaint.id]);
});

test('presents a waiting notification on foreground', async () => {
  await renderApp({ user: respondent, device });
  setAppState('background');
  const complaint = await createUndeliveredComplaint();

  setAppState('active');

  await waitFor(() => expect(getPresentedCaseIds()).toEqual([complaint.id]));
});

test('overlapping background tasks present a notification once', async () => {
  await renderApp({ user: respondent, device });
  setAppState('background');
  const complaint = await createUndeliveredComplaint();

  await Promise.all([device.backgroundScheduler.runTask(), device.backgroundScheduler.runTask()]);

  expect(getPresentedCaseIds()).toEqual([complaint.id]);
});

test('does not repeat a notification whose acknowledgement failed', async () => {
  const complaint = await createUndeliveredComplaint();
  const restoreRequests = failRequests(ACKNOWLEDGEMENT_ROUTE);
  const { restart } = await renderApp({ user: respondent, device });
  await waitFor(() => expect(requestLog).toContain(ACKNOWLEDGEMENT_ROUTE));
  restoreRequests();

  await restart();

  await waitForInboxSize(respondent, 0);
  expect(getPresentedCaseIds()).toEqual([complaint.id]);
});

test('presents nothing for the case that is on screen', async () => {
  const complaint = await createComplaint(complainant);
  await renderApp({ user: complainant, device, url: `gavelpaw://cases/${complaint.id}` });
  await screen.findByRole('heading', { name: complaint.title });

  await replyToCase(respondent, complaint.id);

  await waitForAcknowledgement(complainant);
  expect(getPresentedCaseIds()).toEqual([]);
});

test('a tap opens the case', async () => {
  const complaint = await createComplaint(complainant);
  await renderApp({ user: respondent, device });
  await screen.findByRole('button', { name: 'Settings' });

  device.notificationPresenter.tapNotification(complaint.id);

  expect(await screen.findByRole('heading', { name: 'Your reply' })).toBeOnTheScreen();
});

test('a tap that launches the app opens the case', async () => {
  const complaint = await createComplaint(complainant);
  await renderApp({ user: respondent, device });
  stopApp();
  device.notificationPresenter.tapNotification(complaint.id);

  await renderApp({ device });

  expect(await screen.findByRole('heading', { name: 'Your reply' })).toBeOnTheScreen();
});

test('signing out dismisses notifications and stops the background task', async () => {
  await createComplaint(complainant);
  await renderApp({ user: respondent, device });
  await waitFor(() => expect(getPresentedCaseIds()).toHaveLength(1));

  await press('Settings');
  await press('Sign out');
  pressInDialog('Sign out');

  await waitFor(() => expect(getPresentedCaseIds()).toEqual([]));
  expect(device.backgroundScheduler.isRegistered).toBe(false);
});
