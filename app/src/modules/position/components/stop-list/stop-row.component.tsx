import { MINUTE, type Instant } from '@ttr/contract';
import { View } from 'react-native';
import { joinParts, useFormat } from '../../../../shared/format';
import { useCommonT } from '../../../../shared/i18n';
import { navigate } from '../../../../shared/navigation';
import { Text, Touchable } from '../../../../shared/ui';
import type { Stop } from '../../rules/journey';
import type { Certainty } from '../../rules/train-summary';
import { useT } from '../../strings';
import { useStyles } from './stop-list.style';

interface Props {
  stop: Stop;
  certainty: Certainty;
  /** Set on the stop that is counted down to. */
  countFrom?: Instant;
  boarding: boolean;
  /** The train stands here now. */
  standing: boolean;
  passed: boolean;
}

function useStopWords(props: Props) {
  const { stop, certainty, countFrom, boarding, standing, passed } = props;
  const t = useT();
  const common = useCommonT();
  const format = useFormat();
  const { call, part } = stop;
  const leaving = stop.origin || boarding || standing;
  const expected = leaving ? call.dep : call.arr;
  const [time, scheduled] = [
    expected,
    leaving ? call.scheduledDep : call.scheduledArr,
  ].map(format.clock);
  const off = call.skipped || part.cancelled || certainty === 'void';
  const minutes =
    countFrom && Math.floor((Date.parse(expected) - countFrom) / MINUTE);
  return {
    name: format.name(call),
    note: joinParts(
      boarding && !passed && t('boardHere'),
      call.platform && common('platform', { platform: call.platform }),
      minutes !== undefined &&
        !off &&
        (minutes > 0 ? t('inMinutes', { count: minutes }) : t('due')),
    ),
    struck: off || time !== scheduled ? scheduled : undefined,
    time: off ? t(call.skipped ? 'skipped' : 'cancelled') : time,
    after: certainty === 'held' && !off && !passed ? t('orLater') : undefined,
    off,
  };
}

export function StopRow(props: Props) {
  const t = useT();
  const styles = useStyles();
  const { name, note, struck, time, after, off } = useStopWords(props);
  const ink = props.passed ? 'muted' : 'text';
  return (
    <Touchable
      role="link"
      aria-label={joinParts(
        name,
        time,
        after,
        struck && t('wasScheduled', { time: struck }),
        note,
      )}
      onPress={() =>
        navigate('StationDetail', { stationId: props.stop.call.stationId })
      }
      style={styles.stop}
    >
      <View style={styles.station}>
        <Text bold={props.boarding} colour={ink}>
          {name}
        </Text>
        {note ? (
          <Text variant="caption" colour="muted">
            {note}
          </Text>
        ) : null}
      </View>
      <View style={styles.times}>
        {struck && (
          <Text variant="caption" colour="muted" style={styles.struck}>
            {struck}
          </Text>
        )}
        <Text bold colour={off ? 'danger' : ink}>
          {time}
        </Text>
        {after && (
          <Text variant="caption" colour="muted">
            {after}
          </Text>
        )}
      </View>
    </Touchable>
  );
}
