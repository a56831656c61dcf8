import { View } from 'react-native';
import { TONES, useTheme, type Tone } from '../../theme';
import { Text } from '../basics/text.component';
import { useStyles } from './rail.style';

interface Props {
  /** Says in words what the drawing shows. */
  label: string;
  cars: readonly { number: number; tone?: Tone; marked?: boolean }[];
}

const MARKED = { ink: 'onPrimary', fill: 'primary' } as const;

export function CarStrip({ label, cars }: Props) {
  const styles = useStyles();
  const { colours } = useTheme();
  return (
    <View accessible role="img" aria-label={label} style={styles.cars}>
      {cars.map(({ number, tone = 'neutral', marked }) => {
        const { ink, fill } = marked ? MARKED : TONES[tone];
        return (
          <View
            key={number}
            style={[styles.car, { backgroundColor: colours[fill] }]}
          >
            <Text
              centred
              variant="caption"
              colour={ink}
              bold={marked}
              maxFontSizeMultiplier={1}
            >
              {number}
            </Text>
          </View>
        );
      })}
    </View>
  );
}
