import type { Day, Named } from '@ttr/contract';
import type {
  FeedFares,
  LineIndex,
  Schedule,
  StationIndex,
  StopIndex,
  Timetable,
  TripIndex,
} from '@ttr/planner';

export interface FeedFacts {
  name: string;
  firstDay: Day;
  lastDay: Day;
  walkRadius: number;
  operators: number;
  lines: number;
  stations: number;
  trips: number;
  stopTimes: number;
  /** Places where a rider may stay seated from one trip onto another. */
  links: number;
}

export interface OperatorFacts extends Named {
  id: string;
  feed: string;
}

export interface LineFacts extends Named {
  id: string;
  operatorId: string;
  routeType: number;
  code?: string;
  colour?: string;
}

export interface StationFacts extends Named {
  id: string;
  kana: string;
  codes: string[];
  /** Departures on the busiest day. */
  size: number;
}

export interface StopFacts {
  id: string;
  platform?: string;
}

/** All imported feeds as one: the planner's numbers, and the ids and names that go with them. */
export interface Network {
  /** Changes with every import. */
  readonly version: string;
  readonly timeZone: string;
  readonly feeds: readonly FeedFacts[];
  /** Its typed arrays lie in one SharedArrayBuffer, so posting it to a worker copies nothing. */
  readonly timetable: Timetable;
  readonly schedule: Schedule;
  readonly feedFares: FeedFares;

  readonly operators: readonly OperatorFacts[];
  /** These lists are in the order of the schedule's indexes. */
  readonly lines: readonly LineFacts[];
  readonly stations: readonly StationFacts[];
  readonly stops: readonly StopFacts[];
  /** Service types and headsigns. Label 0 is empty. */
  readonly labels: readonly Named[];
  /** A trip that frequencies.txt repeats has its start after its id: `feed:T1@08:05:00`. */
  tripId(trip: TripIndex): string;

  /** Takes the id of a station or of any of its stops. */
  findStation(id: string): StationIndex | undefined;
  findStop(id: string): StopIndex | undefined;
  findLine(id: string): LineIndex | undefined;
  findTrip(id: string): TripIndex | undefined;
}
