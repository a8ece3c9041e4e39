import { api } from '@/api/api';
import type { TokenPair } from '@/api/generated';
import { PROFILE_KEY } from '@/features/account/useProfile';
import { removeAllDrafts } from '@/features/drafts/drafts';
import { ScopedStorage } from '@/services/ScopedStorage';
import type { AppThunk } from '@/store/createStore';
import { sessionStarted, signedOut } from '@/store/sessionSlice';

/** Also replaces the tokens of the current session, after a password change. */
export function startSession(tokenPair: TokenPair): AppThunk {
  return async (dispatch, _getState, { tokenManager }) => {
    await tokenManager.save(tokenPair);
    dispatch(sessionStarted(tokenPair.userId));
  };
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
