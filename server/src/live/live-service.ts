import { SECOND, type TrainPosition, type Trip } from '@ttr/contract';
import type { LineIndex, LiveRun, Run } from '@ttr/planner';
import type { Clock } from '../core/clock';
import { memoise } from '../core/memoise';
import { derive, type Source } from '../core/source';
import type { Diagrams } from '../diagram';
import type { Directory } from '../directory';
import type { StatusService } from '../status';
import type { Database } from '../storage/database';
import { openIngest, type Ingest } from './ingest/ingest';
import { reportKey, type Report } from './state/report';
import { openReportStore } from './state/report-store';
import { snapshotsOn } from './state/snapshot';
import { positionsOn } from './views/positions';
import { describeTrip } from './views/trip';

/** The one live state that positions, trips, departures and route search all read. */
export interface LiveService extends Ingest {
  /** Every run that has live data, onward trips included, by the current network's indexes. */
  readonly runs: Source<readonly LiveRun[]>;
  find(run: Run): LiveRun | undefined;
  /** Its reports are fresh but it is not moving, so its expected times are only the earliest. */
  isHeld(run: Run): boolean;
  /** The same array until something changes. */
  positionsOn(line: LineIndex): readonly TrainPosition[];
  tripOf(run: Run): Trip;
  /** The same object until the run is reported again. */
  reportOf(run: Run): Report | undefined;
  /** Drops these reports, but none that has replaced them. */
  forget(reports: ReadonlySet<Report>): Promise<void>;
  /** Lets old reports go. */
  tick(): Promise<void>;
}

/** How promptly the passing of time alone takes a train off its line. */
const VIEWS_LAST = 5 * SECOND;
/** Every change is sent to the search threads, so old reports go in batches. */
const SWEEP_EVERY = 30 * SECOND;

export async function openLive(parts: {
  db: Database;
  clock: Clock;
  directory: Source<Directory>;
  diagrams: Source<Diagrams>;
  status: StatusService;
}): Promise<LiveService> {
  const { clock, directory } = parts;
  const store = await openReportStore(parts.db);
  const network = derive([directory], current => current.network);
  const railway = derive([network, parts.diagrams], (network, diagrams) => ({
    network,
    diagrams,
  }));
  const snapshot = derive(
    [derive([network], snapshotsOn), store],
    (snapshotOf, reports) => snapshotOf(reports.values()),
  );
  const moment = {
    get current() {
      return Math.floor(clock.now() / VIEWS_LAST);
    },
  };
  const view = derive(
    [railway, snapshot, moment],
    (current, snapshot, _moment) => {
      const live = { ...current, snapshot, now: clock.now() };
      return {
        ...live,
        directory: directory.current,
        positionsOn: memoise((line: LineIndex) => positionsOn(live, line)),
      };
    },
  );

  let sweptAt = -Infinity;
  async function tick() {
    const now = clock.now();
    if (Math.abs(now - sweptAt) < SWEEP_EVERY) return;
    sweptAt = now;
    await store.removeWhere(report => report.keepUntil <= now);
  }
  await tick();

  return {
    ...openIngest({ ...parts, railway, store }),
    runs: derive([snapshot], current => current.runs),
    find: run => snapshot.current.find(run),
    isHeld: run => snapshot.current.isHeld(run),
    positionsOn: line => view.current.positionsOn(line),
    tripOf: run => describeTrip(view.current, run),
    reportOf: ({ trip, day }) =>
      store.current.get(
        reportKey({ tripId: network.current.tripId(trip), day }),
      ),
    forget: reports => store.removeWhere(report => reports.has(report)),
    tick,
  };
}
