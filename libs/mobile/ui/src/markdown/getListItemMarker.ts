import type { Tokens } from 'marked';

/** Returns the checkbox or the number of `item`, or null for a bullet. */
export function getListItemMarker({ task, checked, raw }: Tokens.ListItem): string | null {
  if (task) return checked ? '☑' : '☐';
  // Markdown renumbers items, which would change a year or an age at the start of a line.
  return /^\s*(\d+[.)])/.exec(raw)?.[1] ?? null;
}
