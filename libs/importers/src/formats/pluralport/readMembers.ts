import { z } from 'zod';
import { formatBirthday, formatCalendarText } from '../../parsing/calendarText';
import { isJsonObject, type JsonObject } from '../../parsing/jsonValues';
import { listMemberReferences } from '../../parsing/listMemberReferences';
import { readRows } from '../../parsing/readRows';
import {
  optionalFlag,
  optionalText,
  optionalTime,
  rawList,
  rawValue,
  requiredText,
} from '../../parsing/valueSchemas';
import type { WarningCounter } from '../../report/WarningCounter';
import { COVEY_APP_ID } from '../../source/appIds';
import type { SourceMember } from '../../source/SourceData';
import type { AssetLookup } from './readAssets';
import { createExtensionSchema, recordSchema } from './sharedSchemas';

const referenceSchema = z.object({ app: requiredText, id: optionalText });
const birthdaySchema = z.object({
  value: optionalText,
  precision: optionalText,
  year_visible: rawValue,
});

const memberSchema = recordSchema.extend({
  system_id: optionalText,
  name: optionalText,
  display_name: optionalText,
  pronouns: optionalText,
  description: optionalText,
  age: optionalText,
  birthday: rawValue,
  color: optionalText,
  avatar_asset_id: optionalText,
  banner_asset_id: optionalText,
  proxy_tags: rawList,
  archived: optionalFlag,
  is_custom_front: optionalFlag,
  source_refs: rawList,
  extensions: createExtensionSchema(
    COVEY_APP_ID,
    z.object({ emoji: optionalText, summary_read_at: optionalTime }),
  ),
});

function readBirthday(birthday: unknown): string | null {
  const { value, precision, year_visible } = birthdaySchema.parse(
    isJsonObject(birthday) ? birthday : { value: birthday },
  );
  if (value === null) return null;
  if (precision === 'year') return formatCalendarText(value, 'year');
  if (precision === 'month') return formatCalendarText(value, 'monthYear');
  return formatBirthday(value, precision === 'month_day' || year_visible === false);
}

export function readMembers(
  file: JsonObject,
  getAsset: AssetLookup,
  warnings: WarningCounter,
): (SourceMember & { systemId: string | null })[] {
  const rows = readRows(file.members, memberSchema, warnings);
  warnings.addWarning('proxyTags', rows.flatMap((row) => row.proxy_tags).length);
  warnings.addWarning('unsupportedData', rows.filter((row) => row.banner_asset_id).length);

  return rows.map((row) => ({
    id: row.id,
    systemId: row.system_id,
    references: listMemberReferences(readRows(row.source_refs, referenceSchema, warnings)),
    name: row.name,
    displayName: row.display_name,
    pronouns: row.pronouns,
    description: row.description,
    age: row.age,
    birthday: readBirthday(row.birthday),
    color: row.color,
    emoji: row.extensions.emoji,
    avatar: row.avatar_asset_id === null ? null : getAsset(row.avatar_asset_id),
    isArchived: row.archived,
    isCustomFront: row.is_custom_front,
    summaryReadAt: row.extensions.summary_read_at,
    time: row.created_at,
  }));
}
