import { MAX_ATTACHMENT_BYTE_LENGTH, MAX_IMAGE_DIMENSION } from '@covey/domain';
import type { AttachmentStore } from '@covey/storage';
import { toByteArray } from 'base64-js';
import type { ZipArchive } from '../files/ZipArchive';
import type { ImportAsset } from '../normalizer/ImportRecord';
import type { SourceAsset } from '../source/SourceData';
import type { FileAttachment } from './attachFile';

export interface ImageEncoder {
  /** Writes a temporary JPEG without metadata. Rejects if `path` is not an image. */
  reencodeImage(
    path: string,
    maxDimension: number,
  ): Promise<{ path: string; width: number; height: number }>;
}

function decodeBase64(text: string): Uint8Array | null {
  const base64 = text.replace(/\s/g, '');
  return base64.length % 4 === 0 ? toByteArray(base64) : null;
}

/** Turns a file's assets into attachments, one at a time. */
export class AssetWriter {
  private readonly attachmentsBySource = new Map<SourceAsset, FileAttachment | null>();

  constructor(
    private readonly archive: ZipArchive | null,
    private readonly attachments: AttachmentStore,
    private readonly images: ImageEncoder,
  ) {}

  /** Resolves to null if the content is unusable. Rejects if the device cannot store it. */
  async storeAsset(
    asset: ImportAsset,
    upcomingAssets: ImportAsset[],
  ): Promise<FileAttachment | null> {
    const storedAttachment = this.attachmentsBySource.get(asset.source);
    if (storedAttachment !== undefined) return storedAttachment;

    const bytes = this.readBytes(asset, upcomingAssets);
    if (bytes === null || bytes.length === 0) return null;
    const attachment =
      asset.audioExtension === null
        ? await this.storeImage(bytes, asset.source)
        : await this.storeRecording(bytes, asset.source, asset.audioExtension);
    this.attachmentsBySource.set(asset.source, attachment);
    return attachment;
  }

  async deleteStoredFiles(): Promise<void> {
    for (const attachment of this.attachmentsBySource.values()) {
      if (attachment === null) continue;
      await this.attachments.files.deletePath(this.attachments.getPath(attachment.path));
    }
  }

  private readBytes(
    { entryPath, source }: ImportAsset,
    upcomingAssets: ImportAsset[],
  ): Uint8Array | null {
    if (entryPath === null) return decodeBase64(source.base64 ?? '');
    const upcomingPaths = upcomingAssets.flatMap((asset) => asset.entryPath ?? []);
    return this.archive?.readEntry(entryPath, upcomingPaths) ?? null;
  }

  private async writeTemporaryFile(bytes: Uint8Array, extension: string): Promise<string> {
    const path = this.attachments.createTemporaryPath(extension);
    await this.attachments.files.writeBytes(path, 0, bytes);
    return path;
  }

  private async storeImage(bytes: Uint8Array, source: SourceAsset): Promise<FileAttachment | null> {
    // Decoders go by content, so the extension need not match it.
    const originalPath = await this.writeTemporaryFile(bytes, 'png');
    const image = await this.images
      .reencodeImage(originalPath, MAX_IMAGE_DIMENSION)
      .catch(() => null);
    await this.attachments.files.deletePath(originalPath);
    if (image === null) return null;
    return {
      kind: 'image',
      path: await this.attachments.addFile(image.path, 'jpg'),
      aspectRatio: source.aspectRatio ?? image.width / image.height,
    };
  }

  private async storeRecording(
    bytes: Uint8Array,
    source: SourceAsset,
    extension: string,
  ): Promise<FileAttachment | null> {
    if (bytes.length > MAX_ATTACHMENT_BYTE_LENGTH) return null;
    return {
      kind: 'voice',
      path: await this.attachments.addFile(
        await this.writeTemporaryFile(bytes, extension),
        extension,
      ),
      durationSec: source.durationSec ?? 0,
      waveform: source.waveform ?? [],
    };
  }
}
