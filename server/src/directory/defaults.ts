import type { Area, Line, OperatorKind, Point } from '@ttr/contract';
import { AIR, RAIL } from '@ttr/planner';
import { crc32 } from 'node:zlib';
import type { OperatorFacts } from '../network';

/* What a bare import shows, until an editor publishes better. */

const JR = /^(?:JR|ＪＲ)|旅客鉄道/;
const MUNICIPAL = /交通局|交通部|企業局|[都府県市町村]営|[市町村]$/;

const isSubway = (type: number) => [1, 400, 401, 402, 500, 600].includes(type);
const isMonorail = (type: number) => [12, 405].includes(type);

export const modeOf = (traits: number): Line['mode'] =>
  traits & RAIL ? 'rail' : traits & AIR ? 'air' : 'bus';

/** The most frequent, and the first of those that tie. */
export function commonest<Value>(values: readonly Value[]): Value | undefined {
  const counts = new Map<Value, number>();
  for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1);
  return [...counts].sort((a, b) => b[1] - a[1]).at(0)?.[0];
}

/** `railTypes` are the route types of the operator's rail lines. */
export function operatorKindOf(
  { name }: OperatorFacts,
  railTypes: readonly number[],
): OperatorKind {
  if (MUNICIPAL.test(name)) return 'municipal';
  if (railTypes.length === 0) return 'other';
  if (JR.test(name)) return 'jr';
  if (railTypes.every(isMonorail)) return 'monorail';
  return railTypes.every(isSubway) ? 'subway' : 'private';
}

/** A city's subway is a subway, and its monorail a monorail. */
export function lineKindOf(
  routeType: number,
  operator: OperatorKind,
): OperatorKind {
  if (isMonorail(routeType)) return 'monorail';
  return isSubway(routeType) && operator === 'municipal' ? 'subway' : operator;
}

/** Rough boxes as south, north, west, east. The first that holds a point names its area. */
const AREA_BOXES: [Area, number, number, number, number][] = [
  ['tohoku', 38.5, 41.5, 139.5, 142.2],
  ['tohoku', 37.0, 38.5, 139.65, 142.2],
  ['shinetsu', 36.85, 38.6, 137.65, 139.65],
  ['shinetsu', 35.95, 36.85, 137.65, 138.68],
  ['shinetsu', 35.3, 35.95, 137.65, 138.3],
  ['kanto', 35.3, 37.0, 138.3, 141.0],
  ['kanto', 34.6, 35.3, 138.93, 141.0],
];

export const areaAt = ({ lat, lon }: Point): Area =>
  AREA_BOXES.find(
    ([, south, north, west, east]) =>
      lat >= south && lat < north && lon >= west && lon < east,
  )?.[0] ?? 'other';

/** Distinct from each other, and dark enough for white text. */
const PALETTE = [
  '#1565C0',
  '#2E7D32',
  '#C62828',
  '#6A1B9A',
  '#00796B',
  '#BF5700',
  '#AD1457',
  '#455A64',
];

/** By the name, so that the variants of one bus route agree and a new import changes nothing. */
export const colourFor = (name: string): string =>
  PALETTE[crc32(name) % PALETTE.length];
