import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useIsOrganiser } from "../../../hooks/useCurrentMember";
import { useListTaskPagesInfiniteQuery } from "../../../shared/api/tasks";
import {
  Button,
  getListItems,
  QuerySection,
  SectionHeader,
  Text,
} from "../../../shared/components";
import { TaskRow } from "./TaskRow";

/** The tasks of one meeting, for a page that supplies the gutter and the scrolling. */
export function MeetingTasksSection({ meetingId }: { meetingId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOrganiser = useIsOrganiser();
  const query = useListTaskPagesInfiniteQuery({ meetingId });
  const addAction = {
    label: t("common.add"),
    "aria-label": t("tasks.addTask"),
    onPress: () => navigation.navigate("TaskEditor", { meetingId }),
  };

  return (
    <View>
      <SectionHeader
        title={t("tasks.tasks")}
        count={query.currentData?.pages[0]?.totalCount || undefined}
        action={isOrganiser ? addAction : undefined}
      />
      <QuerySection query={query}>
        {(data) => {
          const tasks = getListItems(data);
          if (tasks.length === 0) {
            return (
              <Text variant="bodySmall" color="textMuted">
                {t("tasks.empty.meeting")}
              </Text>
            );
          }
          return tasks.map((task, index) => (
            <TaskRow
              key={task.id}
              task={task}
              hasGutter={false}
              hasDivider={index < tasks.length - 1}
            />
          ));
        }}
      </QuerySection>
      {query.hasNextPage && (
        <Button
          variant="text"
          size="small"
          label={t("common.showMore")}
          isLoading={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
    </View>
  );
}
