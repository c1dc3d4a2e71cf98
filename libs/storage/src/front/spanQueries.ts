import type { FrontSpan, TimeRange } from '@covey/domain';
import type { Where } from '../database';
import type { RecordReader } from '../records';

/** Returns the sessions that overlap `range` and match `filter`, in no order and not clipped. */
export function listFrontSpans(
  reader: RecordReader,
  range: TimeRange,
  filter: Where<'FrontSession'> = {},
): FrontSpan[] {
  return reader.findRows('FrontSession', {
    where: { effectiveEnd: { gt: range.start }, start: { lt: range.end }, ...filter },
    select: ['memberId', 'start', 'end', 'isCofront'],
  });
}
