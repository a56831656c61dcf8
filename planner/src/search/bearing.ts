import {
  AIR,
  NO_DROP_OFF,
  NO_PICKUP,
  type Column,
  type Groups,
  type LineIndex,
  type LinkIndex,
  type Schedule,
  type Seconds,
  type StopIndex,
  type TripIndex,
} from '../schedule';

/** A backward search is a forward search in a mirror: every time and every step is negated. */
export const FORWARD = 1;
export const BACKWARD = -1;
export type Sign = typeof FORWARD | typeof BACKWARD;

export const opposite = (sign: Sign): Sign => -sign as Sign;

const CHECK_IN_SECONDS = 40 * 60;
const LEAVE_AIRPORT_SECONDS = 15 * 60;

/** The time spent at the airport where a search gets on a flight; nothing on other lines. */
export function entryMargin(
  { lines }: Schedule,
  line: LineIndex,
  sign: Sign,
): Seconds {
  if ((lines.traits[line] & AIR) === 0) return 0;
  return sign === FORWARD ? CHECK_IN_SECONDS : LEAVE_AIRPORT_SECONDS;
}

/** The call rule that keeps a search from getting on. */
export const entryBan = (sign: Sign): number =>
  sign === FORWARD ? NO_PICKUP : NO_DROP_OFF;

/** Timed connections between stops: changes on foot, or hops on board. */
export type Edges = Schedule['changes'];

export interface EdgeView {
  readonly first: Column<StopIndex>;
  readonly items: Column<number>;
  readonly farStop: Column<number, StopIndex>;
}

export const edgesFacing = (edges: Edges, sign: Sign): EdgeView =>
  sign === FORWARD
    ? { ...edges.leaving, farStop: edges.to }
    : { ...edges.reaching, farStop: edges.from };

export interface LinkView {
  readonly ofTrip: Groups<TripIndex, LinkIndex>;
  readonly nearPosition: Column<LinkIndex>;
  readonly farTrip: Column<LinkIndex, TripIndex>;
  readonly farPosition: Column<LinkIndex>;
}

export const linksFacing = (
  { trips, links }: Schedule,
  sign: Sign,
): LinkView =>
  sign === FORWARD
    ? {
        ofTrip: trips.linksOut,
        nearPosition: links.fromPosition,
        farTrip: links.toTrip,
        farPosition: links.toPosition,
      }
    : {
        ofTrip: trips.linksIn,
        nearPosition: links.toPosition,
        farTrip: links.fromTrip,
        farPosition: links.fromPosition,
      };
