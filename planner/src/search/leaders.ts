import { DAY_TURNS_AT, DAY_SECONDS, HOUR, SECOND } from '@ttr/contract';
import {
  arrivalAt,
  callCount,
  departureAt,
  lineOf,
  membersOf,
  type LinkIndex,
  type Schedule,
  type TripIndex,
} from '../schedule';
import { entryMargin, FORWARD, linksFacing, type Sign } from './bearing';

/** Times that lie in one rider's day whatever the date, even when the clocks change. */
const DAYTIME_FROM = (DAY_TURNS_AT + HOUR) / SECOND;
const DAYTIME_UNTIL = DAY_SECONDS + (DAY_TURNS_AT - HOUR) / SECOND;

const CANDIDATES = 8;
/** Through trains are followed for this many trips at most, as a feed's links may run in a circle. */
export const LONGEST_CHAIN = 32;

/**
 * For each trip, one ahead of it that goes everywhere it goes and is there no later, through trains
 * included; or -1. Once a search has ridden the leader, its follower has nothing to add.
 */
export function findLeaders(schedule: Schedule, sign: Sign): Int32Array {
  const { trips, courses, times } = schedule;
  const links = linksFacing(schedule, sign);
  const [leaving, reaching] =
    sign === FORWARD ? [times.dep, times.arr] : [times.arr, times.dep];
  let budget = 0;

  const alike = (a: TripIndex, b: TripIndex) =>
    trips.course[a] === trips.course[b] &&
    trips.service[a] === trips.service[b] &&
    trips.serviceType[a] === trips.serviceType[b];

  const keepsToDaytime = (trip: TripIndex) =>
    entryMargin(schedule, lineOf(schedule, trip), sign) === 0 &&
    departureAt(schedule, trip, 0) >= DAYTIME_FROM &&
    arrivalAt(schedule, trip, callCount(schedule, trip) - 1) < DAYTIME_UNTIL;

  function neverBehind(a: TripIndex, b: TripIndex) {
    const [first, second] = [trips.firstTime[a], trips.firstTime[b]];
    for (let i = callCount(schedule, a) - 1; i >= 0; i--) {
      if (sign * (reaching[first + i] - reaching[second + i]) > 0) return false;
    }
    return true;
  }

  function linkCovers(trip: TripIndex, link: LinkIndex, other: LinkIndex) {
    const { nearPosition, farPosition, farTrip } = links;
    const { dayShift } = schedule.links;
    const reaches = reaching[trips.firstTime[trip] + nearPosition[link]];
    const leaves = leaving[trips.firstTime[farTrip[link]] + farPosition[link]];
    return (
      nearPosition[link] === nearPosition[other] &&
      farPosition[link] === farPosition[other] &&
      dayShift[link] + dayShift[other] === 0 &&
      sign * (leaves - reaches) >= 0 &&
      leads(farTrip[link], farTrip[other])
    );
  }

  function leads(a: TripIndex, b: TripIndex): boolean {
    if (!alike(a, b) || --budget < 0) return false;
    if (!keepsToDaytime(a) || !keepsToDaytime(b) || !neverBehind(a, b))
      return false;
    for (const other of membersOf(links.ofTrip, b)) {
      const own = [...membersOf(links.ofTrip, a)];
      if (!own.some(link => linkCovers(a, link, other))) return false;
    }
    return true;
  }

  const leaders = new Int32Array(trips.course.length).fill(-1);
  const inOrder = courses.trips.items;
  for (let i = 0; i < inOrder.length; i++) {
    for (let ahead = 1; ahead <= CANDIDATES; ahead++) {
      const place = i - sign * ahead;
      if (place < 0 || place >= inOrder.length) break;
      budget = LONGEST_CHAIN;
      if (!leads(inOrder[place], inOrder[i])) continue;
      leaders[inOrder[i]] = inOrder[place];
      break;
    }
  }
  return leaders;
}
