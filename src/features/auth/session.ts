import { api } from '@/api/api';
import type { PasswordChange, TokenPair } from '@/api/generated';
import { PROFILE_KEY } from '@/features/account/useProfile';
import { removeAllDrafts } from '@/features/drafts/drafts';
import { ScopedStorage } from '@/services/ScopedStorage';
import type { AppThunk } from '@/store/createStore';
import { sessionStarted, signedOut } from '@/store/sessionSlice';

export function startSession(tokenPair: TokenPair): AppThunk {
  return async (dispatch, _getState, { tokenManager }) => {
    await tokenManager.save(tokenPair);
    dispatch(sessionStarted(tokenPair.userId));
  };
}

/** Ends the account's other sessions, and continues this one with new tokens. */
export function changePassword(passwords: PasswordChange): AppThunk {
  return (dispatch, _getState, { tokenManager }) =>
    tokenManager.replace(
      dispatch(api.endpoints.changePassword.initiate(passwords, { track: false })).unwrap(),
    );
}

/** Removes the account's tokens, drafts and profile from this device. */
export function clearSession(userId: string): AppThunk {
  return async (dispatch, _getState, { services, tokenManager }) => {
    const storage = new ScopedStorage(services.keyValueStorage, userId);
    removeAllDrafts(storage);
    storage.remove(PROFILE_KEY);
    dispatch(signedOut());
    await tokenManager.clear();
  };
}

/** Signs out at once, offline too. The server revokes the session if the request reaches it. */
export function signOut(userId: string): AppThunk {
  return async (dispatch, _getState, { tokenManager }) => {
    const refreshToken = await tokenManager.getRefreshToken();
    await dispatch(clearSession(userId));
    void dispatch(api.endpoints.logOut.initiate({ refreshToken }, { track: false }));
  };
}
