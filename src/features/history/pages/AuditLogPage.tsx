import { FormikProvider, useFormik } from "formik";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";

import { spacing, useTheme } from "../../../core/theme";
import { useScreenMasking } from "../../../hooks/useScreenMasking";
import { useTimeZone } from "../../../hooks/useTimeZone";
import {
  type AuditCriteria,
  useListAuditEventPagesInfiniteQuery,
} from "../../../shared/api/history";
import { Button, EmptyState, PillTabs } from "../../../shared/components";
import { AdminScreen } from "../../admin/components/AdminScreen";
import { CsvExportButton } from "../../exports/components/CsvExportButton";
import { AuditFilterFields, EMPTY_AUDIT_FILTERS } from "../components/AuditFilterFields";
import { HistoryList } from "../components/HistoryList";

const TYPES = ["all", "meeting", "task", "risk", "member", "organisation"] as const;

export function AuditLogPage() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [type, setType] = useState<(typeof TYPES)[number]>("all");
  const [areFiltersOpen, setAreFiltersOpen] = useState(false);
  // Each field applies as soon as it changes, so the form is never submitted.
  const form = useFormik({ initialValues: EMPTY_AUDIT_FILTERS, onSubmit: () => undefined });
  const activeFilters = Object.entries(form.values).filter(([, value]) => value !== "");
  const criteria: AuditCriteria = {
    ...Object.fromEntries(activeFilters),
    subjectType: type === "all" ? undefined : type,
    timeZone: useTimeZone(),
  };
  const query = useListAuditEventPagesInfiniteQuery(criteria);
  const closedLabel =
    activeFilters.length > 0
      ? t("history.audit.filtersWithCount", { count: activeFilters.length })
      : t("history.audit.filters");
  useScreenMasking();

  return (
    <AdminScreen title={t("history.audit.title")}>
      <PillTabs
        tabs={TYPES.map((value) => ({ value, label: t(`history.audit.types.${value}`) }))}
        value={type}
        onChange={setType}
      />
      <View style={[styles.toolbar, { borderColor: colors.divider }]}>
        <Button
          variant="subtle"
          size="small"
          icon={areFiltersOpen ? "chevron-up" : "chevron-down"}
          label={areFiltersOpen ? t("history.audit.hideFilters") : closedLabel}
          onPress={() => setAreFiltersOpen(!areFiltersOpen)}
        />
        <CsvExportButton
          resource="audit-events"
          name={t("history.audit.title")}
          criteria={criteria}
        />
      </View>
      {/* The fields stay mounted while hidden, because the member field holds the selected name. */}
      <ScrollView
        style={[styles.filters, { borderColor: colors.divider }, !areFiltersOpen && styles.hidden]}
      >
        <FormikProvider value={form}>
          <AuditFilterFields />
        </FormikProvider>
      </ScrollView>
      <HistoryList
        // A new key starts other criteria at their first row.
        key={JSON.stringify(criteria)}
        query={query}
        showsSubjects
        empty={
          <EmptyState
            icon="search-x"
            title={t("history.audit.empty")}
            description={t("history.audit.emptyHint")}
          />
        }
      />
    </AdminScreen>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    paddingHorizontal: spacing.gutter,
    borderBottomWidth: 1,
  },
  filters: { flexGrow: 0, flexShrink: 0, maxHeight: "50%", borderBottomWidth: 1 },
  hidden: { display: "none" },
});
