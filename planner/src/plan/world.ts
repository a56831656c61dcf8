import type { Instant, Point, RouteQuery } from '@ttr/contract';
import type { Tariff } from '../fares';
import type { StationIndex } from '../schedule';
import type { LiveOverlay, Obstacles, Workspace } from '../search';

export interface Dock extends Point {
  /** Undefined when nobody has said. */
  bikesAvailable?: number;
  takesReturns: boolean;
  /** A bike goes back to a dock of its own system. */
  system?: string;
  /** For each period of `priceMinutes` that is begun. */
  price?: number;
  priceMinutes: number;
}

/** Everything that a plan reads. Each part can be replaced without touching the others. */
export interface World {
  workspace: Workspace;
  overlay: LiveOverlay;
  obstacles: Obstacles;
  tariff: Tariff;
  docks: readonly Dock[];
}

export type Place = { station: StationIndex } | { point: Point };

export interface PlanRequest extends Omit<
  RouteQuery,
  'from' | 'to' | 'via' | 'when'
> {
  from: Place;
  to: Place;
  via?: StationIndex;
  when: Instant;
}
