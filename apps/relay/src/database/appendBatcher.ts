import type { Envelope } from '@covey/relay-protocol';
import type { AppendOutcome, StoreEvent } from '@covey/relay-server';
import DataLoader from 'dataloader';
import type { PrismaClient } from '../generated/client';
import { EVENT_CHANNEL } from './NotificationSubscription';

const MAX_BATCH_SIZE = 32;

type GroupEnvelope = Envelope & { groupId: string };

export type AppendBatcher = DataLoader<GroupEnvelope, AppendOutcome>;

/**
 * Commits the appends of one event loop iteration together. PostgreSQL flushes transactions that
 * send NOTIFY one at a time, so separate commits would limit throughput to the disk's flush rate.
 */
export function createAppendBatcher(prisma: PrismaClient): AppendBatcher {
  return new DataLoader((envelopes) => appendEnvelopes(prisma, envelopes), {
    cache: false,
    maxBatchSize: MAX_BATCH_SIZE,
    batchScheduleFn: setImmediate,
  });
}

async function appendEnvelopes(
  prisma: PrismaClient,
  envelopes: readonly GroupEnvelope[],
): Promise<AppendOutcome[]> {
  const inputRows = envelopes.map((envelope, index) => {
    const { groupId, seq, deviceId } = envelope;
    const event: StoreEvent = { type: 'appended', groupId, seq, deviceId };
    return { ...envelope, index, event };
  });
  // PostgreSQL calls a volatile function after sorting. One lock order prevents deadlocks.
  const outputRows = await prisma.$queryRaw<{ index: number; outcome: AppendOutcome }[]>`
    SELECT index, append_envelope(
      "groupId", seq, "deviceId", nonce, ciphertext, ${EVENT_CHANNEL}, event
    ) AS outcome
    FROM json_to_recordset(${JSON.stringify(inputRows)}::json) AS input (
      index int, "groupId" uuid, seq bigint, "deviceId" uuid, nonce text, ciphertext text, event text
    )
    ORDER BY "groupId"`;
  return outputRows
    .toSorted((first, second) => first.index - second.index)
    .map(({ outcome }) => outcome);
}
