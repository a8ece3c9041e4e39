import { AxiosError } from 'axios';

import { SessionEndedError, TokenManager } from '../TokenManager';

const createTokenPair = (generation) => ({
  accessToken: `access-${generation}`,
  refreshToken: `refresh-${generation}`,
  userId: 'user',
});

const REFUSAL = new AxiosError('401', '', undefined, undefined, { data: { code: 'unauthorized' } });
const NETWORK_ERROR = new AxiosError('Network Error', AxiosError.ERR_NETWORK);

function createManager() {
  const secureStorage = { get: jest.fn(), set: jest.fn(), remove: jest.fn() };
  const post = jest.fn().mockResolvedValue({ data: createTokenPair(2) });
  const onSessionEnded = jest.fn();
  const manager = new TokenManager({ post }, secureStorage, onSessionEnded);
  return { manager, secureStorage, post, onSessionEnded };
}

async function createManagerWithRejectedToken() {
  const context = createManager();
  await context.manager.save(createTokenPair(1));
  context.manager.markRejected('access-1');
  return context;
}

afterEach(() => jest.useRealTimers());

it('refreshes an access token before the server would expire it', async () => {
  jest.useFakeTimers();
  const { manager } = createManager();
  await manager.save(createTokenPair(1));

  jest.advanceTimersByTime(15 * 60_000);

  expect(await manager.getAccessToken()).toBe('access-2');
});

it('shares one refresh between concurrent requests', async () => {
  const { manager, post } = await createManagerWithRejectedToken();

  await Promise.all([manager.getAccessToken(), manager.getAccessToken()]);

  expect(post).toHaveBeenCalledTimes(1);
});

it('ends the session when the refresh is refused', async () => {
  const { manager, post, onSessionEnded } = await createManagerWithRejectedToken();
  post.mockRejectedValue(REFUSAL);

  await expect(manager.getAccessToken()).rejects.toThrow(SessionEndedError);
  expect(onSessionEnded).toHaveBeenCalled();
});

it('keeps the session when the refresh cannot reach the server', async () => {
  const { manager, post, onSessionEnded } = await createManagerWithRejectedToken();
  post.mockRejectedValue(NETWORK_ERROR);

  await expect(manager.getAccessToken()).rejects.toBe(NETWORK_ERROR);
  expect(onSessionEnded).not.toHaveBeenCalled();
});

it('keeps the session when the keychain is unreadable', async () => {
  const { manager, secureStorage, onSessionEnded } = createManager();
  secureStorage.get.mockRejectedValue(new Error('Keychain is locked'));

  await expect(manager.getAccessToken()).rejects.toThrow('Keychain is locked');
  expect(onSessionEnded).not.toHaveBeenCalled();
});

it('keeps tokens that were saved while a refused refresh was in flight', async () => {
  const { manager, post } = await createManagerWithRejectedToken();
  post.mockImplementation(async () => {
    await manager.save(createTokenPair(3));
    throw REFUSAL;
  });

  expect(await manager.getAccessToken()).toBe('access-3');
});

it('keeps the session when a refresh is refused during a password change', async () => {
  const { manager, post, onSessionEnded } = await createManagerWithRejectedToken();
  post.mockRejectedValue(REFUSAL);

  await manager.replace(manager.getAccessToken().catch(() => createTokenPair(3)));

  expect(onSessionEnded).not.toHaveBeenCalled();
});

it('does not restore a session that was cleared during a refresh', async () => {
  const { manager, post } = await createManagerWithRejectedToken();
  post.mockImplementation(async () => {
    await manager.clear();
    return { data: createTokenPair(2) };
  });

  await expect(manager.getAccessToken()).rejects.toThrow(SessionEndedError);
});
