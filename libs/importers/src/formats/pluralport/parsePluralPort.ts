import { memberTermSchema, ValidationError } from '@covey/domain';
import { z } from 'zod';
import { isJsonObject, readArray, readObject, type JsonObject } from '../../parsing/jsonValues';
import { readRows } from '../../parsing/readRows';
import { optionalText, readText } from '../../parsing/valueSchemas';
import { REFUSAL_TEXTS } from '../../report/refusalTexts';
import type { WarningCounter } from '../../report/WarningCounter';
import { COVEY_APP_ID } from '../../source/appIds';
import type { SourceData } from '../../source/SourceData';
import { readAssets } from './readAssets';
import { readChat } from './readChat';
import { readCoveyExtension } from './readCoveyExtension';
import { readCustomFields } from './readCustomFields';
import { readFronting } from './readFronting';
import { readGroups, readTaxonomy } from './readGroups';
import { readMembers } from './readMembers';
import { readNotes } from './readNotes';
import { createExtensionSchema, recordSchema } from './sharedSchemas';

export const PLURALPORT_VERSION = '0.1';

/** The modules that the specification names without a shape, or that Covey has no feature for. */
const UNSUPPORTED_MODULES = ['relationships', 'polls', 'reminders', 'habits'];

const systemSchema = recordSchema.extend({
  name: optionalText,
  description: optionalText,
  color: optionalText,
  parent_system_id: optionalText,
  extensions: createExtensionSchema(
    COVEY_APP_ID,
    z.object({ member_term: memberTermSchema.nullable().catch(null) }),
  ),
});

function countModuleRows(module: unknown): number {
  return (isJsonObject(module) ? Object.values(module) : [module]).flatMap(readArray).length;
}

export function parsePluralPort(file: JsonObject, warnings: WarningCounter): SourceData {
  const version = readText(file.pluralport_version ?? file.openplural_version) ?? '';
  if (version !== PLURALPORT_VERSION && !version.startsWith(`${PLURALPORT_VERSION}.`)) {
    throw new ValidationError(REFUSAL_TEXTS.unsupportedPluralPortVersion);
  }
  for (const name of UNSUPPORTED_MODULES) {
    warnings.addWarning('unsupportedData', countModuleRows(file[name]));
  }

  const systems = readRows(file.systems, systemSchema, warnings);
  const rootSystem = systems.find((row) => row.parent_system_id === null);
  const getAsset = readAssets(file, warnings);
  const members = readMembers(file, getAsset, warnings);
  const { fields, getFieldValues } = readCustomFields(file, warnings);
  const { tagGroups, getRoles } = readTaxonomy(file, warnings);
  const subsystemGroups = systems
    .filter((row) => row !== rootSystem)
    .map((row) => ({
      id: `systems/${row.id}`,
      name: row.name,
      description: row.description,
      color: row.color,
      parentId:
        row.parent_system_id === null || row.parent_system_id === rootSystem?.id
          ? null
          : `systems/${row.parent_system_id}`,
      memberIds: members.filter(({ systemId }) => systemId === row.id).map(({ id }) => id),
    }));

  return {
    app: readText(readObject(file.producer).app_id) ?? 'pluralport',
    system: {
      id: rootSystem?.id ?? null,
      name: rootSystem?.name ?? null,
      description: rootSystem?.description,
      memberTerm: rootSystem?.extensions.member_term,
    },
    fields,
    members: members.map((member) => ({
      ...member,
      roles: getRoles(member.id),
      fieldValues: getFieldValues(member.id),
    })),
    groups: [...subsystemGroups, ...readGroups(file, warnings), ...tagGroups],
    ...readFronting(file, warnings),
    ...readChat(file, getAsset, warnings),
    notes: readNotes(file, warnings),
    ...readCoveyExtension(file, warnings),
  };
}
