import { useTranslation } from "react-i18next";

import { useConfirm } from "../OverlayProvider";

/** Returns a function that asks about unsaved input and resolves to true if it may be discarded. */
export function useDiscardConfirmation(): () => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t("common.discard.title"),
      message: t("common.discard.message"),
      confirmLabel: t("common.discard.confirm"),
      cancelLabel: t("common.discard.cancel"),
      isDestructive: true,
    });
}
