export const MEBIBYTE = 1024 * 1024;

/** The limit for a picked file, and for each entry of a ZIP once unpacked. */
export const MAX_IMPORT_BYTE_LENGTH = 100 * MEBIBYTE;
export const MAX_UNPACKED_BYTE_LENGTH = 500 * MEBIBYTE;
