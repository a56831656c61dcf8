import { View } from 'react-native';
import { Text } from '../basics/text.component';
import { Touchable } from '../basics/touchable.component';
import type { ChoiceProps } from './choice';
import { useStyles } from './choices.style';

export function Segmented<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.segments}>
      {options.map(option => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View style={[styles.segmentFace, chosen && styles.chosenSegment]}>
              <Text
                centred
                variant="secondary"
                bold={chosen}
                colour={chosen ? 'text' : 'muted'}
                maxFontSizeMultiplier={1.4}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
