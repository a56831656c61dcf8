import {
  formatInstant,
  isTrouble,
  type Incident,
  type Instant,
  type LineState,
} from '@ttr/contract';
import type { LineIndex } from '@ttr/planner';
import { latest, type Ending, type Report, type Revision } from './report';
import { sectionOn, type Atlas } from './section';
import { speakersAt, type BilingualWording } from './wording/speaker';

/** The network at one instant. */
export interface Scene extends Atlas {
  now: Instant;
}

export const isoIn = ({ directory }: Atlas, instant: Instant): string =>
  formatInstant(instant, directory.network.timeZone);

export function wordRevision(
  scene: Scene,
  line: LineIndex | undefined,
  { facts }: Revision,
): BilingualWording {
  const section = line === undefined ? line : sectionOn(scene, line, facts);
  return speakersAt(scene, scene.now).both(say => say.incident(facts, section));
}

export const wordEnding = (scene: Scene, ending: Ending): BilingualWording =>
  speakersAt(scene, scene.now).both(say => say.ending(ending));

/** Each update keeps the words that riders read when it was made. */
function updatesOf(
  scene: Scene,
  line: LineIndex | undefined,
  report: Report,
  ending?: Ending,
): Incident['updates'] {
  const update = (at: Instant, state: LineState, words: BilingualWording) => ({
    at: isoIn(scene, at),
    state,
    message: words.message,
    messageEn: words.messageEn,
  });
  return report.revisions.flatMap(revision => {
    const { at, facts, resolvedAt } = revision;
    const said = wordRevision({ ...scene, now: at }, line, revision);
    const endedAt = revision === ending?.revision ? ending.at : resolvedAt;
    const updates = [update(at, facts.state, said)];
    if (endedAt !== undefined && isTrouble(facts.state)) {
      const ended = wordEnding(scene, { report, revision, at: endedAt });
      updates.push(update(endedAt, 'resumed', ended));
    }
    return updates;
  });
}

/** A report in its own terms, for the editor: with the texts as typed. */
export function presentReport(scene: Scene, report: Report): Incident {
  const { facts } = latest(report);
  const { message, messageEn, cause, causeEn } = facts;
  const line = scene.directory.network.findLine(facts.lineIds[0]);
  return {
    ...presentOnLine(scene, line, report),
    fromStationId: facts.fromStationId,
    toStationId: facts.toStationId,
    typed: { message, messageEn, cause, causeEn },
  };
}

/** A report as it bears on one line, with the ends of the section on that line. */
export function presentOnLine(
  scene: Scene,
  line: LineIndex | undefined,
  report: Report,
  ending?: Ending,
): Incident {
  const revision = ending?.revision ?? latest(report);
  const { facts } = revision;
  const { ja, en } = speakersAt(scene, scene.now);
  const { message, messageEn } = ending
    ? wordEnding(scene, ending)
    : wordRevision(scene, line, revision);
  const ends = line === undefined ? line : sectionOn(scene, line, facts).ends;
  const { stations } = scene.directory;
  return {
    ...facts,
    id: report.id,
    source: report.feed ? 'feed' : 'editor',
    message,
    messageEn,
    cause: ja.cause(facts),
    causeEn: en.cause(facts),
    fromStationId: ends && stations[ends.from].id,
    toStationId: ends && stations[ends.to].id,
    updatedAt: isoIn(scene, ending?.at ?? revision.at),
    resolvedAt: ending && isoIn(scene, ending.at),
    updates: updatesOf(scene, line, report, ending),
  };
}
