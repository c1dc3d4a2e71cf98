import type { Envelope } from '@covey/relay-protocol';
import { MAX_PAYLOAD_BYTE_LENGTH, yieldToEventLoop } from '@covey/storage';
import { applyEnvelopes } from './applyEnvelopes';
import type { SyncSession } from './SyncSession';

/** Two full envelopes. A longer transaction would block the UI for longer. */
const TRANSACTION_CIPHERTEXT_LENGTH = 2 * MAX_PAYLOAD_BYTE_LENGTH;

/** Envelopes share a transaction, because a commit costs as much as merging a hundred records. */
function groupIntoTransactions(envelopes: Envelope[]): Envelope[][] {
  const groups: Envelope[][] = [];
  let groupLength = Infinity;
  for (const envelope of envelopes) {
    if (groupLength >= TRANSACTION_CIPHERTEXT_LENGTH) {
      groups.push([]);
      groupLength = 0;
    }
    groups.at(-1)?.push(envelope);
    groupLength += envelope.ciphertext.length;
  }
  return groups;
}

/** Applies every envelope up to the head, and resolves to their count. */
export async function pullChanges(session: SyncSession): Promise<number> {
  let position = await session.getPosition();
  const startSeq = position.seq;
  for (;;) {
    const { envelopes, headSeq } = await session.log.fetchPage(position);
    for (const group of groupIntoTransactions(envelopes)) {
      position = await applyEnvelopes(session, position, group);
      if (position.seq < headSeq) {
        const completedFraction = (position.seq - startSeq) / (headSeq - startSeq);
        session.options.onProgress?.({ direction: 'download', completedFraction });
        await yieldToEventLoop();
      }
    }
    if (position.seq >= headSeq) return position.seq - startSeq;
  }
}
