import { getNoteTitle, type Note } from '@covey/domain';
import { useAppNavigation } from '@covey/mobile/core';
import { Card, getPlainText, Row, Stack, Text } from '@covey/mobile/ui';
import { NoteBadges } from '../NoteBadges';

const PREVIEW_SOURCE_LENGTH = 400;

export function NoteCard({ note, timeText }: { note: Note; timeText: string }): React.JSX.Element {
  const navigation = useAppNavigation();
  const preview = note.isPreviewHidden ? '' : getPlainText(note.body, PREVIEW_SOURCE_LENGTH);

  return (
    <Card gap="sm" onPress={() => navigation.navigate('NoteDetail', { noteId: note.id })}>
      <Stack>
        <Row gap="md">
          <Stack isFlexible>
            <Text weight="semibold" numberOfLines={1}>
              {getNoteTitle(note)}
            </Text>
          </Stack>
          <Text variant="caption" tone="textSecondary">
            {timeText}
          </Text>
        </Row>
        {preview !== '' && (
          <Text variant="bodySmall" tone="textSecondary" numberOfLines={3}>
            {preview}
          </Text>
        )}
      </Stack>
      <NoteBadges note={note} />
    </Card>
  );
}
