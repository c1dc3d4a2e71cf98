import { PLURALKIT_APP_ID } from '../source/appIds';
import type { MemberReference } from '../source/SourceData';

// Octocon and others number the members of each system from 1.
const ROW_NUMBER_PATTERN = /^\d{1,12}$/;

/** Returns the references that can identify a member in another app's file. */
export function listMemberReferences(
  candidates: { app: string; id: string | null }[],
): MemberReference[] {
  return candidates.flatMap(({ app, id }) => {
    if (id === null || ROW_NUMBER_PATTERN.test(id)) return [];
    // PluralKit can display the id "abcdef" as "ABC-DEF", and users type it into other apps so.
    return { app, id: app === PLURALKIT_APP_ID ? id.replace(/[\s-]/g, '').toLowerCase() : id };
  });
}
