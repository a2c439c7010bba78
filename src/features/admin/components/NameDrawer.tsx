import type { ComponentProps } from "react";
import { useTranslation } from "react-i18next";

import { TextEditDrawer } from "../../../shared/components";

export const MAX_NAME_LENGTH = 200;

type NameDrawerProps = Pick<
  ComponentProps<typeof TextEditDrawer>,
  "isOpen" | "onClose" | "initialText" | "onSubmit"
>;

export function NameDrawer(props: NameDrawerProps) {
  const { t } = useTranslation();
  return (
    <TextEditDrawer
      title={t("admin.rename")}
      label={t("admin.name")}
      name="name"
      maxLength={MAX_NAME_LENGTH}
      multiline={false}
      {...props}
    />
  );
}
