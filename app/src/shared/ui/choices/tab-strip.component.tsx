import { Text } from '../basics/text.component';
import { Touchable } from '../basics/touchable.component';
import type { ChoiceProps } from './choice';
import { useStyles } from './choices.style';
import { Strip } from './strip.component';

export function TabStrip<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>) {
  const styles = useStyles();
  return (
    <Strip
      role="tablist"
      label={label}
      options={options}
      inView={value}
      style={styles.tabs}
    >
      {option => {
        const chosen = option.value === value;
        return (
          <Touchable
            role="tab"
            aria-selected={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.target, styles.tab, chosen && styles.chosenTab]}
          >
            <Text
              centred
              variant="secondary"
              bold={chosen}
              colour={chosen ? 'primary' : 'muted'}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      }}
    </Strip>
  );
}
