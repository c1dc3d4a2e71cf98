import { spacing } from '@covey/design-tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListRow, type ListRowProps } from '../lists/ListRow';
import { CheckRow } from '../lists/SelectionRows';
import type { PressHandler } from '../primitives/Touchable';
import { Sheet } from './Sheet';
import { useCloseSheet, useOpenSheet } from './sheetContexts';

export interface MenuItem extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'leading' | 'variant' | 'isDisabled'
> {
  /** Runs after the sheet has closed. */
  onPress: PressHandler;
  /** Makes the item one of a set of choices. */
  isSelected?: boolean;
}

export interface Menu {
  title: string;
  message?: string;
  /** Content above the items. */
  header?: ReactNode;
  /** `false` entries are skipped, so an item can be conditional. */
  items: readonly (MenuItem | false)[];
}

function MenuRow({ onPress, isSelected, ...rowProps }: MenuItem): React.JSX.Element {
  const closeSheet = useCloseSheet();
  const chooseItem = (): void => closeSheet(onPress);

  if (isSelected === undefined) return <ListRow {...rowProps} onPress={chooseItem} />;
  return <CheckRow {...rowProps} shape="radio" isChecked={isSelected} onChange={chooseItem} />;
}

/** Returns a function that shows a sheet of actions or choices. */
export function useMenu(): (menu: Menu) => void {
  const openSheet = useOpenSheet();

  return ({ title, message, header, items }) =>
    void openSheet(
      <Sheet title={title} message={message}>
        {header}
        <View style={styles.items}>
          {items.map((item, index) => item && <MenuRow key={index} {...item} />)}
        </View>
      </Sheet>,
    );
}

const styles = StyleSheet.create({ items: { marginHorizontal: -spacing.gutter } });
