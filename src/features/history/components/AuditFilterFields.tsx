import { useFormikContext } from "formik";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../../core/theme";
import { Button, DateField, SelectField } from "../../../shared/components";
import { parseDateTime } from "../../../shared/utils/dates";
import { MemberField } from "../../admin/components/MemberField";

export const EMPTY_AUDIT_FILTERS = { actorId: "", action: "", from: "", to: "" };

const ACTIONS = [
  "created",
  "updated",
  "deleted",
  "approved",
  "minutes_approved",
  "minutes_reopened",
  "two_factor_enabled",
  "two_factor_disabled",
  "two_factor_reset",
  "account_locked",
] as const;

export function AuditFilterFields() {
  const { t } = useTranslation();
  const { values, dirty, resetForm } = useFormikContext<typeof EMPTY_AUDIT_FILTERS>();
  const [fromDate, toDate] = [values.from, values.to].map((date) =>
    date ? parseDateTime(date).toJSDate() : undefined,
  );

  return (
    <View style={styles.fields}>
      <MemberField name="actorId" label={t("history.audit.actor")} isOptional includesInactive />
      <SelectField
        name="action"
        label={t("history.audit.action")}
        options={[
          { value: "", label: t("history.audit.anyAction") },
          ...ACTIONS.map((value) => ({ value, label: t(`history.audit.actions.${value}`) })),
        ]}
      />
      <View style={styles.dates}>
        <View style={styles.date}>
          <DateField name="from" label={t("history.audit.from")} maximumDate={toDate} />
        </View>
        <View style={styles.date}>
          <DateField name="to" label={t("history.audit.to")} minimumDate={fromDate} />
        </View>
      </View>
      {dirty && (
        <Button
          variant="secondary"
          label={t("history.audit.clearFilters")}
          onPress={() => resetForm()}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { padding: spacing.gutter, gap: spacing.md },
  dates: { flexDirection: "row", flexWrap: "wrap", gap: spacing.md },
  date: { flexGrow: 1, flexBasis: 150 },
});
