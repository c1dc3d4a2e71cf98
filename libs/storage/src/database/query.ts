import type { ColumnName, Row, TableName } from './tables';

export interface Operators<Value> {
  not?: Value;
  in?: readonly Value[];
  /** Range operators never match null. */
  gt?: NonNullable<Value>;
  gte?: NonNullable<Value>;
  lt?: NonNullable<Value>;
  lte?: NonNullable<Value>;
  /** Case-sensitive substrings that must all occur. */
  containsAll?: readonly string[];
}

/** Conditions that must all hold. A plain value means equality, and undefined means no condition. */
export type Where<Table extends TableName> = {
  [Column in keyof Row<Table>]?: Row<Table>[Column] | Operators<Row<Table>[Column]>;
};

export type SortDirection = 'asc' | 'desc';

export interface Query<Table extends TableName> {
  where?: Where<Table>;
  /** Sorts by the keys in their order. Sort user text with `compareNames` instead. */
  orderBy?: { [Column in keyof Row<Table>]?: SortDirection };
  limit?: number;
}

export interface SelectQuery<
  Table extends TableName,
  Column extends ColumnName<Table>,
> extends Query<Table> {
  /** Each column read has a cost on Realm, so a large result should select few. */
  select?: readonly Column[];
}

export type CellValue = string | number | boolean | null;

export type Condition = { column: string } & (
  | { operator: 'equals' | 'not'; value: CellValue }
  | { operator: 'gt' | 'gte' | 'lt' | 'lte'; value: string | number }
  | { operator: 'in'; value: readonly CellValue[] }
  | { operator: 'contains'; value: string }
);

/** Flattens `where` into the list of conditions that an engine evaluates. */
export function listConditions(where: object = {}): Condition[] {
  const filters = Object.entries(where) as [string, CellValue | Operators<CellValue> | undefined][];
  return filters.flatMap(([column, filter]): Condition[] => {
    if (filter === undefined) return [];
    if (filter === null || typeof filter !== 'object') {
      return [{ column, operator: 'equals', value: filter }];
    }
    const { containsAll = [], ...comparisons } = filter;
    return [
      ...(Object.entries(comparisons) as [string, unknown][])
        .filter(([, value]) => value !== undefined)
        .map(([operator, value]) => ({ column, operator, value }) as Condition),
      ...containsAll.map((value): Condition => ({ column, operator: 'contains', value })),
    ];
  });
}
