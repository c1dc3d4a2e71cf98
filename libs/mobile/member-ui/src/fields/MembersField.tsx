import { formatList } from '@covey/mobile/core';
import { PickerField, Row, useOpenSheet, type FieldProps } from '@covey/mobile/ui';
import type { MemberScope } from '@covey/storage';
import UsersRound from 'lucide-react-native/icons/users-round';
import { MemberAvatar } from '../MemberAvatar';
import { MultipleMembersSheet } from '../picker/MemberPickerSheets';
import { useMembers } from '../useMember';

const MAX_AVATAR_COUNT = 3;

interface MembersFieldProps extends MemberScope, Omit<FieldProps, 'children'> {
  value: readonly string[];
  onChange: (memberIds: string[]) => void;
  /** What an empty selection means, such as "Everyone". */
  noneLabel: string;
}

export function MembersField({
  label,
  hint,
  error,
  value,
  onChange,
  noneLabel,
  ...scope
}: MembersFieldProps): React.JSX.Element {
  const openSheet = useOpenSheet();
  const members = useMembers(value);
  const isEmpty = members.length === 0;

  return (
    <PickerField
      label={label}
      hint={hint}
      error={error}
      valueText={isEmpty ? noneLabel : formatList(members.map(({ name }) => name))}
      icon={isEmpty ? UsersRound : undefined}
      leading={
        !isEmpty && (
          <Row gap="xs">
            {members.slice(0, MAX_AVATAR_COUNT).map((member) => (
              <MemberAvatar key={member.id} member={member} size={26} />
            ))}
          </Row>
        )
      }
      onPress={() =>
        openSheet(
          <MultipleMembersSheet {...scope} title={label} selectedIds={value} onSelect={onChange} />,
        )
      }
    />
  );
}
