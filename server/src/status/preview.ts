import {
  isTrouble,
  type IncidentInput,
  type IncidentPreview,
} from '@ttr/contract';
import { checkIncident } from './check-incident';
import { readLines } from './line-reading';
import { wordRevision, type Scene } from './present-incident';
import { latest, revised, timeOf, type Report } from './report';
import { linesOf, sectionOn } from './section';

export interface Preview extends Omit<IncidentPreview, 'ridersToTell'> {
  /** The lines whose watchers would be told, once the incident has started. */
  alertedLineIds: string[];
}

function linesAlerted(
  reports: ReadonlyMap<string, Report>,
  report: Report,
  now: number,
): string[] {
  const start = Math.max(now, timeOf(latest(report).facts.startsAt, now));
  const before = readLines(reports.values(), start);
  const after = readLines(
    new Map(reports).set(report.id, report).values(),
    start,
  );
  return [...after]
    .filter(([, { state }]) => isTrouble(state) || state === 'resumed')
    .filter(([lineId, { state }]) => state !== before.get(lineId)?.state)
    .map(([lineId]) => lineId);
}

export function previewIncident(
  scene: Scene,
  reports: ReadonlyMap<string, Report>,
  id: string,
  input: IncidentInput,
): Preview {
  const facts = checkIncident(scene, input);
  const report = revised(reports.get(id), id, facts, scene.now);
  const lines = linesOf(scene.directory, facts.lineIds);
  const { message, messageEn } = wordRevision(scene, lines[0], latest(report));
  const sharing = lines.flatMap(line =>
    scene.diagrams.linesSharing(sectionOn(scene, line, facts)),
  );
  return {
    message,
    messageEn,
    alertedLineIds: linesAlerted(reports, report, scene.now),
    sharingLineIds: [...new Set(sharing)]
      .filter(line => !lines.includes(line))
      .map(line => scene.directory.lines[line].id),
  };
}
