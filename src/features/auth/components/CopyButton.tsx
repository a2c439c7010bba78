import { setStringAsync } from "expo-clipboard";
import { useTranslation } from "react-i18next";

import { Button, type ButtonProps, showToast } from "../../../shared/components";

interface CopyButtonProps extends Pick<ButtonProps, "label" | "size"> {
  text: string;
}

export function CopyButton({ text, ...buttonProps }: CopyButtonProps) {
  const { t } = useTranslation();

  async function copyText() {
    if (await setStringAsync(text)) showToast(t("auth.enrolment.copied"));
  }

  return <Button variant="secondary" icon="copy" onPress={copyText} {...buttonProps} />;
}
