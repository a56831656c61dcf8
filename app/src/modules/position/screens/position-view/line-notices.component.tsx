import type { LineDiagram } from '@ttr/contract';
import { View } from 'react-native';
import { useFormat } from '../../../../shared/format';
import { useCommonT } from '../../../../shared/i18n';
import { navigate } from '../../../../shared/navigation';
import { Notice, RetryNotice, STATE_LOOKS, Text } from '../../../../shared/ui';
import { NoTrains } from '../../components/no-trains/no-trains.component';
import { useT } from '../../strings';
import { useStyles } from './position-view.style';
import type { PositionViewModel } from './position-view.view-model';

const HEADER_TEXT = {
  variant: 'caption',
  colour: 'muted',
  maxFontSizeMultiplier: 1.4,
} as const;

/** Each names the side that its trains are drawn on. */
export function DirectionHeader({ diagram }: { diagram: LineDiagram }) {
  const format = useFormat();
  const styles = useStyles();
  const { up, down } = diagram.directionNames;
  return (
    <View style={styles.directions}>
      <Text
        {...HEADER_TEXT}
        style={styles.direction}
      >{`↑ ${format.name(down)}`}</Text>
      <Text
        {...HEADER_TEXT}
        style={[styles.direction, styles.rightward]}
      >{`${format.name(up)} ↓`}</Text>
    </View>
  );
}

export function LineNotices({ model }: { model: PositionViewModel }) {
  const { lineId, status, positions, markers } = model;
  const t = useT();
  const common = useCommonT();
  const format = useFormat();
  const empty = positions.data !== undefined && markers.length === 0;
  return (
    <>
      {status && status.state !== 'normal' && (
        <Notice
          {...STATE_LOOKS[status.state]}
          title={common(`state.${status.state}`)}
          message={format.text(status, 'summary')}
          action={{
            label: t('details'),
            onPress: () => navigate('LineStatus', { lineId }),
          }}
        />
      )}
      <RetryNotice query={positions} />
      {positions.error && !positions.data && !positions.isOffline && (
        <Notice
          tone="warning"
          icon="warning-outline"
          message={common(`error.${positions.error.kind}`)}
          action={{
            label: common('retry'),
            onPress: () => void positions.refetch(),
          }}
        />
      )}
      {empty && !positions.isOffline && status?.state !== 'suspended' && (
        <NoTrains lineId={lineId} />
      )}
    </>
  );
}
