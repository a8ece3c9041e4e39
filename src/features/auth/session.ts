import { api } from '@/api/api';
import type { PasswordChange, TokenPair } from '@/api/generated';
import type { TokenManager } from '@/api/TokenManager';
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

/** Removes the signed-in account's drafts and stored profile from this device. */
function removeAccountData(): AppThunk<void> {
  return (_dispatch, getState, { services }) => {
    const { userId } = getState().session;
    if (userId === null) return;
    const storage = new ScopedStorage(services.keyValueStorage, userId);
    removeAllDrafts(storage);
    storage.remove(PROFILE_KEY);
  };
}

function clearSession(): AppThunk {
  return async (dispatch, _getState, { tokenManager }) => {
    dispatch(removeAccountData());
    dispatch(signedOut());
    await tokenManager.clear();
  };
}

/** Signs out at once, offline too. The server revokes the session if the request reaches it. */
export function signOut(): AppThunk {
  return async (dispatch, _getState, { tokenManager }) => {
    const refreshToken = await tokenManager.getRefreshToken();
    await dispatch(clearSession());
    void dispatch(api.endpoints.logOut.initiate({ refreshToken }, { track: false }));
  };
}

export function deleteAccount(): AppThunk {
  return async (dispatch) => {
    // Local data goes before the request, since after a lost response nobody could sign in to
    // remove it. Reading the profile first keeps that data when the server is unreachable.
    await dispatch(
      api.endpoints.getProfile.initiate(undefined, { forceRefetch: true, subscribe: false }),
    ).unwrap();
    dispatch(removeAccountData());
    await dispatch(api.endpoints.deleteAccount.initiate(undefined, { track: false })).unwrap();
    await dispatch(clearSession());
  };
}

export function getTokenManager(): AppThunk<TokenManager> {
  return (_dispatch, _getState, { tokenManager }) => tokenManager;
}
