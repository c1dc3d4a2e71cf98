import type {
  AppendRequest,
  AppendResponse,
  EnvelopePage,
  RelayLimits,
} from '@covey/relay-protocol';
import type { EnvelopeStore } from '../EnvelopeStore';
import { RequestError } from '../RequestError';

/** Summing a group reads all of its rows. `seq` is gapless, so no append can skip the check. */
const QUOTA_CHECK_INTERVAL = 256;

export class EnvelopeService {
  constructor(
    private readonly store: EnvelopeStore,
    private readonly limits: RelayLimits,
  ) {}

  async appendEnvelope(
    groupId: string,
    { after, ...content }: AppendRequest,
  ): Promise<AppendResponse> {
    const seq = after + 1;
    if (seq % QUOTA_CHECK_INTERVAL === 0) await this.checkQuota(groupId);

    const outcome = await this.store.appendEnvelope(groupId, { seq, ...content });
    if (outcome === 'seqConflict') throw new RequestError(outcome, `seq ${seq} already exists`);
    if (outcome === 'cursorBeyondHead') throw createCursorError(after);
    return { seq };
  }

  async readPage(groupId: string, after: number): Promise<EnvelopePage> {
    const page = await this.store.readPage(groupId, after, this.limits);
    if (after > page.headSeq) throw createCursorError(after);
    return page;
  }

  private async checkQuota(groupId: string): Promise<void> {
    const byteCount = await this.store.countGroupBytes(groupId);
    if (byteCount > this.limits.maxGroupBytes) {
      throw new RequestError(
        'quotaExceeded',
        `The group stores ${byteCount} bytes; the limit is ${this.limits.maxGroupBytes}`,
      );
    }
  }
}

function createCursorError(after: number): RequestError {
  return new RequestError('cursorBeyondHead', `after ${after} is beyond the group's head`);
}
