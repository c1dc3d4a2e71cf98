import { useLiveQuery } from '@covey/mobile/core';
import { MemberAvatar, useMemberPicker, useMembers } from '@covey/mobile/member-ui';
import { ChipList, type ChipListItem } from '@covey/mobile/ui';
import { listSuggestedMemberIds, type NoteFilter } from '@covey/storage';
import Ellipsis from 'lucide-react-native/icons/ellipsis';

const SUGGESTED_MEMBER_COUNT = 6;

interface NoteFilterChipsProps {
  memberId: NoteFilter['memberId'];
  onChange: (memberId: NoteFilter['memberId']) => void;
}

export function NoteFilterChips({ memberId, onChange }: NoteFilterChipsProps): React.JSX.Element {
  const { pickMember } = useMemberPicker();
  const suggestedIds = useLiveQuery(listSuggestedMemberIds, {}, SUGGESTED_MEMBER_COUNT);
  const members = useMembers(
    memberId && !suggestedIds.includes(memberId) ? [...suggestedIds, memberId] : suggestedIds,
  );

  const buildChip = (label: string, value: NoteFilter['memberId']): ChipListItem => ({
    id: String(value),
    label,
    isSelected: value === memberId,
    onPress: () => onChange(value),
  });
  const pickOtherMember = async (): Promise<void> => {
    const pickedId = await pickMember({ title: 'Show notes for', includesArchived: true });
    if (pickedId !== null) onChange(pickedId);
  };

  return (
    <ChipList
      chips={[
        buildChip('All', undefined),
        buildChip('System', null),
        ...members.map((member) => ({
          ...buildChip(member.name, member.id),
          hasAvatar: true,
          leading: <MemberAvatar member={member} size={26} />,
        })),
        { id: 'other', label: 'Someone else', icon: Ellipsis, onPress: pickOtherMember },
      ]}
    />
  );
}
