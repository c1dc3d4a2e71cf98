import type { Attachment, Message } from '../records';

const MAX_EXCERPT_LENGTH = 160;

export const ATTACHMENT_LABELS: Record<Attachment['kind'], string> = {
  image: 'Photo',
  voice: 'Voice message',
  gif: 'GIF',
};

/** Returns the start of `text` on one line. */
export function getTextExcerpt(text: string, maxLength = MAX_EXCERPT_LENGTH): string {
  const characters = Array.from(text.replace(/\s+/g, ' ').trim());
  const excerpt = characters.slice(0, maxLength).join('');
  return characters.length > maxLength ? `${excerpt}…` : excerpt;
}

/** Returns a one-line summary of a message, for a list or a quote. */
export function getMessagePreview({
  text,
  attachment,
}: Pick<Message, 'text' | 'attachment'>): string {
  const attachmentLabel = attachment === null ? '' : ATTACHMENT_LABELS[attachment.kind];
  return [attachmentLabel, getTextExcerpt(text ?? '')].filter((part) => part !== '').join(' · ');
}
