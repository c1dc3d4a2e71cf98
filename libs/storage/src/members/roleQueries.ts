import { compareNames } from '@covey/domain';
import type { RecordReader } from '../records';

export function getMemberRoles(reader: RecordReader, memberId: string): string[] {
  return JSON.parse(reader.getRow('Member', memberId, ['roles'])?.roles ?? '[]') as string[];
}

/** Returns every role that a member has, the most common first. */
export function listUsedRoles(reader: RecordReader): string[] {
  const countsByRole = new Map<string, number>();
  for (const row of reader.findRows('Member', { select: ['roles'] })) {
    for (const role of JSON.parse(row.roles) as string[]) {
      countsByRole.set(role, (countsByRole.get(role) ?? 0) + 1);
    }
  }
  return Array.from(countsByRole, ([role, count]) => ({ role, count }))
    .sort((first, second) => second.count - first.count || compareNames(first.role, second.role))
    .map(({ role }) => role);
}
