import {
  formatDay,
  MINUTE,
  riderDay,
  type Instant,
  type Leg,
  type Route,
  type RouteNotice,
  type RouteResults,
} from '@ttr/contract';
import type { FirstTrain, Journey, Notice, Plan } from '@ttr/planner';
import { createHash } from 'node:crypto';
import { legsOf } from './legs';
import { namedLine, namedStation, timeText, type Wording } from './wording';

const ID_LENGTH = 16;

/** Made of trains and places, so that a route keeps its id when its expected times move. */
function routeId(legs: readonly Leg[]): string {
  const parts = legs.map(leg =>
    [
      leg.mode,
      leg.tripId,
      leg.serviceDate,
      leg.fromPlaceId,
      leg.toPlaceId,
    ].join(),
  );
  const hash = createHash('sha1').update(parts.join('\n'));
  return hash.digest('base64url').slice(0, ID_LENGTH);
}

function routeOf(wording: Wording, journey: Journey): Route {
  const { dep, arr, fare, currency, fareEstimated, transfers, rideable } =
    journey;
  const legs = legsOf(wording, journey.steps);
  // Counted between the minutes that a clock shows, so 08:02–08:28 always reads 26.
  const duration = Math.floor(arr / MINUTE) - Math.floor(dep / MINUTE);
  const id = routeId(legs);
  return {
    id,
    legs,
    fare,
    currency,
    fareEstimated,
    duration,
    transfers,
    rideable,
  };
}

function noticeOf(wording: Wording, notice: Notice): RouteNotice {
  const time = (instant: Instant) => timeText(wording, instant);
  const timeIfAny = (instant?: Instant) =>
    instant === undefined ? undefined : time(instant);
  const times = ({ dep, arr }: FirstTrain) => ({
    dep: time(dep),
    arr: time(arr),
  });

  switch (notice.kind) {
    case 'no-route':
      return notice;
    case 'last-train': {
      const { kind, dep, tightChange: change } = notice;
      const tightChange = change && {
        ...namedStation(wording, change.station),
        spareMin: change.spareMin,
      };
      return { kind, dep: time(dep), tightChange };
    }
    case 'no-more-today': {
      const { kind, firstTrain: first, nearestTonight: nearest } = notice;
      const nearestTonight = nearest && {
        ...namedStation(wording, nearest.station),
        arr: time(nearest.arr),
        metresAway: nearest.metresAway,
      };
      return { kind, firstTrain: first && times(first), nearestTonight };
    }
    case 'before-first-train':
      return { kind: notice.kind, firstTrain: times(notice.firstTrain) };
    case 'wait-or-go-round':
      return {
        kind: notice.kind,
        ...namedLine(wording, notice.line),
        expectedResumeAt: timeIfAny(notice.expectedResumeAt),
        goRoundArr: timeIfAny(notice.goRoundArr),
        waitArr: timeIfAny(notice.waitArr),
        waitWinsBy: timeIfAny(notice.waitWinsBy),
      };
  }
}

function outsideTimetable(
  { directory }: Wording,
  when: Instant,
): RouteNotice | undefined {
  const { feeds, timeZone } = directory.network;
  const day = riderDay(when, timeZone);
  const first = Math.min(...feeds.map(feed => feed.firstDay));
  const last = Math.max(...feeds.map(feed => feed.lastDay));
  return day < first || day > last
    ? { kind: 'outside-timetable', from: formatDay(first), to: formatDay(last) }
    : undefined;
}

export function resultsOf(
  wording: Wording,
  { journeys, notice }: Plan,
  when: Instant,
): RouteResults {
  const routes = journeys.map(journey => routeOf(wording, journey));
  const unexplained = notice?.kind === 'no-route';
  const outside = unexplained ? outsideTimetable(wording, when) : undefined;
  return { routes, notice: outside ?? (notice && noticeOf(wording, notice)) };
}
