import { useTranslation } from "react-i18next";

import type { Role } from "../../../shared/api/generated";
import type { SelectOption } from "../../../shared/components";

const ROLES: Role[] = ["member", "organiser", "admin"];

export function useRoleOptions(): SelectOption<Role>[] {
  const { t } = useTranslation();
  return ROLES.map((role) => ({
    value: role,
    label: t(`admin.roles.${role}`),
    description: t(`admin.roleHints.${role}`),
  }));
}
