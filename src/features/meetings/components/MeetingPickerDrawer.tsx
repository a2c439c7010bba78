import { DateTime } from "luxon";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { spacing } from "../../../core/theme";
import { useTimeZone } from "../../../hooks/useTimeZone";
import type { MeetingListItem } from "../../../shared/api/generated";
import { useListMeetingPagesInfiniteQuery } from "../../../shared/api/meetings";
import {
  Drawer,
  type DrawerProps,
  EmptyState,
  getListItems,
  ListSkeleton,
  OptionRow,
  PillTabs,
  QueryList,
  SearchBar,
} from "../../../shared/components";
import { formatDateTime } from "../../../shared/utils/dates";
import { useDebouncedValue } from "../../../shared/utils/useDebouncedValue";

interface MeetingOptionsProps {
  selectedId?: string;
  excludedId?: string;
  onSelect: (meeting: MeetingListItem) => void;
}

type MeetingPickerDrawerProps = MeetingOptionsProps &
  Pick<DrawerProps, "isOpen" | "onClose" | "title">;

/** A searchable list of the member's meetings. It closes on a selection. */
export function MeetingPickerDrawer({
  selectedId,
  excludedId,
  onSelect,
  ...drawerProps
}: MeetingPickerDrawerProps) {
  return (
    <Drawer isFullHeight {...drawerProps}>
      <MeetingOptions
        selectedId={selectedId}
        excludedId={excludedId}
        onSelect={(meeting) => {
          drawerProps.onClose();
          onSelect(meeting);
        }}
      />
    </Drawer>
  );
}

function MeetingOptions({ selectedId, excludedId, onSelect }: MeetingOptionsProps) {
  const { t } = useTranslation();
  const timeZone = useTimeZone();
  const [period, setPeriod] = useState<"recent" | "upcoming">("recent");
  const [searchText, setSearchText] = useState("");
  const q = useDebouncedValue(searchText.trim());
  const periodFilters =
    period === "recent" ? { to: DateTime.now().toISODate(), timeZone } : { view: period };
  const query = useListMeetingPagesInfiniteQuery(q ? { q } : periodFilters);
  const items = getListItems(query.currentData).filter((meeting) => meeting.id !== excludedId);

  return (
    <>
      <SearchBar
        placeholder={t("meetings.picker.search")}
        value={searchText}
        onChangeText={setSearchText}
        style={styles.searchBar}
      />
      {!q && (
        <PillTabs
          tabs={[
            { value: "recent", label: t("meetings.picker.recent") },
            { value: "upcoming", label: t("meetings.views.upcoming") },
          ]}
          value={period}
          onChange={setPeriod}
        />
      )}
      <QueryList
        query={{ ...query, currentData: query.currentData && { items } }}
        renderItem={(meeting) => (
          <OptionRow
            label={meeting.title}
            description={
              meeting.status === "cancelled"
                ? `${formatDateTime(meeting.start)} · ${t("meetings.phases.cancelled")}`
                : formatDateTime(meeting.start)
            }
            isSelected={meeting.id === selectedId}
            onPress={() => onSelect(meeting)}
          />
        )}
        skeleton={<ListSkeleton hasTrailing={false} />}
        empty={
          <EmptyState
            isCompact
            icon="search-x"
            title={t("meetings.picker.empty")}
            description={t("meetings.picker.emptyHint")}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  searchBar: { marginHorizontal: spacing.gutter, marginVertical: spacing.sm },
});
