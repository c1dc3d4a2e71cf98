/** Ampersand writes the all-zero or all-F UUID where there is no member. */
export function isPlaceholderId(id: string): boolean {
  return /^([0-]{36}|[f-]{36})$/i.test(id);
}
