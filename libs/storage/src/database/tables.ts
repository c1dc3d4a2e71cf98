/** `time` holds epoch milliseconds and `json` holds serialized text. A trailing `?` allows null. */
export interface ColumnValues {
  bool: boolean;
  int: number;
  json: string;
  string: string;
  'string?': string | null;
  time: number;
  'time?': number | null;
}

export type ColumnType = keyof ColumnValues;

export interface TableDefinition {
  /** `id` is the primary key of every table. */
  columns: Record<string, ColumnType>;
  indexes: readonly string[];
}

/** Increase this, and add a tested migration, whenever a released table changes. */
export const SCHEMA_VERSION = 1;

const METADATA_COLUMNS = {
  id: 'string',
  createdAt: 'time',
  updatedAt: 'time',
  deleted: 'bool',
  purgeAt: 'time?',
  hlc: 'string',
  fieldHlcs: 'json',
  isRestorable: 'bool',
} as const;

function defineRecordTable<const Columns extends Record<string, ColumnType>>(
  columns: Columns,
  indexes: (keyof Columns & string)[] = [],
): { columns: typeof METADATA_COLUMNS & Columns; indexes: string[] } {
  return { columns: { ...METADATA_COLUMNS, ...columns }, indexes };
}

/** One table per record type, then the local tables. `derivedColumns.ts` fills the extra columns. */
export const TABLES = {
  System: defineRecordTable({ name: 'string', enabledFeatures: 'json', memberTerm: 'json' }),
  Device: defineRecordTable({ name: 'string', platform: 'string', pairedAt: 'time' }),
  CustomFieldDef: defineRecordTable({ label: 'string', type: 'string', order: 'int' }),
  Member: defineRecordTable({
    name: 'string',
    pronouns: 'string?',
    description: 'string?',
    roles: 'json',
    color: 'string',
    emoji: 'string?',
    avatarPath: 'string?',
    customFields: 'json',
    archived: 'bool',
    isCustomFront: 'bool',
    summaryReadAt: 'time?',
    nameSearchText: 'string',
    searchText: 'string',
  }),
  MemberAlias: defineRecordTable({ memberId: 'string', sourceApp: 'string' }),
  Group: defineRecordTable({
    name: 'string',
    color: 'string',
    parentId: 'string?',
    memberIds: 'json',
    searchText: 'string',
  }),
  FrontSession: defineRecordTable(
    {
      memberId: 'string',
      start: 'time',
      end: 'time?',
      isCofront: 'bool',
      note: 'string?',
      isOpen: 'bool',
      effectiveEnd: 'time',
      searchText: 'string',
    },
    ['memberId', 'isOpen'],
  ),
  FrontComment: defineRecordTable(
    { sessionId: 'string', authorMemberId: 'string?', text: 'string', searchText: 'string' },
    ['sessionId'],
  ),
  Channel: defineRecordTable({ name: 'string', memberIds: 'json' }),
  Message: defineRecordTable(
    {
      channelId: 'string',
      authorMemberId: 'string',
      text: 'string?',
      replyToId: 'string?',
      attachment: 'json',
      reactions: 'json',
      editedAt: 'time?',
      attachmentName: 'string?',
      createdDay: 'int',
      searchText: 'string',
    },
    ['createdDay'],
  ),
  Note: defineRecordTable({
    title: 'string',
    body: 'string',
    bodyVersions: 'json',
    kind: 'string',
    memberId: 'string?',
    authorMemberId: 'string?',
    remindAt: 'time?',
    isPreviewHidden: 'bool',
    searchText: 'string',
  }),
  Habit: defineRecordTable({
    name: 'string',
    schedule: 'json',
    assignedMemberIds: 'json',
    color: 'string',
    searchText: 'string',
  }),
  HabitCompletion: defineRecordTable(
    { habitId: 'string', date: 'string', memberId: 'string?', completedAt: 'time?' },
    ['habitId'],
  ),
  SleepLog: defineRecordTable({
    start: 'time',
    end: 'time',
    quality: 'int',
    memberId: 'string?',
    note: 'string?',
    searchText: 'string',
  }),
  Poll: defineRecordTable({
    question: 'string',
    options: 'json',
    multi: 'bool',
    anonymous: 'bool',
    expiresAt: 'time?',
    closedAt: 'time?',
    searchText: 'string',
  }),
  Vote: defineRecordTable({ pollId: 'string', optionIds: 'json', voterMemberId: 'string' }, [
    'pollId',
  ]),

  Draft: { columns: { id: 'string', value: 'json' }, indexes: [] },
  LocalValue: { columns: { id: 'string', value: 'json' }, indexes: [] },
  OutboxEntry: { columns: { id: 'string', targetType: 'string', targetId: 'string' }, indexes: [] },
  SyncState: {
    columns: {
      id: 'string',
      groupId: 'string',
      deviceId: 'string',
      relayUrl: 'string',
      lastCursor: 'int',
      lastNonce: 'string',
      lastSyncedAt: 'time?',
    },
    indexes: [],
  },
} as const satisfies Record<string, TableDefinition>;

export type TableName = keyof typeof TABLES;

export const TABLE_NAMES = Object.keys(TABLES) as TableName[];

type RowOfColumns<Columns extends Record<string, ColumnType>> = {
  -readonly [Column in keyof Columns]: ColumnValues[Columns[Column]];
};

type RowsByTable = { [Table in TableName]: RowOfColumns<(typeof TABLES)[Table]['columns']> };

export type Row<Table extends TableName> = RowsByTable[Table];
export type ColumnName<Table extends TableName> = keyof Row<Table> & string;
