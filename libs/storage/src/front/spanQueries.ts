import type { FrontSpan, TimeRange } from '@covey/domain';
import type { Where } from '../database';
import type { RecordReader } from '../records';

const USUAL_LENGTH_SAMPLE_SIZE = 100;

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

/** Returns the member's newest sessions, from which their usual length is computed. */
export function listLatestMemberSpans(
  reader: RecordReader,
  memberId: string,
): Pick<FrontSpan, 'start' | 'end'>[] {
  return reader.findRows('FrontSession', {
    where: { memberId },
    orderBy: { start: 'desc' },
    select: ['start', 'end'],
    limit: USUAL_LENGTH_SAMPLE_SIZE,
  });
}
