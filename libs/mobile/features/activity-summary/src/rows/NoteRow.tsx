import { getNoteTitle, NOTE_KIND_LABELS, type ActivityNote } from '@covey/domain';
import { useAppNavigation } from '@covey/mobile/core';
import { useOptionalMember } from '@covey/mobile/member-ui';
import { ActivityRow } from './ActivityRow';

export function NoteRow({ note }: { note: ActivityNote }): React.JSX.Element {
  const navigation = useAppNavigation();
  const author = useOptionalMember(note.authorMemberId);

  return (
    <ActivityRow
      kind="note"
      title={getNoteTitle(note)}
      subtitle={[NOTE_KIND_LABELS[note.kind], author?.name].filter(Boolean).join(' · ')}
      onPress={() => navigation.navigate('NoteDetail', { noteId: note.id })}
    />
  );
}
