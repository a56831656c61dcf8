import type { Direction, Instant } from '@ttr/contract';
import { trackKey, type Strand } from './strands';

/** What the layout needs to know of a train. */
export interface MarkerNeeds {
  key: string;
  direction: Direction;
  fromRow: number;
  toRow?: number;
  /** Of the trains in one slot, the one due first is furthest along. */
  dueAt: Instant;
  hasTag: boolean;
  stale: boolean;
}

export interface Band {
  key: string;
  top: number;
  height: number;
}

export type Slot = Band &
  (
    | { kind: 'station'; row: number; echo: boolean }
    | { kind: 'track'; rows: [number, number] }
    | { kind: 'caption'; strand: Strand }
  );

export interface MarkerBox extends Band {
  left: number;
  width: number;
  /** Too narrow for the service type and its tag to share a line. */
  cramped: boolean;
}

export interface SchematicLayout {
  slots: Slot[];
  markers: Map<string, MarkerBox>;
  /** The middle column, which holds the stations' names. */
  nameWidth: number;
  height: number;
}

/** The drawing has fixed columns, so its text grows only this far. The sheet's has no limit. */
export const MAX_TEXT_SCALE = 1.3;
export const MARKER_LINE = 17;
const MARKER_PADDING = 10;
const SPACING = 4;
const MARGIN = 8;
/** Keeps the markers between stations clear of the track and its signs. */
const TRACK_CLEARANCE = 15;
const ROOMY_WIDTH = 120;

const slotKeyOf = ({ fromRow, toRow }: MarkerNeeds) =>
  toRow === undefined || toRow === fromRow
    ? `${fromRow}`
    : trackKey(fromRow, toRow);

function slotsOf(strand: Strand, index: number): Slot[] {
  const band = (key: string) => ({ key, top: 0, height: 0 });
  const slots = strand.stops.flatMap(({ row, echo }, i): Slot[] => {
    const key = echo ? `echo ${index} ${i}` : `${row}`;
    const station: Slot = { ...band(key), kind: 'station', row, echo };
    const above = strand.stops[i - 1]?.row;
    if (above === undefined) return [station];
    return [
      { ...band(trackKey(above, row)), kind: 'track', rows: [above, row] },
      station,
    ];
  });
  const caption: Slot = {
    ...band(`caption ${index}`),
    kind: 'caption',
    strand,
  };
  if (strand.kind === 'branch') return [caption, ...slots];
  return strand.kind === 'loop' ? [...slots, caption] : slots;
}

/**
 * Stacks stations and the tracks between them in slots, top to bottom. Trains that run `up` move
 * down the screen, on the right. A slot grows to hold its trains, so that nothing ever overlaps.
 */
export function layOutSchematic(
  strands: readonly Strand[],
  trains: readonly MarkerNeeds[],
  width: number,
  fontScale: number,
): SchematicLayout {
  const scale = Math.min(fontScale, MAX_TEXT_SCALE);
  const nameWidth = Math.round(Math.min(width * 0.3 * Math.sqrt(scale), 200));
  const heightOf = (lines: number) =>
    Math.ceil(lines * MARKER_LINE * Math.max(1, scale)) + MARKER_PADDING;

  function boxOf(train: MarkerNeeds, slot: Slot): MarkerBox {
    const clear =
      slot.kind === 'station' ? nameWidth / 2 + SPACING : TRACK_CLEARANCE;
    const room = width / 2 - MARGIN - clear;
    const cramped = room / scale < ROOMY_WIDTH;
    const staleLines = train.stale ? 1 + Number(cramped) : 0;
    return {
      key: train.key,
      top: 0,
      height: heightOf(2 + Number(cramped && train.hasTag) + staleLines),
      left: train.direction === 'up' ? width / 2 + clear : MARGIN,
      width: room,
      cramped,
    };
  }

  const slots = strands.flatMap(slotsOf);
  const markers = new Map<string, MarkerBox>();
  let top = 0;
  for (const slot of slots) {
    const here = trains.filter(train => slotKeyOf(train) === slot.key);
    const stacks = (['up', 'down'] as const).map(direction => {
      const boxes = here
        .filter(train => train.direction === direction)
        .sort((a, b) => (a.dueAt - b.dueAt) * (direction === 'up' ? -1 : 1))
        .map(train => boxOf(train, slot));
      return {
        boxes,
        height: boxes.reduce((sum, box) => sum + box.height + SPACING, 0),
      };
    });
    slot.top = top;
    slot.height = Math.max(
      heightOf(2) + SPACING,
      ...stacks.map(stack => stack.height),
    );
    for (const { boxes, height } of stacks) {
      let next = top + (slot.height - height + SPACING) / 2;
      for (const box of boxes) {
        markers.set(box.key, { ...box, top: next });
        next += box.height + SPACING;
      }
    }
    top += slot.height;
  }
  return { slots, markers, nameWidth, height: top };
}

/** How far the slot at `offset` has moved, which the scroll position must follow to stay put. */
export function driftAt(
  before: readonly Band[],
  after: readonly Band[],
  offset: number,
): number {
  const anchor = before.find(slot => slot.top + slot.height > offset);
  const moved = after.find(slot => slot.key === anchor?.key);
  return anchor && moved ? moved.top - anchor.top : 0;
}
