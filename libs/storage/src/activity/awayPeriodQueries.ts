import { getAwayPeriod, getSessionSpan, type AwayPeriod, type Member } from '@covey/domain';
import { listLatestMemberSpans, listOpenSessions, listRecentSessions } from '../front';
import type { RecordReader } from '../records';

const INITIAL_SPAN_LIMIT = 20;
const SPAN_LIMIT_GROWTH_FACTOR = 10;

/** Returns the member's latest absence. It reads their sessions back to the first gap. */
export function getMemberAwayPeriod(reader: RecordReader, member: Member): AwayPeriod {
  // The newest sessions overall are cheaper to find than a member's, and usually contain the gap.
  const recentSpans = [...listOpenSessions(reader), ...listRecentSessions(reader)]
    .filter(({ memberId }) => memberId === member.id)
    .map(getSessionSpan);
  let period = getAwayPeriod(member, recentSpans);

  for (
    let limit = INITIAL_SPAN_LIMIT;
    !period.hasFrontedBefore;
    limit *= SPAN_LIMIT_GROWTH_FACTOR
  ) {
    const spans = listLatestMemberSpans(reader, member.id, limit);
    period = getAwayPeriod(member, [...recentSpans, ...spans]);
    if (spans.length < limit) break;
  }
  return period;
}
