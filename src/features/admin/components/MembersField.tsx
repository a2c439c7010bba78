import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Field, PeopleChips, useFormField } from "../../../shared/components";
import { useMemberNames } from "../hooks/useMemberNames";
import { MemberDrawer } from "./MemberDrawer";
import type { MemberFieldProps } from "./MemberField";

/** A form field whose value is an array of member ids. `excludedIds` get no chip and no row. */
export function MembersField({
  name,
  label,
  hint,
  knownMembers = [],
  excludedIds = [],
}: MemberFieldProps) {
  const { t } = useTranslation();
  const { value: memberIds, error, setValue } = useFormField<string[]>(name);
  const { getMemberName, rememberMember } = useMemberNames(knownMembers);
  const [isDrawerOpen, setIsDrawerOpen] = useState(false);

  function toggleMember({ id }: { id: string }) {
    setValue(
      memberIds.includes(id) ? memberIds.filter((otherId) => otherId !== id) : [...memberIds, id],
    );
  }

  return (
    <Field label={label} hint={hint} error={error}>
      <PeopleChips
        people={memberIds
          .filter((id) => !excludedIds.includes(id))
          .map((id) => ({ id, name: getMemberName(id) }))}
        addLabel={t("admin.directory.addPeople")}
        onAdd={() => setIsDrawerOpen(true)}
        onRemove={toggleMember}
      />
      <MemberDrawer
        isMultiple
        isOpen={isDrawerOpen}
        onClose={() => setIsDrawerOpen(false)}
        title={label}
        selectedIds={memberIds}
        excludedIds={excludedIds}
        onSelect={(member) => {
          rememberMember(member);
          toggleMember(member);
        }}
      />
    </Field>
  );
}
