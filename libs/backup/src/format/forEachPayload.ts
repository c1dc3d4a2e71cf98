import { decryptMessage } from '@covey/crypto';
import { reportProgress, type TaskControl } from '@covey/storage';
import type { BackupDependencies } from '../BackupDependencies';
import { BackupError } from '../BackupError';
import { decodeBackupPayload, type BackupPayload } from './backupPayloads';
import { buildAdditionalData } from './chunkFrames';
import type { BackupFile } from './inspectBackupFile';

export interface BackupSource {
  file: BackupFile;
  key: Uint8Array;
}

/** Decrypts one chunk at a time, in order, and awaits `handlePayload` for each. */
export async function forEachPayload(
  { sodium, attachments: { files } }: BackupDependencies,
  { file, key }: BackupSource,
  control: TaskControl,
  handlePayload: (payload: BackupPayload) => void | Promise<void>,
): Promise<void> {
  for (const [chunkIndex, frame] of file.frames.entries()) {
    const { isFinal, nonce, ciphertextOffset, ciphertextLength } = frame;
    const ciphertext = await files.readBytes(file.path, ciphertextOffset, ciphertextLength);
    const additionalData = buildAdditionalData(file.header, chunkIndex, isFinal);
    let plaintext: Uint8Array;
    try {
      plaintext = decryptMessage(sodium, { nonce, ciphertext }, { key, additionalData });
    } catch (cause) {
      // A key that decrypted the first chunk is correct, so a later failure is the file's.
      const code = chunkIndex === 0 ? 'wrongPassphrase' : 'corrupted';
      throw new BackupError(code, `Chunk ${chunkIndex} failed authentication`, { cause });
    }
    await handlePayload(decodeBackupPayload(plaintext));
    await reportProgress(control, (chunkIndex + 1) / file.frames.length);
  }
}
