import type { Instant } from '@ttr/contract';

export interface Clock {
  now(): Instant;
}

export interface MovableClock extends Clock {
  moveTo(instant: Instant): void;
}

/** Runs at the usual speed from `start`, or from the real time. */
export function runningClock(start?: Instant): MovableClock {
  let lead = start === undefined ? 0 : start - Date.now();
  return {
    now: () => Date.now() + lead,
    moveTo(instant) {
      lead = instant - Date.now();
    },
  };
}

export function stoppedClock(start: Instant): MovableClock {
  let current = start;
  return {
    now: () => current,
    moveTo(instant) {
      current = instant;
    },
  };
}
