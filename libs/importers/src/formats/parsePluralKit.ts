import { z } from 'zod';
import { formatBirthday } from '../parsing/calendarText';
import { convertSwitches } from '../parsing/convertSwitches';
import type { JsonObject } from '../parsing/jsonValues';
import { listMemberReferences } from '../parsing/listMemberReferences';
import { parseAssetUri } from '../parsing/parseAssetUri';
import { readRows } from '../parsing/readRows';
import {
  optionalText,
  optionalTime,
  rawList,
  requiredText,
  textList,
} from '../parsing/valueSchemas';
import type { WarningCounter } from '../report/WarningCounter';
import { PLURALKIT_APP_ID } from '../source/appIds';
import type { SourceData } from '../source/SourceData';

const systemSchema = z.object({ id: optionalText, name: optionalText, description: optionalText });

const profileSchema = z.object({
  id: requiredText,
  name: optionalText,
  display_name: optionalText,
  description: optionalText,
  color: optionalText,
  banner: optionalText,
  created: optionalTime,
});

const memberSchema = profileSchema.extend({
  pronouns: optionalText,
  birthday: optionalText,
  aliases: textList,
  avatar_url: optionalText,
  proxy_tags: rawList,
});

const groupSchema = profileSchema.extend({ icon: optionalText, members: textList });

const switchSchema = z
  .object({ timestamp: optionalTime, members: z.array(requiredText) })
  .transform((row) => ({ time: row.timestamp, memberIds: row.members }));

export function parsePluralKit(file: JsonObject, warnings: WarningCounter): SourceData {
  const system = systemSchema.parse(file);
  const members = readRows(file.members, memberSchema, warnings);
  const groups = readRows(file.groups, groupSchema, warnings);
  // The file lists the newest switch first, which decides the order of equal timestamps.
  const switches = readRows(file.switches, switchSchema, warnings).reverse();
  warnings.addWarning('proxyTags', members.flatMap((row) => row.proxy_tags).length);
  const unsupportedValues = [
    file.avatar_url,
    file.banner,
    ...members.map((row) => row.banner),
    ...groups.flatMap((row) => [row.banner, row.icon, row.name && row.display_name]),
  ];
  warnings.addWarning('unsupportedData', unsupportedValues.filter(Boolean).length);

  return {
    app: PLURALKIT_APP_ID,
    // Octocon's imitation of this format has no system id.
    system: { ...system, id: system.id ?? system.name },
    members: members.map((row) => ({
      id: row.id,
      references: listMemberReferences([{ app: PLURALKIT_APP_ID, id: row.id }]),
      name: row.name,
      displayName: row.display_name,
      otherNames: row.aliases.join(', ') || null,
      pronouns: row.pronouns,
      description: row.description,
      color: row.color,
      birthday: formatBirthday(row.birthday),
      avatar: parseAssetUri(row.avatar_url),
      time: row.created,
    })),
    groups: groups.map((row) => ({
      id: row.id,
      name: row.name ?? row.display_name,
      description: row.description,
      color: row.color,
      memberIds: row.members,
      time: row.created,
    })),
    sessions: convertSwitches(switches, warnings),
  };
}
