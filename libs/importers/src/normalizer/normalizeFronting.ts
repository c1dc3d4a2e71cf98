import { MAX_FRONT_TEXT_LENGTH } from '@covey/domain';
import { fitOptionalText, fitText } from './fitText';
import { formatTime, type ImportRecord } from './ImportRecord';
import type { NormalizerContext } from './NormalizerContext';
import { OPEN_END, repairSessions, type RepairedSession } from './repairSessions';

function* normalizeComments(
  context: NormalizerContext,
  sessions: RepairedSession[],
): Generator<ImportRecord> {
  const comments = context.dropDuplicates(context.data.comments);
  const commentedIds = new Set(comments.map(({ sessionId }) => sessionId));
  const sessionsById = new Map<string | null, RepairedSession>(
    sessions.filter(({ id }) => commentedIds.has(id)).map((session) => [session.id, session]),
  );

  for (const { id, sessionId, authorId, text, time } of comments) {
    const session = sessionsById.get(sessionId);
    if (text === null) {
      context.warnings.addWarning('emptyEntry');
    } else if (session === undefined) {
      context.warnings.addWarning('orphanComment');
      context.overflowNotes.push({
        id: `comment/${id}`,
        kind: 'thought',
        title: 'Front comment',
        body: text,
        authorId,
        time,
      });
    } else {
      yield {
        type: 'FrontComment',
        id: context.getRecordId('FrontComment', id),
        time: time ?? session.start,
        fields: {
          sessionId: context.getRecordId('FrontSession', session.id),
          authorMemberId: context.members.resolveOptionalId(authorId),
          text: fitText(context, text, {
            maxLength: MAX_FRONT_TEXT_LENGTH,
            label: 'Front comment',
            rowId: id,
            time,
          }),
        },
      };
    }
  }
}

export function* normalizeFronting(context: NormalizerContext): Generator<ImportRecord> {
  const sessions = repairSessions(context);
  for (const { id, memberId, start, end, isCofront = false, note } of sessions) {
    yield {
      type: 'FrontSession',
      id: context.getRecordId('FrontSession', id),
      time: start,
      fields: {
        memberId: context.members.resolveId(memberId),
        start: formatTime(start),
        end: end === OPEN_END ? null : formatTime(end),
        isCofront,
        note: fitOptionalText(context, note, {
          maxLength: MAX_FRONT_TEXT_LENGTH,
          label: 'Front note',
          rowId: id,
          memberId,
          time: start,
        }),
      },
    };
  }
  yield* normalizeComments(context, sessions);
}
