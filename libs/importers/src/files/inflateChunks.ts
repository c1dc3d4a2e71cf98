import { ValidationError } from '@covey/domain';
import { Inflate } from 'fflate';
import { REFUSAL_TEXTS } from '../report/refusalTexts';

// Deflate expands data at most 1032 times, so one step cannot produce more than 33 MiB.
const STEP_BYTE_LENGTH = 32 * 1024;

/** Throws a `ValidationError` if `compressedBytes` is damaged or inflates past `maxByteLength`. */
export function* inflateChunks(
  compressedBytes: Uint8Array,
  maxByteLength: number,
): Generator<Uint8Array> {
  const pendingChunks: Uint8Array[] = [];
  let byteLength = 0;
  const inflater = new Inflate((chunk) => {
    byteLength += chunk.length;
    pendingChunks.push(chunk);
  });

  for (let start = 0; start < compressedBytes.length; start += STEP_BYTE_LENGTH) {
    const end = start + STEP_BYTE_LENGTH;
    try {
      inflater.push(compressedBytes.subarray(start, end), end >= compressedBytes.length);
    } catch {
      throw new ValidationError(REFUSAL_TEXTS.damagedArchive);
    }
    if (byteLength > maxByteLength) throw new ValidationError(REFUSAL_TEXTS.damagedArchive);
    yield* pendingChunks.splice(0);
  }
}
