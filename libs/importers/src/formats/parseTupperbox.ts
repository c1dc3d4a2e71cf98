import { z } from 'zod';
import { formatBirthday } from '../parsing/calendarText';
import { groupItems } from '../parsing/collections';
import type { JsonObject } from '../parsing/jsonValues';
import { parseAssetUri } from '../parsing/parseAssetUri';
import { readRows } from '../parsing/readRows';
import { optionalText, optionalTime, rawList, requiredText } from '../parsing/valueSchemas';
import type { WarningCounter } from '../report/WarningCounter';
import type { SourceData } from '../source/SourceData';

const groupSchema = z.object({ id: requiredText, name: optionalText, description: optionalText });

const tupperSchema = groupSchema.extend({
  nick: optionalText,
  pronouns: optionalText,
  birthday: optionalText,
  avatar_url: optionalText,
  banner: optionalText,
  group_id: optionalText,
  created_at: optionalTime,
  /** Prefixes and suffixes, alternating. */
  brackets: rawList,
});

export function parseTupperbox(file: JsonObject, warnings: WarningCounter): SourceData {
  const tuppers = readRows(file.tuppers, tupperSchema, warnings);
  const tuppersByGroupId = groupItems(tuppers, (row) => row.group_id);
  warnings.addWarning('proxyTags', Math.ceil(tuppers.flatMap((row) => row.brackets).length / 2));
  warnings.addWarning('unsupportedData', tuppers.filter((row) => row.banner).length);

  return {
    app: 'tupperbox',
    // The file describes no system, and its ids are unique across all accounts.
    system: { id: null, name: null },
    members: tuppers.map((row) => ({
      id: row.id,
      name: row.name,
      displayName: row.nick,
      pronouns: row.pronouns,
      description: row.description,
      birthday: formatBirthday(row.birthday),
      avatar: parseAssetUri(row.avatar_url),
      time: row.created_at,
    })),
    groups: readRows(file.groups, groupSchema, warnings).map((row) => ({
      ...row,
      memberIds: (tuppersByGroupId.get(row.id) ?? []).map(({ id }) => id),
    })),
  };
}
