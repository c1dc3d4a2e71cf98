import { z } from 'zod';
import {
  CUSTOM_FIELD_TYPES,
  localDateSchema,
  MAX_NAME_LENGTH,
  RECORD_SCHEMAS,
  type CustomFieldDef,
  type CustomFieldType,
  type CustomFieldValue,
} from '../records';
import { countCharacters, createOptionalTextSchema, createRequiredTextSchema } from '../validation';

// Together with the other limits of a member, these keep its record within one sync payload.
export const MAX_CUSTOM_FIELD_COUNT = 100;
export const MAX_CUSTOM_FIELD_TEXT_LENGTH = 5_000;
export const MAX_CUSTOM_FIELD_TOTAL_TEXT_LENGTH = 15_000;

export type CustomFieldContent = CustomFieldValue['value'];

export interface FilledCustomField {
  definition: CustomFieldDef;
  value: CustomFieldContent;
}

export const customFieldInputSchema = z.object({
  label: createRequiredTextSchema(MAX_NAME_LENGTH, 'Enter a name for the field.'),
  type: z.enum(CUSTOM_FIELD_TYPES),
});

export type CustomFieldInput = z.input<typeof customFieldInputSchema>;

export const customFieldTextSchema = createOptionalTextSchema(MAX_CUSTOM_FIELD_TEXT_LENGTH);

function countTextCharacters(values: readonly CustomFieldValue[]): number {
  return values.reduce(
    (sum, { value }) => sum + (typeof value === 'string' ? countCharacters(value) : 0),
    0,
  );
}

export const customFieldValuesSchema = RECORD_SCHEMAS.Member.shape.customFields.refine(
  (values) => countTextCharacters(values) <= MAX_CUSTOM_FIELD_TOTAL_TEXT_LENGTH,
  `Custom fields hold ${MAX_CUSTOM_FIELD_TOTAL_TEXT_LENGTH.toLocaleString('en-US')} characters in all. Shorten one, or move its text to a note.`,
);

const VALUE_SCHEMAS: Record<CustomFieldType, z.ZodType> = {
  text: z.string(),
  number: z.number(),
  // A date has no time or zone, so it is the same day on every device.
  date: localDateSchema,
  toggle: z.boolean(),
};

export function isCustomFieldValueOfType(
  value: CustomFieldContent,
  type: CustomFieldType,
): boolean {
  return VALUE_SCHEMAS[type].safeParse(value).success;
}

export function getCustomFieldValue(
  values: readonly CustomFieldValue[],
  fieldId: string,
): CustomFieldContent | null {
  return values.find((entry) => entry.fieldId === fieldId)?.value ?? null;
}

/** Returns `values` with the value of `fieldId` replaced, or removed if `value` is null. */
export function setCustomFieldValue(
  values: readonly CustomFieldValue[],
  fieldId: string,
  value: CustomFieldContent | null,
): CustomFieldValue[] {
  if (value === null) return values.filter((entry) => entry.fieldId !== fieldId);
  if (getCustomFieldValue(values, fieldId) === null) return [...values, { fieldId, value }];
  return values.map((entry) => (entry.fieldId === fieldId ? { fieldId, value } : entry));
}

/** Returns the definitions that have a value, in their order. Values without a definition are skipped. */
export function listFilledCustomFields(
  definitions: readonly CustomFieldDef[],
  values: readonly CustomFieldValue[],
): FilledCustomField[] {
  return definitions.flatMap((definition) => {
    const value = getCustomFieldValue(values, definition.id);
    return value === null || value === '' ? [] : [{ definition, value }];
  });
}
