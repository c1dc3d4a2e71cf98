import { open, stat } from 'node:fs/promises';
import type { FileReader } from '@covey/importers';

/** Reads from the developer's disk. */
export const nodeFileReader: FileReader = {
  async getFileSize(path) {
    return (await stat(path)).size;
  },

  async readBytes(path, position, length) {
    const file = await open(path);
    try {
      const { buffer, bytesRead } = await file.read(new Uint8Array(length), 0, length, position);
      return buffer.subarray(0, bytesRead);
    } finally {
      await file.close();
    }
  },
};
