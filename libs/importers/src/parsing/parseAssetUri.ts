import type { SourceAsset } from '../source/SourceData';

const DATA_URI_PREFIX_PATTERN = /^data:([^;,]*)[^,]*;base64,/;
const URI_SCHEME_PATTERN = /^[a-z][a-z\d+.-]*:/i;

/** Reads a `data:` URI, a web address, or a path inside the imported ZIP. */
export function parseAssetUri(uri: string | null): SourceAsset | null {
  if (uri === null) return null;
  const [prefix, mimeType] = DATA_URI_PREFIX_PATTERN.exec(uri) ?? [];
  if (prefix !== undefined) return { base64: uri.slice(prefix.length), mimeType };
  return URI_SCHEME_PATTERN.test(uri) ? { isRemote: true } : { entryPaths: [uri] };
}
