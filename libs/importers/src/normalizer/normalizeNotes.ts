import { MAX_NOTE_BODY_LENGTH, MAX_TITLE_LENGTH } from '@covey/domain';
import { joinParagraphs } from '../parsing/collections';
import type { SourceNote } from '../source/SourceData';
import { formatOptionalTime, type ImportRecord } from './ImportRecord';
import { FALLBACK_NAME } from './MemberResolver';
import type { NormalizerContext } from './NormalizerContext';
import { splitText, truncateText } from './splitText';

/** Covey has no description for a system, a group or a channel, so one note holds them all. */
function listDescriptionNotes({ data, formatName, warnings }: NormalizerContext): SourceNote[] {
  const rows = [
    { heading: 'System', ...data.system },
    ...(data.groups ?? []).map((group) => ({ heading: 'Group', ...group })),
    ...(data.channels ?? []).map((channel) => ({ heading: 'Channel', ...channel })),
  ];
  const sections = rows.flatMap(({ heading, name, description }) =>
    description ? `${heading}: ${name ?? FALLBACK_NAME}\n${description}` : [],
  );
  if (sections.length === 0) return [];

  warnings.addWarning('description', sections.length);
  return [
    {
      id: 'descriptions',
      kind: 'thought',
      title: `Descriptions from ${formatName}`,
      body: sections.join('\n\n'),
    },
  ];
}

/** A Covey note has one author, so its body names the others, and repeats a title that is too long. */
function buildBody(
  context: NormalizerContext,
  { title, body, coauthorIds = [] }: SourceNote,
): string {
  const isTitleTooLong = title !== null && truncateText(title, MAX_TITLE_LENGTH) !== title;
  if (isTitleTooLong) context.warnings.addWarning('longText');
  const coauthorNames = coauthorIds.map((id) => context.members.getName(id)).join(', ');
  return (
    joinParagraphs(
      isTitleTooLong ? title : null,
      body,
      coauthorNames && `Written with ${coauthorNames}.`,
    ) ?? ''
  );
}

function* splitNote(context: NormalizerContext, note: SourceNote): Generator<ImportRecord> {
  const bodies = splitText(buildBody(context, note), MAX_NOTE_BODY_LENGTH);
  if (bodies.length > 1) context.warnings.addWarning('longText');

  for (const [index, body] of bodies.entries()) {
    const suffix = index === 0 ? '' : ` (part ${index + 1})`;
    yield {
      type: 'Note',
      id: context.getRecordId('Note', note.id + suffix),
      time: note.time ?? context.lastActivityTime,
      editedAt: note.editedAt,
      fields: {
        title: (truncateText(note.title ?? '', MAX_TITLE_LENGTH - suffix.length) + suffix).trim(),
        body,
        bodyVersions: {},
        kind: note.kind,
        memberId: context.members.resolveOptionalId(note.memberId),
        authorMemberId: context.members.resolveOptionalId(note.authorId),
        remindAt: index === 0 ? formatOptionalTime(note.remindAt) : null,
        isPreviewHidden: note.isPreviewHidden ?? false,
      },
    };
  }
}

/** Runs after the other steps, because they add to `context.overflowNotes`. */
export function* normalizeNotes(context: NormalizerContext): Generator<ImportRecord> {
  const notes = [
    ...(context.data.notes ?? []),
    ...listDescriptionNotes(context),
    ...context.overflowNotes,
  ];
  for (const note of context.dropDuplicates(notes)) {
    if (note.title === null && note.body === null) context.warnings.addWarning('emptyEntry');
    else yield* splitNote(context, note);
  }
}
