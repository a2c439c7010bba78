import { useTranslation } from "react-i18next";

import type { MemberDetail } from "../../../shared/api/generated";
import { Badge } from "../../../shared/components";

/** The role, unless it is the ordinary one, and the status of an account that is not in use. */
export function MemberBadges({ member }: { member: MemberDetail }) {
  const { t } = useTranslation();
  if (!member.active) return <Badge icon="ban" label={t("admin.status.inactive")} />;
  return (
    <>
      {member.role !== "member" && (
        <Badge
          tone={member.role === "admin" ? "accent" : "neutral"}
          label={t(`admin.roles.${member.role}`)}
        />
      )}
      {member.invitationPending && <Badge tone="warning" label={t("admin.status.invited")} />}
    </>
  );
}
