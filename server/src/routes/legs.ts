import { formatDay, type CarHint, type Leg } from '@ttr/contract';
import {
  arrivalAt,
  departureAt,
  instantOf,
  stationAt,
  sumOfFares,
  type MoveStep,
  type RideStep,
  type Step,
} from '@ttr/planner';
import {
  namedEnds,
  namedLine,
  namedStation,
  timeText,
  type Wording,
} from './wording';

/** Seated trips on one line, such as the laps of a loop, which a rider sees as one leg. */
type Sitting = RideStep[];

function groupSittings(steps: readonly Step[]): (Sitting | MoveStep)[] {
  const groups: (Sitting | MoveStep)[] = [];
  for (const step of steps) {
    const last = groups.at(-1);
    if (step.mode !== 'ride') groups.push(step);
    else if (
      step.staySeated &&
      Array.isArray(last) &&
      last[0].line === step.line
    ) {
      last.push(step);
    } else groups.push([step]);
  }
  return groups;
}

function moveLeg(wording: Wording, move: MoveStep): Leg {
  const { mode, from, to, fare, metres } = move;
  const pickup = mode === 'bike' && 'dock' in from ? from.dock : undefined;
  return {
    mode,
    ...namedEnds(wording, from, to),
    dep: timeText(wording, move.dep),
    arr: timeText(wording, move.arr),
    fare,
    metres,
    bikesAvailable:
      pickup === undefined ? undefined : wording.docks[pickup].bikesAvailable,
  };
}

function stopsOnTheWay(wording: Wording, sitting: Sitting): Leg['stops'] {
  const { schedule } = wording.directory.network;
  return sitting
    .flatMap(({ trip, stops, alight, arr }) =>
      [...stops, { position: alight, arr }].map(stop => ({
        ...namedStation(wording, stationAt(schedule, trip, stop.position)),
        arr: timeText(wording, stop.arr),
      })),
    )
    .slice(0, -1);
}

function carHintOf(
  { directory, carHintFor }: Wording,
  ride: RideStep,
  next: RideStep | undefined,
): CarHint | undefined {
  if (next?.staySeated) return undefined;
  const { network, stations, lines } = directory;
  const { courses, trips, stops } = network.schedule;
  return carHintFor({
    stationId: stations[stops.station[ride.toStop]].id,
    lineId: lines[ride.line].id,
    direction: courses.direction[trips.course[ride.trip]] ? 'down' : 'up',
    platform: network.stops[ride.toStop].platform,
    nextLineId: next && lines[next.line].id,
  });
}

/** Which train it is, as its front and the station's boards would say. */
function trainOf(wording: Wording, ride: RideStep) {
  const { network } = wording.directory;
  const { trip, day, board } = ride;
  const serviceType = network.labels[network.schedule.trips.serviceType[trip]];
  const line = namedLine(wording, ride.line);
  const state = wording.statuses.get(line.lineId)?.state;
  return {
    ...line,
    lineState: state === 'normal' ? undefined : state,
    tripId: network.tripId(trip),
    serviceDate: formatDay(day),
    serviceType: serviceType.name || undefined,
    serviceTypeEn: serviceType.nameEn,
    ...wording.diagrams.headingOf({ trip, day }, board),
  };
}

function rideLeg(wording: Wording, sitting: Sitting, next?: RideStep): Leg {
  const { network, lines } = wording.directory;
  const { schedule } = network;
  const [first, last] = [sitting[0], sitting[sitting.length - 1]];
  const [from, to] = [first.fromStop, last.toStop].map(stop => ({
    station: schedule.stops.station[stop],
  }));
  const scheduled = (day: number, seconds: number) =>
    timeText(wording, instantOf(schedule, day, seconds));
  const surcharge = sitting.reduce((sum, ride) => sum + ride.surcharge, 0);
  return {
    mode: lines[first.line].mode,
    ...namedEnds(wording, from, to),
    dep: timeText(wording, first.dep),
    arr: timeText(wording, last.arr),
    scheduledDep: scheduled(
      first.day,
      departureAt(schedule, first.trip, first.board),
    ),
    scheduledArr: scheduled(
      last.day,
      arrivalAt(schedule, last.trip, last.alight),
    ),
    fare: sumOfFares(sitting),
    surcharge,
    fareContinues: first.continues,
    ...trainOf(wording, first),
    live: sitting.some(ride => ride.live),
    blocked: sitting.some(ride => ride.blocked),
    staySeated: first.staySeated,
    platform: network.stops[first.fromStop].platform,
    arrivalPlatform: network.stops[last.toStop].platform,
    stops: stopsOnTheWay(wording, sitting),
    changeSeconds: first.needs || undefined,
    carHint: carHintOf(wording, last, next),
  };
}

export function legsOf(wording: Wording, steps: readonly Step[]): Leg[] {
  const groups = groupSittings(steps);
  return groups.map((group, i) => {
    if (!Array.isArray(group)) return moveLeg(wording, group);
    const next = groups.slice(i + 1).find(later => Array.isArray(later));
    return rideLeg(wording, group, next?.[0]);
  });
}
