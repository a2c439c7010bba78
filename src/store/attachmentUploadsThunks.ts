import { attachmentsApi } from "../shared/api/attachments";
import type { AttachmentDetail } from "../shared/api/generated";
import { getAffectedTags } from "../shared/api/tags";
import { type AttachmentUpload, uploadRemoved, uploadUpdated } from "./attachmentUploadsSlice";
import type { AppThunk } from "./sessionThunks";
import { uploadFile } from "./transferThunks";

const controllersByUploadId = new Map<string, AbortController>();

/** Aborts `upload` if it is running, and deletes the picker's copy of its file. */
export function removeUpload({ id, parent, file }: AttachmentUpload): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    controllersByUploadId.get(id)?.abort();
    dispatch(uploadRemoved(id));
    // The server may have stored the file even if no response arrived.
    const change = { type: parent.parentType, id: parent.parentId };
    if (services.connectivity.isOnline()) {
      dispatch(attachmentsApi.util.invalidateTags(getAffectedTags(change)));
    }
    await services.files.deleteFile(file.uri);
  };
}

/** Runs one attempt of `upload`. A failure is stored on the upload. */
export function runUpload(upload: AttachmentUpload): AppThunk<Promise<"failed" | "ended">> {
  const { id, parent, file } = upload;
  return async (dispatch) => {
    if (controllersByUploadId.has(id)) return "ended";
    const controller = new AbortController();
    controllersByUploadId.set(id, controller);
    dispatch(uploadUpdated({ id, progress: 0 }));

    let attachment: AttachmentDetail;
    try {
      attachment = await dispatch(
        uploadFile<AttachmentDetail>({
          path: "/attachments",
          params: { ...parent, idempotencyKey: id },
          uri: file.uri,
          mimeType: file.mimeType,
          fields: { name: file.name },
          signal: controller.signal,
          onProgress: (progress) => dispatch(uploadUpdated({ id, progress })),
        }),
      );
    } catch (error) {
      dispatch(uploadUpdated({ id, progress: 0, error }));
      return controller.signal.aborted ? "ended" : "failed";
    } finally {
      controllersByUploadId.delete(id);
    }

    dispatch(
      attachmentsApi.util.updateQueryData("listAttachmentPages", parent, ({ pages }) => {
        const isListed = pages.some(({ items }) => items.some((item) => item.id === attachment.id));
        if (!isListed) pages[0]?.items.unshift(attachment);
      }),
    );
    await dispatch(removeUpload(upload));
    return "ended";
  };
}
