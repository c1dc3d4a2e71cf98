import { millisecondsInMinute } from 'date-fns/constants';
import { isSameDay } from 'date-fns/isSameDay';
import type { Message } from '../records';

const MAX_GROUP_GAP_MS = 5 * millisecondsInMinute;

/** Returns whether `message` needs its own line with the author, the time and "Edited". */
export function startsMessageGroup(
  message: Message,
  previousMessage: Message | undefined,
): boolean {
  if (previousMessage === undefined) return true;
  const gapMs = Date.parse(message.createdAt) - Date.parse(previousMessage.createdAt);
  return (
    message.authorMemberId !== previousMessage.authorMemberId ||
    message.editedAt !== null ||
    previousMessage.editedAt !== null ||
    gapMs > MAX_GROUP_GAP_MS ||
    !isSameDay(message.createdAt, previousMessage.createdAt)
  );
}
