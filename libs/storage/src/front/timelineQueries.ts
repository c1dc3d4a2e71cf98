import {
  findPrecedingTimelineDay,
  getLocalDate,
  getLocalDatesRange,
  type FrontSpan,
  type TimelineDay,
} from '@covey/domain';
import type { Where } from '../database';
import { findPage, type Page, type PageRequest } from '../queries';
import type { RecordReader } from '../records';
import { buildMemberSessionFilter } from './memberSessionQueries';

interface TimelineSession extends FrontSpan {
  id: string;
  note: string | null;
}

export interface TimelineDayItem extends TimelineDay<FrontSpan> {
  type: 'day';
  id: string;
  isLastOfDay: boolean;
}

export interface TimelineSessionItem {
  type: 'session';
  id: string;
  isLastOfDay: boolean;
  date: string;
  session: TimelineSession;
  commentCount: number;
}

export type TimelineItem = TimelineDayItem | TimelineSessionItem;

export interface TimelineFilter {
  today: string;
  /** Lists only this member's sessions. */
  memberId?: string;
  /** Leaves out the days after this local date. */
  lastDate?: string;
}

function buildDayItems(
  reader: RecordReader,
  day: TimelineDay<TimelineSession>,
  { today, memberId }: TimelineFilter,
): TimelineItem[] {
  // The whole system's timeline shows the open sessions above today.
  const hidesOpenSessions = memberId === undefined && day.date === today;
  const sessions = day.spans.filter(({ end }) => end !== null || !hidesOpenSessions);
  const comments = reader.findRows('FrontComment', {
    where: { sessionId: { in: sessions.map(({ id }) => id) } },
    select: ['sessionId'],
  });
  const sessionItems = sessions.map((session, index): TimelineItem => ({
    type: 'session',
    id: `${day.date}/${session.id}`,
    isLastOfDay: index === sessions.length - 1,
    date: day.date,
    session,
    commentCount: comments.filter(({ sessionId }) => sessionId === session.id).length,
  }));
  return [
    { ...day, type: 'day', id: day.date, isLastOfDay: sessions.length === 0 },
    ...sessionItems,
  ];
}

/** Returns the start of the earliest day that a page can reach, or null if it can reach every day. */
function findWindowStart(
  reader: RecordReader,
  request: PageRequest,
  where: Where<'FrontSession'>,
): number | null {
  const { nextCursor } = findPage(reader, 'FrontSession', { timeColumn: 'start', where }, request);
  return nextCursor === null ? null : getLocalDatesRange(getLocalDate(nextCursor)).start;
}

/**
 * Returns whole local days, newest first: each day's item, then one item per session that covers
 * part of it. Days on which nobody fronted are left out.
 */
export function listTimelineItems(
  reader: RecordReader,
  request: PageRequest,
  filter: TimelineFilter,
): Page<TimelineItem> {
  const { memberId, today, lastDate } = filter;
  const firstCursor = lastDate === undefined ? null : getLocalDatesRange(lastDate).end;
  const cursor = request.cursor ?? firstCursor;
  const memberFilter = memberId === undefined ? {} : buildMemberSessionFilter(reader, memberId);
  const windowStart = findWindowStart(reader, { ...request, cursor }, memberFilter);
  const sessions = reader.findRows('FrontSession', {
    where: {
      effectiveEnd: { gte: windowStart ?? undefined },
      start: { lt: cursor ?? undefined },
      ...memberFilter,
    },
    orderBy: { start: 'desc', isCofront: 'asc', id: 'asc' },
    select: ['id', 'memberId', 'start', 'end', 'isCofront', 'note'],
  });

  const items: TimelineItem[] = [];
  let boundary = cursor ?? Infinity;
  while (items.length < request.limit && boundary > (windowStart ?? -Infinity)) {
    const day = findPrecedingTimelineDay(sessions, boundary, today);
    if (day === null) return { records: items, nextCursor: null };
    items.push(...buildDayItems(reader, day, filter));
    boundary = day.range.start;
  }
  return { records: items, nextCursor: boundary };
}
