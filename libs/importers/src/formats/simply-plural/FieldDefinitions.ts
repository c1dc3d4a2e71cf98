import { compareStrings } from '@covey/domain';
import { z } from 'zod';
import { formatCalendarText, type DatePrecision } from '../../parsing/calendarText';
import { listRows, listSortedEntries } from '../../parsing/jsonValues';
import { readRows } from '../../parsing/readRows';
import { optionalNumber, optionalText, readText, requiredText } from '../../parsing/valueSchemas';
import type { WarningCounter } from '../../report/WarningCounter';
import type { SourceField } from '../../source/SourceData';

const DATE_FIELD_TYPE = 2;

const DATE_PRECISIONS_BY_TYPE: Record<number, DatePrecision> = {
  [DATE_FIELD_TYPE]: 'date',
  3: 'month',
  4: 'year',
  5: 'monthYear',
  6: 'dateTime',
  7: 'monthDay',
};

const GENERATED_ID_PATTERN = /^(?=.*\d)[\w-]{20,}$/;

const definitionSchema = z.object({
  _id: requiredText,
  oid: optionalText,
  name: optionalText,
  type: optionalNumber,
  /** A lexicographic rank, or a number in the legacy definitions. */
  order: optionalText,
});

type Definition = z.output<typeof definitionSchema>;

function compareOrder({ order: first }: Definition, { order: second }: Definition): number {
  return Number(first) - Number(second) || compareStrings(first ?? '', second ?? '');
}

/** Resolves the keys of members' `info` maps, which changed twice in the format's history. */
export class FieldDefinitions {
  private readonly definitions: Definition[];

  constructor(
    customFields: unknown,
    legacyFields: unknown,
    private readonly warnings: WarningCounter,
  ) {
    // A migrated file holds the same definitions in both collections.
    const rows = listRows(customFields).length > 0 ? customFields : legacyFields;
    this.definitions = readRows(rows, definitionSchema, warnings).sort(compareOrder);
  }

  /** Returns a member's values by field id. A key that is a new label adds a definition. */
  readValues(info: unknown): Map<string, string> {
    const values = new Map<string, string>();
    for (const [key, value] of listSortedEntries(info)) {
      const text = readText(value);
      if (text === null) continue;
      const definition = this.findDefinition(key) ?? this.addLabelDefinition(key);
      if (definition === null) {
        this.warnings.addWarning('orphanFieldValue');
      } else if (key === definition._id || !values.has(definition._id)) {
        const precision = DATE_PRECISIONS_BY_TYPE[definition.type ?? 0];
        values.set(definition._id, precision ? formatCalendarText(text, precision) : text);
      }
    }
    return values;
  }

  listFields(): SourceField[] {
    return this.definitions.map(({ _id, name, type }) => ({
      id: _id,
      label: name,
      type: type === DATE_FIELD_TYPE ? 'date' : 'text',
    }));
  }

  private findDefinition(key: string): Definition | undefined {
    return (
      this.definitions.find(({ _id }) => _id === key) ??
      this.definitions.find(({ oid, name }) => oid === key || name === key)
    );
  }

  /** Returns null if `key` is the id of a deleted definition rather than a label. */
  private addLabelDefinition(key: string): Definition | null {
    if (GENERATED_ID_PATTERN.test(key)) return null;
    const definition = { _id: key, oid: null, name: readText(key), type: null, order: null };
    this.definitions.push(definition);
    return definition;
  }
}
