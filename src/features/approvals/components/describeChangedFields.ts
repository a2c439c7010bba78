import type { TFunction } from "i18next";

import type { ApprovalDetail, ApprovedContent } from "../../../shared/api/generated";

/** Returns the sentence that says whether the meeting still matches `approval`. */
export function describeChangedFields(t: TFunction, approval: ApprovalDetail): string {
  const fields = approval.changedFields as (keyof ApprovedContent)[];
  if (fields.length === 0) return t("approvals.unchanged");
  return t("approvals.changed", {
    fields: fields.map((field) => t(`approvals.fields.${field}`)).join(", "),
  });
}
