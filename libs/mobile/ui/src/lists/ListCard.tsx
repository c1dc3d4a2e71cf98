import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../primitives/Card';
import { Divider, type DividerInset } from './Divider';

export interface ListCardProps {
  children: ReactNode;
  dividerInset?: DividerInset;
  testID?: string;
}

/** A card with a divider between its rows. For a list that can grow, use `ListCardItem`. */
export function ListCard({
  children,
  dividerInset = 'icon',
  testID,
}: ListCardProps): React.JSX.Element {
  return (
    <Card hasPadding={false} testID={testID}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider inset={dividerInset} />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

/** One row of a virtualized list. Consecutive items look like one `ListCard`. */
export function ListCardItem({
  children,
  dividerInset = 'icon',
  testID,
  isFirst,
  isLast,
}: ListCardProps & { isFirst: boolean; isLast: boolean }): React.JSX.Element {
  return (
    <Card
      hasPadding={false}
      testID={testID}
      style={[!isFirst && styles.openTop, !isLast && styles.openBottom]}
    >
      {!isFirst && <Divider inset={dividerInset} />}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  openTop: { borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  openBottom: { borderBottomWidth: 0, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
});
