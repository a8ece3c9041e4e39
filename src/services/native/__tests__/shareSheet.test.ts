import { File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';
import { Share } from 'react-native';

import { createShareSheet, EXPORT_RETENTION_MS } from '../shareSheet';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const getExportFile = () => new File(Paths.cache, 'exports', 'data.json');

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.clearAllTimers();
  jest.useRealTimers();
});

test('shares text through React Native, since expo-sharing takes only files', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await createShareSheet().shareText('Invite');

  expect(share).toHaveBeenCalledWith({ message: 'Invite' });
});

test('shares an image with its type', async () => {
  await createShareSheet().shareImage('file:///verdict.png');

  expect(Sharing.shareAsync).toHaveBeenCalledWith('file:///verdict.png', {
    mimeType: 'image/png',
    UTI: 'public.png',
  });
});

test('shares a file that holds the latest contents', async () => {
  const shareSheet = createShareSheet();
  await shareSheet.shareJsonFile('data.json', '{"name":"first"}');

  await shareSheet.shareJsonFile('data.json', '{"name":"지민"}');

  const [sharedUri] = jest.mocked(Sharing.shareAsync).mock.lastCall;
  expect(await new File(sharedUri).text()).toBe('{"name":"지민"}');
});

test('deletes the file after the retention period', async () => {
  await createShareSheet().shareJsonFile('data.json', '{}');
  expect(getExportFile().exists).toBe(true);

  jest.advanceTimersByTime(EXPORT_RETENTION_MS);

  expect(getExportFile().exists).toBe(false);
});

test('deletes the file when sharing fails', async () => {
  jest.mocked(Sharing.shareAsync).mockRejectedValueOnce(new Error('Sharing in progress'));
  await expect(createShareSheet().shareJsonFile('data.json', '{}')).rejects.toThrow();

  jest.advanceTimersByTime(EXPORT_RETENTION_MS);

  expect(getExportFile().exists).toBe(false);
});

test('deletes at launch a file that the previous process left', async () => {
  await createShareSheet().shareJsonFile('data.json', '{}');

  createShareSheet();

  expect(getExportFile().exists).toBe(false);
});
