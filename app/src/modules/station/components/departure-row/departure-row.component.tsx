import type { Departure, Instant, Line } from '@ttr/contract';
import { View } from 'react-native';
import { useFontScale } from '../../../../core/device';
import { joinParts, useFormat } from '../../../../shared/format';
import { useCommonT } from '../../../../shared/i18n';
import { Tag, Text, Touchable } from '../../../../shared/ui';
import { openTrain } from '../../links';
import { delayOf, headingText, minutesUntil } from '../../rules/next-trains';
import { useT } from '../../strings';
import { useStyles } from './departure-row.style';

interface Props {
  departure: Departure;
  stationId: string;
  now: Instant;
  /** Named where the row stands among other lines' trains. */
  line?: Line;
}

function Countdown({ departure, now }: Pick<Props, 'departure' | 'now'>) {
  const t = useT();
  const format = useFormat();
  const { hindrance } = departure;
  if (hindrance) {
    return (
      <Tag
        label={t(`hindrance.${hindrance}`)}
        tone={hindrance === 'held' ? 'warning' : 'danger'}
      />
    );
  }
  const minutes = minutesUntil(departure, now);
  return (
    <Text bold variant="secondary" colour="primary">
      {minutes < 1
        ? t('leavingNow')
        : t('leavingIn', { time: format.duration(minutes) })}
    </Text>
  );
}

export function DepartureRow({ departure, stationId, now, line }: Props) {
  const t = useT();
  const common = useCommonT();
  const format = useFormat();
  const styles = useStyles();
  const largeText = useFontScale() > 1.3;
  const { platform, live, hindrance } = departure;
  const late = delayOf(departure);
  const gone = hindrance === 'cancelled' || hindrance === 'suspended';
  const punctuality =
    !hindrance && late === 0 && common(live ? 'onTime' : 'scheduled');
  const details = joinParts(
    line && format.name(line),
    platform && common('platform', { platform }),
    punctuality,
  );

  return (
    <Touchable
      style={styles.row}
      onPress={() => openTrain(departure, stationId)}
    >
      <Text
        variant="heading"
        colour={gone ? 'muted' : 'text'}
        style={gone && styles.struck}
      >
        {format.clock(departure.dep)}
      </Text>
      <View style={[styles.words, largeText && styles.wordsBelow]}>
        <Text>
          {joinParts(
            format.text(departure, 'serviceType'),
            headingText(departure, { format, t }),
          )}
        </Text>
        <Text variant="caption" colour="muted">
          {details}
          {late > 0 && details ? ' · ' : ''}
          {late > 0 && (
            <Text bold colour="warning">
              {common('delayMin', { count: late })}
            </Text>
          )}
        </Text>
      </View>
      <Countdown departure={departure} now={now} />
    </Touchable>
  );
}
