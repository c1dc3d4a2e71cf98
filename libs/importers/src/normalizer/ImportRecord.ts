import type { FieldsOf, RecordType } from '@covey/domain';
import type { SourceAsset } from '../source/SourceData';

/** An asset whose content is in the file: at `entryPath` in the ZIP, or else in `source.base64`. */
export interface ImportAsset {
  source: SourceAsset;
  entryPath: string | null;
  /** Null for an image. */
  audioExtension: string | null;
}

/** A repaired record that has no clocks yet. */
export type ImportRecord = {
  [Type in RecordType]: {
    type: Type;
    id: string;
    fields: FieldsOf<Type>;
    /** Becomes `createdAt`. Defaults to the time of the import. */
    time?: number | null;
    /** Becomes `updatedAt`. Defaults to `time`. */
    editedAt?: number | null;
    /** Becomes a member's avatar or a message's attachment. */
    asset?: ImportAsset | null;
    /** Stored as an already purged record, so that references to it resolve as deleted. */
    isTombstone?: boolean;
  };
}[RecordType];

export function formatTime(time: number): string {
  return new Date(time).toISOString();
}

export function formatOptionalTime(time: number | null = null): string | null {
  return time === null ? null : formatTime(time);
}
