import { Badge } from '@covey/mobile/ui';
import { useMember } from './useMember';

export function MemberBadge({ memberId }: { memberId: string }): React.JSX.Element {
  const { name, emoji, color } = useMember(memberId);
  return <Badge label={emoji === null ? name : `${emoji} ${name}`} color={color} />;
}
