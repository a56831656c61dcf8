import type { Instant } from '@ttr/contract';
import { View } from 'react-native';
import { useMeta } from '../../directory';
import { useFormat } from '../../format';
import { useCommonT } from '../../i18n';
import { Icon } from '../basics/icon.component';
import { Text } from '../basics/text.component';
import { useStyles } from './screen.style';

/** Without a time of the screen's own, it gives the last contact with the backend. */
export function OfflineBanner({ savedAt }: { savedAt?: Instant }) {
  const styles = useStyles();
  const t = useCommonT();
  const format = useFormat();
  const lastContact = useMeta().fetchedAt;
  const since = savedAt ?? lastContact;

  return (
    <View accessible role="status" aria-live="polite" style={styles.banner}>
      <Icon name="cloud-offline-outline" size={16} colour="warning" />
      <Text
        bold
        variant="caption"
        colour="warning"
        maxFontSizeMultiplier={1.5}
        style={styles.fill}
      >
        {since === undefined
          ? t('offline')
          : t('offlineSince', { time: format.moment(since) })}
      </Text>
    </View>
  );
}
