import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing, useIsNarrow, useTheme } from "../../../core/theme";
import { useTimeZone } from "../../../hooks/useTimeZone";
import type { TaskSort } from "../../../shared/api/generated";
import { KEEP_LOADED_PAGES, RESTART_AT_FIRST_PAGE } from "../../../shared/api/pagination";
import { type TaskCriteria, useListTaskPagesInfiniteQuery } from "../../../shared/api/tasks";
import { Button, IconButton, QueryList, SelectDrawer, Text } from "../../../shared/components";
import { useClockRefetch } from "../../../shared/utils/useClockRefetch";
import { CsvExportButton } from "../../exports/components/CsvExportButton";
import { TaskRow } from "./TaskRow";

const SORTS: TaskSort[] = ["dueDate", "priority"];

interface TaskListProps {
  criteria: TaskCriteria;
  empty: ReactNode;
  /** A control beside the sort button. */
  toolbarAction?: ReactNode;
  hasFloatingButton?: boolean;
}

/** A paged list of tasks under a toolbar with their count and the sort. */
export function TaskList({ criteria, toolbarAction, ...listProps }: TaskListProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isNarrow = useIsNarrow();
  const timeZone = useTimeZone();
  const [sort, setSort] = useState<TaskSort>("dueDate");
  const [isSortDrawerOpen, setIsSortDrawerOpen] = useState(false);
  const listCriteria = { ...criteria, sort, timeZone };
  const query = useListTaskPagesInfiniteQuery(listCriteria, RESTART_AT_FIRST_PAGE);
  // The overdue and upcoming filters depend on the date.
  useClockRefetch(() => query.refetch(KEEP_LOADED_PAGES), "day");
  const totalCount = query.currentData?.pages[0]?.totalCount ?? undefined;
  const sortLabel = t(`tasks.sorts.${sort}`);
  const sortDescription = t("common.labelledValue", { label: t("tasks.sortBy"), value: sortLabel });
  const openSortDrawer = () => setIsSortDrawerOpen(true);

  return (
    <>
      <View style={[styles.toolbar, { borderColor: colors.divider }]}>
        <Text variant="bodySmall" color="textSecondary" style={styles.count}>
          {totalCount !== undefined && t("tasks.count", { count: totalCount })}
        </Text>
        {toolbarAction && <View style={styles.action}>{toolbarAction}</View>}
        {isNarrow ? (
          <IconButton
            icon="arrow-up-down"
            iconSize={18}
            color="textSecondary"
            label={sortDescription}
            onPress={openSortDrawer}
          />
        ) : (
          <Button
            variant="subtle"
            size="small"
            icon="arrow-up-down"
            label={sortLabel}
            aria-label={sortDescription}
            onPress={openSortDrawer}
            style={styles.sort}
          />
        )}
        <CsvExportButton resource="tasks" name={t("tasks.tasks")} criteria={listCriteria} />
      </View>
      <QueryList
        // A new key starts another filter or sort at its first row.
        key={`${criteria.filter} ${sort}`}
        query={query}
        renderItem={(task) => <TaskRow task={task} />}
        {...listProps}
      />
      <SelectDrawer
        isOpen={isSortDrawerOpen}
        onClose={() => setIsSortDrawerOpen(false)}
        title={t("tasks.sortBy")}
        options={SORTS.map((value) => ({ value, label: t(`tasks.sorts.${value}`) }))}
        value={sort}
        onSelect={setSort}
      />
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: spacing.gutter,
    borderBottomWidth: 1,
  },
  count: { flexGrow: 1, flexShrink: 0, marginRight: spacing.sm },
  sort: { marginLeft: spacing.sm, marginRight: spacing.lg },
  action: { flexShrink: 1, marginHorizontal: spacing.sm },
});
