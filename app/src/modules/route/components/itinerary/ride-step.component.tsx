import type { Instant, Route } from '@ttr/contract';
import { useState } from 'react';
import { View } from 'react-native';
import { useFontScale } from '../../../../core/device';
import { joinParts } from '../../../../shared/format';
import type { Colour } from '../../../../shared/theme';
import { Icon, LineBadge, Text } from '../../../../shared/ui';
import type { FarePart } from '../../rules/fare-parts';
import {
  legSpan,
  minutesBetween,
  punctuality,
  type Ride,
  type TroubleOf,
} from '../../rules/journey';
import {
  endName,
  fareText,
  punctualityText,
  rideName,
  serviceText,
} from '../../wording/route-words';
import { useWords, type Words } from '../../wording/words';
import { MODE_LOOKS } from '../mode-looks';
import { STACKED_FROM, useStyles } from './itinerary.style';
import {
  CarAdvice,
  LineTrouble,
  StopsToggle,
  TrainLink,
} from './ride-extras.component';
import { StepRow, type Track } from './step-row.component';

interface Props {
  ride: Ride;
  track: Track | undefined;
  /** The ticket that starts with this ride, if one does. */
  farePart: FarePart | undefined;
  pricing: Route;
  trouble: ReturnType<TroubleOf>;
  staleSince: Instant | undefined;
}

function ticketText(words: Words, { farePart: part, pricing }: Props) {
  if (!part || part.fare === null) return undefined;
  const fare = fareText(words, part.fare, { currency: pricing.currency });
  return part.rides.length > 1
    ? words.t('fareTo', { fare, place: endName(words, part.last.to) })
    : fare;
}

/** How the train is running, or how many bikes the dock has. */
function liveNews(
  words: Words,
  { ride, staleSince }: Props,
): { text: string; colour: Colour } | undefined {
  const isLive = staleSince === undefined;
  const { bikesAvailable: count } = ride;
  if (count !== undefined && isLive) {
    return count === 0
      ? { text: words.t('noBikes'), colour: 'danger' }
      : { text: words.t('bikes', { count }), colour: 'success' };
  }
  if (ride.blocked && isLive) {
    return { text: words.t('notRunning'), colour: 'danger' };
  }
  const timing = punctuality(ride);
  if (!timing) return undefined;
  const calm = timing.kind === 'on-time' && isLive ? 'success' : 'muted';
  return {
    text: punctualityText(words, timing, staleSince),
    colour: timing.kind === 'late' ? 'warning' : calm,
  };
}

function StopsOnTheWay({ ride, track }: Pick<Props, 'ride' | 'track'>) {
  const styles = useStyles();
  const { format } = useWords();
  return ride.stops?.map((stop, index) => (
    <StepRow
      key={index}
      above={track}
      marker={styles.stopMarker}
      time={
        <Text variant="caption" colour="muted">
          {format.clock(stop.arr)}
        </Text>
      }
    >
      <Text variant="secondary" style={styles.stop}>
        {format.name(stop)}
      </Text>
    </StepRow>
  ));
}

export function RideStep(props: Props) {
  const { ride, track, trouble } = props;
  const styles = useStyles();
  const words = useWords();
  const isStacked = useFontScale() >= STACKED_FROM;
  const [showsStops, setShowsStops] = useState(false);
  const { line, lineId, mode, stops = [], metres } = ride;
  const service = serviceText(words, ride);
  const news = liveNews(words, props);
  const facts = joinParts(
    words.format.duration(minutesBetween(legSpan(ride))),
    metres !== undefined && mode === 'bike' && words.format.distance(metres),
    ticketText(words, props),
  );

  return (
    <>
      <StepRow above={track}>
        <View style={styles.ride}>
          <View style={isStacked ? styles.stacked : styles.inline}>
            {line && mode !== 'bike' ? (
              <LineBadge line={{ ...line, mode }} />
            ) : (
              <Icon name={MODE_LOOKS[mode].icon} colour="text" />
            )}
            <View style={styles.shrinking}>
              <Text bold>{rideName(words, ride)}</Text>
              {service ? <Text variant="secondary">{service}</Text> : null}
            </View>
          </View>
          <Text variant="secondary" colour="muted">
            {facts}
            {news && ' · '}
            {news && <Text colour={news.colour}>{news.text}</Text>}
          </Text>
          {trouble && lineId && <LineTrouble lineId={lineId} state={trouble} />}
          {ride.carHint && <CarAdvice hint={ride.carHint} />}
        </View>
        <View style={styles.links}>
          {stops.length > 0 && (
            <StopsToggle
              count={stops.length + 1}
              open={showsStops}
              onChange={setShowsStops}
            />
          )}
          <TrainLink ride={ride} />
        </View>
      </StepRow>
      {showsStops && <StopsOnTheWay ride={ride} track={track} />}
    </>
  );
}
