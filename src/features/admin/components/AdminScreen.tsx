import { useTranslation } from "react-i18next";

import { useCurrentMember } from "../../../hooks/useCurrentMember";
import { EmptyState, Screen, type ScreenProps } from "../../../shared/components";

/** A `Screen` whose content disappears when the member stops being an admin. */
export function AdminScreen({ title, ...screenProps }: ScreenProps) {
  const { t } = useTranslation();
  if (useCurrentMember().role === "admin") return <Screen title={title} {...screenProps} />;
  return (
    <Screen title={title}>
      <EmptyState
        icon="lock"
        title={t("common.unavailable.title")}
        description={t("admin.adminsOnly")}
      />
    </Screen>
  );
}
