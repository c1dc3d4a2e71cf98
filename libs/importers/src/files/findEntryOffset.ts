// Record lengths and field offsets, from section 4.3 of the ZIP specification.
const END_RECORD = { signature: 0x06054b50, byteLength: 22, directoryOffset: 16 };
const DIRECTORY_HEADER = { byteLength: 46, lengthFields: [28, 30, 32], localHeaderOffset: 42 };
const LOCAL_HEADER = { byteLength: 30, lengthFields: [26, 28] };
const ZIP64_MARKER = 0xffffffff;

/**
 * Returns the offset of the compressed data of entry `entryIndex`, or null if it is a ZIP64 offset.
 * `unzipSync` must have accepted the directory of `archiveBytes`.
 *
 * fflate exposes no offsets, and its streaming `Unzip` ends an entry at any four bytes that equal a
 * ZIP signature, which compressed data can contain by chance.
 */
export function findEntryOffset(archiveBytes: Uint8Array, entryIndex: number): number | null {
  const view = new DataView(archiveBytes.buffer, archiveBytes.byteOffset, archiveBytes.length);
  const skipHeader = (offset: number, header: typeof LOCAL_HEADER): number =>
    header.lengthFields.reduce(
      (endOffset, field) => endOffset + view.getUint16(offset + field, true),
      offset + header.byteLength,
    );

  let endRecordOffset = archiveBytes.length - END_RECORD.byteLength;
  while (view.getUint32(endRecordOffset, true) !== END_RECORD.signature) endRecordOffset -= 1;

  let headerOffset = view.getUint32(endRecordOffset + END_RECORD.directoryOffset, true);
  if (headerOffset === ZIP64_MARKER) return null;
  for (let index = 0; index < entryIndex; index += 1) {
    headerOffset = skipHeader(headerOffset, DIRECTORY_HEADER);
  }

  const localOffset = view.getUint32(headerOffset + DIRECTORY_HEADER.localHeaderOffset, true);
  return localOffset === ZIP64_MARKER ? null : skipHeader(localOffset, LOCAL_HEADER);
}
