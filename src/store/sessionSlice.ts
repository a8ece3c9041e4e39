import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type DeepLink = { type: 'invite'; code: string } | { type: 'case'; caseId: string };

export interface SessionState {
  userId: string | null;
  /** Whether the server, rather than the user, ended the previous session. */
  hasExpired: boolean;
  /** A link or notification tap that waits for the signed-in navigator. */
  pendingLink: DeepLink | null;
}

export const initialSessionState: SessionState = {
  userId: null,
  hasExpired: false,
  pendingLink: null,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState: initialSessionState,
  reducers: {
    sessionStarted(state, action: PayloadAction<string>) {
      state.userId = action.payload;
      state.hasExpired = false;
    },
    sessionExpired(state) {
      state.hasExpired ||= state.userId !== null;
      state.userId = null;
    },
    signedOut: () => initialSessionState,
    linkOpened(state, action: PayloadAction<DeepLink>) {
      state.pendingLink = action.payload;
    },
    linkHandled(state) {
      state.pendingLink = null;
    },
  },
});

export const { sessionStarted, sessionExpired, signedOut, linkOpened, linkHandled } =
  sessionSlice.actions;
