import { useState } from "react";

import type { MemberReference } from "../../../shared/api/generated";
import { Avatar, PickerField, useFormField } from "../../../shared/components";
import { useMemberNames } from "../hooks/useMemberNames";
import { MemberDrawer } from "./MemberDrawer";

export interface MemberFieldProps {
  name: string;
  label: string;
  hint?: string;
  /** The members of the edited record, which supply the names of the initial value. */
  knownMembers?: readonly (MemberReference | null | undefined)[];
  excludedIds?: readonly string[];
}

/** A form field whose value is one member id, or "" for nobody. */
export function MemberField({
  name,
  knownMembers = [],
  excludedIds,
  isOptional = false,
  includesInactive,
  ...fieldProps
}: MemberFieldProps & { isOptional?: boolean; disabled?: boolean; includesInactive?: boolean }) {
  const { value: memberId, error, setValue } = useFormField<string>(name);
  const { getMemberName, rememberMember } = useMemberNames(knownMembers);
  const [isDrawerOpen, setIsDrawerOpen] = useState(false);
  const memberName = memberId ? getMemberName(memberId) : undefined;

  return (
    <>
      <PickerField
        text={memberName}
        leading={memberName ? <Avatar name={memberName} size="tiny" /> : undefined}
        error={error}
        isOptional={isOptional}
        onPress={() => setIsDrawerOpen(true)}
        onClear={isOptional ? () => setValue("") : undefined}
        {...fieldProps}
      />
      <MemberDrawer
        isOpen={isDrawerOpen}
        onClose={() => setIsDrawerOpen(false)}
        title={fieldProps.label}
        selectedIds={[memberId]}
        excludedIds={excludedIds}
        includesInactive={includesInactive}
        onSelect={(member) => {
          rememberMember(member);
          setValue(member.id);
        }}
      />
    </>
  );
}
