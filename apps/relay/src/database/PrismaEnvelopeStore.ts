import type { Envelope, EnvelopePage } from '@covey/relay-protocol';
import type {
  AppendOutcome,
  EnvelopeStore,
  PageLimits,
  RelayLogger,
  StoreEvent,
  StoreListener,
} from '@covey/relay-server';
import { PrismaPg } from '@prisma/adapter-pg';
import { PrismaClient, type RelayEnvelope } from '../generated/client';
import { type AppendBatcher, createAppendBatcher } from './appendBatcher';
import { buildConnectionConfig } from './connectionConfig';
import { EVENT_CHANNEL, NotificationSubscription } from './NotificationSubscription';

/** Deleting a group of several GiB takes longer than Prisma's default of 5 seconds. */
const DELETE_TIMEOUT_MS = 300_000;

type EnvelopeColumns = Pick<RelayEnvelope, keyof Envelope>;
/** An empty page is one row that holds only the head. */
type PageRow = { headSeq: bigint } & (EnvelopeColumns | { seq: null });

export class PrismaEnvelopeStore implements EnvelopeStore {
  private readonly appendBatcher: AppendBatcher;

  private constructor(
    private readonly prisma: PrismaClient,
    private readonly subscription: NotificationSubscription,
  ) {
    this.appendBatcher = createAppendBatcher(prisma);
  }

  static async connect(databaseUrl: string, logger: RelayLogger): Promise<PrismaEnvelopeStore> {
    const subscription = new NotificationSubscription(databaseUrl, logger);
    await subscription.connect();
    const adapter = new PrismaPg(buildConnectionConfig(databaseUrl));
    return new PrismaEnvelopeStore(new PrismaClient({ adapter }), subscription);
  }

  appendEnvelope(groupId: string, envelope: Envelope): Promise<AppendOutcome> {
    return this.appendBatcher.load({ groupId, ...envelope });
  }

  async readPage(groupId: string, after: number, limits: PageLimits): Promise<EnvelopePage> {
    const rows = await this.prisma.$queryRaw<[PageRow, ...PageRow[]]>`
      WITH head AS (
        SELECT coalesce(max(seq), 0) AS "headSeq"
        FROM "RelayEnvelope"
        WHERE "groupId" = ${groupId}::uuid
      ), candidate AS (
        SELECT *, sum(octet_length(ciphertext)) OVER (ORDER BY seq) AS "pageBytes"
        FROM "RelayEnvelope"
        WHERE "groupId" = ${groupId}::uuid AND seq > ${after}::bigint
        ORDER BY seq
        LIMIT ${limits.maxPageEnvelopes}
      )
      SELECT "headSeq", seq, "deviceId", nonce, ciphertext
      FROM head
      LEFT JOIN candidate
        ON seq = ${after + 1}::bigint OR "pageBytes" <= ${limits.maxPageBytes}::bigint
      ORDER BY seq`;
    return {
      envelopes: rows.flatMap((row) => (row.seq === null ? [] : [decodeEnvelopeRow(row)])),
      headSeq: Number(rows[0].headSeq),
    };
  }

  async countGroupBytes(groupId: string): Promise<number> {
    const [{ byteCount }] = await this.prisma.$queryRaw<[{ byteCount: bigint }]>`
      SELECT coalesce(sum(octet_length(ciphertext)), 0) AS "byteCount"
      FROM "RelayEnvelope"
      WHERE "groupId" = ${groupId}::uuid`;
    return Number(byteCount);
  }

  async deleteGroup(groupId: string): Promise<void> {
    const event: StoreEvent = { type: 'deleted', groupId };
    await this.prisma.$transaction(
      [
        this.prisma.$executeRaw`SELECT lock_group(${groupId}::uuid)`,
        this.prisma.relayEnvelope.deleteMany({ where: { groupId } }),
        this.prisma.$executeRaw`SELECT pg_notify(${EVENT_CHANNEL}, ${JSON.stringify(event)})`,
      ],
      { timeout: DELETE_TIMEOUT_MS },
    );
  }

  async checkHealth(): Promise<void> {
    await this.prisma.$queryRaw`SELECT 1`;
  }

  subscribe(listener: StoreListener): () => void {
    return this.subscription.addListener(listener);
  }

  async close(): Promise<void> {
    await Promise.all([this.subscription.close(), this.prisma.$disconnect()]);
  }
}

function decodeEnvelopeRow({ seq, deviceId, nonce, ciphertext }: EnvelopeColumns): Envelope {
  return { seq: Number(seq), deviceId, nonce, ciphertext };
}
