import { useSyncExternalStore } from 'react';
import { View } from 'react-native';
import { TONES } from '../../../../shared/theme';
import {
  Icon,
  IconButton,
  STATE_LOOKS,
  Text,
  Touchable,
} from '../../../../shared/ui';
import type { Alert } from '../../device/notifier.types';
import { pageAlerts } from '../../device/page-alerts';
import { useT } from '../../strings';
import { useStyles } from './alert-banners.style';

/** Older ones appear as these are dismissed. */
const MOST_SHOWN = 3;

function Banner({ alert }: { alert: Alert }) {
  const styles = useStyles();
  const t = useT();
  const { icon, tone } = STATE_LOOKS[alert.state];
  return (
    <View role="alert" style={styles.banner}>
      <Touchable onPress={() => pageAlerts.tap(alert)} style={styles.opener}>
        <Icon name={icon} colour={TONES[tone].ink} />
        <View style={styles.words}>
          <Text bold variant="secondary">
            {alert.title}
          </Text>
          <Text variant="secondary" colour="muted" numberOfLines={2}>
            {alert.body}
          </Text>
        </View>
      </Touchable>
      <IconButton
        icon="close"
        size={20}
        colour="muted"
        label={t('dismiss')}
        onPress={() => pageAlerts.remove(alert.id)}
      />
    </View>
  );
}

export function AlertBanners() {
  const styles = useStyles();
  const alerts = useSyncExternalStore(pageAlerts.subscribe, pageAlerts.current);
  if (alerts.length === 0) return null;
  return (
    <View style={styles.stack}>
      {alerts.slice(0, MOST_SHOWN).map(alert => (
        <Banner key={alert.id} alert={alert} />
      ))}
    </View>
  );
}
