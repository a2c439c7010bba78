import type { Me } from "../shared/api/generated";
import { useAppSelector } from "../store";
import { selectMember } from "../store/sessionSlice";

/** Returns the signed-in member with their organisation. Only for signed-in screens. */
export function useCurrentMember(): Me {
  // Drawers and dialogs unmount one render after sign-out, so they keep the previous member.
  const member = useAppSelector(selectMember, (previous, next) => !next || previous === next);
  if (!member) throw new Error("useCurrentMember requires a signed-in member.");
  return member;
}

/** True for organisers and admins. For an existing record, prefer its `allowedActions`. */
export function useIsOrganiser(): boolean {
  return useCurrentMember().role !== "member";
}
