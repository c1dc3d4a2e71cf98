import { randomUUID } from 'node:crypto';
import { buildTestRecord } from '@covey/test/storage/buildTestRecord';
import { parseInput } from '../validation';
import {
  customFieldValuesSchema,
  isCustomFieldValueOfType,
  listFilledCustomFields,
  setCustomFieldValue,
} from './customFields';

const age = buildTestRecord('CustomFieldDef', { label: 'Age', type: 'number' });
const canDrive = buildTestRecord('CustomFieldDef', { label: 'Can drive', type: 'toggle' });

describe('setCustomFieldValue', () => {
  it('adds a value', () => {
    expect(setCustomFieldValue([], age.id, 34)).toEqual([{ fieldId: age.id, value: 34 }]);
  });

  it('replaces a value of zero', () => {
    expect(setCustomFieldValue([{ fieldId: age.id, value: 0 }], age.id, 1)).toEqual([
      { fieldId: age.id, value: 1 },
    ]);
  });

  it('removes a value that is set to null', () => {
    expect(setCustomFieldValue([{ fieldId: age.id, value: 34 }], age.id, null)).toEqual([]);
  });
});

describe('listFilledCustomFields', () => {
  it('lists zero and false in the order of the definitions', () => {
    const values = [
      { fieldId: canDrive.id, value: false },
      { fieldId: age.id, value: 0 },
    ];

    expect(listFilledCustomFields([age, canDrive], values).map(({ value }) => value)).toEqual([
      0,
      false,
    ]);
  });

  it('skips a value whose definition is missing', () => {
    expect(listFilledCustomFields([age], [{ fieldId: canDrive.id, value: true }])).toEqual([]);
  });
});

it.each([
  ['2019-03-12', true],
  ['2019-02-30', false],
  ['2019-03-12T00:00:00.000Z', false],
])('reports whether %s is a date value: %s', (value, expected) => {
  expect(isCustomFieldValueOfType(value, 'date')).toBe(expected);
});

it('refuses texts that together exceed 15,000 characters', () => {
  const values = [5000, 5000, 5000, 1].map((length) => ({
    fieldId: randomUUID(),
    value: 'a'.repeat(length),
  }));

  expect(() => parseInput(customFieldValuesSchema, values)).toThrow('15,000 characters in all');
});
