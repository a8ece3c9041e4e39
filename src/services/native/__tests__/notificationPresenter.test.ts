import { createMemoryStorage } from '@test/fakes/createMemoryStorage';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createNotificationPresenter } from '../notificationPresenter';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = jest.mocked(Notifications);
let presenter;
let lastResponse;

function createResponse(data) {
  return { notification: { request: { content: { data } } } };
}

function tapWhileRunning(data) {
  library.addNotificationResponseReceivedListener.mock.lastCall[0](createResponse(data));
}

beforeEach(() => {
  lastResponse = null;
  library.getLastNotificationResponse.mockImplementation(() => lastResponse);
  library.clearLastNotificationResponse.mockImplementation(() => (lastResponse = null));
  presenter = createNotificationPresenter(createMemoryStorage());
});

test.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'undetermined', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
])('maps %j to %s before the first prompt', async (response, expectedPermission) => {
  library.getPermissionsAsync.mockResolvedValue(response);

  expect(await presenter.getPermission()).toBe(expectedPermission);
});

test('reports a refusal as denied although Android would prompt again', async () => {
  const refusal = { status: 'denied', granted: false, canAskAgain: true };
  library.requestPermissionsAsync.mockResolvedValue(refusal);
  library.getPermissionsAsync.mockResolvedValue(refusal);

  await presenter.requestPermission();

  expect(await presenter.getPermission()).toBe('denied');
});

test('creates a channel before the permission prompt, on Android only', async () => {
  let channelCountAtPrompt;
  library.requestPermissionsAsync.mockImplementation(async () => {
    channelCountAtPrompt = library.setNotificationChannelAsync.mock.calls.length;
    return { granted: true };
  });

  await presenter.requestPermission();

  expect(channelCountAtPrompt).toBe(Platform.OS === 'android' ? 1 : 0);
});

test('presents under the server’s id, so that a repeat replaces the notification', async () => {
  await presenter.present({ id: 'id-1', title: 'Title', body: 'Body', caseId: 'case-1' });

  expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'id-1',
    content: { title: 'Title', body: 'Body', data: { caseId: 'case-1' }, sound: true },
    trigger: { channelId: 'cases' },
  });
});

test('shows a banner while the app is in the foreground', async () => {
  const [handler] = library.setNotificationHandler.mock.lastCall;

  expect(await handler.handleNotification()).toMatchObject({ shouldShowBanner: true });
});

test('reports a tap while the app is running', () => {
  const listener = jest.fn();
  presenter.subscribeToTaps(listener);

  tapWhileRunning({ caseId: 'case-1' });

  expect(listener.mock.calls).toEqual([['case-1']]);
});

test('reports the tap that launched the app to the first subscriber only', () => {
  lastResponse = createResponse({ caseId: 'case-1' });
  const listener = jest.fn();

  presenter.subscribeToTaps(listener)();
  presenter.subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([['case-1']]);
});

test('ignores a tap on a notification without a caseId', () => {
  const listener = jest.fn();
  presenter.subscribeToTaps(listener);

  tapWhileRunning(undefined);

  expect(listener).not.toHaveBeenCalled();
});
