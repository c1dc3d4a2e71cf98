import { getAttachmentName, type Attachment } from '@covey/domain';
import type { RecordReader } from '@covey/storage';
import { getMimeType } from '../files/mimeTypes';

export function getAssetEntryPath(attachmentName: string): string {
  return `assets/${attachmentName}`;
}

/** A file that no message references is an avatar. */
function describeAttachment(attachment: Attachment | null | undefined): object {
  switch (attachment?.kind) {
    case 'image':
      return { kind: 'image', extensions: { covey: { aspect_ratio: attachment.aspectRatio } } };
    case 'voice':
      return {
        kind: 'audio',
        duration_ms: Math.round(attachment.durationSec * 1000),
        extensions: { covey: { waveform: attachment.waveform } },
      };
    default:
      return { kind: 'avatar' };
  }
}

/** An asset's id is the name of its attachment. */
export function listAssetRows(reader: RecordReader, attachmentNames: string[]): object[] {
  const messages = reader.findRecords('Message', { where: { attachmentName: { not: null } } });
  const attachmentsByName = new Map(
    messages.map((message) => [getAttachmentName(message), message.attachment]),
  );
  return attachmentNames.map((name) => ({
    id: name,
    mime_type: getMimeType(name),
    bundle_path: getAssetEntryPath(name),
    uri: getAssetEntryPath(name),
    ...describeAttachment(attachmentsByName.get(name)),
  }));
}
