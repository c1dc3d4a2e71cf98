import type { NoteKind } from '@covey/domain';
import { z } from 'zod';
import { groupItems, joinParagraphs } from '../../parsing/collections';
import type { JsonObject } from '../../parsing/jsonValues';
import { readRows } from '../../parsing/readRows';
import {
  optionalFlag,
  optionalText,
  optionalTime,
  rawObject,
  rawValue,
  requiredText,
  textList,
} from '../../parsing/valueSchemas';
import type { WarningCounter } from '../../report/WarningCounter';
import type { SourceData, SourceNote, SourcePoll, SourceVote } from '../../source/SourceData';
import { isPlaceholderId } from './isPlaceholderId';
import { readComments } from './readFronting';

/** Covers journal posts, board messages, notes (`content`) and reminders (`message`). */
const postSchema = z.object({
  uuid: requiredText,
  title: optionalText,
  subtitle: optionalText,
  body: optionalText,
  content: optionalText,
  message: optionalText,
  member: optionalText,
  members: textList,
  date: optionalTime,
  dateCreated: optionalTime,
  comments: rawValue,
  poll: rawObject.pipe(z.object({ multipleChoice: optionalFlag, entries: rawValue })),
});

const pollEntrySchema = z.object({ choice: optionalText, votes: rawValue });
const voteSchema = z.object({ member: requiredText, reason: optionalText });

type PostRow = z.output<typeof postSchema>;

/** Returns the post, followed by a note for each of its comments. */
function convertPost(row: PostRow, kind: NoteKind, warnings: WarningCounter): SourceNote[] {
  const memberIds = row.member === null ? row.members : [row.member];
  const [authorId, ...coauthorIds] = memberIds.filter((id) => !isPlaceholderId(id));
  const post: SourceNote = {
    id: row.uuid,
    kind,
    title: row.title,
    body: joinParagraphs(row.subtitle, row.body, row.content, row.message),
    memberId: authorId,
    authorId,
    coauthorIds,
    time: row.date ?? row.dateCreated,
  };
  const comments = readComments(row, warnings).map(({ text, ...comment }): SourceNote => ({
    ...comment,
    kind: 'thought',
    title: `Comment on ${row.title ?? 'a post'}`,
    body: text,
    memberId: authorId,
  }));
  warnings.addWarning('postComment', comments.length);
  return [post, ...comments];
}

function combineVotesByMember(votes: SourceVote[]): SourceVote[] {
  return [...groupItems(votes, (vote) => vote.memberId)].map(([memberId, memberVotes]) => ({
    memberId,
    optionIds: memberVotes.flatMap(({ optionIds }) => optionIds),
    comment: joinParagraphs(...memberVotes.map(({ comment }) => comment)),
  }));
}

function convertPoll({ uuid, title, date, poll }: PostRow, warnings: WarningCounter): SourcePoll {
  const entries = readRows(poll.entries, pollEntrySchema, warnings);
  const votes = entries.flatMap((entry, index) =>
    readRows(entry.votes, voteSchema, warnings).map(({ member, reason }) => ({
      memberId: member,
      optionIds: [String(index)],
      comment: reason,
    })),
  );
  return {
    id: uuid,
    question: title,
    options: entries.map(({ choice }, index) => ({ id: String(index), label: choice })),
    votes: poll.multipleChoice ? combineVotesByMember(votes) : votes,
    isMultipleChoice: poll.multipleChoice,
    time: date,
  };
}

export function readPosts(
  database: JsonObject,
  warnings: WarningCounter,
): Pick<SourceData, 'notes' | 'polls'> {
  const journalPosts = readRows(database.journalPosts, postSchema, warnings);
  const boardMessages = readRows(database.boardMessages, postSchema, warnings);
  const notes = readRows(database.notes, postSchema, warnings);
  const reminders = readRows(database.reminders, postSchema, warnings);
  warnings.addWarning('unscheduledReminder', reminders.length);

  return {
    notes: [
      ...journalPosts.flatMap((row) => convertPost(row, 'journal', warnings)),
      ...[...boardMessages, ...notes].flatMap((row) => convertPost(row, 'thought', warnings)),
      ...reminders.flatMap((row) => convertPost(row, 'reminder', warnings)),
    ],
    polls: boardMessages
      .filter(({ poll }) => poll.entries !== undefined)
      .map((row) => convertPoll(row, warnings)),
  };
}
