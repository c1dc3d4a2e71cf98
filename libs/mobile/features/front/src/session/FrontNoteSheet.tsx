import { frontNoteSchema, MAX_FRONT_TEXT_LENGTH, parseInput } from '@covey/domain';
import { TextInputSheet } from '@covey/mobile/ui';

interface FrontNoteSheetProps {
  note: string | null;
  onSubmit: (note: string | null) => void;
}

export function FrontNoteSheet({ note, onSubmit }: FrontNoteSheetProps): React.JSX.Element {
  return (
    <TextInputSheet
      multiline
      title={note === null ? 'Add a note' : 'Edit note'}
      label="Note"
      placeholder="Where you are, what’s going on…"
      submitLabel="Save note"
      characterLimit={MAX_FRONT_TEXT_LENGTH}
      initialValue={note ?? ''}
      onSubmit={(text) => onSubmit(parseInput(frontNoteSchema, text))}
    />
  );
}
