import { createComplaint, createCouple } from '@test/factories';
import { press } from '@test/interactions';
import { setAppState } from '@test/platform/appState';
import { renderApp } from '@test/renderApp';
import { screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { MAX_SYSTEM_UI_DURATION_MS } from '../useLockTrigger';

const SYSTEM_UI_STATE = Platform.OS === 'android' ? 'background' : 'inactive';

let couple;
let device;
let restart;

const queryLockScreen = () => screen.queryByRole('heading', { name: 'No peeking' });
const querySettingsScreen = () => screen.queryByRole('heading', { name: 'Settings' });

function leaveAndReturn() {
  setAppState('background');
  setAppState('active');
}

async function openShareSheet() {
  const shareJsonFile = jest
    .spyOn(device.shareSheet, 'shareJsonFile')
    .mockReturnValue(new Promise(() => undefined));
  await press('Export my data');
  await waitFor(() => expect(shareJsonFile).toHaveBeenCalled());
}

beforeEach(async () => {
  couple = await createCouple();
  ({ device, restart } = await renderApp({ user: couple.respondent }));
  await press('Settings');
});

afterEach(() => {
  jest.spyOn(Date, 'now').mockRestore();
});

describe('while the lock is off', () => {
  test('leaving the app does not lock it', () => {
    leaveAndReturn();

    expect(queryLockScreen()).not.toBeOnTheScreen();
  });

  test('it stays off when authentication fails', async () => {
    device.configure({ authenticationOutcome: 'failure' });

    await press('App lock', 'switch');

    await waitFor(() => expect(device.deviceLock.promptCount).toBe(1));
    expect(screen.getByRole('switch', { name: 'App lock' })).not.toBeChecked();
  });

  test('a phone without a passcode is told to set one', async () => {
    device.configure({ isDeviceLockAvailable: false });

    await press('App lock', 'switch');

    expect(await screen.findByText(/Set a passcode on this phone first/)).toBeOnTheScreen();
  });
});

describe('while the lock is on', () => {
  beforeEach(async () => {
    await press('App lock', 'switch');
    await screen.findByRole('switch', { name: 'App lock', checked: true });
    device.configure({ authenticationOutcome: 'failure' });
  });

  test('the app switcher is protected until the lock is turned off', async () => {
    await waitFor(() => expect(device.deviceLock.isAppSwitcherProtected).toBe(true));
    device.configure({ authenticationOutcome: 'success' });

    await press('App lock', 'switch');

    await waitFor(() => expect(device.deviceLock.isAppSwitcherProtected).toBe(false));
  });

  test('a cold start shows only the lock screen', async () => {
    await restart();

    expect(queryLockScreen()).toBeOnTheScreen();
    expect(screen.queryByText(/Jamie/, { includeHiddenElements: true })).not.toBeOnTheScreen();
  });

  test('leaving hides the content from screen readers before the user returns', () => {
    setAppState('background');

    expect(queryLockScreen()).toBeOnTheScreen();
    expect(querySettingsScreen()).not.toBeOnTheScreen();
  });

  test('returning prompts, and success restores the same screen', async () => {
    device.configure({ authenticationOutcome: 'success' });

    leaveAndReturn();

    await waitFor(() => expect(querySettingsScreen()).toBeOnTheScreen());
  });

  test('an open dialog is not drawn above the lock screen', async () => {
    await press('Unlink');

    leaveAndReturn();

    expect(
      screen.queryByText('Unlink from Jamie?', { includeHiddenElements: true }),
    ).not.toBeOnTheScreen();
  });

  test('its own prompt neither locks again nor repeats', async () => {
    let finishPrompt;
    const authenticate = jest
      .spyOn(device.deviceLock, 'authenticate')
      .mockImplementation(() => new Promise((resolve) => (finishPrompt = resolve)));
    leaveAndReturn();
    await waitFor(() => expect(authenticate).toHaveBeenCalled());

    setAppState(SYSTEM_UI_STATE);
    finishPrompt(true);
    await waitFor(() => expect(queryLockScreen()).not.toBeOnTheScreen());
    setAppState('active');

    await expect(screen.findByRole('heading', { name: 'Settings' })).resolves.toBeOnTheScreen();
    expect(authenticate).toHaveBeenCalledTimes(1);
  });

  test('a share sheet does not lock the app', async () => {
    await openShareSheet();

    setAppState(SYSTEM_UI_STATE);
    setAppState('active');

    expect(queryLockScreen()).not.toBeOnTheScreen();
  });

  test('a long absence behind a share sheet locks the app', async () => {
    await openShareSheet();
    setAppState('background');

    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + MAX_SYSTEM_UI_DURATION_MS + 1);
    setAppState('active');

    expect(queryLockScreen()).toBeOnTheScreen();
  });

  test('a notification tapped behind the lock opens its case after unlocking', async () => {
    const complaint = await createComplaint(couple.complainant);
    setAppState('background');
    device.notificationPresenter.tapNotification(complaint.id);
    device.configure({ authenticationOutcome: 'success' });

    setAppState('active');

    expect(await screen.findByRole('heading', { name: 'Your reply' })).toBeOnTheScreen();
  });

  test('Unlock prompts again after a failure', async () => {
    await restart();
    await waitFor(() => expect(device.deviceLock.promptCount).toBe(2));
    device.configure({ authenticationOutcome: 'success' });

    await press('Unlock');

    expect(await screen.findByRole('button', { name: 'Settings' })).toBeOnTheScreen();
  });

  test('removing the passcode turns the lock off instead of locking the owner out', async () => {
    device.configure({ isDeviceLockAvailable: false });

    leaveAndReturn();

    expect(await screen.findByRole('switch', { name: 'App lock' })).not.toBeChecked();
  });
});
