import { z } from 'zod';
import { groupItems } from '../../parsing/collections';
import type { JsonObject } from '../../parsing/jsonValues';
import { readRows } from '../../parsing/readRows';
import { optionalText, requiredText } from '../../parsing/valueSchemas';
import type { WarningCounter } from '../../report/WarningCounter';
import type { SourceGroup } from '../../source/SourceData';
import { recordSchema } from './sharedSchemas';

const labelSchema = recordSchema.extend({
  name: optionalText,
  description: optionalText,
  color: optionalText,
});
const groupSchema = labelSchema.extend({ emoji: optionalText, parent_group_id: optionalText });
const termSchema = labelSchema.extend({ kind: optionalText, parent_term_id: optionalText });

// Link records need no `id`: older Sheaf exports have none.
const membershipSchema = z.object({ group_id: requiredText, member_id: requiredText });
const assignmentSchema = z.object({
  term_id: requiredText,
  subject_type: optionalText,
  subject_id: requiredText,
});

export function readGroups(file: JsonObject, warnings: WarningCounter): SourceGroup[] {
  const memberships = readRows(file.group_memberships, membershipSchema, warnings);
  const membershipsByGroupId = groupItems(memberships, (row) => row.group_id);

  return readRows(file.groups, groupSchema, warnings).map((row) => ({
    id: row.id,
    name: row.name,
    description: row.description,
    emoji: row.emoji,
    color: row.color,
    parentId: row.parent_group_id,
    memberIds: membershipsByGroupId.get(row.id)?.map((link) => link.member_id) ?? [],
    time: row.created_at,
  }));
}

/** A term of the kind "role" becomes a role, and a term of any other kind becomes a group. */
export function readTaxonomy(
  file: JsonObject,
  warnings: WarningCounter,
): { tagGroups: SourceGroup[]; getRoles: (memberId: string) => string[] } {
  const terms = readRows(file.taxonomy_terms, termSchema, warnings);
  const roleNames = new Map(
    terms.filter(({ kind }) => kind === 'role').map(({ id, name }) => [id, name]),
  );
  const assignments = readRows(file.taxonomy_assignments, assignmentSchema, warnings);
  const memberAssignments = assignments.filter(
    (row) => (row.subject_type ?? 'member') === 'member',
  );
  const assignmentsByTermId = groupItems(memberAssignments, (row) => row.term_id);
  const assignmentsByMemberId = groupItems(memberAssignments, (row) => row.subject_id);
  warnings.addWarning('unsupportedData', assignments.length - memberAssignments.length);

  return {
    tagGroups: terms
      .filter(({ id }) => !roleNames.has(id))
      .map((row) => ({
        id: `taxonomy_terms/${row.id}`,
        name: row.name,
        description: row.description,
        color: row.color,
        parentId: row.parent_term_id === null ? null : `taxonomy_terms/${row.parent_term_id}`,
        memberIds: assignmentsByTermId.get(row.id)?.map((link) => link.subject_id) ?? [],
      })),
    getRoles: (memberId) =>
      assignmentsByMemberId.get(memberId)?.flatMap((link) => roleNames.get(link.term_id) ?? []) ??
      [],
  };
}
