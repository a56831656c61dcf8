import {
  metresBetween,
  MINUTE,
  type CarCrowding,
  type Day,
  type Instant,
  type Point,
} from '@ttr/contract';

/** How long after its report a delay is believed, on its own trip and on onward ones. */
export const DELAY_CARRIES_FOR = 90 * MINUTE;

/** From the call of this sequence on, delays in seconds; without them, nothing is known. */
export type DelayStep =
  [sequence: number, arrival: number, departure: number] | [sequence: number];

/** What a trip update said. */
export interface Prediction {
  observedAt: Instant;
  cancelled: boolean;
  steps: DelayStep[];
  skipped: number[];
}

/** Where a train was seen. */
export interface Sighting {
  observedAt: Instant;
  /** The first of the reports that had it there. */
  since: Instant;
  /** The call that it stands at or, if `underWay`, has left. */
  sequence: number;
  underWay: boolean;
  fromStationId: string;
  toStationId?: string;
  point?: Point;
  crowding: CarCrowding[];
  /** Seconds. Kept only while no later prediction says otherwise. */
  delay?: number;
  serviceType?: string;
  destinationId?: string;
}

/** All that is known of one run. It holds ids and no indexes, so it outlives an import. */
export interface Report {
  tripId: string;
  day: Day;
  keepUntil: Instant;
  prediction?: Prediction;
  sighting?: Sighting;
}

export const reportKey = ({ tripId, day }: Pick<Report, 'tripId' | 'day'>) =>
  `${day} ${tripId}`;

export const lastHeard = ({ prediction, sighting }: Report): Instant =>
  Math.max(prediction?.observedAt ?? 0, sighting?.observedAt ?? 0);

const CLOCKS_DIFFER_BY = 2 * MINUTE;
const GPS_WANDERS_METRES = 100;

/** A report dated in the future must not shut out the true ones that follow it. */
function isOlder(
  next: { observedAt: Instant },
  known: { observedAt: Instant } | undefined,
  now: Instant,
): boolean {
  if (!known || next.observedAt >= known.observedAt) return false;
  const latest = now + CLOCKS_DIFFER_BY;
  return known.observedAt <= latest || next.observedAt > latest;
}

const samePlace = (a: Sighting, b: Sighting) =>
  a.sequence === b.sequence &&
  a.fromStationId === b.fromStationId &&
  a.toStationId === b.toStationId &&
  !(a.point && b.point && metresBetween(a.point, b.point) > GPS_WANDERS_METRES);

/** The report with what `news` adds to it, or undefined if that is older than what it holds. */
export function updateReport(
  known: Report | undefined,
  news: Report,
  now: Instant,
): Report | undefined {
  if (!known) return news;
  let { prediction, sighting } = known;
  if (news.prediction) {
    if (isOlder(news.prediction, prediction, now)) return undefined;
    prediction = news.prediction;
    if (prediction.steps.length > 0 && !isOlder(prediction, sighting, now)) {
      sighting &&= { ...sighting, delay: undefined };
    }
  }
  if (news.sighting) {
    const seen = news.sighting;
    if (isOlder(seen, sighting, now)) return undefined;
    sighting =
      sighting && samePlace(sighting, seen) && sighting.since < seen.since
        ? { ...seen, since: sighting.since, point: sighting.point }
        : seen;
    if (prediction?.steps.length && isOlder(seen, prediction, now)) {
      sighting = { ...sighting, delay: undefined };
    }
  }
  const keepUntil = Math.max(known.keepUntil, news.keepUntil);
  return { ...known, keepUntil, prediction, sighting };
}
