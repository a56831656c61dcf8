import type { Direction, IncidentInput } from '@ttr/contract';
import { lineOf, type LineIndex } from '@ttr/planner';
import type { transit_realtime } from 'gtfs-realtime-bindings';
import { append } from '../../core/multimap';
import type { Atlas } from '../section';

type Selector = transit_realtime.IEntitySelector;

/** How much of one line an alert speaks of. */
export interface Scope extends Pick<
  IncidentInput,
  'fromStationId' | 'toStationId' | 'direction'
> {
  lineId: string;
  /** Only single trains or a single station, which says nothing of the line's running. */
  partial: boolean;
}

/** A decoded message inherits 0 for numbers that were never sent, and 0 is a real value here. */
const sent = (selector: Selector, field: 'routeType' | 'directionId') =>
  Object.hasOwn(selector, field) ? (selector[field] ?? undefined) : undefined;

function stationOf({ directory }: Atlas, feed: string, { stopId }: Selector) {
  const station = directory.network.findStation(`${feed}:${stopId ?? ''}`);
  return station === undefined ? undefined : directory.stations[station].id;
}

/** A selector's fields must all hold. */
function linesSelected(
  atlas: Atlas,
  feed: string,
  selector: Selector,
): LineIndex[] {
  const { network } = atlas.directory;
  const { agencyId, stopId, trip } = selector;
  const routeId = selector.routeId || trip?.routeId;
  const routeType = sent(selector, 'routeType');
  if (!(
    agencyId ||
    routeId ||
    stopId ||
    trip?.tripId ||
    routeType !== undefined
  )) {
    return [];
  }
  const run = network.findTrip(`${feed}:${trip?.tripId ?? ''}`);
  const tripLine = run === undefined ? run : lineOf(network.schedule, run);
  const station = network.findStation(`${feed}:${stopId ?? ''}`);
  const calling =
    station === undefined ? [] : atlas.directory.stations[station].lineIds;
  return network.lines.flatMap((line, index) =>
    line.id.startsWith(`${feed}:`) &&
    (routeId
      ? line.id === `${feed}:${routeId}`
      : (!agencyId || line.operatorId === `${feed}:${agencyId}`) &&
        (!trip?.tripId || index === tripLine)) &&
    (routeType === undefined || line.routeType === routeType) &&
    (!stopId || calling.includes(line.id))
      ? [index]
      : [],
  );
}

function directionOf(selectors: Selector[]): Direction | undefined {
  const ids = new Set(selectors.map(selector => sent(selector, 'directionId')));
  if (ids.size > 1 || ids.has(undefined)) return undefined;
  return ids.has(0) ? 'up' : 'down';
}

/** The outermost of some stations. On a loop, the section leaves out the longest gap. */
function outermost(
  atlas: Atlas,
  line: LineIndex,
  stationIds: Set<string | undefined>,
) {
  const { rows, loop } = atlas.diagrams.of(line);
  const named = rows.flatMap((row, i) =>
    stationIds.delete(row.stationId) ? [i] : [],
  );
  if (named.length < 2) return undefined;
  const gaps = named.map(
    (row, i) => (row - (named.at(i - 1) ?? 0) + rows.length) % rows.length,
  );
  const first = loop ? gaps.indexOf(Math.max(...gaps)) : 0;
  return {
    fromStationId: rows[named[first]].stationId,
    toStationId: rows[named.at(first - 1) ?? 0].stationId,
  };
}

function scopeOn(
  atlas: Atlas,
  feed: string,
  line: LineIndex,
  selectors: Selector[],
): Scope {
  const lineId = atlas.directory.lines[line].id;
  const ofLine = selectors.filter(({ trip }) => !trip?.tripId);
  const whole = ofLine.filter(({ stopId }) => !stopId);
  if (whole.length > 0) {
    return { lineId, partial: false, direction: directionOf(whole) };
  }
  // Stops named without a route are closed stations, which trains may well run through.
  const ofTrack = ofLine.filter(({ routeId }) => routeId);
  const stationIds = ofTrack.map(selector => stationOf(atlas, feed, selector));
  const ends = outermost(atlas, line, new Set(stationIds));
  return ends
    ? { lineId, partial: false, direction: directionOf(ofTrack), ...ends }
    : { lineId, partial: true };
}

export function scopesOf(
  atlas: Atlas,
  feed: string,
  selectors: readonly Selector[],
): Scope[] {
  const byLine = new Map<LineIndex, Selector[]>();
  for (const selector of selectors) {
    for (const line of linesSelected(atlas, feed, selector)) {
      append(byLine, line, selector);
    }
  }
  return [...byLine].map(([line, its]) => scopeOn(atlas, feed, line, its));
}
