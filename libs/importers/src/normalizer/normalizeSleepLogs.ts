import { MAX_SLEEP_NOTE_LENGTH } from '@covey/domain';
import { fitOptionalText } from './fitText';
import { formatTime, type ImportRecord } from './ImportRecord';
import type { NormalizerContext } from './NormalizerContext';

export function* normalizeSleepLogs(context: NormalizerContext): Generator<ImportRecord> {
  const sleepLogs = context.dropDuplicates(context.data.sleepLogs);
  for (const { id, start, end, quality, memberId, note, time } of sleepLogs) {
    yield {
      type: 'SleepLog',
      id: context.getRecordId('SleepLog', id),
      time,
      fields: {
        start: formatTime(start),
        end: formatTime(end),
        quality,
        memberId: context.members.resolveOptionalId(memberId),
        note: fitOptionalText(context, note, {
          maxLength: MAX_SLEEP_NOTE_LENGTH,
          label: 'Sleep note',
          rowId: id,
          time,
        }),
      },
    };
  }
}
