import type { FloorPlan, PlatformExit } from '@ttr/contract';
import type { StationIndex } from '@ttr/planner';
import { groupBy } from '../core/multimap';
import { derive, type Source } from '../core/source';
import type { Diagrams } from '../diagram';
import type { Directory } from '../directory';
import type { RecordKind, RecordStore, RowOf } from '../records';
import type { platformExitKind } from './kinds';

export interface PublishedParts {
  directory: Source<Directory>;
  records: RecordStore;
}

type ByStation<Item> = Source<ReadonlyMap<StationIndex | undefined, Item[]>>;

/** A kind's rows by station. Rows of a station that a later import dropped fall under `undefined`. */
export function rowsByStation<Row extends { stationId: string }>(
  { directory, records }: PublishedParts,
  kind: RecordKind<Row>,
): ByStation<Row> {
  return derive([directory, records.rows(kind)], ({ network }, rows) =>
    groupBy(rows, row => network.findStation(row.stationId)),
  );
}

/** B2 is −2 and 3F is 3; a floor with no number is taken as the ground. */
function storey({ floors: [floor] }: FloorPlan): number {
  const plain = floor.normalize('NFKC');
  const number = Number(/\d+/.exec(plain)?.[0] ?? 0);
  return /^(B\d|地下)/i.test(plain) ? -number : number;
}

export const topFloorFirst = (plans: readonly FloorPlan[]): FloorPlan[] =>
  plans.toSorted((a, b) => storey(b) - storey(a));

type PlatformRow = RowOf<typeof platformExitKind>;

const byNumber = new Intl.Collator('ja', { numeric: true }).compare;

function platformOf(rows: PlatformRow[]): PlatformExit {
  const [{ stationId, lineId, platform, direction }] = rows;
  return {
    stationId,
    lineId,
    platform,
    direction,
    cars: rows.find(row => row.cars)?.cars,
    frontCar: rows.find(row => row.frontCar)?.frontCar,
    carHints: rows
      .map(({ car, kind, exit, exitEn, toLineId, stepFree }) => ({
        car,
        kind,
        exit,
        exitEn,
        toLineId,
        stepFree,
      }))
      .sort((a, b) => a.car - b.car),
  };
}

/** Gathers one station's flat rows into its platforms, by line and number. */
export function platformsOf(
  rows: readonly PlatformRow[],
  { network }: Directory,
  diagrams: Diagrams,
): PlatformExit[] {
  const groups = groupBy(rows, ({ lineId, platform, direction }) =>
    JSON.stringify([lineId, platform, direction]),
  );
  const lineOrder = ({ lineId }: PlatformExit) => network.findLine(lineId) ?? 0;
  return [...groups.values()]
    .map(platformOf)
    .flatMap(platform => {
      const line = network.findLine(platform.lineId);
      if (line === undefined) return [];
      const { direction } = platform;
      const directionName =
        direction && diagrams.directionNames(line)[direction];
      return { ...platform, directionName };
    })
    .sort(
      (a, b) => lineOrder(a) - lineOrder(b) || byNumber(a.platform, b.platform),
    );
}
