import {
  riderDay,
  type Departure,
  type Station,
  type Timetable,
} from '@ttr/contract';
import type { StationIndex } from '@ttr/planner';
import { LRUCache } from 'lru-cache';
import type { Clock } from '../core/clock';
import { memoise } from '../core/memoise';
import { derive, type Source } from '../core/source';
import type { Diagrams } from '../diagram';
import type { Directory } from '../directory';
import type { LiveService } from '../live';
import type { StatusService } from '../status';
import { waysFrom } from './boardings';
import { comingDays } from './day-types';
import { nextDepartures } from './departures';
import { timetablesAt } from './timetables';

export interface BoardParts {
  clock: Clock;
  directory: Source<Directory>;
  diagrams: Source<Diagrams>;
  live: LiveService;
  status: StatusService;
}

/** What a station posts on its walls and shows over its gates. */
export interface Boards {
  /** The stations whose timetables stay in memory. Replaced after an import and when the day turns. */
  biggest: Source<readonly Station[]>;
  timetables: (station: StationIndex) => Timetable[];
  departures: (station: StationIndex) => Departure[];
}

/** Memory is bounded by trains rather than by stations, which differ a thousandfold. */
const MOST_TRAINS_KEPT = 60_000;

/** Departures a day from which a timetable takes several milliseconds to draw and compress. */
const BIG = 1000;
const MOST_BIG_KEPT = 15;

const biggestOf = (stations: readonly Station[]) =>
  stations
    .filter(({ size = 0 }) => size >= BIG)
    .sort((a, b) => (b.size ?? 0) - (a.size ?? 0))
    .slice(0, MOST_BIG_KEPT);

function keptByStation<Item>(
  work: (station: StationIndex) => Item[],
  trainsIn: (item: Item) => number,
) {
  const kept = new LRUCache<StationIndex, Item[]>({
    maxSize: MOST_TRAINS_KEPT,
    sizeCalculation: items => items.reduce((n, item) => n + trainsIn(item), 1),
    memoMethod: work,
  });
  return (station: StationIndex) => kept.memo(station);
}

export function openBoards(parts: BoardParts): Boards {
  const { clock, directory, live, status } = parts;
  const today = {
    get current() {
      return riderDay(clock.now(), directory.current.network.timeZone);
    },
  };
  const ways = derive([directory], ({ network }) =>
    keptByStation(
      station => waysFrom(network.schedule, station),
      way => way.boardings.length,
    ),
  );
  const timetables = derive(
    [directory, parts.diagrams, today],
    ({ network, stations }, diagrams, day) => {
      const days = comingDays(network.schedule, day);
      const draw = (station: StationIndex) =>
        timetablesAt({ network, diagrams, days }, station);
      const biggest = biggestOf(stations);
      const ofBig = memoise(draw);
      const ofOther = keptByStation(draw, table => table.departures.length);
      const at = (station: StationIndex) =>
        (biggest.includes(stations[station]) ? ofBig : ofOther)(station);
      return { biggest, at };
    },
  );
  return {
    biggest: derive([timetables], ({ biggest }) => biggest),
    timetables: station => timetables.current.at(station),
    departures: station =>
      nextDepartures(
        {
          network: directory.current.network,
          diagrams: parts.diagrams.current,
          closures: status.disruptions.current.closures,
          live,
          now: clock.now(),
        },
        ways.current(station),
      ),
  };
}
