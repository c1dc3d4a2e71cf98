import { ValidationError } from '@covey/domain';
import { JSONParser, TokenizerError, TokenParserError } from '@streamparser/json';
import { REFUSAL_TEXTS } from '../report/refusalTexts';
import { decodeUtf8 } from './decodeUtf8';

const HEADER_BYTE_LENGTH = 1024;

/** The chunks of a file, each read when it is requested. Hermes has no async iterators. */
export type ByteChunks = Iterable<Promise<Uint8Array>>;

/** Functions that replace each element of an array, by the array's path, such as `chat.messages`. */
type ElementConverters = Map<string, (element: unknown) => unknown>;

/** Names the cause for a file that does not start as a JSON object in UTF-8. */
function assertJsonHeader(firstChunk: Uint8Array): void {
  const header = decodeUtf8(firstChunk.subarray(0, HEADER_BYTE_LENGTH));
  if (/^\s*\{(?!\0)/.test(header)) return;
  if (/^AMP(AR|DB)/.test(header)) throw new ValidationError(REFUSAL_TEXTS.ampersandArchive);
  if (/^[\s\0\ufffd]*\{/.test(header)) throw new ValidationError(REFUSAL_TEXTS.invalidEncoding);
  throw new ValidationError(REFUSAL_TEXTS.unknownFormat);
}

/** Replaces the parser's errors, because their messages quote the file, which can hold tokens. */
function parseChunk(parser: JSONParser, bytes: Uint8Array): void {
  try {
    parser.write(bytes);
  } catch (error) {
    if (error instanceof TokenizerError || error instanceof TokenParserError) {
      throw new ValidationError(REFUSAL_TEXTS.damagedJson);
    }
    // The parser's `TextDecoder` throws a `TypeError` for bytes that are not UTF-8.
    const isEncodingError = (error as Error).name === 'TypeError';
    throw isEncodingError ? new ValidationError(REFUSAL_TEXTS.invalidEncoding) : error;
  }
}

/**
 * Parses one chunk at a time, because the text of a whole file takes twice the file's size in memory.
 * Rejects with a `ValidationError` that names the cause unless the file is a JSON object in UTF-8.
 */
export async function decodeJson(
  chunks: ByteChunks,
  convertersByPath: ElementConverters = new Map(),
): Promise<unknown> {
  const elementPaths = [...convertersByPath.keys()].map((path) => `$.${path}.*`);
  const parser = new JSONParser({ paths: ['$', ...elementPaths] });
  let rootValue: unknown;
  parser.onValue = ({ value, key, parent, stack: [, ...ancestors] }) => {
    if (parent === undefined) rootValue = value;
    if (!Array.isArray(parent)) return;
    const convertElement = convertersByPath.get(
      ancestors.map((ancestor) => ancestor.key).join('.'),
    );
    if (convertElement !== undefined) Reflect.set(parent, Number(key), convertElement(value));
  };

  let chunkCount = 0;
  for (const chunk of chunks) {
    const bytes = await chunk;
    if (chunkCount === 0) assertJsonHeader(bytes);
    parseChunk(parser, bytes);
    chunkCount += 1;
  }
  if (chunkCount === 0) throw new ValidationError(REFUSAL_TEXTS.emptyFile);
  if (rootValue === undefined) throw new ValidationError(REFUSAL_TEXTS.damagedJson);
  return rootValue;
}
