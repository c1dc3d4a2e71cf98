import { z } from 'zod';
import { readObject, type JsonObject } from '../parsing/jsonValues';
import { listYesNoOptions } from '../parsing/listYesNoOptions';
import { parseAssetUri } from '../parsing/parseAssetUri';
import { readRows } from '../parsing/readRows';
import {
  optionalFieldType,
  optionalFlag,
  optionalText,
  optionalTime,
  rawObject,
  rawValue,
  requiredText,
  sessionEnd,
  textList,
} from '../parsing/valueSchemas';
import type { WarningCounter } from '../report/WarningCounter';
import type { SourceData, SourcePoll } from '../source/SourceData';

const userSchema = z.object({
  id: optionalText,
  username: optionalText,
  description: optionalText,
  fields: rawValue,
});

const namedRowSchema = z.object({ id: requiredText, name: optionalText });
const fieldSchema = namedRowSchema.extend({ type: optionalFieldType });
const fieldValueSchema = z.object({ id: requiredText, value: optionalText });

const alterSchema = namedRowSchema.extend({
  pronouns: optionalText,
  description: optionalText,
  color: optionalText,
  avatar_url: optionalText,
  proxy_name: optionalText,
  discord_proxies: textList,
  fields: rawValue,
});

const frontSchema = z.object({
  id: requiredText,
  alter_id: requiredText,
  time_start: optionalTime,
  time_end: sessionEnd,
  comment: optionalText,
});

const tagSchema = namedRowSchema.extend({
  description: optionalText,
  color: optionalText,
  parent_tag_id: optionalText,
  alters: textList,
  inserted_at: optionalTime,
});

const pollSchema = z.object({
  id: requiredText,
  title: optionalText,
  description: optionalText,
  type: optionalText,
  time_end: optionalTime,
  inserted_at: optionalTime,
  data: rawObject,
});

const responseSchema = z.object({
  alter_id: requiredText,
  vote: optionalText,
  choice_id: optionalText,
  comment: optionalText,
});

function convertPoll(row: z.output<typeof pollSchema>, warnings: WarningCounter): SourcePoll {
  const { data } = row;
  const choices = readRows(data.choices ?? data.choice, namedRowSchema, warnings);
  return {
    id: row.id,
    question: row.title,
    description: row.description,
    expiresAt: row.time_end,
    time: row.inserted_at,
    options:
      row.type === 'vote'
        ? listYesNoOptions({ allowsAbstain: true, allowsVeto: optionalFlag.parse(data.allow_veto) })
        : choices.map(({ id, name }) => ({ id, label: name })),
    votes: readRows(data.responses, responseSchema, warnings).map((response) => ({
      memberId: response.alter_id,
      optionIds: [response.choice_id ?? response.vote?.toLowerCase() ?? ''],
      comment: response.comment,
    })),
  };
}

export function parseOctocon(file: JsonObject, warnings: WarningCounter): SourceData {
  const user = userSchema.parse(readObject(file.user));
  const alters = readRows(file.alters, alterSchema, warnings);
  warnings.addWarning('proxyTags', alters.flatMap((row) => row.discord_proxies).length);

  return {
    app: 'octocon',
    system: { id: user.id, name: user.username, description: user.description },
    fields: readRows(user.fields, fieldSchema, warnings).map((row) => ({
      id: row.id,
      label: row.name,
      type: row.type,
    })),
    members: alters.map((row) => ({
      id: row.id,
      name: row.name,
      displayName: row.proxy_name,
      pronouns: row.pronouns,
      description: row.description,
      color: row.color,
      avatar: parseAssetUri(row.avatar_url),
      fieldValues: new Map(
        readRows(row.fields, fieldValueSchema, warnings).map(({ id, value }) => [id, value]),
      ),
    })),
    groups: readRows(file.tags, tagSchema, warnings).map((row) => ({
      id: row.id,
      name: row.name,
      description: row.description,
      color: row.color,
      parentId: row.parent_tag_id,
      memberIds: row.alters,
      time: row.inserted_at,
    })),
    sessions: readRows(file.fronts, frontSchema, warnings).map((row) => ({
      id: row.id,
      memberId: row.alter_id,
      start: row.time_start,
      ...row.time_end,
      note: row.comment,
    })),
    polls: readRows(file.polls, pollSchema, warnings).map((row) => convertPoll(row, warnings)),
  };
}
