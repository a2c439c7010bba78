import { useFormikContext } from "formik";
import { useTranslation } from "react-i18next";

import type { RiskDetail } from "../../../shared/api/generated";
import { Card, SelectField, Text, TextField } from "../../../shared/components";
import { MemberField } from "../../admin/components/MemberField";
import { MeetingField } from "../../meetings/components/MeetingField";
import { PLAN_NAMES, type RiskFormValues } from "../formValues";
import { RatingField } from "./RatingField";
import { buildStatusOptions } from "./RiskStatusBadge";
import { ScoreSummary } from "./ScoreSummary";

/** The editor's fields. The title, owner and meeting of `risk` need its `edit` action. */
export function RiskFields({ risk }: { risk?: RiskDetail }) {
  const { t } = useTranslation();
  const { values } = useFormikContext<RiskFormValues>();
  const canEdit = !risk || risk.allowedActions.includes("edit");

  return (
    <>
      {canEdit ? (
        <TextField
          name="title"
          label={t("risks.fields.title")}
          placeholder={t("risks.editor.titlePlaceholder")}
        />
      ) : (
        <Text variant="cardTitle">{risk.title}</Text>
      )}
      <RatingField name="probability" />
      <RatingField name="severity" />
      <Card variant="filled">
        <ScoreSummary probability={values.probability} severity={values.severity} />
      </Card>
      {canEdit && (
        <MemberField name="ownerId" label={t("risks.fields.owner")} knownMembers={[risk?.owner]} />
      )}
      <SelectField name="status" label={t("risks.fields.status")} options={buildStatusOptions(t)} />
      {canEdit && (
        <MeetingField
          name="meetingId"
          label={t("risks.fields.meeting")}
          knownMeeting={
            risk?.meetingId && risk.meetingTitle
              ? { id: risk.meetingId, title: risk.meetingTitle }
              : undefined
          }
          isOptional
        />
      )}
      {PLAN_NAMES.map((name) => (
        <TextField
          key={name}
          name={name}
          label={t(`risks.fields.${name}`)}
          placeholder={t(`risks.plans.${name}.prompt`)}
          isOptional
          multiline
        />
      ))}
    </>
  );
}
