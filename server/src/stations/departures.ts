import {
  calendarDay,
  formatDay,
  formatInstant,
  HOUR,
  MINUTE,
  SECOND,
  serviceDayStart,
  type Departure,
  type Instant,
} from '@ttr/contract';
import { runsOn, type Closure, type LiveRun, type Run } from '@ttr/planner';
import type { Diagrams } from '../diagram';
import type { LiveService } from '../live';
import type { Network } from '../network';
import type { Boarding, Way } from './boardings';

export interface BoardSources {
  network: Network;
  diagrams: Diagrams;
  live: LiveService;
  closures: readonly Closure[];
  now: Instant;
}

/** Enough to reach the morning's first train, or the next of a rural line's three a day. */
const LOOK_AHEAD = 18 * HOUR;
/** A train due this long ago may be late enough to be still to come. */
const LOOK_BACK = 3 * HOUR;
const PER_WAY = 4;

interface Coming {
  run: Run;
  boarding: Boarding;
  scheduled: Instant;
  expected: Instant;
  liveRun: LiveRun | undefined;
}

/** The first few trains still to leave on one service day, and all late ones due before them. */
function comingOn(
  { network: { schedule }, live, now }: BoardSources,
  { boardings }: Way,
  day: number,
): Coming[] {
  const dayStart = serviceDayStart(day, schedule.timeZone);
  // A train stays on the board through the minute that the board shows for it.
  const thisMinute = now - (now % MINUTE);
  const coming: Coming[] = [];
  let punctual = 0;
  for (const boarding of boardings) {
    const scheduled = dayStart + boarding.seconds * SECOND;
    if (scheduled > now + LOOK_AHEAD || punctual === PER_WAY) break;
    if (scheduled < now - LOOK_BACK) continue;
    if (!runsOn(schedule, boarding.service, day)) continue;
    const run = { trip: boarding.trip, day };
    const liveRun = live.find(run);
    const delay = liveRun?.cancelled
      ? 0
      : (liveRun?.depDelay[boarding.position] ?? 0);
    const expected = scheduled + delay * SECOND;
    if (expected < thisMinute) continue;
    coming.push({ run, boarding, scheduled, expected, liveRun });
    if (delay <= 0) punctual++;
  }
  return coming;
}

function hindranceOf(
  { closures, live }: BoardSources,
  { run, boarding, expected, liveRun }: Coming,
): Departure['hindrance'] {
  if (liveRun?.cancelled || liveRun?.skipped.includes(boarding.position)) {
    return 'cancelled';
  }
  const closed = closures.some(
    ({ from, until, hops }) =>
      from <= expected && expected < until && hops.includes(boarding.call),
  );
  if (closed) return 'suspended';
  return live.isHeld(run) ? 'held' : undefined;
}

function describe(sources: BoardSources, way: Way, coming: Coming): Departure {
  const { network, diagrams } = sources;
  const { schedule, timeZone } = network;
  const { run, boarding, liveRun } = coming;
  const { position, call } = boarding;
  const serviceType = network.labels[schedule.trips.serviceType[run.trip]];
  const { destinationId, destination, loopDirection } = diagrams.headingOf(
    run,
    position,
  );
  return {
    tripId: network.tripId(run.trip),
    serviceDate: formatDay(run.day),
    lineId: network.lines[way.line].id,
    direction: way.direction,
    scheduledDep: formatInstant(coming.scheduled, timeZone),
    dep: formatInstant(coming.expected, timeZone),
    live:
      liveRun !== undefined &&
      position >= liveRun.firstKnown &&
      position <= liveRun.lastKnown,
    hindrance: hindranceOf(sources, coming),
    serviceType: serviceType.name,
    serviceTypeEn: serviceType.nameEn,
    destinationId,
    destination,
    loopDirection,
    platform: network.stops[schedule.calls.stop[call]].platform,
  };
}

const soonestFirst = (a: Coming, b: Coming) => a.expected - b.expected;

/** The next trains of every way, so that a busy line never crowds a quiet one off the board. */
export function nextDepartures(
  sources: BoardSources,
  ways: readonly Way[],
): Departure[] {
  const today = calendarDay(sources.now, sources.network.timeZone);
  return ways
    .flatMap(way =>
      [today - 2, today - 1, today, today + 1]
        .flatMap(day => comingOn(sources, way, day))
        .sort(soonestFirst)
        .slice(0, PER_WAY)
        .map(coming => ({ way, coming })),
    )
    .sort((a, b) => soonestFirst(a.coming, b.coming))
    .map(({ way, coming }) => describe(sources, way, coming));
}
