import type { Instant } from '@ttr/contract';
import { Fragment } from 'react';
import { View } from 'react-native';
import { useFormat } from '../../../../shared/format';
import { LineBadge, Text } from '../../../../shared/ui';
import type { Stop } from '../../rules/journey';
import type { TrainSummary } from '../../rules/train-summary';
import { useT } from '../../strings';
import { useStyles } from './stop-list.style';
import { StopRow } from './stop-row.component';

interface Props {
  summary: TrainSummary;
  /** Those of the summary's stops to list. */
  stops: readonly Stop[];
  boarding?: Stop;
  now: Instant;
}

function Turn({ stop: { turn, part } }: { stop: Stop }) {
  const t = useT();
  const format = useFormat();
  const styles = useStyles();
  return (
    <View style={styles.turn}>
      <LineBadge small line={part.line} />
      <Text bold variant="secondary" colour="muted" style={styles.station}>
        {t(turn === 'splits' ? 'portionOn' : 'continuesOn', {
          line: format.name(part.line),
        })}
      </Text>
    </View>
  );
}

export function StopList({ summary, stops, boarding, now }: Props) {
  const { certainty, next, position } = summary;
  // A train that stands at a stop is counted down to the one after.
  const standsAt =
    position && position.toRow === undefined && position.fromStationId;
  const here = summary.stops
    .slice(next, next + 1)
    .find(stop => stop.call.stationId === standsAt);
  const awaited = summary.stops.at(here ? next + 1 : next);
  return (
    <View>
      {stops.map(stop => (
        <Fragment key={stop.key}>
          {stop.turn && <Turn stop={stop} />}
          <StopRow
            stop={stop}
            certainty={certainty}
            countFrom={
              certainty === 'fresh' && stop === awaited ? now : undefined
            }
            boarding={stop === boarding}
            standing={stop === here && next < summary.stops.length - 1}
            passed={summary.stops.indexOf(stop) < next}
          />
        </Fragment>
      ))}
    </View>
  );
}
