import { useAppNavigation } from '@covey/mobile/core';
import { accentColors, getPlainText, ListCard, ListRow, Section } from '@covey/mobile/ui';
import type { NoteDraftPreview } from '@covey/storage';
import PenLine from 'lucide-react-native/icons/pen-line';

const PREVIEW_SOURCE_LENGTH = 120;

export function NoteDraftSection({ drafts }: { drafts: NoteDraftPreview[] }): React.JSX.Element {
  const navigation = useAppNavigation();

  return (
    <Section title="Unsaved notes" detail={drafts.length}>
      <ListCard>
        {drafts.map(({ noteId, title, body }) => (
          <ListRow
            key={noteId}
            title={title}
            subtitle={body && getPlainText(body, PREVIEW_SOURCE_LENGTH)}
            numberOfLines={1}
            icon={PenLine}
            iconColor={accentColors.amber}
            hasChevron
            onPress={() => navigation.navigate('NoteForm', { noteId })}
          />
        ))}
      </ListCard>
    </Section>
  );
}
