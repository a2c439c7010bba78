import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useIsOrganiser } from "../hooks/useCurrentMember";
import { IconButton, MenuDrawer } from "../shared/components";

const ENTRIES = [
  { routeName: "MeetingEditor", kind: "meeting", icon: "calendar-days", tone: "accent" },
  { routeName: "TaskEditor", kind: "task", icon: "square-check-big", tone: "success" },
  { routeName: "RiskEditor", kind: "risk", icon: "shield-alert", tone: "warning" },
] as const;

/** The header's plus button and the create drawer that it opens. Only organisers see it. */
export function CreateButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOrganiser = useIsOrganiser();
  const [isOpen, setIsOpen] = useState(false);

  if (!isOrganiser) return null;
  return (
    <>
      <IconButton
        icon="plus"
        variant="outlined"
        label={t("navigation.openCreate")}
        onPress={() => setIsOpen(true)}
      />
      <MenuDrawer
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t("navigation.create.title")}
        hasChevrons
        items={ENTRIES.map(({ routeName, kind, icon, tone }) => ({
          label: t(`navigation.create.${kind}`),
          description: t(`navigation.create.${kind}Hint`),
          icon,
          tone,
          onPress: () => navigation.navigate(routeName, {}),
        }))}
      />
    </>
  );
}
