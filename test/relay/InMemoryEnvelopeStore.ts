import type { Envelope, EnvelopePage } from '@covey/relay-protocol';
import type {
  AppendOutcome,
  EnvelopeStore,
  PageLimits,
  StoreEvent,
  StoreListener,
} from '@covey/relay-server';

export interface StoredEnvelope extends Envelope {
  groupId: string;
}

export class InMemoryEnvelopeStore implements EnvelopeStore {
  /** In append order. A test may change it to simulate a relay that lost or altered data. */
  envelopes: StoredEnvelope[] = [];
  private readonly listeners = new Set<StoreListener>();

  appendEnvelope(groupId: string, envelope: Envelope): Promise<AppendOutcome> {
    const nextSeq = this.getHeadSeq(groupId) + 1;
    if (envelope.seq < nextSeq) return Promise.resolve('seqConflict');
    if (envelope.seq > nextSeq) return Promise.resolve('cursorBeyondHead');

    this.envelopes.push({ groupId, ...envelope });
    this.emit({ type: 'appended', groupId, seq: envelope.seq, deviceId: envelope.deviceId });
    return Promise.resolve('appended');
  }

  readPage(groupId: string, after: number, limits: PageLimits): Promise<EnvelopePage> {
    const candidates = this.listEnvelopes(groupId).filter(({ seq }) => seq > after);
    const envelopes: Envelope[] = [];
    let byteCount = 0;
    for (const envelope of candidates.slice(0, limits.maxPageEnvelopes)) {
      byteCount += envelope.ciphertext.length;
      if (envelopes.length > 0 && byteCount > limits.maxPageBytes) break;
      envelopes.push(envelope);
    }
    return Promise.resolve({ envelopes, headSeq: this.getHeadSeq(groupId) });
  }

  countGroupBytes(groupId: string): Promise<number> {
    return Promise.resolve(
      this.listEnvelopes(groupId).reduce((sum, { ciphertext }) => sum + ciphertext.length, 0),
    );
  }

  deleteGroup(groupId: string): Promise<void> {
    this.envelopes = this.envelopes.filter((envelope) => envelope.groupId !== groupId);
    this.emit({ type: 'deleted', groupId });
    return Promise.resolve();
  }

  checkHealth(): Promise<void> {
    return Promise.resolve();
  }

  subscribe(listener: StoreListener): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  private listEnvelopes(groupId: string): Envelope[] {
    return this.envelopes
      .filter((envelope) => envelope.groupId === groupId)
      .map(({ seq, deviceId, nonce, ciphertext }) => ({ seq, deviceId, nonce, ciphertext }));
  }

  private getHeadSeq(groupId: string): number {
    return this.envelopes.findLast((envelope) => envelope.groupId === groupId)?.seq ?? 0;
  }

  private emit(event: StoreEvent): void {
    for (const listener of this.listeners) listener(event);
  }
}
