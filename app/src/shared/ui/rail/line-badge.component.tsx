import type { LineLabel } from '@ttr/contract';
import { View } from 'react-native';
import { Icon } from '../basics/icon.component';
import { Text } from '../basics/text.component';
import { useStyles } from './rail.style';

interface Props {
  line: Pick<LineLabel, 'code' | 'colour'> & { mode?: keyof typeof VEHICLES };
  small?: boolean;
}

const VEHICLES = { rail: 'train', bus: 'bus', air: 'airplane' } as const;

/** The line's code in its colour, as on station signs. It always stands beside the line's name. */
export function LineBadge({ line, small }: Props) {
  const styles = useStyles();
  return (
    <View
      aria-hidden
      style={[
        styles.badge,
        small && styles.smallBadge,
        { borderColor: line.colour },
      ]}
    >
      {line.code ? (
        <Text
          bold
          maxFontSizeMultiplier={1.2}
          style={small ? styles.smallCode : styles.code}
        >
          {line.code}
        </Text>
      ) : (
        <Icon
          name={VEHICLES[line.mode ?? 'rail']}
          size={small ? 12 : 16}
          colour="text"
        />
      )}
    </View>
  );
}
