import {
  formatDay,
  formatInstant,
  MINUTE,
  minutesLate,
  POSITION_GONE_AFTER,
  POSITION_STALE_AFTER,
  SECOND,
  type Instant,
  type TrainPosition,
} from '@ttr/contract';
import { lineOf, type LineIndex, type LiveRun } from '@ttr/planner';
import { onwardRuns } from '../../diagram';
import { placeOf, type Place, type Railway } from '../state/places';
import { lastHeard } from '../state/report';
import {
  sequenceAt,
  spotAt,
  stayAt,
  timesOf,
  type RunTimes,
} from '../state/run-times';
import type { Snapshot } from '../state/snapshot';
import { delayAt, type Train } from '../state/train';
import { signOf } from './train-sign';

export interface LiveView extends Railway {
  snapshot: Snapshot;
  now: Instant;
}

interface Fix extends Place {
  observedAt: Instant;
}

/** Where a train was seen or, for a feed that has predictions alone, where they put it. */
function fixOf({ network, snapshot }: LiveView, train: Train): Fix | undefined {
  const { report, spot, delaysAt } = train;
  const { sighting } = report;
  if (
    sighting &&
    spot &&
    delaysAt - sighting.observedAt < POSITION_STALE_AFTER
  ) {
    const { fromStationId, toStationId, observedAt } = sighting;
    return { ...spot, fromStationId, toStationId, observedAt };
  }
  const live = snapshot.find(train.live);
  if (!live || train.live.lastKnown < 0) return undefined;
  // Feeds leave out the calls already made. The train was about as late at those.
  const expected = timesOf(network.schedule, live, live);
  const lag = (position: number) =>
    position < live.firstKnown ? live.arrDelay[live.firstKnown] * SECOND : 0;
  const times: RunTimes = {
    last: expected.last,
    arr: position => expected.arr(position) + lag(position),
    dep: position => expected.dep(position) + lag(position),
  };
  const running = delaysAt >= times.dep(0) && delaysAt <= times.arr(times.last);
  return running
    ? {
        ...placeOf(network, live, spotAt(times, delaysAt)),
        observedAt: delaysAt,
      }
    : undefined;
}

/** An express is between stops for long; its times say which of the passed stations it is near. */
function rowsOf(view: LiveView, live: LiveRun, fix: Fix) {
  const { schedule } = view.network;
  const way = view.diagrams.wayOf(schedule.trips.course[live.trip]);
  if (!fix.underWay) return { fromRow: way.rows[fix.position] };

  const { rows } = view.diagrams.of(lineOf(schedule, live.trip));
  const hop = way.hops[fix.position];
  const indexOf = (id?: string) =>
    hop.findIndex(row => rows[row].stationId === id);
  const first = Math.max(0, indexOf(fix.fromStationId));
  if (!fix.toStationId || first === hop.length - 1)
    return { fromRow: hop[first] };

  const reached = indexOf(fix.toStationId);
  const last = reached > first ? reached : hop.length - 1;
  const { from, until } = stayAt(timesOf(schedule, live, live), fix);
  const share = (fix.observedAt - from) / Math.max(SECOND, until - from);
  const due = Math.floor(share * (hop.length - 1));
  const track = Math.min(last - 1, Math.max(first, due));
  return { fromRow: hop[track], toRow: hop[track + 1] };
}

function hasMovedOn(view: LiveView, live: LiveRun, fix: Fix): boolean {
  const { schedule } = view.network;
  const { last } = timesOf(schedule, live);
  return onwardRuns(schedule, live, last).some(onward => {
    const next = view.snapshot.trainOf(onward);
    const seen = next && fixOf(view, next);
    if (!seen) return false;
    return seen.observedAt === fix.observedAt
      ? seen.position > onward.joins || seen.underWay || fix.position === last
      : seen.observedAt > fix.observedAt;
  });
}

/** `heardAt` is the latest report from the train's line. */
function positionOf(view: LiveView, train: Train, heardAt: Instant) {
  const { network, diagrams, snapshot, now } = view;
  const { schedule, timeZone } = network;
  const live = snapshot.find(train.live);
  const fix = fixOf(view, train);
  if (!live || !fix || live.cancelled) return undefined;

  // A feed falls silent about a train that has arrived; that is no lost contact.
  const times = timesOf(schedule, live, live);
  const arrived =
    heardAt > Math.max(times.arr(times.last), fix.observedAt) + MINUTE;
  const gone = now - fix.observedAt >= POSITION_GONE_AFTER;
  if (gone || arrived || hasMovedOn(view, live, fix)) return undefined;

  const { report, heldSince } = train;
  return {
    tripId: report.tripId,
    serviceDate: formatDay(live.day),
    lineId: network.lines[lineOf(schedule, live.trip)].id,
    direction: diagrams.wayOf(schedule.trips.course[live.trip]).direction,
    ...signOf(view, live, fix.position, report.sighting),
    fromStationId: fix.fromStationId,
    toStationId: fix.toStationId,
    ...rowsOf(view, live, fix),
    nextSequence: sequenceAt(
      schedule,
      live,
      fix.position + Number(fix.underWay),
    ),
    dueAt: formatInstant(stayAt(times, fix).until, timeZone),
    delayMin: minutesLate(0, delayAt(live, fix) * SECOND),
    crowding: report.sighting?.crowding ?? [],
    heldSince: heldSince ? formatInstant(heldSince, timeZone) : undefined,
    observedAt: formatInstant(fix.observedAt, timeZone),
  } satisfies TrainPosition;
}

/** The trains on a line, in order of trip id so that the same trains give the same bytes. */
export function positionsOn(view: LiveView, line: LineIndex): TrainPosition[] {
  const trains = view.snapshot.trainsOn(line);
  const heardAt = trains.reduce(
    (latest, { report }) => Math.max(latest, lastHeard(report)),
    0,
  );
  return trains
    .flatMap(
      train => positionOf(view, train, Math.min(heardAt, view.now)) ?? [],
    )
    .sort((a, b) => (a.tripId < b.tripId ? -1 : 1));
}
