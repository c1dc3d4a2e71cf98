import { PickerField, useOpenSheet, type FieldProps } from '@covey/mobile/ui';
import type { MemberScope } from '@covey/storage';
import UsersRound from 'lucide-react-native/icons/users-round';
import { MemberAvatar } from '../MemberAvatar';
import { SingleMemberSheet } from '../picker/MemberPickerSheets';
import { useOptionalMember } from '../useMember';

interface MemberFieldProps extends MemberScope, Omit<FieldProps, 'children'> {
  value: string | null;
  onChange: (memberId: string | null) => void;
  /** What null means, such as "Whole system". Without it, a chosen member cannot be cleared. */
  noneLabel?: string;
}

export function MemberField({
  label,
  hint,
  error,
  value,
  onChange,
  noneLabel,
  ...scope
}: MemberFieldProps): React.JSX.Element {
  const openSheet = useOpenSheet();
  const member = useOptionalMember(value);

  return (
    <PickerField
      label={label}
      hint={hint}
      error={error}
      valueText={member?.name ?? noneLabel ?? null}
      icon={member === null ? UsersRound : undefined}
      leading={member && <MemberAvatar member={member} size={28} />}
      onPress={() =>
        openSheet(
          <SingleMemberSheet
            {...scope}
            title={label}
            selectedId={value}
            noneLabel={noneLabel}
            onSelect={onChange}
          />,
        )
      }
    />
  );
}
