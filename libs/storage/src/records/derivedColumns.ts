import {
  getAttachmentName,
  normalizeSearchText,
  type RecordOf,
  type RecordType,
} from '@covey/domain';
import { millisecondsInDay } from 'date-fns/constants';
import type { Row } from '../database';

/** `effectiveEnd` of an open session. Realm scans a column without nulls several times faster. */
export const OPEN_SESSION_END = Number.MAX_SAFE_INTEGER;

type DerivedColumns<Type extends RecordType> = Omit<
  Row<Type>,
  keyof RecordOf<Type> | 'isRestorable'
>;

/** Returns the number of whole UTC days from the epoch to `time`. */
export function getEpochDay(time: number): number {
  return Math.floor(time / millisecondsInDay);
}

function buildSearchText(...texts: (string | null)[]): string {
  return normalizeSearchText(texts.filter((text) => text !== null).join('\n'));
}

/** The columns that exist only for queries. They are recomputed on every write. */
export const COLUMN_DERIVERS: {
  [Type in RecordType]: (record: RecordOf<Type>) => DerivedColumns<Type>;
} = {
  System: () => ({}),
  Device: () => ({}),
  CustomFieldDef: () => ({}),
  Member: ({ name, pronouns, roles, description, customFields }) => {
    const fieldTexts = customFields.map(({ value }) => (typeof value === 'string' ? value : null));
    return {
      nameSearchText: buildSearchText(name, pronouns, ...roles),
      searchText: buildSearchText(name, pronouns, ...roles, description, ...fieldTexts),
    };
  },
  MemberAlias: () => ({}),
  Group: ({ name }) => ({ searchText: buildSearchText(name) }),
  FrontSession: ({ start, end, deleted, note }) => ({
    isOpen: end === null && !deleted,
    // A merge can leave `end` before `start`. Such a session must still be found at its start.
    effectiveEnd: end === null ? OPEN_SESSION_END : Math.max(Date.parse(start), Date.parse(end)),
    searchText: buildSearchText(note),
  }),
  FrontComment: ({ text }) => ({ searchText: buildSearchText(text) }),
  Channel: () => ({}),
  Message: (message) => ({
    attachmentName: getAttachmentName(message),
    createdDay: getEpochDay(Date.parse(message.createdAt)),
    searchText: buildSearchText(message.text),
  }),
  // A match in a hidden body would reveal that the body contains the search term.
  Note: ({ title, body, isPreviewHidden }) => ({
    searchText: buildSearchText(title, isPreviewHidden ? null : body),
  }),
  Habit: ({ name }) => ({ searchText: buildSearchText(name) }),
  HabitCompletion: () => ({}),
  SleepLog: ({ note }) => ({ searchText: buildSearchText(note) }),
  Poll: ({ question, options }) => ({
    searchText: buildSearchText(question, ...options.map(({ label }) => label)),
  }),
  Vote: () => ({}),
};
