import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useServices } from "../../../core/services";
import { useRemoveAttachmentMutation } from "../../../shared/api/attachments";
import type { AttachmentDetail } from "../../../shared/api/generated";
import {
  IconButton,
  ListRow,
  showErrorToast,
  showToast,
  useConfirm,
} from "../../../shared/components";
import { formatShortDate } from "../../../shared/utils/dates";
import { formatFileSize } from "../../../shared/utils/fileSize";
import { useAppDispatch } from "../../../store";
import { downloadFile } from "../../../store/transferThunks";
import { FileIcon } from "./FileIcon";

interface AttachmentRowProps {
  attachment: AttachmentDetail;
  hasDivider: boolean;
}

export function AttachmentRow({ attachment, hasDivider }: AttachmentRowProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const { files } = useServices();
  const [removeAttachment, removal] = useRemoveAttachmentMutation();
  const [isDownloading, setIsDownloading] = useState(false);
  const { id, name } = attachment;

  async function openFile() {
    setIsDownloading(true);
    try {
      const uri = await dispatch(
        downloadFile({ path: `/attachments/${id}/content`, fileName: name }),
      );
      await files.shareFile(uri, attachment.mime);
    } catch (error) {
      showErrorToast(error);
    } finally {
      setIsDownloading(false);
    }
  }

  async function deleteFile() {
    const isConfirmed = await confirm({
      title: t("attachments.delete.title", { name }),
      message: t("attachments.delete.message"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const { error } = await removeAttachment(attachment);
    if (error) showErrorToast(error);
    else showToast(t("attachments.delete.done"));
  }

  const isBusy = isDownloading || removal.isLoading;
  return (
    <ListRow
      title={name}
      subtitle={t("attachments.details", {
        size: formatFileSize(attachment.sizeBytes),
        uploader: attachment.uploader.name,
        date: formatShortDate(attachment.createdAt),
      })}
      leading={<FileIcon fileName={name} isLoading={isBusy} />}
      hasGutter={false}
      hasDivider={hasDivider}
      disabled={isBusy}
      onPress={openFile}
      action={
        attachment.canDelete && (
          <IconButton
            icon="trash"
            iconSize={20}
            color="textMuted"
            label={t("attachments.delete.label", { name })}
            disabled={isBusy}
            onPress={deleteFile}
          />
        )
      }
    />
  );
}
