import {
  getMessagePreview,
  getNoteTitle,
  getTextExcerpt,
  isChannelVisible,
  type RecordOf,
} from '@covey/domain';
import { listFronterIds } from '../front';
import { getMemberSummary } from '../members';
import type { RecordReader } from '../records';

/** The types that Recently deleted lists. Votes and completions return only with their parent. */
export const DELETED_RECORD_TYPES = [
  'Member',
  'Group',
  'CustomFieldDef',
  'FrontSession',
  'FrontComment',
  'Channel',
  'Message',
  'Note',
  'Habit',
  'SleepLog',
  'Poll',
] as const;

export type DeletedRecordType = (typeof DELETED_RECORD_TYPES)[number];

/** What the current fronters may see of a deleted record. Each type sets the fields that apply. */
export interface DeletedRecordContent {
  /** The record's name or title, or the start of its text. */
  name?: string;
  /** The longer text, which is Markdown for a note. */
  text?: string | null;
  isTextHidden?: boolean;
  color?: string;
  isCustomFront?: boolean;
  /** The author, or the member whom the record is about. */
  memberName?: string;
  channelName?: string;
  /** When it was written or when it started. */
  time?: string;
  /** The channel of a message or the session of a comment. */
  parent?: { id: string; isDeleted: boolean };
}

function getMemberName(reader: RecordReader, memberId: string | null): string | undefined {
  return memberId === null ? undefined : getMemberSummary(reader, memberId).name;
}

function readMessageContent(
  reader: RecordReader,
  message: RecordOf<'Message'>,
): DeletedRecordContent {
  const channel = reader.getRecordOrTombstone('Channel', message.channelId);
  const parent = { id: message.channelId, isDeleted: channel?.deleted ?? true };
  if (channel === null || !isChannelVisible(channel, listFronterIds(reader))) {
    return { channelName: channel?.name, parent, isTextHidden: true };
  }
  return {
    name: getMessagePreview(message),
    text: message.text,
    memberName: getMemberName(reader, message.authorMemberId),
    channelName: channel.name,
    time: message.createdAt,
    parent,
  };
}

const CONTENT_READERS: {
  [Type in DeletedRecordType]: (
    reader: RecordReader,
    record: RecordOf<Type>,
  ) => DeletedRecordContent;
} = {
  Member: (_, { name, color, isCustomFront }) => ({ name, color, isCustomFront }),
  Group: (_, { name, color }) => ({ name, color }),
  CustomFieldDef: (_, { label }) => ({ name: label }),
  FrontSession: (reader, { memberId, start, note }) => ({
    name: getMemberName(reader, memberId),
    text: note,
    time: start,
  }),
  FrontComment: (reader, { text, authorMemberId, createdAt, sessionId }) => ({
    name: getTextExcerpt(text),
    text,
    memberName: getMemberName(reader, authorMemberId),
    time: createdAt,
    parent: { id: sessionId, isDeleted: reader.getRecord('FrontSession', sessionId) === null },
  }),
  Channel: (_, { name }) => ({ name }),
  Message: readMessageContent,
  Note: (reader, { title, body, isPreviewHidden, memberId, createdAt }) => ({
    name: getNoteTitle({ title }),
    text: isPreviewHidden ? null : body,
    isTextHidden: isPreviewHidden,
    memberName: getMemberName(reader, memberId),
    time: createdAt,
  }),
  Habit: (_, { name, color }) => ({ name, color }),
  SleepLog: (reader, { memberId, start, note }) => ({
    text: note,
    memberName: getMemberName(reader, memberId),
    time: start,
  }),
  Poll: (_, { question }) => ({ name: question }),
};

export function readDeletedRecordContent<Type extends DeletedRecordType>(
  reader: RecordReader,
  type: Type,
  record: RecordOf<Type>,
): DeletedRecordContent {
  return CONTENT_READERS[type](reader, record);
}
