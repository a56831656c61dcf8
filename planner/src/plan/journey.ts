import { SECOND, type Instant, type Ticket } from '@ttr/contract';
import { priceRides, type RidePrice } from '../fares';
import { AIR, type Seconds } from '../schedule';
import {
  BACKWARD,
  entryMargin,
  FORWARD,
  type Sign,
  type TimedRide,
} from '../search';
import { secondsOf, timedWalk, type Move } from './moves';
import type { World } from './world';

export interface RideStep extends TimedRide, RidePrice {
  mode: 'ride';
  /** Time needed before it, beyond any walk: changing platforms, leaving a flight, checking in. */
  needs: Seconds;
}

export interface MoveStep extends Move {
  dep: Instant;
  arr: Instant;
}

export type Step = RideStep | MoveStep;

export interface Journey {
  steps: Step[];
  rides: RideStep[];
  dep: Instant;
  arr: Instant;
  /** Its two ends as seconds in the search's order, so that one comparison suits both directions. */
  start: Seconds;
  finish: Seconds;
  transfers: number;
  walking: Seconds;
  fare: number | null;
  currency: string;
  fareEstimated: boolean;
  cycles: boolean;
  /** It pays no surcharge and does not fly. */
  ordinary: boolean;
  rideable: boolean;
}

export const durationOf = ({ start, finish }: Journey): Seconds =>
  finish - start;

/** Null if any fare is unknown. */
export const sumOfFares = (steps: readonly Step[]): number | null =>
  steps.reduce<number | null>(
    (sum, { fare }) => (sum === null || fare === null ? null : sum + fare),
    0,
  );

function startingAt(start: Instant, moves: readonly Move[]): MoveStep[] {
  let clock = start;
  return moves.map(move => ({
    ...move,
    dep: clock,
    arr: (clock += move.seconds * SECOND),
  }));
}

/** Puts steps together for one search's direction and ticket. */
export class JourneyMaker {
  private readonly schedule;

  constructor(
    private readonly world: World,
    private readonly sign: Sign,
    private readonly ticket: Ticket,
  ) {
    this.schedule = world.workspace.timetable.schedule;
  }

  /** With no timetable to keep to, it sets off at `when`, or in a backward search arrives then. */
  direct(moves: readonly Move[], when: Instant): Journey {
    const lead = this.sign === FORWARD ? 0 : secondsOf(moves) * SECOND;
    return this.summarise(startingAt(when - lead, moves), false);
  }

  riding(
    opening: readonly Move[],
    rides: readonly TimedRide[],
    closing: readonly Move[],
  ): Journey {
    const { schedule } = this;
    const pricing = priceRides(schedule, this.world.tariff, rides, this.ticket);
    const lead = this.checkIn(rides[0]) + secondsOf(opening);
    const steps: Step[] = startingAt(rides[0].dep - lead * SECOND, opening);
    rides.forEach((ride, i) => {
      const needs = this.change(steps, i > 0 ? rides[i - 1] : undefined, ride);
      steps.push({ ...ride, ...pricing.rides[i], mode: 'ride', needs });
    });
    steps.push(...startingAt(this.outBy(rides[rides.length - 1]), closing));
    return this.summarise(steps, pricing.estimated, pricing.currency);
  }

  /** Adds the walk to another station, if there is one, and gives the time needed besides. */
  private change(
    steps: Step[],
    before: TimedRide | undefined,
    ride: TimedRide,
  ): Seconds {
    if (ride.staySeated) return 0;
    if (!before) return this.checkIn(ride);
    const { station } = this.schedule.stops;
    const from = { station: station[before.toStop] };
    const to = { station: station[ride.fromStop] };
    const atAirport = this.checkOut(before) + this.checkIn(ride);
    if (from.station === to.station) return atAirport + ride.changeSeconds;
    const walk = timedWalk(this.schedule, from, to, ride.changeSeconds);
    steps.push(...startingAt(this.outBy(before), [walk]));
    return atAirport;
  }

  private checkIn({ line }: TimedRide): Seconds {
    return entryMargin(this.schedule, line, FORWARD);
  }

  private checkOut({ line }: TimedRide): Seconds {
    return entryMargin(this.schedule, line, BACKWARD);
  }

  private outBy(ride: TimedRide): Instant {
    return ride.arr + this.checkOut(ride) * SECOND;
  }

  private summarise(
    steps: Step[],
    fareEstimated: boolean,
    currency = this.world.tariff.currency,
  ): Journey {
    const { sign, schedule, world } = this;
    const rides = steps.filter(step => step.mode === 'ride');
    const vehicles = steps.filter(step =>
      step.mode === 'ride' ? !step.staySeated : step.mode === 'bike',
    );
    const { dep } = steps[0];
    const { arr } = steps[steps.length - 1];
    return {
      steps,
      rides,
      dep,
      arr,
      start: (sign === FORWARD ? dep : -arr) / SECOND,
      finish: (sign === FORWARD ? arr : -dep) / SECOND,
      transfers: Math.max(0, vehicles.length - 1),
      walking: steps.reduce((sum, step) => sum + secondsOnFoot(step), 0),
      fare: sumOfFares(steps),
      currency,
      fareEstimated,
      cycles: steps.some(step => step.mode === 'bike'),
      ordinary: rides.every(
        ({ trip, line }) =>
          !world.tariff.surcharged[trip] &&
          !(schedule.lines.traits[line] & AIR),
      ),
      rideable: rides.every(ride => !ride.blocked),
    };
  }
}

function secondsOnFoot(step: Step): Seconds {
  if (step.mode === 'ride') return step.needs;
  return step.mode === 'walk' ? step.seconds : 0;
}
