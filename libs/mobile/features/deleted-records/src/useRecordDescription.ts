import { formatCount, useDateFormatter, useMemberTerm, useToday } from '@covey/mobile/core';
import type { DeletedRecord } from '@covey/storage';
import { getRecordKind, type RecordKind } from './recordKinds';

export interface RecordDescription {
  kind: RecordKind;
  title: string;
  /** "Message in System · Atlas · Today, 10:04" */
  details: string;
  /** "3 messages", or null if nothing was deleted with the record. */
  dependentSummary: string | null;
}

export function useRecordDescription(record: DeletedRecord): RecordDescription {
  const today = useToday();
  const { formatDayAndTime } = useDateFormatter();
  const kind = getRecordKind(record, useMemberTerm());
  const { name = '', channelName, memberName, time, dependentCount } = record;

  const dependentSummary =
    kind.dependentNoun && dependentCount > 0
      ? formatCount(dependentCount, kind.dependentNoun)
      : null;
  const details = [
    channelName ? `${kind.label} in ${channelName}` : kind.label,
    memberName,
    time && formatDayAndTime(time, today),
    dependentSummary,
  ].filter(Boolean);
  const title = name === '' ? (details.shift() ?? kind.label) : name;
  return { kind, title, details: details.join(' · '), dependentSummary };
}
