import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../../core/theme";
import { getErrorMessage, getErrorStatus, getFieldErrors } from "../../../shared/api/errors";
import { IconButton, ListRow, ProgressBar, Text } from "../../../shared/components";
import { formatFileSize } from "../../../shared/utils/fileSize";
import type { AttachmentUpload } from "../../../store/attachmentUploadsSlice";
import { FileIcon } from "./FileIcon";

/** Another attempt with the same file would get the same answer. */
const PERMANENT_STATUSES = [403, 404, 413, 422];

interface UploadRowProps {
  upload: AttachmentUpload;
  onRetry: () => void;
  onCancel: () => void;
}

export function UploadRow({ upload, onRetry, onCancel }: UploadRowProps) {
  const { t } = useTranslation();
  const { file, progress, error } = upload;
  const { name } = file;
  const hasFailed = error !== undefined;
  const canRetry = hasFailed && !PERMANENT_STATUSES.includes(getErrorStatus(error) ?? 0);

  return (
    <ListRow
      title={name}
      leading={<FileIcon fileName={name} tone={hasFailed ? "error" : "accent"} />}
      hasGutter={false}
      subtitle={
        hasFailed ? (
          <Text variant="bodySmall" color="error" style={styles.status}>
            {t("attachments.notUploaded", {
              reason: Object.values(getFieldErrors(error))[0] ?? getErrorMessage(error),
            })}
          </Text>
        ) : (
          <View style={styles.status}>
            <Text variant="bodySmall" color="textSecondary">
              {t("attachments.progress", {
                sent: formatFileSize(Math.round(progress * file.sizeBytes)),
                total: formatFileSize(file.sizeBytes),
              })}
            </Text>
            <ProgressBar label={t("attachments.uploading", { name })} progress={progress} />
          </View>
        )
      }
      action={
        <View style={styles.actions}>
          {canRetry && (
            <IconButton
              icon="refresh-cw"
              iconSize={20}
              color="accent"
              label={t("attachments.retry", { name })}
              onPress={onRetry}
            />
          )}
          <IconButton
            icon="x"
            iconSize={20}
            color="textMuted"
            label={t("attachments.cancel", { name })}
            onPress={onCancel}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  status: { flex: 1, gap: spacing.xs },
  actions: { flexDirection: "row" },
});
