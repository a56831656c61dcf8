import type { Day, Named } from '@ttr/contract';
import type {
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

  readonly operators: readonly OperatorFacts[];
  /** These lists are in the order of the schedule's indexes. */
  readonly lines: readonly LineFacts[];
  readonly stations: readonly StationFacts[];
  readonly stops: readonly StopFacts[];
  /** Service types and headsigns. Label 0 is empty. */
  readonly labels: readonly Named[];
  tripId(trip: TripIndex): string;

  /** Takes the id of a station or of any of its stops. */
  findStation(id: string): StationIndex | undefined;
  findStop(id: string): StopIndex | undefined;
  findLine(id: string): LineIndex | undefined;
  findTrip(id: string): TripIndex | undefined;
}
