import { useTranslation } from "react-i18next";

import type { TaskPriority } from "../../../shared/api/generated";
import { Field, SegmentedControl, useFormField } from "../../../shared/components";
import { PRIORITY_TONES } from "./PriorityBadge";

const PRIORITIES: TaskPriority[] = ["low", "medium", "high", "critical"];

export function PriorityField({ name }: { name: string }) {
  const { t } = useTranslation();
  const { value, error, setValue } = useFormField<TaskPriority>(name);
  const label = t("tasks.fields.priority");
  const segments = PRIORITIES.map((priority) => ({
    value: priority,
    label: t(`tasks.priorities.${priority}`),
    tone: PRIORITY_TONES[priority],
  }));
  return (
    <Field label={label} error={error}>
      <SegmentedControl label={label} segments={segments} value={value} onChange={setValue} />
    </Field>
  );
}
