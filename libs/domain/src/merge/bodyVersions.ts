import { deriveId } from '../records/recordIds';
import type { Note } from '../records/recordTypes';
import { parseHlc, ZERO_HLC } from './hlc';
import { getFieldHlc } from './registers';

/** Returns the version vector of a body that replaces the body of `note` at `editHlc`. */
export function extendBodyVersions(note: Note, editHlc: string): Note['bodyVersions'] {
  const replacedHlc = getFieldHlc(note, 'body');
  return {
    ...note.bodyVersions,
    [parseHlc(replacedHlc).nodeId]: replacedHlc,
    [parseHlc(editHlc).nodeId]: editHlc,
  };
}

/** Returns a new note that preserves the body of `note`. Every device derives the same id for it. */
export function buildConflictCopy(note: Note): Note {
  const hlc = getFieldHlc(note, 'body');
  return {
    ...note,
    id: deriveId('Note', note.id, hlc),
    title: `${note.title} (other version)`.trim(),
    remindAt: null,
    hlc,
    fieldHlcs: {},
  };
}

function isBodyLost(version: Note, merged: Note): boolean {
  const hlc = getFieldHlc(version, 'body');
  const coveredHlc = merged.bodyVersions[parseHlc(hlc).nodeId] ?? ZERO_HLC;
  return version.body !== merged.body && hlc > coveredHlc;
}

/** Returns the copy that preserves a body which the merge of `local` and `remote` discarded. */
export function findConflictCopy(local: Note, remote: Note, merged: Note): Note | null {
  const losingVersion = [local, remote].find((version) => isBodyLost(version, merged));
  if (losingVersion === undefined) return null;
  const isPreviewHidden = losingVersion.isPreviewHidden || merged.isPreviewHidden;
  return buildConflictCopy({ ...losingVersion, isPreviewHidden });
}
