import {
  buildDeletedMemberSummary,
  buildMemberInput,
  compareNames,
  compareStrings,
  MEMBER_SUMMARY_FIELDS,
  normalizeSearchText,
  type Member,
  type MemberInput,
  type MemberSummary,
} from '@covey/domain';
import type { ColumnName, Row } from '../database';
import { listMemberGroups } from '../groups';
import type { RecordReader } from '../records';
import { getSystem } from '../system';

/** Which members a list offers. By default: all that are neither archived nor custom fronts. */
export interface MemberScope {
  includesCustomFronts?: boolean;
  includesArchived?: boolean;
  /** Undefined allows everyone. */
  allowedMemberIds?: readonly string[];
  excludedMemberIds?: readonly string[];
}

export function getMember(reader: RecordReader, memberId: string): Member | null {
  return reader.getRecord('Member', memberId);
}

export function getMemberSummary(reader: RecordReader, memberId: string): MemberSummary {
  const row = reader.getRow('Member', memberId, MEMBER_SUMMARY_FIELDS);
  if (row !== null && !row.deleted) return row;
  return buildDeletedMemberSummary(memberId, getSystem(reader).memberTerm);
}

export function getMemberSummaries(
  reader: RecordReader,
  memberIds: readonly string[],
): MemberSummary[] {
  return memberIds.map((memberId) => getMemberSummary(reader, memberId));
}

/** Ignores case, accents and decorative letters. Archived members and custom fronts are included. */
export function findMemberByName(
  reader: RecordReader,
  name: string,
): Pick<Member, 'name' | 'archived'> | null {
  const normalizedName = normalizeSearchText(name.trim());
  if (normalizedName === '') return null;
  const rows = reader.findRows('Member', {
    where: { nameSearchText: { containsAll: [normalizedName] } },
    select: ['name', 'archived'],
  });
  return rows.find((row) => normalizeSearchText(row.name) === normalizedName) ?? null;
}

/** Returns the values that the editor opens with. */
export function getMemberInput(reader: RecordReader, memberId: string): MemberInput {
  const member = reader.getRecordOrTombstone('Member', memberId);
  if (member === null) throw new Error(`No Member record has id ${memberId}`);
  const groupIds = listMemberGroups(reader, memberId).map(({ id }) => id);
  return buildMemberInput(member, groupIds);
}

/** Archived members and custom fronts are not counted. */
export function countMembers(reader: RecordReader): number {
  return reader.countRecords('Member', { archived: false, isCustomFront: false });
}

export function countArchivedMembers(reader: RecordReader): number {
  return reader.countRecords('Member', { archived: true });
}

/** Returns `id`, `name` and `columns` of the members in `scope`, in name order. */
export function listMemberRows<Column extends ColumnName<'Member'>>(
  reader: RecordReader,
  { includesCustomFronts, includesArchived, allowedMemberIds, excludedMemberIds }: MemberScope,
  columns: readonly Column[],
): Pick<Row<'Member'>, Column | 'id' | 'name'>[] {
  const where = {
    id: { in: allowedMemberIds },
    archived: includesArchived ? undefined : false,
    isCustomFront: includesCustomFronts ? undefined : false,
  };
  const excludedIds = new Set(excludedMemberIds);
  return reader
    .findRows('Member', { where, select: [...new Set(['id', 'name', ...columns] as const)] })
    .filter(({ id }) => !excludedIds.has(id))
    .sort(
      (first, second) =>
        compareNames(first.name, second.name) || compareStrings(first.id, second.id),
    );
}

/** Returns the members in `scope`, in name order. */
export function listMemberSummaries(
  reader: RecordReader,
  scope: MemberScope = {},
): MemberSummary[] {
  return listMemberRows(reader, scope, MEMBER_SUMMARY_FIELDS);
}
