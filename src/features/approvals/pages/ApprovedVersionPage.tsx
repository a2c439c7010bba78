import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { PageProps } from "../../../core/navigation/routes";
import { spacing } from "../../../core/theme";
import { useScreenMasking } from "../../../hooks/useScreenMasking";
import { useGetApprovalQuery } from "../../../shared/api/approvals";
import type { ApprovalDetail, ApprovedContent } from "../../../shared/api/generated";
import { Badge, Card, IconText, QueryView, Screen, Text } from "../../../shared/components";
import { formatDate, formatTimeRange } from "../../../shared/utils/dates";
import { MinutesText } from "../../minutes/components/MinutesText";
import { ApprovalByline } from "../components/ApprovalByline";
import { ChangeNotice } from "../components/ChangeNotice";

export function ApprovedVersionPage({ route }: PageProps<"ApprovedVersion">) {
  const { t } = useTranslation();
  const query = useGetApprovalQuery({ id: route.params.approvalId });
  useScreenMasking();

  return (
    <Screen title={t("approvals.version")}>
      <QueryView query={query}>{(approval) => <ApprovedVersion approval={approval} />}</QueryView>
    </Screen>
  );
}

function ApprovedVersion({ approval }: { approval: ApprovalDetail }) {
  const { t } = useTranslation();
  const { title, start, end, participants, minutesHtml } = approval.content;
  return (
    <>
      <View style={styles.section}>
        <Text role="heading" variant="pageTitle">
          {title}
        </Text>
        <IconText icon="clock" text={`${formatDate(start)} · ${formatTimeRange(start, end)}`} />
      </View>
      <Card style={styles.card}>
        <ApprovalByline approval={approval} />
        <ChangeNotice approval={approval} />
      </Card>
      <NumberedSection approval={approval} field="agenda" />
      <Section approval={approval} field="participants">
        {participants.map(({ name, attendance }, index) => (
          <View key={index} accessible style={styles.row}>
            <Text style={styles.text}>{name}</Text>
            <Badge
              label={t(`history.attendance.${attendance}`)}
              tone={attendance === "present" ? "success" : "neutral"}
            />
          </View>
        ))}
      </Section>
      <Section approval={approval} field="minutesHtml">
        <MinutesText html={minutesHtml} />
      </Section>
      <NumberedSection approval={approval} field="decisions" />
      <NumberedSection approval={approval} field="discussionPoints" />
    </>
  );
}

interface SectionProps<Field = keyof ApprovedContent> extends PropsWithChildren {
  approval: ApprovalDetail;
  field: Field;
}

function Section({ approval, field, children }: SectionProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.section}>
      <View style={styles.row}>
        <Text role="heading" variant="sectionTitle" style={styles.text}>
          {t(`approvals.fields.${field}`)}
        </Text>
        {approval.changedFields.includes(field) && (
          <Badge tone="warning" label={t("approvals.changedMark")} />
        )}
      </View>
      {approval.content[field].length > 0 ? (
        children
      ) : (
        <Text variant="bodySmall" color="textMuted">
          {t("approvals.none")}
        </Text>
      )}
    </View>
  );
}

function NumberedSection(props: SectionProps<"agenda" | "decisions" | "discussionPoints">) {
  return (
    <Section {...props}>
      {props.approval.content[props.field].map((text, index) => (
        <View key={index} accessible style={styles.row}>
          <Text color="textMuted">{`${index + 1}.`}</Text>
          <Text style={styles.text}>{text}</Text>
        </View>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  section: { gap: spacing.sm },
  row: { flexDirection: "row", alignItems: "flex-start", gap: spacing.sm },
  text: { flex: 1 },
});
