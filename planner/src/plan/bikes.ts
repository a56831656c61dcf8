import type { WalkPace } from '@ttr/contract';
import { modeTraits } from './admission';
import {
  inTravelOrder,
  quickestByStop,
  stationsAround,
  throughStation,
  type Approach,
  type Approaches,
  type End,
} from './approaches';
import {
  nearby,
  pointOf,
  streetMetres,
  streetWalk,
  wholeMinutes,
  type Move,
} from './moves';
import type { Dock, Place, PlanRequest, World } from './world';

const DOCK_RADIUS_METRES = 500;
const BIKE_METRES_PER_SECOND = 13_000 / 3600;
const UNLOCK_AND_RETURN_SECONDS = 120;
const SHORTEST_RIDE_METRES = 800;
const LONGEST_RIDE_METRES = 10_000;
/** How far a rider would cycle to or from a station, and how many stations are tried. */
const STATION_RADIUS_METRES = 3000;
const STATIONS_TRIED = 30;

function docksNear({ workspace, docks }: World, place: Place): number[] {
  const centre = pointOf(workspace.timetable.schedule, place);
  return nearby(centre, DOCK_RADIUS_METRES, docks.length, i => docks[i]).map(
    ({ index }) => index,
  );
}

const hireFare = ({ price, priceMinutes }: Dock, seconds: number) =>
  price === undefined ? null : price * Math.ceil(seconds / 60 / priceMinutes);

/** Walk, ride, walk. An empty dock is used, and shown as empty, only if all nearby are empty. */
export function cycleBetween(
  world: World,
  from: Place,
  to: Place,
  pace: WalkPace,
): Move[] | undefined {
  const { docks } = world;
  const { schedule } = world.workspace.timetable;
  const returns = docksNear(world, to).filter(i => docks[i].takesReturns);
  const pairs = docksNear(world, from).flatMap(pickup => {
    const end = returns.find(i => docks[i].system === docks[pickup].system);
    return end === undefined ? [] : [[pickup, end]];
  });
  const pair =
    pairs.find(([pickup]) => docks[pickup].bikesAvailable !== 0) ?? pairs.at(0);
  if (!pair) return undefined;

  const [pickup, end] = pair.map(dock => ({ dock, point: docks[dock] }));
  const metres = streetMetres(schedule, pickup, end);
  if (metres < SHORTEST_RIDE_METRES || metres > LONGEST_RIDE_METRES) {
    return undefined;
  }
  const seconds = wholeMinutes(
    metres / BIKE_METRES_PER_SECOND + UNLOCK_AND_RETURN_SECONDS,
  );
  const fare = hireFare(pickup.point, seconds);
  return [
    streetWalk(schedule, from, pickup, pace),
    { mode: 'bike', from: pickup, to: end, seconds, metres, fare },
    streetWalk(schedule, end, to, pace),
  ];
}

function cycledApproaches(
  world: World,
  request: PlanRequest,
  end: End,
): Approach[] {
  const { schedule } = world.workspace.timetable;
  const place = request[end];
  if (docksNear(world, place).length === 0) return [];
  const traits = modeTraits(request.modes);
  const centre = pointOf(schedule, place);
  return stationsAround(schedule, centre, STATION_RADIUS_METRES, traits)
    .slice(0, STATIONS_TRIED)
    .flatMap(({ index }) => {
      const places = inTravelOrder(end, place, index);
      const moves = cycleBetween(world, ...places, request.walkPace);
      return moves ? throughStation(schedule, index, moves) : [];
    });
}

/** The approaches on foot with a shared bicycle added wherever it is quicker, if it ever is. */
export function approachesWithBikes(
  world: World,
  request: PlanRequest,
  onFoot: Approaches,
): Approaches | undefined {
  const cycled = {
    from: cycledApproaches(world, request, 'from'),
    to: cycledApproaches(world, request, 'to'),
  };
  if (cycled.from.length + cycled.to.length === 0) return undefined;
  const at = (end: End) =>
    quickestByStop([...cycled[end], ...onFoot[end].values()]);
  return { from: at('from'), to: at('to') };
}
