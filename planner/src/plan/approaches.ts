import type { Point } from '@ttr/contract';
import {
  membersOf,
  type Schedule,
  type StationIndex,
  type StopIndex,
} from '../schedule';
import type { Gate } from '../search';
import { modeTraits } from './admission';
import {
  nearby,
  secondsOf,
  stationPoint,
  streetWalk,
  timedWalk,
  type Move,
} from './moves';
import type { Place, PlanRequest, World } from './world';

export type End = 'from' | 'to';

/** A gate, with the moves between it and the rider's place, in the order they are made. */
export interface Approach extends Gate {
  moves: readonly Move[];
}

export type Approaches = Record<End, ReadonlyMap<StopIndex, Approach>>;

const USUAL_WALK_METRES = 1200;
/** Where nothing is nearer, the closest few stations within this are still offered. */
const LONGEST_WALK_METRES = 5000;
const FEW_STATIONS = 2;
const LONGEST_DIRECT_WALK_METRES = 2500;

/** Puts an end's place and a station in the order they are visited. */
export const inTravelOrder = (
  end: End,
  place: Place,
  station: StationIndex,
): [Place, Place] =>
  end === 'from' ? [place, { station }] : [{ station }, place];

export const throughStation = (
  { stations }: Schedule,
  station: StationIndex,
  moves: readonly Move[],
): Approach[] =>
  Array.from(membersOf(stations.stops, station), stop => ({
    stop,
    seconds: secondsOf(moves),
    moves,
  }));

export function quickestByStop(
  approaches: readonly Approach[],
): Map<StopIndex, Approach> {
  const slowestFirst = approaches.toSorted((a, b) => b.seconds - a.seconds);
  return new Map(slowestFirst.map(approach => [approach.stop, approach]));
}

/** The lines that call at a stop, some more than once. */
export const linesAt = ({ stops, calls, courses }: Schedule, stop: StopIndex) =>
  Array.from(
    membersOf(stops.calls, stop),
    call => courses.line[calls.course[call]],
  );

/** Stations around a point that have a line with one of these traits, nearest first. */
export function stationsAround(
  schedule: Schedule,
  point: Point,
  radius: number,
  traits: number,
): { index: StationIndex; metres: number }[] {
  const { stations, lines } = schedule;
  const isServed = (stop: StopIndex) =>
    linesAt(schedule, stop).some(line => lines.traits[line] & traits);
  return nearby(point, radius, stations.lat.length, station =>
    stationPoint(schedule, station),
  ).filter(({ index }) => [...membersOf(stations.stops, index)].some(isServed));
}

/** The station's own stops, and those that one change on foot connects with it. */
function approachesOfStation(
  { workspace }: World,
  { walkPace }: PlanRequest,
  end: End,
  home: StationIndex,
): Approach[] {
  const { schedule } = workspace.timetable;
  const { changes } = schedule;
  const [byStop, farStop] =
    end === 'from'
      ? [changes.leaving, changes.to]
      : [changes.reaching, changes.from];
  const own = throughStation(schedule, home, []);
  const walks = own
    .flatMap(({ stop }) => [...membersOf(byStop, stop)])
    .flatMap(change => {
      const stop = farStop[change];
      const station = schedule.stops.station[stop];
      if (station === home) return [];
      const seconds = workspace.changeSeconds(walkPace)[change];
      const spots = inTravelOrder(end, { station: home }, station);
      return { stop, seconds, moves: [timedWalk(schedule, ...spots, seconds)] };
    });
  return [...own, ...walks];
}

function approachesOfPoint(
  schedule: Schedule,
  request: PlanRequest,
  end: End,
  point: Point,
): Approach[] {
  const traits = modeTraits(request.modes);
  return stationsAround(schedule, point, LONGEST_WALK_METRES, traits)
    .filter(({ metres }, i) => metres <= USUAL_WALK_METRES || i < FEW_STATIONS)
    .flatMap(({ index }) => {
      const spots = inTravelOrder(end, { point }, index);
      const walk = streetWalk(schedule, ...spots, request.walkPace);
      return throughStation(schedule, index, [walk]);
    });
}

export function approachesOnFoot(
  world: World,
  request: PlanRequest,
): Approaches {
  const { schedule } = world.workspace.timetable;
  const at = (end: End) => {
    const place = request[end];
    return quickestByStop(
      'station' in place
        ? approachesOfStation(world, request, end, place.station)
        : approachesOfPoint(schedule, request, end, place.point),
    );
  };
  return { from: at('from'), to: at('to') };
}

/** Between two stations that takes a change that the timetable knows; otherwise a short way. */
export function walkAllTheWay(
  schedule: Schedule,
  { from, to, walkPace }: PlanRequest,
  approaches: Approaches,
): readonly Move[] | undefined {
  if ('station' in from && 'station' in to) {
    return [...approaches.from.values()]
      .filter(({ stop }) => schedule.stops.station[stop] === to.station)
      .sort((a, b) => a.seconds - b.seconds)
      .at(0)?.moves;
  }
  const walk = streetWalk(schedule, from, to, walkPace);
  return walk.metres <= LONGEST_DIRECT_WALK_METRES ? [walk] : undefined;
}
