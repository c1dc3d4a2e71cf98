import type { FrontSession } from '@covey/domain';
import { Button, Row, useOpenSheet } from '@covey/mobile/ui';
import { useEndFront } from '../switch/useEndFront';
import { NewCommentSheet } from './NewCommentSheet';

export function SessionActions({ session }: { session: FrontSession }): React.JSX.Element {
  const openSheet = useOpenSheet();
  const endFront = useEndFront();

  return (
    <Row isWrapping gap="sm">
      <Button
        isFlexible
        label="Add a comment"
        onPress={() => openSheet(<NewCommentSheet sessionId={session.id} />)}
      />
      {session.end === null && (
        <Button
          isFlexible
          variant="secondary"
          label="End front"
          onPress={() => endFront(session.memberId)}
        />
      )}
    </Row>
  );
}
