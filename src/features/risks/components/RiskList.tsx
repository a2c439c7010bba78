import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing, useTheme } from "../../../core/theme";
import { RESTART_AT_FIRST_PAGE } from "../../../shared/api/pagination";
import { type RiskCriteria, useListRiskPagesInfiniteQuery } from "../../../shared/api/risks";
import { ListSkeleton, QueryList, Text } from "../../../shared/components";
import { CsvExportButton } from "../../exports/components/CsvExportButton";
import { RiskRow } from "./RiskRow";

interface RiskListProps {
  criteria: RiskCriteria;
  empty: ReactNode;
  hasFloatingButton?: boolean;
}

/** A paged list of risks under a toolbar with their count. */
export function RiskList({ criteria, ...listProps }: RiskListProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const query = useListRiskPagesInfiniteQuery(criteria, RESTART_AT_FIRST_PAGE);
  const totalCount = query.currentData?.pages[0]?.totalCount ?? undefined;
  return (
    <>
      <View style={[styles.toolbar, { borderColor: colors.divider }]}>
        <Text variant="bodySmall" color="textSecondary" style={styles.count}>
          {totalCount !== undefined && t("risks.count", { count: totalCount })}
        </Text>
        <Text variant="bodySmall" color="textMuted" align="right" style={styles.sortOrder}>
          {t("risks.sortOrder")}
        </Text>
        <CsvExportButton resource="risks" name={t("risks.risks")} criteria={criteria} />
      </View>
      <QueryList
        query={query}
        renderItem={(risk) => <RiskRow risk={risk} />}
        skeleton={<ListSkeleton leading="avatar" />}
        {...listProps}
      />
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: "row",
    alignItems: "center",
    columnGap: spacing.lg,
    paddingHorizontal: spacing.gutter,
    borderBottomWidth: 1,
  },
  count: { flexGrow: 1, flexShrink: 0 },
  sortOrder: { flexShrink: 1 },
});
