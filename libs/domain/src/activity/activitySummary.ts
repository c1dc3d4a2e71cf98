import type { FrontSpan } from '../front';
import type { Channel, Habit, Note, Poll, SleepLog } from '../records';
import type { AwayPeriod } from './awayPeriod';

/** The first few of `totalCount` records. */
export interface TruncatedList<Item> {
  totalCount: number;
  records: Item[];
}

export interface ActivityNote extends Pick<
  Note,
  'id' | 'title' | 'kind' | 'authorMemberId' | 'createdAt'
> {
  /** Null if the note's preview is hidden. */
  body: string | null;
}

export type ChannelActivity = Pick<Channel, 'id' | 'name'> & { messageCount: number };
export type HabitActivity = Pick<Habit, 'id' | 'name' | 'color'> & { dayCount: number };

/** Holds nothing about votes, so that it cannot reveal who took part in an anonymous poll. */
export type ActivityPoll = Pick<Poll, 'id' | 'question' | 'expiresAt'>;

/** What happened during a member's latest absence. Its size does not grow with the absence. */
export interface ActivitySummary {
  memberId: string;
  period: AwayPeriod;
  isUnread: boolean;
  /** `frontSpans` are complete from this time on. It is after the period's start if that was long ago. */
  frontSpansStart: number;
  /** Earliest first. */
  frontSpans: FrontSpan[];
  notesForMember: TruncatedList<ActivityNote>;
  otherNotes: TruncatedList<ActivityNote>;
  channels: ChannelActivity[];
  openPolls: TruncatedList<ActivityPoll>;
  /** How many of the open polls were created during the period. */
  newPollCount: number;
  habits: HabitActivity[];
  sleepLogs: TruncatedList<SleepLog>;
}

export interface ActivityCounts {
  messageCount: number;
  noteCount: number;
  pollCount: number;
  habitCount: number;
  sleepLogCount: number;
}

export function buildActivityNote(note: Note): ActivityNote {
  const { id, title, kind, authorMemberId, createdAt } = note;
  return {
    id,
    title,
    kind,
    authorMemberId,
    createdAt,
    body: note.isPreviewHidden ? null : note.body,
  };
}

export function getActivityCounts(summary: ActivitySummary): ActivityCounts {
  return {
    messageCount: summary.channels.reduce((total, { messageCount }) => total + messageCount, 0),
    noteCount: summary.notesForMember.totalCount + summary.otherNotes.totalCount,
    pollCount: summary.newPollCount,
    habitCount: summary.habits.length,
    sleepLogCount: summary.sleepLogs.totalCount,
  };
}

/** On a member's first front, only the notes for that member count as new activity. */
export function hasNewActivity(summary: ActivitySummary): boolean {
  if (!summary.period.hasFrontedBefore) return summary.notesForMember.totalCount > 0;
  return (
    summary.frontSpans.length > 0 ||
    Object.values(getActivityCounts(summary)).some((count) => count > 0)
  );
}
