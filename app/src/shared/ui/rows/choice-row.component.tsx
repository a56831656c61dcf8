import { Icon } from '../basics/icon.component';
import { Touchable } from '../basics/touchable.component';
import { RowContent, type RowContentProps } from './row.component';
import { useStyles } from './rows.style';

interface Props extends RowContentProps {
  chosen: boolean;
  onPress: () => void;
}

/** One of several rows, of which the chosen one has a tick. */
export function ChoiceRow({ chosen, onPress, ...content }: Props) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      onPress={onPress}
      style={styles.row}
    >
      <RowContent {...content} />
      {chosen && <Icon name="checkmark" colour="accent" />}
    </Touchable>
  );
}
