import {
  countCharacters,
  MAX_CUSTOM_FIELD_TEXT_LENGTH,
  MAX_CUSTOM_FIELD_TOTAL_TEXT_LENGTH,
  MAX_DESCRIPTION_LENGTH,
  MAX_NAME_LENGTH,
  MAX_PRONOUNS_LENGTH,
  MAX_ROLE_COUNT,
  type CustomFieldValue,
  type FieldsOf,
} from '@covey/domain';
import type { SourceMember } from '../source/SourceData';
import { fitOptionalText, fitText, type TargetField } from './fitText';
import { formatOptionalTime, type ImportRecord } from './ImportRecord';
import { locateAsset } from './locateAsset';
import { normalizeColor } from './normalizeColor';
import type { NormalizerContext } from './NormalizerContext';
import { parseFieldValue, resolveFields, type ResolvedField } from './resolveFields';
import { truncateText } from './splitText';

function createTarget(
  member: SourceMember,
  label: string,
  maxLength: number,
  key = '',
): TargetField {
  return { label, maxLength, rowId: `${member.id}/${key}`, memberId: member.id };
}

function listFieldValues(
  context: NormalizerContext,
  member: SourceMember,
  fields: ResolvedField[],
): CustomFieldValue[] {
  let remainingLength = MAX_CUSTOM_FIELD_TOTAL_TEXT_LENGTH;
  return fields.flatMap(({ recordId: fieldId, label, type, getText }) => {
    const text = getText(member);
    if (!text) return [];
    if (type !== 'text') return { fieldId, value: parseFieldValue(text, type) ?? text };

    const maxLength = Math.min(MAX_CUSTOM_FIELD_TEXT_LENGTH, remainingLength);
    const value = fitText(context, text, createTarget(member, label, maxLength, fieldId));
    remainingLength -= countCharacters(value);
    return value === '' ? [] : { fieldId, value };
  });
}

function buildMemberFields(
  context: NormalizerContext,
  member: SourceMember,
): Omit<FieldsOf<'Member'>, 'color' | 'customFields'> {
  const fullName = context.members.getName(member.id);
  const name = truncateText(fullName, MAX_NAME_LENGTH);
  if (member.name === null) context.warnings.addWarning('blankName');
  if (name !== fullName) context.warnings.addWarning('longName');
  const roles = (member.roles ?? [])
    .slice(0, MAX_ROLE_COUNT)
    .map((role) =>
      fitText(context, role.trim(), createTarget(member, 'Role', MAX_NAME_LENGTH, role)),
    );

  return {
    name: name.trimEnd(),
    pronouns: fitOptionalText(
      context,
      member.pronouns?.trim(),
      createTarget(member, 'Pronouns', MAX_PRONOUNS_LENGTH),
    ),
    description: fitOptionalText(
      context,
      member.description,
      createTarget(member, 'Description', MAX_DESCRIPTION_LENGTH),
    ),
    roles: [...new Set(roles)],
    emoji: member.emoji ?? null,
    avatarPath: null,
    archived: member.isArchived ?? false,
    isCustomFront: member.isCustomFront ?? false,
    summaryReadAt: formatOptionalTime(member.summaryReadAt),
  };
}

/** A combined member keeps the stored profile, so a note preserves the texts that differ from it. */
function preserveDifferingTexts(
  context: NormalizerContext,
  member: SourceMember,
  recordId: string,
): void {
  const stored = context.reader.getRecord('Member', recordId);
  if (stored === null) return;
  const paragraphs = [
    { label: 'Name', storedText: stored.name, text: member.name },
    { label: 'Pronouns', storedText: stored.pronouns, text: member.pronouns },
    { label: 'Description', storedText: stored.description, text: member.description },
  ].flatMap(({ label, storedText, text }) =>
    storedText && text && storedText.trim() !== text.trim() ? `${label}: ${text}` : [],
  );
  if (paragraphs.length === 0) return;

  context.warnings.addWarning('differingProfile');
  context.overflowNotes.push({
    id: `profile/${member.id}`,
    kind: 'thought',
    title: `Profile in ${context.formatName}`,
    body: paragraphs.join('\n\n'),
    memberId: member.id,
  });
}

/** Counts the new members who have the name of a stored one. */
function countRepeatedNames({ data, members, reader }: NormalizerContext): number {
  const storedRows = reader.findRows('Member', { select: ['name'] });
  const storedNames = new Set(storedRows.map(({ name }) => name.toLowerCase()));
  return data.members.filter(
    ({ id }) =>
      storedNames.has(members.getName(id).toLowerCase()) &&
      reader.getRow('Member', members.resolveId(id), []) === null,
  ).length;
}

export function* normalizeMembers(context: NormalizerContext): Generator<ImportRecord> {
  context.warnings.addWarning('repeatedName', countRepeatedNames(context));
  const fields = resolveFields(context);
  const [lastField] = context.reader.findRows('CustomFieldDef', {
    orderBy: { order: 'desc' },
    limit: 1,
  });
  const firstOrder = (lastField?.order ?? -1) + 1;
  for (const [index, { recordId, label, type }] of fields.entries()) {
    yield {
      type: 'CustomFieldDef',
      id: recordId,
      fields: { label, type, order: firstOrder + index },
    };
  }

  for (const [index, member] of context.dropDuplicates(context.data.members).entries()) {
    const id = context.members.resolveId(member.id);
    if (context.members.isNewlyCombined(member.id)) preserveDifferingTexts(context, member, id);
    yield {
      type: 'Member',
      id,
      time: member.time,
      asset: locateAsset(context, member.avatar),
      fields: {
        ...buildMemberFields(context, member),
        color: normalizeColor(member.color, index, context.warnings),
        customFields: listFieldValues(context, member, fields),
      },
    };
  }
  yield* context.members.listAliases();
}
