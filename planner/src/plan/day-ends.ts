import {
  HOUR,
  metresBetween,
  MINUTE,
  riderDayStart,
  SECOND,
  type Day,
  type Instant,
} from '@ttr/contract';
import { BACKWARD, FORWARD, searchReach, Terrain } from '../search';
import { admission } from './admission';
import { Finder, type Inquiry } from './finder';
import type { Journey } from './journey';
import { pointOf, stationPoint } from './moves';
import type { LastTrain, NearestTonight } from './notice';

/** A night bus or sleeper is looked for among what arrives up to this long into the next day. */
const NEXT_MORNING = 12 * HOUR;
/** Riding is only worth offering if it ends within this share of the distance. */
const WORTHWHILE_SHARE = 0.8;

export const dayStart = ({ world }: Inquiry, day: Day): Instant =>
  riderDayStart(day, world.workspace.timetable.schedule.timeZone);

export const fromFirstTrain = (inquiry: Inquiry, day: Day): Finder =>
  new Finder(inquiry, FORWARD, dayStart(inquiry, day));

export const fromLastTrain = (inquiry: Inquiry, day: Day): Finder =>
  new Finder(inquiry, BACKWARD, dayStart(inquiry, day + 1) - SECOND);

/** The day's last departure that rides through the night. */
export function lastOvernight(inquiry: Inquiry, day: Day): Journey[] {
  if (!inquiry.world.workspace.timetable.runsOvernight) return [];
  const morning = dayStart(inquiry, day + 1) + NEXT_MORNING;
  const finder = new Finder(inquiry, BACKWARD, morning);
  const journey = finder.fastest({ overnightOnly: true });
  return journey ? [journey] : [];
}

function tightestChange({ world }: Inquiry, { steps }: Journey) {
  const { stops } = world.workspace.timetable.schedule;
  const changes = [];
  let free: Instant | undefined;
  for (const step of steps) {
    if (step.mode !== 'ride') {
      if (free !== undefined) free += step.seconds * SECOND;
      continue;
    }
    if (free !== undefined && !step.staySeated) {
      const spare = step.dep - free - step.needs * SECOND;
      changes.push({ station: stops.station[step.fromStop], spare });
    }
    free = step.arr;
  }
  const tightest = changes.sort((a, b) => a.spare - b.spare).at(0);
  return (
    tightest && {
      station: tightest.station,
      spareMin: Math.floor(tightest.spare / MINUTE),
    }
  );
}

export const lastTrainNotice = (
  inquiry: Inquiry,
  last: Journey,
): LastTrain => ({
  kind: 'last-train',
  dep: last.dep,
  tightChange: tightestChange(inquiry, last),
});

/** The station closest to the destination that can still be ridden to before the day turns. */
export function nearestTonight(
  { world, request, approaches }: Inquiry,
  day: Day,
): NearestTonight | undefined {
  const { schedule } = world.workspace.timetable;
  const terrain = new Terrain(world.workspace, world.overlay, {
    sign: FORWARD,
    day,
    starts: [...approaches.from.values()],
    pace: request.walkPace,
  });
  const reached = searchReach(
    terrain,
    { admits: admission(world, request, {}), obstacles: world.obstacles },
    terrain.axis.tickAt(request.when),
  );
  const goal = pointOf(schedule, request.to);
  const wholeWay = metresBetween(pointOf(schedule, request.from), goal);
  return [...reached]
    .map(([stop, tick]) => {
      const station = schedule.stops.station[stop];
      const metres = metresBetween(stationPoint(schedule, station), goal);
      const arr = terrain.axis.instantAt(tick);
      return { station, arr, metresAway: Math.round(metres) };
    })
    .filter(({ metresAway }) => metresAway <= WORTHWHILE_SHARE * wholeWay)
    .sort((a, b) => a.metresAway - b.metresAway || a.arr - b.arr)
    .at(0);
}
