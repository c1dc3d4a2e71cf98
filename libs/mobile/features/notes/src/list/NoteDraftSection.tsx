import { getNoteTitle, type NoteDraft } from '@covey/domain';
import { useAppNavigation } from '@covey/mobile/core';
import { accentColors, getPlainText, ListCard, ListRow, Section } from '@covey/mobile/ui';
import PenLine from 'lucide-react-native/icons/pen-line';

const PREVIEW_SOURCE_LENGTH = 120;

export function NoteDraftSection({ drafts }: { drafts: NoteDraft[] }): React.JSX.Element {
  const navigation = useAppNavigation();

  return (
    <Section title="Unsaved notes" detail={drafts.length}>
      <ListCard>
        {drafts.map(({ noteId, values }) => (
          <ListRow
            key={noteId}
            title={getNoteTitle(values)}
            subtitle={
              values.isPreviewHidden ? null : getPlainText(values.body, PREVIEW_SOURCE_LENGTH)
            }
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
