import { View } from 'react-native';
import { Touchable } from '../basics/touchable.component';
import { RowContent, type RowContentProps } from './row.component';
import { useStyles } from './rows.style';

interface Props extends Omit<RowContentProps, 'value'> {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the switch: one large target, announced once. */
export function SwitchRow({ value, onChange, disabled, ...content }: Props) {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <RowContent {...content} />
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}
