import type { ComponentProps } from "react";
import { useTranslation } from "react-i18next";

import type { OutcomeKind } from "../../../shared/api/decisions";
import { TextEditDrawer } from "../../../shared/components";

const MAX_TEXT_LENGTH = 2000;

interface OutcomeEditDrawerProps extends Omit<
  ComponentProps<typeof TextEditDrawer>,
  "label" | "maxLength"
> {
  kind: OutcomeKind;
}

export function OutcomeEditDrawer({ kind, ...drawerProps }: OutcomeEditDrawerProps) {
  const { t } = useTranslation();
  return (
    <TextEditDrawer
      label={t(`meetings.outcomes.${kind}.label`)}
      placeholder={t(`meetings.outcomes.${kind}.placeholder`)}
      maxLength={MAX_TEXT_LENGTH}
      {...drawerProps}
    />
  );
}
