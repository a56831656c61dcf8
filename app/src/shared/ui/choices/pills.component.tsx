import { View } from 'react-native';
import { Icon } from '../basics/icon.component';
import { Text } from '../basics/text.component';
import { Touchable } from '../basics/touchable.component';
import type { ChoiceProps, Option } from './choice';
import { useStyles } from './choices.style';
import { Strip } from './strip.component';

interface Props<Value> extends Omit<ChoiceProps<Value>, 'value'> {
  /** One value for a filter, or a list for toggles. */
  value: Value | readonly Value[] | undefined;
  /** Uses more lines instead of scrolling. */
  wrap?: boolean;
}

function Pill({
  label,
  icon,
  count = 0,
  chosen,
}: Option<unknown> & { chosen: boolean }) {
  const styles = useStyles();
  const ink = chosen ? 'onPrimary' : 'muted';
  return (
    <View style={[styles.pill, chosen && styles.chosenPill]}>
      {icon && <Icon name={icon} size={16} colour={ink} />}
      <Text variant="secondary" colour={ink} bold={chosen}>
        {label}
      </Text>
      {count > 0 && (
        <View style={styles.count}>
          <Text bold centred variant="caption" colour="onPrimary">
            {count}
          </Text>
        </View>
      )}
    </View>
  );
}

export function Pills<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  wrap,
}: Props<Value>) {
  const styles = useStyles();
  const toggles = typeof value === 'object';
  return (
    <Strip
      role={toggles ? 'group' : 'radiogroup'}
      label={label}
      options={options}
      wrap={wrap}
      inView={toggles ? undefined : value}
    >
      {option => {
        const chosen = [value].flat().some(one => one === option.value);
        return (
          <Touchable
            role={toggles ? 'checkbox' : 'radio'}
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <Pill {...option} chosen={chosen} />
          </Touchable>
        );
      }}
    </Strip>
  );
}
