import type { Instant, LineState } from '@ttr/contract';
import type { LineIndex } from '@ttr/planner';
import type { LineReading } from './line-reading';
import { wordEnding, wordRevision, type Scene } from './present-incident';
import { latest } from './report';
import type { BilingualWording } from './wording/speaker';

/** The one thing to know about a line that is not normal. */
export interface Headline extends BilingualWording {
  state: LineState;
  incidentId: string;
}

/** Every line's headline at one instant, by line id. Normal lines have none. */
export interface Bulletin {
  at: Instant;
  headlines: ReadonlyMap<string, Headline>;
}

export function headlineOf(
  scene: Scene,
  line: LineIndex,
  { state, open, ending }: LineReading,
): Headline | undefined {
  if (ending) {
    return {
      state,
      incidentId: ending.report.id,
      ...wordEnding(scene, ending),
    };
  }
  const worst = open.at(0);
  return (
    worst && {
      state,
      incidentId: worst.id,
      ...wordRevision(scene, line, latest(worst)),
    }
  );
}

export function headlinesOf(
  scene: Scene,
  readings: ReadonlyMap<string, LineReading>,
): Bulletin['headlines'] {
  const headlines = new Map<string, Headline>();
  for (const [lineId, reading] of readings) {
    const line = scene.directory.network.findLine(lineId);
    const headline =
      line === undefined ? line : headlineOf(scene, line, reading);
    if (headline) headlines.set(lineId, headline);
  }
  return headlines;
}
