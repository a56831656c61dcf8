import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFontScale } from '../../../core/device';
import { Icon, type IconName } from '../basics/icon.component';
import { Text } from '../basics/text.component';
import { Touchable } from '../basics/touchable.component';
import { useStyles } from './rows.style';

export interface RowContentProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  leading?: ReactNode;
  trailing?: ReactNode;
  value?: string;
}

interface Props extends RowContentProps {
  onPress?: () => void;
  /** By default, a row that can be pressed has one unless it has `trailing`. */
  chevron?: boolean;
  /** What a screen reader says instead of the row's text. */
  label?: string;
  disabled?: boolean;
}

/** From this text size on, there is no room for anything beside the title. */
const LARGE_TEXT = 1.4;

export function RowContent(props: RowContentProps) {
  const { title, subtitle, icon, leading, trailing, value } = props;
  const styles = useStyles();
  const stacked = useFontScale() >= LARGE_TEXT;
  return (
    <>
      {icon && <Icon name={icon} colour="accent" />}
      {leading}
      <View style={stacked ? styles.below : styles.beside}>
        <View style={stacked ? styles.wordsAbove : styles.words}>
          <Text>{title}</Text>
          {subtitle ? (
            <Text variant="caption" colour="muted">
              {subtitle}
            </Text>
          ) : null}
        </View>
        {value ? (
          <Text
            variant="secondary"
            colour="muted"
            style={!stacked && styles.value}
          >
            {value}
          </Text>
        ) : null}
        {trailing}
      </View>
    </>
  );
}

export function Row({ onPress, chevron, label, disabled, ...content }: Props) {
  const styles = useStyles();
  if (!onPress) {
    return (
      <View style={styles.row}>
        <RowContent {...content} />
      </View>
    );
  }
  return (
    <Touchable
      onPress={onPress}
      disabled={disabled}
      aria-label={label}
      style={styles.row}
    >
      <RowContent {...content} />
      {(chevron ?? !content.trailing) && (
        <Icon name="chevron-forward" size={18} colour="outline" />
      )}
    </Touchable>
  );
}
