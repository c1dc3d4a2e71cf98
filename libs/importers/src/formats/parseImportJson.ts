import { ValidationError } from '@covey/domain';
import { decodeJson, type ByteChunks } from '../files/decodeJson';
import { listRows, readObject, type JsonObject } from '../parsing/jsonValues';
import { StringPool } from '../parsing/StringPool';
import { REFUSAL_TEXTS } from '../report/refusalTexts';
import type { WarningCounter } from '../report/WarningCounter';
import type { ImportFormat } from '../source/ImportSource';
import type { SourceData } from '../source/SourceData';
import { parseAmpersand } from './ampersand/parseAmpersand';
import { parseOctocon } from './parseOctocon';
import { parsePluralKit } from './parsePluralKit';
import { parseTupperbox } from './parseTupperbox';
import { parsePluralPort } from './pluralport/parsePluralPort';
import { CONVERSATION_MESSAGES } from './pluralport/readChat';
import { FRONT_PERIODS } from './pluralport/readFronting';
import { parseSimplyPlural } from './simply-plural/parseSimplyPlural';
import { CHAT_MESSAGES } from './simply-plural/readChat';
import { FRONT_HISTORY } from './simply-plural/readFrontHistory';

const STREAMED_COLLECTIONS = [FRONT_HISTORY, CHAT_MESSAGES, FRONT_PERIODS, CONVERSATION_MESSAGES];

interface JsonFormat {
  format: ImportFormat;
  isMatch: (file: JsonObject) => boolean;
  parseFile: (file: JsonObject, warnings: WarningCounter) => SourceData;
}

/** The first match wins. */
const JSON_FORMATS: JsonFormat[] = [
  {
    format: 'pluralport',
    isMatch: (file) => 'pluralport_version' in file || 'openplural_version' in file,
    parseFile: parsePluralPort,
  },
  { format: 'tupperbox', isMatch: (file) => 'tuppers' in file, parseFile: parseTupperbox },
  {
    format: 'pluralkit',
    isMatch: (file) => 'switches' in file && 'members' in file,
    parseFile: parsePluralKit,
  },
  {
    format: 'octocon',
    isMatch: (file) => 'user' in file && 'alters' in file,
    parseFile: parseOctocon,
  },
  {
    format: 'ampersand',
    isMatch: (file) => 'members' in readObject(file.database),
    parseFile: parseAmpersand,
  },
  {
    format: 'simply-plural',
    isMatch: (file) =>
      [file.members, file.users].flatMap(listRows).some((row) => '_id' in readObject(row)),
    parseFile: parseSimplyPlural,
  },
];

/** Detects the format of a JSON file from its content and parses it. */
export async function parseImportJson(
  chunks: ByteChunks,
  warnings: WarningCounter,
): Promise<{ format: ImportFormat; data: SourceData }> {
  const rowContext = { warnings, idPool: new StringPool() };
  const convertersByPath = new Map(
    STREAMED_COLLECTIONS.map((collection) => [
      collection.path,
      (row: unknown) => collection.convertRow(row, rowContext),
    ]),
  );
  const file = readObject(await decodeJson(chunks, convertersByPath));
  const match = JSON_FORMATS.find(({ isMatch }) => isMatch(file));
  if (match === undefined) throw new ValidationError(REFUSAL_TEXTS.unknownFormat);
  return { format: match.format, data: match.parseFile(file, warnings) };
}
