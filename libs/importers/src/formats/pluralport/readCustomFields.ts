import { z } from 'zod';
import { groupItems } from '../../parsing/collections';
import { isJsonObject, listSortedEntries, type JsonObject } from '../../parsing/jsonValues';
import { readRows } from '../../parsing/readRows';
import {
  optionalFieldType,
  optionalNumber,
  optionalText,
  rawValue,
  readText,
  requiredText,
} from '../../parsing/valueSchemas';
import type { WarningCounter } from '../../report/WarningCounter';
import type { SourceField } from '../../source/SourceData';
import { recordSchema } from './sharedSchemas';

const MAX_VALUE_DEPTH = 20;

const fieldSchema = recordSchema.extend({
  name: optionalText,
  field_type: optionalFieldType,
  sort_order: optionalNumber,
});

const valueSchema = z.object({
  field_id: requiredText,
  subject_type: optionalText,
  subject_id: requiredText,
  value: rawValue,
});

/** Returns the text of a scalar, a list of choices, rich-text blocks or any other JSON value. */
function extractText(value: unknown, separator = ', ', depth = 0): string | null {
  if (depth > MAX_VALUE_DEPTH) return null;
  if (Array.isArray(value)) {
    return (
      value.flatMap((item) => extractText(item, separator, depth + 1) ?? []).join(separator) || null
    );
  }
  if (!isJsonObject(value)) return readText(value);
  if ('blocks' in value) return extractText(value.blocks, '\n', depth + 1);

  const blockContent = value.text ?? value.content ?? value.children ?? value.items ?? value.data;
  if (blockContent !== undefined) return extractText(blockContent, ' ', depth + 1);
  const lines = listSortedEntries(value).map(
    ([key, item]) => `${key}: ${extractText(item, ', ', depth + 1) ?? ''}`,
  );
  return readText(lines.join('\n'));
}

export function readCustomFields(
  file: JsonObject,
  warnings: WarningCounter,
): { fields: SourceField[]; getFieldValues: (memberId: string) => Map<string, string | null> } {
  const values = readRows(file.custom_field_values, valueSchema, warnings);
  const memberValues = values.filter((row) => (row.subject_type ?? 'member') === 'member');
  const valuesByMemberId = groupItems(memberValues, (row) => row.subject_id);
  warnings.addWarning('unsupportedData', values.length - memberValues.length);

  return {
    fields: readRows(file.custom_fields, fieldSchema, warnings)
      .sort((first, second) => (first.sort_order ?? 0) - (second.sort_order ?? 0))
      .map((row) => ({ id: row.id, label: row.name, type: row.field_type })),
    getFieldValues: (memberId) =>
      new Map(valuesByMemberId.get(memberId)?.map((row) => [row.field_id, extractText(row.value)])),
  };
}
