import {
  Obstacles,
  overlayLiveRuns,
  planJourneys,
  Workspace,
  type Disruptions,
  type Dock,
  type LiveRun,
  type Plan,
  type PlanRequest,
  type Tariff,
  type Timetable,
} from '@ttr/planner';
import { derive } from '../core/source';
import { parcelOpener, type Parcel } from './parcel';

/** A task carries the whole state, so any worker can take it, a new one too. */
export interface PlanTask {
  request: PlanRequest;
  timetableVersion: string;
  timetable: Timetable;
  tariff: Parcel<Tariff>;
  liveRuns: Parcel<readonly LiveRun[]>;
  disruptions: Parcel<Disruptions>;
  docks: Parcel<readonly Dock[]>;
}

/** One thread's planner. It keeps what it worked out from a task until a later task differs. */
export function createTaskRunner(): (task: PlanTask) => Plan {
  let task: PlanTask;
  const part = <Value>(read: () => Value) => ({
    get current() {
      return read();
    },
  });
  const opened = <Value>(parcelOf: () => Parcel<Value>) => {
    const open = parcelOpener<Value>();
    return part(() => open(parcelOf()));
  };

  const workspace = derive(
    [part(() => task.timetableVersion)],
    _version => new Workspace(task.timetable),
  );
  const overlay = derive(
    [workspace, opened(() => task.liveRuns)],
    ({ timetable }, runs) => overlayLiveRuns(timetable, runs),
  );
  const obstacles = derive(
    [opened(() => task.disruptions)],
    disruptions => new Obstacles(disruptions),
  );
  const tariff = opened(() => task.tariff);
  const docks = opened(() => task.docks);

  return next => {
    task = next;
    const world = {
      workspace: workspace.current,
      overlay: overlay.current,
      obstacles: obstacles.current,
      tariff: tariff.current,
      docks: docks.current,
    };
    return planJourneys(world, task.request);
  };
}
