import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useIsOrganiser } from "../../../hooks/useCurrentMember";
import { useListTaskPagesInfiniteQuery } from "../../../shared/api/tasks";
import { PagedSection } from "../../../shared/components";
import { TaskRow } from "./TaskRow";

/** The tasks of one meeting, for a page that supplies the gutter and the scrolling. */
export function MeetingTasksSection({ meetingId }: { meetingId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOrganiser = useIsOrganiser();
  const query = useListTaskPagesInfiniteQuery({ meetingId });
  const addAction = {
    label: t("common.add"),
    icon: "plus" as const,
    "aria-label": t("tasks.addTask"),
    onPress: () => navigation.navigate("TaskEditor", { meetingId }),
  };

  return (
    <PagedSection
      title={t("tasks.tasks")}
      count={query.currentData?.pages[0]?.totalCount || undefined}
      action={isOrganiser ? addAction : undefined}
      query={query}
      emptyText={isOrganiser ? t("tasks.empty.meeting") : t("tasks.empty.mine.description")}
      renderItem={(task, rowProps) => <TaskRow task={task} {...rowProps} />}
    />
  );
}
