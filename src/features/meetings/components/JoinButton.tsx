import { useTranslation } from "react-i18next";

import { useServices } from "../../../core/services";
import { Button, type ButtonProps, showToast } from "../../../shared/components";

interface JoinButtonProps extends Pick<ButtonProps, "size" | "icon" | "variant" | "maxFontScale"> {
  link: string;
  title: string;
}

/** Opens a meeting's link in the vendor's app or the browser. */
export function JoinButton({ link, title, ...buttonProps }: JoinButtonProps) {
  const { t } = useTranslation();
  const { links } = useServices();
  return (
    <Button
      label={t("meetings.join")}
      aria-label={t("meetings.joinMeeting", { title })}
      onPress={() => links.openUrl(link).catch(() => showToast(t("meetings.joinFailed"), "error"))}
      {...buttonProps}
    />
  );
}
