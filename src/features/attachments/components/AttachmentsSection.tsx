import { useTranslation } from "react-i18next";
import { View } from "react-native";

import {
  type AttachmentParent,
  useListAttachmentPagesInfiniteQuery,
} from "../../../shared/api/attachments";
import {
  Button,
  getVisibleData,
  QuerySection,
  SectionHeader,
  Text,
} from "../../../shared/components";
import { formatFileSize } from "../../../shared/utils/fileSize";
import { MAX_ATTACHMENT_BYTES, useAttachmentUploads } from "../hooks/useAttachmentUploads";
import { AttachmentRow } from "./AttachmentRow";
import { UploadRow } from "./UploadRow";

/** The files of a meeting or a task, for a padded scrolling page. */
export function AttachmentsSection({ parentType, parentId }: AttachmentParent) {
  const { t } = useTranslation();
  const query = useListAttachmentPagesInfiniteQuery({ parentType, parentId });
  const { uploads, addFile, retryUpload, cancelUpload } = useAttachmentUploads({
    parentType,
    parentId,
  });
  const attachments = getVisibleData(query)?.pages.flatMap((page) => page.items) ?? [];

  return (
    <View>
      <SectionHeader
        title={t(`attachments.title.${parentType}`)}
        count={attachments.length > 0 && !query.hasNextPage ? attachments.length : undefined}
        action={{
          label: t("common.add"),
          icon: "plus",
          "aria-label": t("attachments.add"),
          onPress: addFile,
        }}
      />
      {uploads.map((upload) => (
        <UploadRow
          key={upload.id}
          upload={upload}
          onRetry={() => retryUpload(upload)}
          onCancel={() => cancelUpload(upload)}
        />
      ))}
      <QuerySection query={query}>
        {() =>
          attachments.length + uploads.length === 0 ? (
            <>
              <Text variant="bodySmall" color="textMuted">
                {t("attachments.empty.title")}
              </Text>
              <Text variant="bodySmall" color="textMuted">
                {t("attachments.empty.description", {
                  limit: formatFileSize(MAX_ATTACHMENT_BYTES),
                })}
              </Text>
            </>
          ) : (
            attachments.map((attachment, index) => (
              <AttachmentRow
                key={attachment.id}
                attachment={attachment}
                hasDivider={index < attachments.length - 1}
              />
            ))
          )
        }
      </QuerySection>
      {query.hasNextPage && (
        <Button
          variant="text"
          label={t("common.showMore")}
          isLoading={query.isFetchingNextPage}
          onPress={() => query.fetchNextPage()}
        />
      )}
    </View>
  );
}
