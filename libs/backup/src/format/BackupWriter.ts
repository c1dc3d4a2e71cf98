import {
  DEFAULT_ARGON2_PARAMETERS,
  derivePassphraseKey,
  encryptMessage,
  PASSPHRASE_SALT_BYTE_LENGTH,
  type Sodium,
} from '@covey/crypto';
import { encodePayload, type FileSystem } from '@covey/storage';
import { buildAdditionalData, encodeChunkFrame } from './chunkFrames';
import { encodeHeader, type BackupHeader } from './header';

/** Appends encrypted chunks to a new backup file. Each call must settle before the next. */
export class BackupWriter {
  private byteLength = 0;
  private chunkCount = 0;

  private constructor(
    private readonly sodium: Sodium,
    private readonly files: FileSystem,
    private readonly path: string,
    private readonly header: BackupHeader,
    private readonly key: Uint8Array,
  ) {}

  /** Derives the key, which blocks, and replaces any file at `path` with a header. */
  static async create(
    sodium: Sodium,
    files: FileSystem,
    path: string,
    passphrase: string,
  ): Promise<BackupWriter> {
    const salt = sodium.randombytes_buf(PASSPHRASE_SALT_BYTE_LENGTH);
    const header = { parameters: DEFAULT_ARGON2_PARAMETERS, salt };
    const key = derivePassphraseKey(sodium, passphrase, salt, header.parameters);
    const writer = new BackupWriter(sodium, files, path, header, key);
    await files.deletePath(path);
    await writer.appendBytes(encodeHeader(header));
    return writer;
  }

  appendPayload(payload: Uint8Array): Promise<void> {
    return this.appendChunk(payload, false);
  }

  /** Appends the final chunk and resolves to the file's length. */
  async finishFile(): Promise<number> {
    await this.appendChunk(encodePayload({ kind: 'backupEnd' }), true);
    return this.byteLength;
  }

  private async appendChunk(payload: Uint8Array, isFinal: boolean): Promise<void> {
    const additionalData = buildAdditionalData(this.header, this.chunkCount, isFinal);
    const message = encryptMessage(this.sodium, payload, { key: this.key, additionalData });
    await this.appendBytes(encodeChunkFrame(message, isFinal));
    this.chunkCount += 1;
  }

  private async appendBytes(bytes: Uint8Array): Promise<void> {
    await this.files.writeBytes(this.path, this.byteLength, bytes);
    this.byteLength += bytes.length;
  }
}
