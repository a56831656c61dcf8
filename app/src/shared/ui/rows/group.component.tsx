import { Children, isValidElement, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useStyles } from './rows.style';

interface ItemProps extends PropsWithChildren {
  index: number;
  count: number;
}

/** One row's share of a group's card, for windowed lists. */
export function GroupItem({ index, count, children }: ItemProps) {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.item,
        index === 0 ? styles.first : styles.later,
        index === count - 1 && styles.last,
      ]}
    >
      {children}
    </View>
  );
}

/** Rows on one card, with hairlines between them. */
export function Group({ children }: PropsWithChildren) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {rows.map((row, index) => (
        <GroupItem key={row.key} index={index} count={rows.length}>
          {row}
        </GroupItem>
      ))}
    </View>
  );
}
