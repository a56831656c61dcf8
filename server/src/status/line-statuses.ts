import {
  MINUTE,
  SILENT_AFTER,
  withinHours,
  type Instant,
  type LineStatus,
  type Operator,
} from '@ttr/contract';
import type { LineIndex } from '@ttr/planner';
import { headlineOf } from './headlines';
import type { LineReading } from './line-reading';
import { isoIn, presentOnLine, type Scene } from './present-incident';
import { latest, timeOf } from './report';
import { upstreamTrouble } from './upstream';
import { resumptionOf, speakersAt } from './wording/speaker';

const MAX_PLANNED_SHOWN = 5;

type CalmStatus = Omit<LineStatus, 'lineId'>;

/** What an operator's lines show while nothing is reported on them. */
function calmStatus(
  scene: Scene,
  operator: Operator,
  heardAt: Instant | undefined,
): CalmStatus {
  const { now, directory } = scene;
  const hours = operator.reportingHours;
  const silent = heardAt !== undefined && now >= heardAt + SILENT_AFTER;
  const offHours =
    hours !== undefined &&
    hours.from !== hours.to &&
    !withinHours(now, hours, directory.network.timeZone);
  const wording = speakersAt(scene, now).both(say => {
    if (offHours) return say.phrases.offHours(hours);
    if (silent) return say.phrases.silent(say.time(heardAt));
    return say.phrases.normal(operator.reportingThresholdMin);
  });
  // Without a feed the editor is the source, and the editor's word is always at hand.
  const checkedAt = isoIn(scene, heardAt ?? now - (now % MINUTE));
  return {
    state: 'normal',
    ...wording,
    altTransferLineIds: [],
    updatedAt: checkedAt,
    incidents: [],
    checkedAt,
    silent,
    ...(offHours && { offHours }),
  };
}

function reportedStatus(
  scene: Scene,
  line: LineIndex,
  reading: LineReading,
): Partial<LineStatus> {
  const headline = headlineOf(scene, line, reading);
  if (!headline) return {};
  const { incidentId, ...wording } = headline;
  const { open, ending } = reading;
  const incidents = [
    ...(ending ? [presentOnLine(scene, line, ending.report, ending)] : []),
    ...open
      .filter(report => report !== ending?.report)
      .map(report => presentOnLine(scene, line, report)),
  ];
  const [first] = incidents;
  const resumption = ending ? undefined : resumptionOf(first, scene.now);
  const alternatives = open.flatMap(
    report => latest(report).facts.altTransferLineIds ?? [],
  );
  const { id } = scene.directory.lines[line];
  const changedAt = Math.max(
    Date.parse(first.updatedAt),
    timeOf(first.startsAt, 0),
  );
  return {
    ...wording,
    cause: first.cause,
    causeEn: first.causeEn,
    altTransferLineIds: [...new Set(alternatives)].filter(
      other => other !== id,
    ),
    updatedAt: isoIn(scene, changedAt),
    expectedResumeAt:
      resumption === undefined ? undefined : isoIn(scene, resumption),
    incidents,
  };
}

function plannedOn(scene: Scene, line: LineIndex, { planned }: LineReading) {
  const soonest = planned.slice(0, MAX_PLANNED_SHOWN);
  return soonest.length > 0
    ? soonest.map(report => presentOnLine(scene, line, report))
    : undefined;
}

/** One status for each rail line, and for any other line with an incident. */
export function lineStatuses(
  scene: Scene,
  readings: ReadonlyMap<string, LineReading>,
  lastHeard: ReadonlyMap<string, Instant>,
): Map<string, LineStatus> {
  const { lines, operators } = scene.directory;
  const calm = new Map(
    operators.map(operator => [
      operator.id,
      calmStatus(scene, operator, lastHeard.get(operator.id)),
    ]),
  );
  const upstream = upstreamTrouble(scene.directory, readings);
  const statuses = new Map<string, LineStatus>();
  lines.forEach(({ id, mode, operatorId }, line) => {
    const reading = readings.get(id);
    const usual = calm.get(operatorId);
    const reported =
      reading && (reading.state !== 'normal' || reading.planned.length > 0);
    if (!usual || (mode !== 'rail' && !reported)) return;
    statuses.set(id, {
      lineId: id,
      ...usual,
      ...(reading && reportedStatus(scene, line, reading)),
      planned: reading && plannedOn(scene, line, reading),
      upstreamLineIds: upstream.get(id),
    });
  });
  return statuses;
}
