import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import type { RiskDetail } from "../../../shared/api/generated";
import { useDeleteRiskMutation } from "../../../shared/api/risks";
import { type MenuItem, showErrorToast, showToast, useConfirm } from "../../../shared/components";

export function useRiskMenuItems(risk: RiskDetail | undefined): MenuItem[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const [deleteRisk] = useDeleteRiskMutation();

  if (!risk) return [];
  const { id, title, allowedActions } = risk;

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: t("risks.delete.question", { title }),
      message: t("risks.delete.message"),
      confirmLabel: t("risks.delete.action"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const { error } = await deleteRisk({ id });
    if (error) return showErrorToast(error);
    showToast(t("risks.delete.done"));
    if (navigation.isFocused()) navigation.goBack();
  }

  const menuItems: MenuItem[] = [
    {
      label: t("risks.editor.editTitle"),
      icon: "pencil",
      onPress: () => navigation.navigate("RiskEditor", { riskId: id }),
    },
  ];
  if (allowedActions.includes("delete")) {
    menuItems.push({
      label: t("risks.delete.action"),
      icon: "trash",
      tone: "error",
      onPress: confirmDeletion,
    });
  }
  return menuItems;
}
