import {
  customFieldInputSchema,
  MAX_CUSTOM_FIELD_COUNT,
  parseInput,
  ValidationError,
  type CustomFieldDef,
  type CustomFieldInput,
} from '@covey/domain';
import type { RecordStore } from '../records';
import { listCustomFields } from './customFieldQueries';

function assertLabelIsUnused(definitions: CustomFieldDef[], label: string): void {
  if (definitions.some((definition) => definition.label.toLowerCase() === label.toLowerCase())) {
    throw new ValidationError('There is already a field with that name.', 'label');
  }
}

export function createCustomField(store: RecordStore, input: CustomFieldInput): CustomFieldDef {
  const values = parseInput(customFieldInputSchema, input);
  const definitions = listCustomFields(store);
  assertLabelIsUnused(definitions, values.label);
  if (definitions.length >= MAX_CUSTOM_FIELD_COUNT) {
    throw new ValidationError(
      `You can have up to ${MAX_CUSTOM_FIELD_COUNT} fields. Delete one first.`,
    );
  }
  const order = (definitions.at(-1)?.order ?? -1) + 1;
  return store.createRecord('CustomFieldDef', { ...values, order });
}

export function renameCustomField(store: RecordStore, fieldId: string, newLabel: string): void {
  const label = parseInput(customFieldInputSchema.shape.label, newLabel);
  const otherDefinitions = listCustomFields(store).filter(({ id }) => id !== fieldId);
  assertLabelIsUnused(otherDefinitions, label);
  store.updateRecord('CustomFieldDef', fieldId, { label });
}

/** Renumbers every field, because fields created on two devices can share an `order`. */
export function moveCustomField(store: RecordStore, fieldId: string, newIndex: number): void {
  if (store.getRecord('CustomFieldDef', fieldId) === null) return;
  const fieldIds = listCustomFields(store)
    .map(({ id }) => id)
    .filter((id) => id !== fieldId);
  fieldIds.splice(Math.max(0, newIndex), 0, fieldId);
  store.runTransaction(() => {
    for (const [order, id] of fieldIds.entries())
      store.updateRecord('CustomFieldDef', id, { order });
  });
}
