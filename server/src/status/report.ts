import {
  isTrouble,
  RESUMED_FOR,
  type IncidentInput,
  type Instant,
} from '@ttr/contract';
import { isDeepStrictEqual } from 'node:util';

export interface Revision {
  at: Instant;
  facts: IncidentInput;
  /** When it was resolved, if that came before any further revision. */
  resolvedAt?: Instant;
}

/** An incident as it is kept: everything that was published under one id, oldest first. */
export interface Report {
  id: string;
  revisions: readonly Revision[];
  /** Absent from the editor's incidents. */
  feed?: {
    name: string;
    /** The feed sends its alerts in the same message as its trains. */
    bundled: boolean;
    /** The feed's latest message still carries it. */
    listed: boolean;
  };
}

/** A delay or suspension that is over. */
export interface Ending {
  report: Report;
  revision: Revision;
  at: Instant;
}

const MAX_REVISIONS = 50;

export const timeOf = (iso: string | undefined, otherwise: Instant): Instant =>
  iso === undefined ? otherwise : Date.parse(iso);

export const latest = ({ revisions }: Report): Revision =>
  revisions[revisions.length - 1];

/** What was published counts at once, even if the clock has since been set back. */
export function phaseOf(
  report: Report,
  now: Instant,
): 'planned' | 'open' | 'over' {
  const { facts, resolvedAt } = latest(report);
  if (resolvedAt !== undefined || now >= timeOf(facts.endsAt, Infinity)) {
    return 'over';
  }
  return now < timeOf(facts.startsAt, -Infinity) ? 'planned' : 'open';
}

/** When a revision stops holding: it is resolved, replaced, or reaches its own end. */
function endOf({ revisions }: Report, revision: Revision): Instant {
  const next = revisions.at(revisions.indexOf(revision) + 1);
  return Math.min(
    revision.resolvedAt ?? next?.at ?? Infinity,
    timeOf(revision.facts.endsAt, Infinity),
  );
}

/** Trouble also ends on a line when a revision drops the line, or turns into a notice. */
export function recentEnding(
  report: Report,
  lineId: string,
  now: Instant,
): Ending | undefined {
  const revision = report.revisions.findLast(
    ({ facts }) => isTrouble(facts.state) && facts.lineIds.includes(lineId),
  );
  if (!revision) return undefined;
  if (revision === latest(report) && phaseOf(report, now) !== 'over') {
    return undefined;
  }
  const at = endOf(report, revision);
  const began = timeOf(revision.facts.startsAt, -Infinity) <= at;
  return began && now < at + RESUMED_FOR ? { report, revision, at } : undefined;
}

/** Nothing that riders see depends on it any more. */
export const isSpent = (report: Report, now: Instant): boolean =>
  !report.feed?.listed &&
  phaseOf(report, now) === 'over' &&
  now >=
    Math.max(latest(report).at, endOf(report, latest(report))) + RESUMED_FOR;

/** The instants at which a report reads differently without anything being published. */
export const turningPoints = (report: Report): Instant[] =>
  report.revisions
    .flatMap(revision => [
      timeOf(revision.facts.startsAt, Infinity),
      timeOf(revision.facts.expectedResumeAt, Infinity),
      endOf(report, revision),
      endOf(report, revision) + RESUMED_FOR,
    ])
    .filter(Number.isFinite);

/** Drops empty fields, so that two bodies that mean the same compare as equal. */
const tidy = (facts: IncidentInput) =>
  Object.fromEntries(
    Object.entries<unknown>(facts).filter(
      ([, value]) => value !== undefined && value !== '',
    ),
  ) as IncidentInput;

export const says = (report: Report, facts: IncidentInput): boolean =>
  isDeepStrictEqual(latest(report).facts, tidy(facts));

export function revised(
  report: Report | undefined,
  id: string,
  facts: IncidentInput,
  now: Instant,
): Report {
  if (
    report &&
    latest(report).resolvedAt === undefined &&
    says(report, facts)
  ) {
    return report;
  }
  const earlier = report && !isSpent(report, now) ? report.revisions : [];
  const revisions = [...earlier, { at: now, facts: tidy(facts) }];
  return { id, revisions: revisions.slice(-MAX_REVISIONS) };
}

export function resolved(report: Report, now: Instant): Report {
  if (phaseOf(report, now) === 'over') return report;
  const last = { ...latest(report), resolvedAt: now };
  return { ...report, revisions: [...report.revisions.slice(0, -1), last] };
}
