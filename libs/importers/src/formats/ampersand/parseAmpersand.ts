import { z } from 'zod';
import { listRows, readObject, type JsonObject } from '../../parsing/jsonValues';
import { listMemberReferences } from '../../parsing/listMemberReferences';
import { parseAssetUri } from '../../parsing/parseAssetUri';
import { readRows } from '../../parsing/readRows';
import {
  optionalFlag,
  optionalNumber,
  optionalText,
  optionalTime,
  rawObject,
  readText,
  requiredText,
  textList,
} from '../../parsing/valueSchemas';
import type { WarningCounter } from '../../report/WarningCounter';
import type { SourceData, SourceGroup, SourceMember } from '../../source/SourceData';
import { isPlaceholderId } from './isPlaceholderId';
import { readFronting } from './readFronting';
import { readPosts } from './readPosts';

const APP_ID = 'ampersand';

const profileSchema = z.object({
  uuid: requiredText,
  name: optionalText,
  description: optionalText,
  color: optionalText,
  dateCreated: optionalTime,
});

const containerSchema = profileSchema.extend({ parent: optionalText, type: optionalText });
const fieldSchema = z.object({ uuid: requiredText, name: optionalText, priority: optionalNumber });

const memberSchema = profileSchema.extend({
  system: optionalText,
  pronouns: optionalText,
  role: optionalText,
  age: optionalText,
  image: optionalText,
  customFields: rawObject,
  tags: textList,
  isArchived: optionalFlag,
  isCustomFront: optionalFlag,
  isDissociativeState: optionalFlag,
});

type MemberRow = z.output<typeof memberSchema>;

function convertMember(row: MemberRow): SourceMember {
  return {
    id: row.uuid,
    references: listMemberReferences([{ app: APP_ID, id: row.uuid }]),
    name: row.name,
    pronouns: row.pronouns,
    description: row.description,
    roles: row.role === null ? [] : [row.role],
    age: row.age,
    color: row.color,
    avatar: parseAssetUri(row.image),
    fieldValues: new Map(
      Object.entries(row.customFields).map(([id, value]) => [id, readText(value)]),
    ),
    isArchived: row.isArchived,
    isCustomFront: row.isCustomFront || row.isDissociativeState,
    time: row.dateCreated,
  };
}

/** Converts a subsystem or a tag. */
function convertGroup(row: z.output<typeof containerSchema>, members: MemberRow[]): SourceGroup {
  return {
    id: row.uuid,
    name: row.name,
    description: row.description,
    color: row.color,
    parentId: row.parent,
    memberIds: members
      .filter(({ system, tags }) => system === row.uuid || tags.includes(row.uuid))
      .map(({ uuid }) => uuid),
    time: row.dateCreated,
  };
}

export function parseAmpersand(file: JsonObject, warnings: WarningCounter): SourceData {
  const database = readObject(file.database);
  const systems = readRows(database.systems, containerSchema, warnings);
  const rootSystem = systems.find(({ parent }) => parent === null);
  const subsystems = systems
    .filter((row) => row !== rootSystem)
    .map((row) => (row.parent === rootSystem?.uuid ? { ...row, parent: null } : row));
  const tags = readRows(database.tags, containerSchema, warnings);
  const memberTags = tags.filter(({ type }) => type === 'member');
  const members = readRows(database.members, memberSchema, warnings).filter(
    ({ uuid }) => !isPlaceholderId(uuid),
  );
  warnings.addWarning('unsupportedData', tags.length - memberTags.length);
  warnings.addWarning(
    'unsupportedData',
    [database.assets, database.filterQueries].flatMap(listRows).length,
  );

  return {
    app: APP_ID,
    // Every id is a UUID, so no system id is needed to keep two systems apart.
    system: { id: null, name: rootSystem?.name ?? null, description: rootSystem?.description },
    fields: readRows(database.customFields, fieldSchema, warnings)
      .sort((first, second) => (first.priority ?? 0) - (second.priority ?? 0))
      .map((row) => ({ id: row.uuid, label: row.name, type: 'text' })),
    members: members.map(convertMember),
    groups: [...subsystems, ...memberTags].map((row) => convertGroup(row, members)),
    ...readFronting(database, warnings),
    ...readPosts(database, warnings),
  };
}
