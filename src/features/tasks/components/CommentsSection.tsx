import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../../core/theme";
import type { CommentDetail } from "../../../shared/api/generated";
import { useListCommentPagesInfiniteQuery } from "../../../shared/api/tasks";
import {
  Avatar,
  Button,
  getListItems,
  ListSkeleton,
  QuerySection,
  SectionHeader,
  Text,
} from "../../../shared/components";
import { formatTimeAgo } from "../../../shared/utils/dates";
import { useNow } from "../../../shared/utils/useNow";
import { CommentForm } from "./CommentForm";

export function CommentsSection({ taskId }: { taskId: string }) {
  const { t } = useTranslation();
  const query = useListCommentPagesInfiniteQuery({ id: taskId });
  return (
    <View>
      <SectionHeader title={t("tasks.comments.title")} />
      <View style={styles.comments}>
        {query.hasNextPage && (
          <Button
            variant="text"
            size="small"
            label={t("tasks.comments.showEarlier")}
            isLoading={query.isFetchingNextPage}
            onPress={query.fetchNextPage}
          />
        )}
        <QuerySection
          query={query}
          skeleton={<ListSkeleton rowCount={1} leading="avatar" hasTrailing={false} />}
        >
          {(data) =>
            getListItems(data)
              .reverse()
              .map((comment) => <CommentRow key={comment.id} comment={comment} />)
          }
        </QuerySection>
        <CommentForm taskId={taskId} />
      </View>
    </View>
  );
}

function CommentRow({ comment }: { comment: CommentDetail }) {
  const now = useNow();
  return (
    <View style={styles.comment}>
      <Avatar name={comment.author.name} />
      <View style={styles.texts}>
        <View style={styles.heading}>
          <Text variant="labelStrong" style={styles.author}>
            {comment.author.name}
          </Text>
          <Text variant="caption" color="textMuted">
            {formatTimeAgo(comment.createdAt, now)}
          </Text>
        </View>
        <Text variant="bodySmall" color="textSecondary" selectable>
          {comment.body}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  comments: { gap: spacing.md },
  comment: { flexDirection: "row", gap: spacing.md },
  texts: { flex: 1 },
  heading: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    columnGap: spacing.sm,
  },
  author: { flexShrink: 1 },
});
