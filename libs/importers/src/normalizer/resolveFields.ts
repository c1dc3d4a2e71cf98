import {
  countCharacters,
  deriveId,
  localDateSchema,
  MAX_NAME_LENGTH,
  MAX_ROLE_COUNT,
  type CustomFieldType,
  type CustomFieldValue,
} from '@covey/domain';
import { formatCalendarText } from '../parsing/calendarText';
import type { SourceMember } from '../source/SourceData';
import { fitName } from './fitText';
import type { NormalizerContext } from './NormalizerContext';

export interface ResolvedField {
  recordId: string;
  label: string;
  type: CustomFieldType;
  getText: (member: SourceMember) => string | null | undefined;
}

/** Custom fields for the parts of a profile that other apps have and Covey does not. */
const PROFILE_FIELDS: Omit<ResolvedField, 'recordId'>[] = [
  {
    label: 'Full name',
    type: 'text',
    getText: ({ name, displayName }) => {
      const fullName = (name ?? displayName ?? '').trim();
      return countCharacters(fullName) > MAX_NAME_LENGTH ? fullName : null;
    },
  },
  {
    label: 'Display name',
    type: 'text',
    getText: ({ name, displayName }) =>
      name === null || name === displayName ? null : displayName,
  },
  { label: 'Other names', type: 'text', getText: (member) => member.otherNames },
  {
    label: 'Other roles',
    type: 'text',
    getText: (member) => member.roles?.slice(MAX_ROLE_COUNT).join(', '),
  },
  { label: 'Age', type: 'text', getText: (member) => member.age },
  { label: 'Birthday', type: 'date', getText: (member) => member.birthday },
  { label: 'Archive reason', type: 'text', getText: (member) => member.archiveReason },
];

const NUMBER_PATTERN = /^[+-]?(\d{1,15}|\d{0,15}\.\d+)(e[+-]?\d{1,2})?$/;

/** Returns null if `text` is not a value of `type`. */
export function parseFieldValue(
  text: string,
  type: CustomFieldType,
): CustomFieldValue['value'] | null {
  const trimmedText = text.trim();
  switch (type) {
    case 'text':
      return text;
    case 'number':
      return NUMBER_PATTERN.test(trimmedText) ? Number(trimmedText) : null;
    case 'toggle':
      return /^(true|false)$/i.test(trimmedText) ? /^true$/i.test(trimmedText) : null;
    case 'date':
      return localDateSchema.safeParse(formatCalendarText(trimmedText, 'date')).data ?? null;
  }
}

/** Returns the field's type, or text if any member's value does not parse as that type. */
function resolveType(
  context: NormalizerContext,
  { type, getText }: Pick<ResolvedField, 'type' | 'getText'>,
): CustomFieldType {
  const texts = context.data.members.flatMap((member) => getText(member) ?? []);
  if (texts.every((text) => parseFieldValue(text, type) !== null)) return type;
  context.warnings.addWarning('textField');
  return 'text';
}

/** A downgraded field has its own id, so a stored definition never gets values of another type. */
export function resolveFields(context: NormalizerContext): ResolvedField[] {
  const { members, fields } = context.data;
  const profileFields = PROFILE_FIELDS.filter(({ getText }) => members.some(getText)).map(
    (field) => {
      const type = resolveType(context, field);
      return { ...field, type, recordId: deriveId('CustomFieldDef', field.label, type) };
    },
  );

  const ownFields = context.dropDuplicates(fields).map((field): ResolvedField => {
    const getText: ResolvedField['getText'] = (member) => member.fieldValues?.get(field.id);
    const type = resolveType(context, { type: field.type, getText });
    return {
      recordId: context.getRecordId(
        'CustomFieldDef',
        type === field.type ? field.id : `${field.id}/${type}`,
      ),
      label: fitName(context, field.label, {
        maxLength: MAX_NAME_LENGTH,
        label: 'Field name',
        rowId: field.id,
      }),
      type,
      getText,
    };
  });

  const fieldIds = new Set(fields?.map(({ id }) => id));
  const values = members.flatMap((member) => [...(member.fieldValues ?? [])]);
  const orphanValues = values.filter(([fieldId, text]) => text !== null && !fieldIds.has(fieldId));
  context.warnings.addWarning('orphanFieldValue', orphanValues.length);
  return [...profileFields, ...ownFields];
}
