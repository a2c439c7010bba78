import type { TFunction } from "i18next";
import { number, object, string } from "yup";

import type { RiskDetail, RiskStatus } from "../../shared/api/generated";
import { buildTextSchema, MAX_TITLE_LENGTH } from "../../shared/utils/forms";

export const MAX_PLAN_LENGTH = 10_000;

export const PLAN_NAMES = ["mitigation", "contingency"] as const;

/** An empty id or a rating of 0 means that nothing is selected. */
export interface RiskFormValues {
  title: string;
  probability: number;
  severity: number;
  ownerId: string;
  status: RiskStatus;
  mitigation: string;
  contingency: string;
  meetingId: string;
}

export function buildRiskSchema(t: TFunction) {
  const ratingSchema = number().min(1, t("risks.editor.ratingRequired"));
  return object({
    title: buildTextSchema(t, MAX_TITLE_LENGTH).required(t("risks.editor.titleRequired")),
    probability: ratingSchema,
    severity: ratingSchema,
    ownerId: string().required(t("risks.editor.ownerRequired")),
    mitigation: buildTextSchema(t, MAX_PLAN_LENGTH),
    contingency: buildTextSchema(t, MAX_PLAN_LENGTH),
  });
}

export function getStoredValues(risk: RiskDetail): RiskFormValues {
  const { title, probability, severity, ownerId, status, mitigation, contingency } = risk;
  const meetingId = risk.meetingId ?? "";
  return { title, probability, severity, ownerId, status, mitigation, contingency, meetingId };
}

export function getDefaultValues(meetingId = ""): RiskFormValues {
  return {
    title: "",
    probability: 0,
    severity: 0,
    ownerId: "",
    status: "identified",
    mitigation: "",
    contingency: "",
    meetingId,
  };
}

export function buildRequestBody(values: RiskFormValues) {
  return { ...values, meetingId: values.meetingId || null };
}
