import { ListRow, useOpenSheet } from '@covey/mobile/ui';
import type { DeletedRecord } from '@covey/storage';
import { DeletedRecordSheet } from './DeletedRecordSheet';
import { useRecordDescription } from './useRecordDescription';

export function DeletedRecordRow({ record }: { record: DeletedRecord }): React.JSX.Element {
  const openSheet = useOpenSheet();
  const description = useRecordDescription(record);
  const { kind, title, details } = description;

  return (
    <ListRow
      title={title}
      subtitle={details}
      numberOfLines={2}
      icon={kind.icon}
      iconColor={record.color ?? kind.color}
      hasChevron
      onPress={() => openSheet(<DeletedRecordSheet record={record} description={description} />)}
      testID="deleted-record"
    />
  );
}
