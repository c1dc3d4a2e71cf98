import type { ZipArchive } from '../files/ZipArchive';
import type { WarningCounter } from '../report/WarningCounter';
import type { RecordIdMap } from './RecordIdMap';
import type { SourceData } from './SourceData';

export const IMPORT_FORMAT_NAMES = {
  'simply-plural': 'Simply Plural',
  'simply-plural-avatars': 'Simply Plural',
  pluralkit: 'PluralKit',
  pluralport: 'PluralPort',
  octocon: 'Octocon',
  ampersand: 'Ampersand',
  tupperbox: 'Tupperbox',
} as const;

export type ImportFormat = keyof typeof IMPORT_FORMAT_NAMES;

/** One system's data, parsed from a file and ready to preview or import. */
export interface ImportSource {
  format: ImportFormat;
  data: SourceData;
  recordIds: RecordIdMap;
  parserWarnings: WarningCounter;
  /** The ZIP that holds the assets. */
  archive: ZipArchive | null;
  /** The directory in `archive` that asset paths start from: empty, or ending in a slash. */
  archiveDirectory: string;
}
