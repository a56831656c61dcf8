import { riderDay, riderDayStart } from '@ttr/contract';
import type {
  Closure,
  Disruptions,
  Period,
  ThroughServiceStop,
} from '@ttr/planner';
import type { LineReading } from './line-reading';
import type { Scene } from './present-incident';
import { latest, timeOf, type Report } from './report';
import { sectionOn } from './section';
import { resumptionOf } from './wording/speaker';

/** Until `endsAt`, else a future `expectedResumeAt`, else the end of the day. */
function periodOf({ now, directory }: Scene, report: Report): Period {
  const zone = directory.network.timeZone;
  const { facts } = latest(report);
  const from = timeOf(facts.startsAt, Math.min(report.revisions[0].at, now));
  const since = Math.max(from, now);
  const expected = timeOf(facts.expectedResumeAt, -Infinity);
  const dayEnds = riderDayStart(riderDay(since, zone) + 1, zone);
  return {
    from,
    until: timeOf(facts.endsAt, expected > since ? expected : dayEnds),
  };
}

/** What route search must respect, planned incidents included. */
export function disruptionsOf(
  scene: Scene,
  readings: ReadonlyMap<string, LineReading>,
): Disruptions {
  const closures: Closure[] = [];
  const throughServiceStops: ThroughServiceStop[] = [];
  for (const [lineId, { open, planned }] of readings) {
    const line = scene.directory.network.findLine(lineId);
    if (line === undefined) continue;
    for (const report of [...open, ...planned]) {
      const { facts } = latest(report);
      const period = periodOf(scene, report);
      if (facts.throughServiceStopped) {
        throughServiceStops.push({ line, ...period });
      }
      if (facts.state !== 'suspended') continue;
      closures.push({
        line,
        ...period,
        hops: scene.diagrams.hopsOver(sectionOn(scene, line, facts)),
        expectedResumeAt: resumptionOf(facts, scene.now),
      });
    }
  }
  return { closures, throughServiceStops };
}
