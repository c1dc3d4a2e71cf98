import { useDeviceSetting } from '@covey/mobile/core';
import { useMenu, type SectionHeadingProps } from '@covey/mobile/ui';
import type { MemberSortOrder } from '@covey/storage';

const SORT_ORDER_LABELS: Record<MemberSortOrder, string> = {
  name: 'A to Z',
  lastFronted: 'Last fronted',
  newest: 'Newest first',
};

/** Returns the heading action that shows the sort order and opens its menu. */
export function useSortAction(): SectionHeadingProps['action'] {
  const showMenu = useMenu();
  const [currentOrder, setSortOrder] = useDeviceSetting('memberSortOrder');
  const label = SORT_ORDER_LABELS[currentOrder];
  const items = (Object.keys(SORT_ORDER_LABELS) as MemberSortOrder[]).map((sortOrder) => ({
    title: SORT_ORDER_LABELS[sortOrder],
    isSelected: sortOrder === currentOrder,
    onPress: () => setSortOrder(sortOrder),
  }));

  return {
    label,
    accessibilityLabel: `Sort: ${label}`,
    onPress: () => showMenu({ title: 'Sort by', items }),
  };
}
