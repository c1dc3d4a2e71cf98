import { NEUTRAL_COLOR, NOT_SURE_MEMBER_ID, type Member, type MemberTerm } from '../records';
import { getMemberTermForms } from '../system';

export const MEMBER_SUMMARY_FIELDS = [
  'id',
  'name',
  'pronouns',
  'color',
  'emoji',
  'avatarPath',
  'archived',
  'isCustomFront',
  'deleted',
] as const;

/** What an avatar, a chip or a row needs to show a member. */
export type MemberSummary = Pick<Member, (typeof MEMBER_SUMMARY_FIELDS)[number]>;

/** Returns what a reference to a deleted or unknown member shows. It reveals nothing of the record. */
export function buildDeletedMemberSummary(id: string, term: MemberTerm | null): MemberSummary {
  return {
    id,
    name: `Deleted ${getMemberTermForms(term).singular}`,
    pronouns: null,
    color: NEUTRAL_COLOR,
    emoji: null,
    avatarPath: null,
    archived: false,
    isCustomFront: false,
    deleted: true,
  };
}

/** Returns the first letter or digit of the name, or null if it has none. */
export function getMemberInitial({ id, name }: { id?: string; name: string }): string | null {
  if (id === NOT_SURE_MEMBER_ID) return '?';
  return /[\p{L}\p{N}]/u.exec(name.normalize('NFKC'))?.[0].toUpperCase() ?? null;
}
