import type { RouteQuery, RouteResults } from '@ttr/contract';
import type { Tariff } from '@ttr/planner';
import type { Clock } from '../core/clock';
import { derive, type Source } from '../core/source';
import type { Diagrams } from '../diagram';
import type { Directory } from '../directory';
import type { LiveService } from '../live';
import type { RecordStore } from '../records';
import type { CarHintFinder } from '../stations';
import type { StatusService } from '../status';
import { bikeDocks, dockOf } from './bike-docks';
import { pack } from './parcel';
import { planRequestFor } from './plan-request';
import { openPlannerPool } from './planner-pool';
import { resultsOf } from './results';

export interface RouteService {
  readonly hasBikes: Source<boolean>;
  search(query: RouteQuery): Promise<RouteResults>;
  close(): Promise<void>;
}

interface Parts {
  clock: Clock;
  records: RecordStore;
  directory: Source<Directory>;
  diagrams: Source<Diagrams>;
  tariff: Source<Tariff>;
  carHints: Source<CarHintFinder>;
  status: StatusService;
  live: LiveService;
  workers?: number;
}

export function openRoutes(parts: Parts): RouteService {
  const pool = openPlannerPool(parts.workers);
  const dockRows = parts.records.rows(bikeDocks);
  const docks = derive([dockRows], rows => rows.map(dockOf));

  async function search(query: RouteQuery) {
    // Everything is read before the first await, so that it all belongs to one import.
    const directory = parts.directory.current;
    const { network } = directory;
    const request = planRequestFor(query, network, parts.clock.now());
    const planning = pool.run({
      request,
      timetableVersion: network.version,
      timetable: network.timetable,
      tariff: pack(parts.tariff.current),
      liveRuns: pack(parts.live.runs.current),
      disruptions: pack(parts.status.disruptions.current),
      docks: pack(docks.current),
    });
    const wording = {
      directory,
      diagrams: parts.diagrams.current,
      statuses: parts.status.statuses.current,
      carHintFor: parts.carHints.current,
      docks: dockRows.current,
    };
    return resultsOf(wording, await planning, request.when);
  }

  return {
    hasBikes: derive([dockRows], rows => rows.length > 0),
    search,
    close: () => pool.close(),
  };
}
