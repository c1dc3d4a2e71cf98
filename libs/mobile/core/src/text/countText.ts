const NUMBER_FORMAT = new Intl.NumberFormat();

export function formatNumber(value: number): string {
  return NUMBER_FORMAT.format(value);
}

/** "1 note", "1,204 notes". Pass both forms where the plural is not the singular plus "s". */
export function formatCount(
  count: number,
  noun: string | { singular: string; plural: string },
): string {
  const { singular, plural } =
    typeof noun === 'string' ? { singular: noun, plural: `${noun}s` } : noun;
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** "A", "A and B", "A, B and C", and beyond `maxItemCount` items "A, B and 3 others". */
export function formatList(items: readonly string[], maxItemCount = 3): string {
  const hiddenCount = items.length - (maxItemCount - 1);
  const shownItems =
    items.length > maxItemCount
      ? [...items.slice(0, maxItemCount - 1), formatCount(hiddenCount, 'other')]
      : items;
  if (shownItems.length <= 1) return shownItems.join('');
  return `${shownItems.slice(0, -1).join(', ')} and ${shownItems.slice(-1).join('')}`;
}
