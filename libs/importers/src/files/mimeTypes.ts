/** The audio types that both phones play, by file extension. The first of each is the standard one. */
const AUDIO_MIME_TYPES: Record<string, string[]> = {
  m4a: ['audio/mp4', 'audio/m4a', 'audio/x-m4a'],
  aac: ['audio/aac'],
  mp3: ['audio/mpeg', 'audio/mp3'],
  wav: ['audio/wav', 'audio/x-wav'],
};

/** Returns null unless `mimeType` is a playable audio type. */
export function findAudioExtension(mimeType: string): string | null {
  return (
    Object.entries(AUDIO_MIME_TYPES).find(([, types]) => types.includes(mimeType))?.[0] ?? null
  );
}

/** Every attachment that is not a recording is a JPEG. */
export function getMimeType(attachmentName: string): string {
  const extension = attachmentName.slice(attachmentName.lastIndexOf('.') + 1);
  return AUDIO_MIME_TYPES[extension]?.[0] ?? 'image/jpeg';
}
