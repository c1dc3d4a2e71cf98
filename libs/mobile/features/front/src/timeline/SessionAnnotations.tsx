import { getTextExcerpt } from '@covey/domain';
import { formatCount } from '@covey/mobile/core';
import { Badge, Row, spacing, Stack, Text } from '@covey/mobile/ui';
import MessageSquare from 'lucide-react-native/icons/message-square';
import { StyleSheet } from 'react-native';

interface SessionAnnotationsProps {
  note: string | null;
  commentCount: number;
}

/** The start of a session's note and its comment count, for a list row. */
export function SessionAnnotations({
  note,
  commentCount,
}: SessionAnnotationsProps): React.JSX.Element | null {
  if (note === null && commentCount === 0) return null;

  return (
    <Stack gap="sm" style={styles.annotations}>
      {note !== null && (
        <Text variant="bodySmall" numberOfLines={2}>
          {getTextExcerpt(note)}
        </Text>
      )}
      {commentCount > 0 && (
        <Row>
          <Badge icon={MessageSquare} label={formatCount(commentCount, 'comment')} />
        </Row>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ annotations: { paddingTop: spacing.xs } });
