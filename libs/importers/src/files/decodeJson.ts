import { ValidationError } from '@covey/domain';
import { parseChunked } from '@discoveryjs/json-ext';
import { REFUSAL_TEXTS } from '../report/refusalTexts';
import { createStrictUtf8Decoder, decodeUtf8 } from './decodeUtf8';

/** The chunks of a file, each read when it is requested. Hermes has no async iterators. */
export type ByteChunks = Iterable<Promise<Uint8Array>>;

/** Names the cause for a file that is not a JSON object. */
function assertJsonHeader(firstChunk: Uint8Array): void {
  const header = decodeUtf8(firstChunk);
  if (/^AMP(AR|DB)/.test(header)) throw new ValidationError(REFUSAL_TEXTS.ampersandArchive);
  // A byte-order mark of another encoding passes here, so that the refusal names the encoding.
  if (!/^[\s\0\ufffd]*\{/.test(header)) throw new ValidationError(REFUSAL_TEXTS.unknownFormat);
}

function* iterateTexts(chunks: ByteChunks): Generator<Promise<string>> {
  const decoder = createStrictUtf8Decoder();
  let chunkCount = 0;
  const decodeChunk = (bytes: Uint8Array): string => {
    if (chunkCount === 1) assertJsonHeader(bytes);
    try {
      return decoder.decode(bytes, { stream: true });
    } catch {
      throw new ValidationError(REFUSAL_TEXTS.invalidEncoding);
    }
  };
  for (const chunk of chunks) {
    chunkCount += 1;
    yield chunk.then(decodeChunk);
  }
  if (chunkCount === 0) throw new ValidationError(REFUSAL_TEXTS.emptyFile);
}

/**
 * Parses one chunk at a time, because the text of a whole file takes twice the file's size in memory.
 * Rejects with a `ValidationError` that names the cause unless the file is a JSON object in UTF-8.
 */
export async function decodeJson(chunks: ByteChunks): Promise<unknown> {
  // `parseChunked` awaits each element, which its types do not say.
  const texts = iterateTexts(chunks) as Iterable<unknown> as Iterable<string>;
  // Its return value hides a file that ends after an inner bracket. This callback does not.
  const completeValues: unknown[] = [];
  try {
    await parseChunked(texts, { onRootValue: (value) => void completeValues.push(value) });
  } catch (error) {
    // A syntax error's own message quotes the file, which can hold tokens.
    throw error instanceof SyntaxError ? new ValidationError(REFUSAL_TEXTS.damagedJson) : error;
  }
  if (completeValues.length === 0) throw new ValidationError(REFUSAL_TEXTS.damagedJson);
  return completeValues[0];
}
