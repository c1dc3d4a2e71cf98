/** The native binding does not check most lengths and reads out of bounds. */
export function assertByteLength(name: string, bytes: Uint8Array, expectedLength: number): void {
  if (bytes.length !== expectedLength) {
    throw new RangeError(`${name} must be ${expectedLength} bytes, received ${bytes.length}`);
  }
}
