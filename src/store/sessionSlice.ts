import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { Me } from "../shared/api/generated";
import { meApi } from "../shared/api/me";

export type SessionEndReason = "signedOut" | "expired";

interface SessionState {
  status: "restoring" | "signedIn" | "signedOut";
  /** The last answer of GET /me. It is kept here because the API cache may evict any entry. */
  member: Me | null;
  /** Why the previous session ended, for the sign-in screen. */
  endReason: SessionEndReason | null;
}

const initialState: SessionState = { status: "restoring", member: null, endReason: null };

export const sessionSlice = createSlice({
  name: "session",
  initialState,
  reducers: {
    sessionStarted(state) {
      state.status = "signedIn";
      state.endReason = null;
    },
    sessionEnded(state, action: PayloadAction<SessionEndReason | null>) {
      state.status = "signedOut";
      state.member = null;
      state.endReason = action.payload;
    },
  },
  extraReducers(builder) {
    builder.addMatcher(meApi.endpoints.getMe.matchFulfilled, (state, action) => {
      if (state.status === "signedIn") state.member = action.payload;
    });
  },
  selectors: {
    selectSessionStatus: (state) => state.status,
    selectSessionEndReason: (state) => state.endReason,
    selectMember: (state) => state.member,
  },
});

export const { sessionStarted, sessionEnded } = sessionSlice.actions;
export const { selectSessionStatus, selectSessionEndReason, selectMember } = sessionSlice.selectors;
