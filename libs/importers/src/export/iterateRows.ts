import type { RecordOf, RecordType } from '@covey/domain';
import type { Query, RecordReader } from '@covey/storage';

/** Yields each live record of `type` as an export row, oldest first, reading one at a time. */
export function* iterateRows<Type extends RecordType>(
  reader: RecordReader,
  type: Type,
  convertRecord: (record: RecordOf<Type>) => object,
): Generator<object> {
  const orderBy: Query<RecordType>['orderBy'] = { createdAt: 'asc' };
  for (const { id } of reader.findRows<RecordType, 'id'>(type, { orderBy, select: ['id'] })) {
    const record = reader.getRecord(type, id);
    if (record !== null) yield convertRecord(record);
  }
}
