import type { CofrontPair } from '@covey/domain';
import { formatList } from '@covey/mobile/core';
import { formatHours, MemberAvatar, useMembers } from '@covey/mobile/member-ui';
import { ListRow, Row } from '@covey/mobile/ui';

export function CofrontPairRow({ pair }: { pair: CofrontPair }): React.JSX.Element {
  const members = useMembers(pair.memberIds);

  return (
    <ListRow
      testID="cofront-pair"
      title={formatList(members.map(({ name }) => name))}
      value={formatHours(pair.durationMs)}
      leading={
        <Row gap="xs">
          {members.map((member) => (
            <MemberAvatar key={member.id} member={member} size={30} />
          ))}
        </Row>
      }
    />
  );
}
