import { riderDay, type Departure, type Timetable } from '@ttr/contract';
import type { StationIndex } from '@ttr/planner';
import { LRUCache } from 'lru-cache';
import type { Clock } from '../core/clock';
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
  /** Replaced whenever the timetables are: after an import, and when the day turns. */
  edition: Source<unknown>;
  timetables: (station: StationIndex) => Timetable[];
  departures: (station: StationIndex) => Departure[];
}

/** Memory is bounded by trains rather than by stations, which differ a thousandfold. */
const MOST_TRAINS_KEPT = 100_000;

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
    ({ network }, diagrams, day) => {
      const days = comingDays(network.schedule, day);
      return keptByStation(
        station => timetablesAt({ network, diagrams, days }, station),
        table => table.departures.length,
      );
    },
  );
  return {
    edition: timetables,
    timetables: station => timetables.current(station),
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
