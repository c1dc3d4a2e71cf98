import type { SourceData } from '../../source/SourceData';

const MENTION_PATTERN = /<###@([^#<>]+)###>/g;

/** Replaces each `<###@id###>` in the texts of `data` with "@name", in place. */
export function replaceMentions(data: SourceData): void {
  const namesById = new Map(data.members.map(({ id, name }) => [id, name]));
  const replaceInText = (text: string | null = null): string | null =>
    text?.replace(MENTION_PATTERN, (_, id: string) => `@${namesById.get(id) ?? 'unknown'}`) ?? null;

  for (const row of [...(data.messages ?? []), ...(data.comments ?? [])]) {
    row.text = replaceInText(row.text);
  }
  for (const session of data.sessions ?? []) session.note = replaceInText(session.note);
  for (const { fieldValues } of data.members) {
    fieldValues?.forEach((text, fieldId) => fieldValues.set(fieldId, replaceInText(text)));
  }
  for (const note of data.notes ?? []) note.body = replaceInText(note.body);
  for (const row of [data.system, ...data.members, ...(data.groups ?? []), ...(data.polls ?? [])]) {
    row.description = replaceInText(row.description);
  }
}
