import { groupReactions, type Reaction } from '@covey/domain';
import { MemberChip } from '@covey/mobile/member-ui';
import { Row, Sheet, Text } from '@covey/mobile/ui';

export function ReactionListSheet({ reactions }: { reactions: Reaction[] }): React.JSX.Element {
  return (
    <Sheet title="Reactions">
      {groupReactions(reactions).map(({ emoji, memberIds }) => (
        <Row key={emoji} gap="md" align="flex-start">
          <Text variant="headline">{emoji}</Text>
          <Row isFlexible isWrapping gap="sm">
            {memberIds.map((memberId) => (
              <MemberChip key={memberId} memberId={memberId} />
            ))}
          </Row>
        </Row>
      ))}
    </Sheet>
  );
}
