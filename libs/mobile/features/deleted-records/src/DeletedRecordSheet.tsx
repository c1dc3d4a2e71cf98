import { useDateFormatter, useToday } from '@covey/mobile/core';
import { Button, Card, Markdown, Notice, Sheet, Text, useCloseSheet } from '@covey/mobile/ui';
import type { DeletedRecord } from '@covey/storage';
import EyeOff from 'lucide-react-native/icons/eye-off';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useDeletedRecordActions } from './useDeletedRecordActions';
import type { RecordDescription } from './useRecordDescription';

interface DeletedRecordSheetProps {
  record: DeletedRecord;
  description: RecordDescription;
}

export function DeletedRecordSheet({
  record,
  description,
}: DeletedRecordSheetProps): React.JSX.Element {
  const closeSheet = useCloseSheet();
  const today = useToday();
  const { formatDayAndTime } = useDateFormatter();
  const { restoreRecord, confirmPurge } = useDeletedRecordActions(record, description);
  const { type, text, isTextHidden, parent, purgeAt } = record;
  const { kind, title, details } = description;

  return (
    <Sheet
      title={title}
      message={details || undefined}
      footer={
        <>
          <Button label="Restore" icon={RotateCcw} onPress={() => closeSheet(restoreRecord)} />
          <Button label="Delete forever" variant="tonal" onPress={() => closeSheet(confirmPurge)} />
        </>
      }
    >
      {text && text !== title ? (
        <Card>{type === 'Note' ? <Markdown source={text} /> : <Text>{text}</Text>}</Card>
      ) : null}
      {isTextHidden && (
        <Notice
          icon={EyeOff}
          message={
            type === 'Note'
              ? 'This note’s preview is hidden.'
              : 'This message is hidden because nobody in its channel is fronting.'
          }
        />
      )}
      {parent?.isDeleted && kind.parentNoun !== undefined && (
        <Notice
          message={`Its ${kind.parentNoun} was deleted too. Restoring this brings the ${kind.parentNoun} back with it.`}
        />
      )}
      <Text variant="caption" tone="textSecondary">
        Kept until: {formatDayAndTime(purgeAt, today)}
      </Text>
    </Sheet>
  );
}
