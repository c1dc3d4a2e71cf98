import type { Envelope, EnvelopePage, RelayLimits } from '@covey/relay-protocol';

export type AppendOutcome = 'appended' | 'seqConflict' | 'cursorBeyondHead';

export type PageLimits = Pick<RelayLimits, 'maxPageBytes' | 'maxPageEnvelopes'>;

export type StoreEvent =
  | { type: 'appended'; groupId: string; seq: number; deviceId: string }
  | { type: 'deleted'; groupId: string }
  /** The subscription was interrupted, so events of any group may be missing. */
  | { type: 'resubscribed' };

export type StoreListener = (event: StoreEvent) => void;

/** One gapless, append-only log of envelopes per group. */
export interface EnvelopeStore {
  /** Stores `envelope` only if its `seq` directly follows the group's head. */
  appendEnvelope(groupId: string, envelope: Envelope): Promise<AppendOutcome>;
  /** Reads the envelopes that follow `after`, and the head, from one snapshot. */
  readPage(groupId: string, after: number, limits: PageLimits): Promise<EnvelopePage>;
  /** Returns the total length of the group's ciphertexts. */
  countGroupBytes(groupId: string): Promise<number>;
  deleteGroup(groupId: string): Promise<void>;
  /** Rejects if the store cannot answer. */
  checkHealth(): Promise<void>;
  /** Reports committed changes, including those made through other relay instances. */
  subscribe(listener: StoreListener): () => void;
}
