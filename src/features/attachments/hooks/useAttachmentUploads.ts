import { randomUUID } from "expo-crypto";
import { useTranslation } from "react-i18next";

import { useServices } from "../../../core/services";
import type { PickedFile } from "../../../core/services/files";
import type { AttachmentParent } from "../../../shared/api/attachments";
import { OFFLINE_ERROR } from "../../../shared/api/errors";
import { showErrorToast, showToast } from "../../../shared/components";
import { formatFileSize } from "../../../shared/utils/fileSize";
import { useAppDispatch, useAppSelector } from "../../../store";
import {
  type AttachmentUpload,
  selectAttachmentUploads,
  uploadAdded,
} from "../../../store/attachmentUploadsSlice";
import { removeUpload, runUpload } from "../../../store/attachmentUploadsThunks";

export const MAX_ATTACHMENT_BYTES = 25 * 1024 * 1024;

export function useAttachmentUploads(parent: AttachmentParent) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { connectivity, files } = useServices();
  const uploads = useAppSelector(selectAttachmentUploads).filter(
    (upload) => upload.parent.parentId === parent.parentId,
  );

  function getRefusalMessage({ name, sizeBytes }: PickedFile): string | undefined {
    if (sizeBytes === 0) return t("attachments.emptyFile", { name });
    if (sizeBytes <= MAX_ATTACHMENT_BYTES) return undefined;
    return t("attachments.tooLarge", { name, limit: formatFileSize(MAX_ATTACHMENT_BYTES) });
  }

  async function startUpload(upload: AttachmentUpload) {
    // The toast reaches a member who has left the page.
    if ((await dispatch(runUpload(upload))) === "failed") {
      showToast(t("attachments.uploadFailed", { name: upload.file.name }), "error");
    }
  }

  async function addFile() {
    if (!connectivity.isOnline()) return showErrorToast(OFFLINE_ERROR);
    const file = await files
      .pickFile()
      .catch(() => showToast(t("attachments.pickFailed"), "error"));
    if (!file) return;

    const refusalMessage = getRefusalMessage(file);
    if (refusalMessage) {
      showToast(refusalMessage, "error");
      return files.deleteFile(file.uri);
    }
    const upload = { id: randomUUID(), parent, file, progress: 0 };
    dispatch(uploadAdded(upload));
    await startUpload(upload);
  }

  return {
    uploads,
    addFile,
    retryUpload: startUpload,
    cancelUpload: (upload: AttachmentUpload) => dispatch(removeUpload(upload)),
  };
}
