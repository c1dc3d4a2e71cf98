export type SectionListItem<Item> =
  | { id: string; type: 'heading'; sectionKey: string; sectionItems: Item[] }
  | { id: string; type: 'row'; item: Item; isFirst: boolean; isLast: boolean };

/** Flattens `items` into headings and rows for a `VirtualList`, in order of first appearance. */
export function groupIntoSections<Item extends { id: string }>(
  items: readonly Item[],
  getSectionKey: (item: Item) => string,
): SectionListItem<Item>[] {
  const sections = new Map<string, Item[]>();
  for (const item of items) {
    const sectionKey = getSectionKey(item);
    const sectionItems = sections.get(sectionKey) ?? [];
    sectionItems.push(item);
    sections.set(sectionKey, sectionItems);
  }

  return [...sections].flatMap(([sectionKey, sectionItems]): SectionListItem<Item>[] => [
    { id: `heading/${sectionKey}`, type: 'heading', sectionKey, sectionItems },
    ...sectionItems.map((item, index) => ({
      id: item.id,
      type: 'row' as const,
      item,
      isFirst: index === 0,
      isLast: index === sectionItems.length - 1,
    })),
  ]);
}
