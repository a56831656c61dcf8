import type { Route, TimeMode } from '@ttr/contract';
import { View } from 'react-native';
import { Button } from '../../../../shared/ui';
import { neighbouringTimes, type Timing } from '../../rules/search';
import { useT } from '../../strings';
import { useStyles } from './route-list.style';

const WAYS = [
  { way: 'earlier', icon: 'arrow-back', endsAt: 'first' },
  { way: 'later', icon: 'arrow-forward', endsAt: 'last' },
] as const;

interface Props {
  routes: readonly Route[];
  timeMode: TimeMode;
  disabled: boolean;
  onChange: (timing: Timing) => void;
}

export function EarlierLater({ routes, timeMode, disabled, onChange }: Props) {
  const t = useT();
  const styles = useStyles();
  const times = neighbouringTimes(routes);
  if (!times) return null;
  return (
    <View style={styles.buttons}>
      {WAYS.filter(({ endsAt }) => endsAt !== timeMode).map(({ way, icon }) => (
        <View key={way} style={styles.button}>
          <Button
            variant="outlined"
            icon={icon}
            label={t(way)}
            disabled={disabled}
            onPress={() => onChange(times[way])}
          />
        </View>
      ))}
    </View>
  );
}
