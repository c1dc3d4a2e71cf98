import { z } from 'zod';
import { readObject, type JsonObject } from '../../parsing/jsonValues';
import { listMemberReferences } from '../../parsing/listMemberReferences';
import { readRows } from '../../parsing/readRows';
import {
  optionalFlag,
  optionalText,
  rawValue,
  readText,
  requiredText,
  textList,
} from '../../parsing/valueSchemas';
import type { WarningCounter } from '../../report/WarningCounter';
import { PLURALKIT_APP_ID, SIMPLY_PLURAL_APP_ID } from '../../source/appIds';
import type { SourceData, SourceMember } from '../../source/SourceData';
import { FieldDefinitions } from './FieldDefinitions';
import { readChat } from './readChat';
import { readFrontHistory } from './readFrontHistory';
import { readNotes } from './readNotes';
import { readPolls } from './readPolls';
import { replaceMentions } from './replaceMentions';

const userSchema = z.object({
  _id: optionalText,
  uid: optionalText,
  username: optionalText,
  desc: optionalText,
  fields: rawValue,
});

const profileSchema = z.object({
  _id: requiredText,
  name: optionalText,
  desc: optionalText,
  color: optionalText,
});

const groupSchema = profileSchema.extend({
  parent: optionalText,
  emoji: optionalText,
  members: textList,
});

const memberSchema = profileSchema.extend({
  uid: optionalText,
  pronouns: optionalText,
  archived: optionalFlag,
  archivedReason: optionalText,
  avatarUuid: optionalText,
  avatarUrl: optionalText,
  pkId: optionalText,
  info: rawValue,
});

function convertMember(row: z.output<typeof memberSchema>): SourceMember {
  return {
    id: row._id,
    references: listMemberReferences([
      { app: SIMPLY_PLURAL_APP_ID, id: row._id },
      { app: PLURALKIT_APP_ID, id: row.pkId },
    ]),
    name: row.name,
    pronouns: row.pronouns,
    description: row.desc,
    color: row.color,
    avatar: {
      entryPaths: [`${row._id}.png`],
      isRemote: row.avatarUuid === null && row.avatarUrl !== null,
      isOptional: row.avatarUuid === null && row.avatarUrl === null,
    },
    isArchived: row.archived,
    archiveReason: row.archivedReason,
  };
}

/** Reads only the collections that hold content. The others hold tokens and IP addresses. */
export function parseSimplyPlural(file: JsonObject, warnings: WarningCounter): SourceData {
  const [user] = readRows(file.users, userSchema, warnings);
  const memberRows = readRows(file.members, memberSchema, warnings);
  const definitions = new FieldDefinitions(file.customFields, user?.fields, warnings);
  const members = memberRows.map((row) => ({
    ...convertMember(row),
    fieldValues: definitions.readValues(row.info),
  }));
  const customFronts = readRows(
    file.frontStatuses ?? file.customFronts,
    memberSchema,
    warnings,
  ).map((row) => ({ ...convertMember(row), isCustomFront: true }));

  const data: SourceData = {
    app: SIMPLY_PLURAL_APP_ID,
    system: {
      id: user?.uid ?? user?._id ?? memberRows[0]?.uid ?? null,
      name: user?.username ?? readText(readObject(file.settings).systemName),
      description: user?.desc,
    },
    fields: definitions.listFields(),
    members: [...members, ...customFronts],
    groups: readRows(file.groups, groupSchema, warnings).map((row) => ({
      id: row._id,
      name: row.name,
      description: row.desc,
      emoji: row.emoji,
      color: row.color,
      parentId: row.parent === 'root' ? null : row.parent,
      memberIds: row.members,
    })),
    ...readFrontHistory(file, warnings),
    ...readChat(file, warnings),
    notes: readNotes(file, warnings),
    polls: readPolls(file, warnings),
  };
  replaceMentions(data);
  return data;
}
