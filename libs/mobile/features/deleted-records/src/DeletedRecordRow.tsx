import { useNow } from '@covey/mobile/core';
import { accentColors, Badge, ListRow, useOpenSheet } from '@covey/mobile/ui';
import type { DeletedRecord } from '@covey/storage';
import { millisecondsInDay } from 'date-fns/constants';
import { DeletedRecordSheet } from './DeletedRecordSheet';
import { formatDaysLeft } from './retention';
import { useRecordDescription } from './useRecordDescription';

const EXPIRY_WARNING_MS = 3 * millisecondsInDay;

export function DeletedRecordRow({ record }: { record: DeletedRecord }): React.JSX.Element {
  const now = useNow();
  const openSheet = useOpenSheet();
  const description = useRecordDescription(record);
  const { kind, title, details } = description;
  const expiresSoon = record.purgeAt - now.getTime() < EXPIRY_WARNING_MS;

  return (
    <ListRow
      title={title}
      subtitle={details}
      numberOfLines={2}
      icon={kind.icon}
      iconColor={record.color ?? kind.color}
      trailing={
        <Badge
          label={formatDaysLeft(record.purgeAt, now)}
          color={expiresSoon ? accentColors.orange : undefined}
        />
      }
      onPress={() => openSheet(<DeletedRecordSheet record={record} description={description} />)}
      testID="deleted-record"
    />
  );
}
