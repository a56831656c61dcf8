import { MINUTE, SILENT_AFTER, type Instant } from '@ttr/contract';
import type { Disruptions } from '@ttr/planner';
import { isDeepStrictEqual } from 'node:util';
import type { Clock } from '../core/clock';
import { derive, type Source } from '../core/source';
import { disruptionsOf } from './disruptions';
import { headlinesOf, type Bulletin } from './headlines';
import { readLines } from './line-reading';
import { lineStatuses } from './line-statuses';
import { latest, turningPoints, type Report } from './report';
import type { Atlas } from './section';

interface Inputs {
  clock: Clock;
  atlas: Source<Atlas>;
  reports: Source<ReadonlyMap<string, Report>>;
  lastHeard: Source<ReadonlyMap<string, Instant>>;
}

/** The latest instant at which anything read differently: a turning point, or else the minute. */
const momentOf = (
  clock: Clock,
  points: Source<Instant[]>,
): Source<Instant> => ({
  get current() {
    const now = clock.now();
    return points.current.reduce(
      (moment, point) => (point <= now && point > moment ? point : moment),
      now - (now % MINUTE),
    );
  },
});

/** All that follows from the reports and the clock. Each view is worked out only when it is stale. */
export function statusViews({ clock, atlas, reports, lastHeard }: Inputs) {
  const points = derive([reports], all =>
    [...all.values()].flatMap(turningPoints),
  );
  const silences = derive([lastHeard], heard =>
    [...heard.values()].map(at => at + SILENT_AFTER),
  );
  const moment = momentOf(clock, points);
  const scene = derive([atlas, moment], (parts, now) => ({ ...parts, now }));
  const readings = derive([reports, moment], (all, now) =>
    readLines(all.values(), now),
  );
  const headlines = derive([scene, readings], headlinesOf);

  let disruptions: Disruptions | undefined;

  function bulletinAt(at: Instant): Bulletin {
    const then = readLines(reports.current.values(), at);
    return { at, headlines: headlinesOf({ ...atlas.current, now: at }, then) };
  }

  return {
    statuses: derive(
      [scene, readings, lastHeard, momentOf(clock, silences)],
      (present, read, heard, silence) =>
        lineStatuses(
          { ...present, now: Math.max(present.now, silence) },
          read,
          heard,
        ),
    ),

    disruptions: derive([scene, readings], (present, read) => {
      const fresh = disruptionsOf(present, read);
      if (!disruptions || !isDeepStrictEqual(fresh, disruptions))
        disruptions = fresh;
      return disruptions;
    }),

    bulletinsSince(instant: Instant): Bulletin[] {
      const now = clock.now();
      // The reports can't say how things read before the last of them was published.
      const since = [...reports.current.values()]
        .map(latest)
        .reduce(
          (last, { at, resolvedAt = at }) => Math.max(last, resolvedAt),
          instant,
        );
      const missed = new Set(
        points.current.filter(at => at > since && at < now),
      );
      return [
        ...[...missed].sort((a, b) => a - b).map(bulletinAt),
        { at: now, headlines: headlines.current },
      ];
    },
  };
}
