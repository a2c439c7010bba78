import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { MeetingTab, PageProps } from "../../../core/navigation/routes";
import { spacing } from "../../../core/theme";
import { useScreenMasking } from "../../../hooks/useScreenMasking";
import { Button, getVisibleData, PillTabs, QueryView, Screen } from "../../../shared/components";
import { MeetingHeader } from "../components/MeetingHeader";
import { MeetingSections } from "../components/MeetingSections";
import { useMeeting } from "../hooks/useMeeting";
import { useMeetingActions } from "../hooks/useMeetingActions";

const TABS: MeetingTab[] = ["overview", "minutes", "outcomes", "files"];

export function MeetingDetailPage({ navigation, route }: PageProps<"MeetingDetail">) {
  const { t } = useTranslation();
  const query = useMeeting(route.params.meetingId);
  const { menuItems, footerButton } = useMeetingActions(getVisibleData(query));
  // A link can carry any value.
  const tab = TABS.find((value) => value === route.params.tab) ?? "overview";
  useScreenMasking();

  return (
    <Screen
      title={t("meetings.detail.title")}
      menuItems={menuItems}
      footer={footerButton && <Button variant="secondary" {...footerButton} />}
    >
      <QueryView query={query} isPadded={false}>
        {(meeting) => (
          <>
            <MeetingHeader meeting={meeting} />
            <PillTabs
              tabs={TABS.map((value) => ({ value, label: t(`meetings.detail.tabs.${value}`) }))}
              value={tab}
              onChange={(value) => navigation.setParams({ tab: value })}
            />
            <View style={styles.sections}>
              <MeetingSections meeting={meeting} tab={tab} />
            </View>
          </>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xxl,
    gap: spacing.md,
  },
});
