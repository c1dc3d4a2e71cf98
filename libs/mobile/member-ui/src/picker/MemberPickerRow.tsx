import { formatTimeAgo, useLiveQuery, useNow } from '@covey/mobile/core';
import { CheckRow } from '@covey/mobile/ui';
import { getLastFrontedAt, type MemberListEntry } from '@covey/storage';
import { MemberAvatar } from '../MemberAvatar';
import { useMember } from '../useMember';

interface MemberPickerRowProps {
  entry: MemberListEntry;
  shape: 'checkbox' | 'radio';
  isSelected: boolean;
  onPress: () => void;
}

export function MemberPickerRow({
  entry,
  shape,
  isSelected,
  onPress,
}: MemberPickerRowProps): React.JSX.Element {
  const now = useNow();
  const member = useMember(entry.id);
  const lastFrontedAt = useLiveQuery(getLastFrontedAt, entry.id);
  const isFronting = entry.section === 'fronting';
  const frontText = isFronting
    ? 'in front now'
    : lastFrontedAt && formatTimeAgo(lastFrontedAt, now);

  return (
    <CheckRow
      variant="strong"
      shape={shape}
      title={member.name}
      subtitle={[member.pronouns, frontText].filter(Boolean).join(' · ')}
      numberOfLines={1}
      leading={<MemberAvatar member={member} hasRing={isFronting} />}
      isChecked={isSelected}
      onChange={onPress}
    />
  );
}
