import { createSelector, createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { MinutesUpdate } from "../shared/api/generated";
import { selectMember, sessionEnded } from "./sessionSlice";

export interface DraftId {
  memberId: string;
  meetingId: string;
}

/** Minutes text that the server has not confirmed. */
export interface MinutesDraft extends DraftId {
  meetingTitle: string;
  html: string;
  /** The server version that `html` was edited from. */
  baseVersion: number;
  /** The text of a save that has no response yet. The server may or may not have stored it. */
  unconfirmedHtml: string | null;
}

interface MinutesDraftsState {
  /** Persisted, and kept across sign-out. */
  drafts: Record<string, MinutesDraft>;
  /** The server version of the text in each editor: the `baseVersion` of its next draft. */
  editorVersions: Record<string, number>;
}

type DraftAction<Payload = object> = PayloadAction<DraftId & Payload>;

const initialState: MinutesDraftsState = { drafts: {}, editorVersions: {} };

function getDraftKey({ memberId, meetingId }: DraftId): string {
  return `${memberId}/${meetingId}`;
}

/** Returns the draft that waits for the response to `request`; a late duplicate matches none. */
function findWaitingDraft(state: MinutesDraftsState, id: DraftId, request: MinutesUpdate) {
  const draft = state.drafts[getDraftKey(id)];
  const isWaiting =
    draft?.unconfirmedHtml === request.html && draft.baseVersion === request.version;
  return isWaiting ? draft : undefined;
}

export const minutesDraftsSlice = createSlice({
  name: "minutesDrafts",
  initialState,
  reducers: {
    editorLoaded(state, { payload }: DraftAction<{ version: number }>) {
      state.editorVersions[getDraftKey(payload)] = payload.version;
    },
    draftEdited(state, { payload }: DraftAction<{ html: string; meetingTitle: string }>) {
      const key = getDraftKey(payload);
      state.drafts[key] = {
        baseVersion: state.editorVersions[key] ?? 0,
        unconfirmedHtml: null,
        ...state.drafts[key],
        ...payload,
      };
    },
    /** Resolves a conflict: `html` is to replace server version `baseVersion`. */
    draftRebased(state, { payload }: DraftAction<{ html: string; baseVersion: number }>) {
      const draft = state.drafts[getDraftKey(payload)];
      if (draft) Object.assign(draft, payload, { unconfirmedHtml: null });
    },
    draftDiscarded(state, { payload }: DraftAction) {
      delete state.drafts[getDraftKey(payload)];
    },
    saveStarted(state, { payload }: DraftAction<{ request: MinutesUpdate }>) {
      const draft = state.drafts[getDraftKey(payload)];
      if (draft) draft.unconfirmedHtml = payload.request.html;
    },
    saveRefused(state, { payload }: DraftAction<{ request: MinutesUpdate }>) {
      const draft = findWaitingDraft(state, payload, payload.request);
      if (draft) draft.unconfirmedHtml = null;
    },
    saveConfirmed(state, { payload }: DraftAction<{ request: MinutesUpdate; version: number }>) {
      const draft = findWaitingDraft(state, payload, payload.request);
      if (!draft) return;
      const key = getDraftKey(payload);
      state.editorVersions[key] = payload.version;
      draft.baseVersion = payload.version;
      draft.unconfirmedHtml = null;
      if (draft.html === payload.request.html) delete state.drafts[key];
    },
  },
  extraReducers(builder) {
    builder.addCase(sessionEnded, (state) => {
      state.editorVersions = {};
    });
  },
  selectors: {
    selectDraft: (state, id: DraftId) => state.drafts[getDraftKey(id)],
    selectEditorVersion: (state, id: DraftId) => state.editorVersions[getDraftKey(id)],
  },
});

export const {
  draftDiscarded,
  draftEdited,
  draftRebased,
  editorLoaded,
  saveConfirmed,
  saveRefused,
  saveStarted,
} = minutesDraftsSlice.actions;
export const { selectDraft, selectEditorVersion } = minutesDraftsSlice.selectors;

/** Returns the drafts of the signed-in member. */
export const selectMinutesDrafts = createSelector(
  [(state: { minutesDrafts: MinutesDraftsState }) => state.minutesDrafts.drafts, selectMember],
  (drafts, member) => Object.values(drafts).filter((draft) => draft.memberId === member?.id),
);
