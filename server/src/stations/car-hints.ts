import type { CarHint, Direction } from '@ttr/contract';
import { derive, type Source } from '../core/source';
import type { RowOf } from '../records';
import { platformExitKind } from './kinds';
import { rowsByStation, type PublishedParts } from './published';

export interface Alighting {
  stationId: string;
  lineId: string;
  direction: Direction;
  platform?: string;
  /** The line that the rider changes to; absent when leaving the station. */
  nextLineId?: string;
}

export type CarHintFinder = (alighting: Alighting) => CarHint | undefined;

type Row = RowOf<typeof platformExitKind>;

const servesTrain = (row: Row, { lineId, direction, platform }: Alighting) =>
  row.lineId === lineId &&
  (row.direction ?? direction) === direction &&
  (platform ?? row.platform) === row.platform;

const leadsOn = (row: Row, { nextLineId }: Alighting) =>
  nextLineId === undefined ? row.kind === 'exit' : row.toLineId === nextLineId;

function hintAmong(rows: Row[], alighting: Alighting): CarHint | undefined {
  const fitting = rows.filter(
    row => servesTrain(row, alighting) && leadsOn(row, alighting),
  );
  // Where the train's platform is unknown, the car has to be right on every one it may use.
  const platforms = new Set(fitting.map(row => row.platform));
  const best = fitting.find(({ car, exit }) =>
    [...platforms].every(platform =>
      fitting.some(
        row =>
          row.platform === platform && row.car === car && row.exit === exit,
      ),
    ),
  );
  if (!best) return undefined;
  const { car, cars, exit, exitEn } = best;
  const purpose = alighting.nextLineId === undefined ? 'exit' : 'transfer';
  return { car, cars, purpose, exit, exitEn };
}

/** The car to ride in for the next line, or for the way out. */
export function openCarHints(parts: PublishedParts): Source<CarHintFinder> {
  return derive(
    [parts.directory, rowsByStation(parts, platformExitKind)],
    ({ network }, rowsAt): CarHintFinder =>
      alighting => {
        const station = network.findStation(alighting.stationId);
        const rows = station === undefined ? undefined : rowsAt.get(station);
        return rows && hintAmong(rows, alighting);
      },
  );
}
