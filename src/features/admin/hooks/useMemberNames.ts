import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useCurrentMember } from "../../../hooks/useCurrentMember";
import type { MemberReference } from "../../../shared/api/generated";

/** Resolves the member ids in a form to names: the caller, `knownMembers` and those picked since. */
export function useMemberNames(knownMembers: readonly (MemberReference | null | undefined)[]) {
  const { t } = useTranslation();
  const currentMember = useCurrentMember();
  const [pickedMembers, setPickedMembers] = useState<MemberReference[]>([]);
  const membersById = new Map(
    [currentMember, ...knownMembers, ...pickedMembers].map((member) => [member?.id, member]),
  );

  function getMemberName(memberId: string): string {
    return membersById.get(memberId)?.name ?? t("admin.directory.unknownMember");
  }

  return {
    getMemberName,
    rememberMember: (member: MemberReference) =>
      setPickedMembers((members) => [...members, member]),
  };
}
