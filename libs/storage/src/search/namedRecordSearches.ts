import {
  compareNames,
  containsSearchTerms,
  listFilledCustomFields,
  type CustomFieldDef,
  type Member,
} from '@covey/domain';
import { listCustomFields } from '../members';
import type { Page, PageRequest } from '../queries';
import type { RecordReader } from '../records';
import type { SearchResult } from './SearchResult';

/** Matches in the name come first, and each part is in name order. */
function listRankedIds(reader: RecordReader, table: 'Member' | 'Group', terms: string[]): string[] {
  return reader
    .findRows(table, { where: { searchText: { containsAll: terms } }, select: ['id', 'name'] })
    .map(({ id, name }) => ({ id, name, rank: containsSearchTerms(name, terms) ? 0 : 1 }))
    .sort((first, second) => first.rank - second.rank || compareNames(first.name, second.name))
    .map(({ id }) => id);
}

/** The cursor is an index into `ids`. An id for which `getResult` returns null is skipped. */
function getResultPage(
  ids: string[],
  { cursor, limit }: PageRequest,
  getResult: (id: string) => SearchResult | null,
): Page<SearchResult> {
  const records: SearchResult[] = [];
  const startIndex = cursor ?? 0;
  for (const [offset, id] of ids.slice(startIndex).entries()) {
    const result = getResult(id);
    if (result === null) continue;
    if (records.length === limit) return { records, nextCursor: startIndex + offset };
    records.push(result);
  }
  return { records, nextCursor: null };
}

function getProfileText(member: Member, definitions: CustomFieldDef[]): string {
  const summaryLine = [member.pronouns, ...member.roles].filter(Boolean).join(' · ');
  const fieldLines = listFilledCustomFields(definitions, member.customFields).map(
    ({ definition, value }) => (typeof value === 'string' ? `${definition.label}: ${value}` : null),
  );
  return [summaryLine, member.description, ...fieldLines].filter(Boolean).join('\n');
}

export function searchMembers(
  reader: RecordReader,
  request: PageRequest,
  terms: string[],
): Page<SearchResult> {
  const definitions = listCustomFields(reader);
  return getResultPage(listRankedIds(reader, 'Member', terms), request, (id) => {
    const member = reader.getRecord('Member', id);
    if (member === null) return null;
    const text = getProfileText(member, definitions);
    // `searchText` also holds the values of deleted fields, which the profile does not show.
    if (!containsSearchTerms(`${member.name}\n${text}`, terms)) return null;
    return { type: 'Member', id, title: member.name, text, memberId: id };
  });
}

export function searchGroups(
  reader: RecordReader,
  request: PageRequest,
  terms: string[],
): Page<SearchResult> {
  return getResultPage(listRankedIds(reader, 'Group', terms), request, (id) => {
    const group = reader.getRow('Group', id, ['name', 'color']);
    return group && { type: 'Group', id, title: group.name, text: '', color: group.color };
  });
}
