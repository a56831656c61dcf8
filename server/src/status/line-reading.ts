import {
  isTrouble,
  worstFirst,
  type Instant,
  type LineState,
} from '@ttr/contract';
import { append } from '../core/multimap';
import {
  latest,
  phaseOf,
  recentEnding,
  timeOf,
  type Ending,
  type Report,
} from './report';

/** What the reports amount to for one line at one instant. */
export interface LineReading {
  state: LineState;
  /** Worst first, then newest first. */
  open: Report[];
  /** Soonest first. */
  planned: Report[];
  /** Present while the state is `resumed`. */
  ending?: Ending;
}

const stateOf = (report: Report) => latest(report).facts.state;

const startOf = (report: Report) => timeOf(latest(report).facts.startsAt, 0);

/** An editor's word beats a feed's, but an old notice doesn't hide what a feed reports later. */
const overrules = (own: Report, fed: Report) =>
  isTrouble(stateOf(own)) || latest(own).at >= latest(fed).at;

function withoutOverruled(open: Report[]): Report[] {
  const editors = open.filter(report => !report.feed);
  return open.filter(
    report => !report.feed || !editors.some(own => overrules(own, report)),
  );
}

function readLine(
  lineId: string,
  reports: readonly Report[],
  now: Instant,
): LineReading {
  const inPhase = (phase: string) =>
    reports.filter(
      report =>
        phaseOf(report, now) === phase &&
        latest(report).facts.lineIds.includes(lineId),
    );
  const open = withoutOverruled(inPhase('open')).sort(
    (a, b) =>
      worstFirst(stateOf(a), stateOf(b)) ||
      latest(b).at - latest(a).at ||
      a.id.localeCompare(b.id),
  );
  const planned = inPhase('planned').sort((a, b) => startOf(a) - startOf(b));
  const state = open.length > 0 ? stateOf(open[0]) : 'normal';
  if (isTrouble(state)) return { state, open, planned };

  const ending = reports
    .flatMap(report => recentEnding(report, lineId, now) ?? [])
    .sort((a, b) => b.at - a.at)
    .at(0);
  return { state: ending ? 'resumed' : state, open, planned, ending };
}

/** By line id, for every line that a report has ever named. */
export function readLines(
  reports: Iterable<Report>,
  now: Instant,
): Map<string, LineReading> {
  const reportsOf = new Map<string, Report[]>();
  for (const report of reports) {
    const named = report.revisions.flatMap(({ facts }) => facts.lineIds);
    for (const lineId of new Set(named)) append(reportsOf, lineId, report);
  }
  return new Map(
    [...reportsOf].map(([lineId, its]) => [lineId, readLine(lineId, its, now)]),
  );
}
