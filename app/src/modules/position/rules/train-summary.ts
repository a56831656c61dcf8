import {
  minutesLate,
  type Instant,
  type TrainPosition,
  type Trip,
} from '@ttr/contract';
import { joinParts, type Format } from '../../../shared/format';
import { commonTIn } from '../../../shared/i18n';
import type { Tone } from '../../../shared/theme';
import { tIn } from '../strings';
import { progressOf, stopsOf, type Stage, type Stop } from './journey';
import {
  delayTag,
  isStale,
  placeOf,
  titleOf,
  type StationNames,
} from './train-words';

/** How sure the expected times are. Only `fresh` ones are counted down to. */
export type Certainty = 'fresh' | 'rough' | 'held' | 'void';

export interface TrainSummary {
  title: string;
  place?: string;
  tag?: { label: string; tone: Tone };
  notice?: { message: string; tone: Tone };
  position?: TrainPosition;
  stops: Stop[];
  next: number;
  certainty: Certainty;
}

function tagOf(
  stage: Stage,
  next: Stop | undefined,
  position: TrainPosition | undefined,
  format: Format,
): TrainSummary['tag'] {
  const common = commonTIn[format.language];
  if (stage === 'cancelled')
    return { label: tIn[format.language]('cancelled'), tone: 'danger' };
  if (!next) return undefined;
  const { live, scheduledDep, dep } = next.call;
  if (!live && stage !== 'running')
    return { label: common('scheduled'), tone: 'neutral' };
  const late =
    stage === 'running' && position
      ? position.delayMin
      : minutesLate(Date.parse(scheduledDep), Date.parse(dep));
  return delayTag(late, format) ?? { label: common('onTime'), tone: 'success' };
}

function noticeOf(
  trip: Trip,
  stage: Stage,
  heldSince: string | undefined,
  format: Format,
): TrainSummary['notice'] {
  const t = tIn[format.language];
  const [first] = trip.calls;
  const start = first && {
    station: format.name(first),
    time: format.moment(first.dep),
  };
  if (stage === 'cancelled')
    return { tone: 'danger', message: t('cancelledNotice') };
  if (heldSince) {
    return {
      tone: 'warning',
      message: t('heldSince', { time: format.clock(heldSince) }),
    };
  }
  if (stage === 'waiting')
    return { tone: 'primary', message: t('setsOut', start) };
  if (stage === 'approaching')
    return { tone: 'primary', message: t('approaching', start) };
  return stage === 'running'
    ? undefined
    : { tone: 'neutral', message: t(stage) };
}

/** What the sheet and the stops screen both say of a train. */
export function summarise(
  trip: Trip,
  stationNames: StationNames,
  format: Format,
  now: Instant,
): TrainSummary {
  const stops = stopsOf(trip);
  const { stage, next } = progressOf(trip, stops, now);
  const position =
    stage === 'running' || stage === 'approaching' ? trip.position : undefined;
  const stale = position !== undefined && isStale(position, now);
  const heldSince = stale ? undefined : position?.heldSince;
  const tag = tagOf(stage, stops.at(next), position, format);

  let certainty: Certainty = stage === 'running' && !stale ? 'fresh' : 'rough';
  if (heldSince) certainty = 'held';
  if (stage === 'cancelled') certainty = 'void';
  return {
    title: titleOf(stage === 'running' && position ? position : trip, format),
    place:
      position &&
      joinParts(
        placeOf(position, stationNames, format),
        stale &&
          tIn[format.language]('lastUpdated', {
            time: format.clock(position.observedAt),
          }),
      ),
    // Old news of a delay is still a warning; old news of none is no promise.
    tag: stale && tag?.tone === 'success' ? undefined : tag,
    notice: noticeOf(trip, stage, heldSince, format),
    position,
    stops,
    next,
    certainty,
  };
}
