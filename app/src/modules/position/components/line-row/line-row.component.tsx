import type { Line, LineStatus, Operator } from '@ttr/contract';
import { View } from 'react-native';
import { openPartnerApp } from '../../../../core/device';
import { useFormat } from '../../../../shared/format';
import { navigate } from '../../../../shared/navigation';
import {
  IconButton,
  LineBadge,
  LineStatePill,
  Row,
  showToast,
} from '../../../../shared/ui';
import { hasPartnerApp } from '../../rules/line-groups';
import { t, useT } from '../../strings';
import { useStyles } from './line-row.style';

interface Props {
  line: Line;
  operator: Operator;
  status?: LineStatus;
}

async function openAppOf({ partnerAppUrl, appStoreUrl, playStoreUrl }: Line) {
  const opened = await openPartnerApp({
    appUrl: partnerAppUrl,
    appStoreUrl,
    playStoreUrl,
  });
  if (!opened) showToast(t('partnerAppFailed'), 'danger');
}

export function LineRow({ line, operator, status }: Props) {
  const words = useT();
  const format = useFormat();
  const styles = useStyles();
  const openApp = () => void openAppOf(line);
  const openView = () => navigate('PositionView', { lineId: line.id });
  return (
    <View style={styles.line}>
      <View style={styles.row}>
        <Row
          title={format.name(line)}
          subtitle={line.positionsSupported ? undefined : words('inPartnerApp')}
          leading={<LineBadge line={line} />}
          trailing={status && <LineStatePill status={status} />}
          chevron={!hasPartnerApp(line)}
          onPress={line.positionsSupported ? openView : openApp}
        />
      </View>
      {hasPartnerApp(line) && (
        <View style={styles.link}>
          <IconButton
            icon="open-outline"
            label={words('openPartnerApp', {
              operator: format.name(operator),
              line: format.name(line),
            })}
            onPress={openApp}
          />
        </View>
      )}
    </View>
  );
}
