import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { PickedFile } from "../core/services/files";
import type { AttachmentParent } from "../shared/api/attachments";
import { sessionEnded } from "./sessionSlice";

export interface AttachmentUpload {
  /** Also the idempotency key of every attempt. */
  id: string;
  parent: AttachmentParent;
  file: PickedFile;
  /** From 0 to 1. */
  progress: number;
  /** The error of the last attempt; undefined while an attempt runs. */
  error?: unknown;
}

/** Running and failed uploads. They outlive the page that started them, but not the session. */
export const attachmentUploadsSlice = createSlice({
  name: "attachmentUploads",
  initialState: [] as AttachmentUpload[],
  reducers: {
    uploadAdded(uploads, { payload }: PayloadAction<AttachmentUpload>) {
      uploads.unshift(payload);
    },
    uploadUpdated(
      uploads,
      { payload }: PayloadAction<Pick<AttachmentUpload, "id" | "progress" | "error">>,
    ) {
      const upload = uploads.find(({ id }) => id === payload.id);
      if (upload) Object.assign(upload, { progress: payload.progress, error: payload.error });
    },
    uploadRemoved: (uploads, { payload }: PayloadAction<string>) =>
      uploads.filter(({ id }) => id !== payload),
  },
  extraReducers(builder) {
    builder.addCase(sessionEnded, () => []);
  },
  selectors: { selectAttachmentUploads: (uploads) => uploads },
});

export const { uploadAdded, uploadRemoved, uploadUpdated } = attachmentUploadsSlice.actions;
export const { selectAttachmentUploads } = attachmentUploadsSlice.selectors;
