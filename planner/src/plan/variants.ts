import { SECOND } from '@ttr/contract';
import type { LineIndex } from '../schedule';
import { linesAt, type End } from './approaches';
import type { Inquiry, Variant } from './finder';
import type { Journey } from './journey';

const MOST_FARE_GROUPS = 3;

/** A search by time alone misses what is cheap: one ticket all the way, or failing that two. */
export function cheapVariants({ world, approaches }: Inquiry): Variant[] {
  const { fareGroup } = world.tariff;
  const groupsAt = (end: End) => {
    const lines = [...approaches[end].values()]
      .sort((a, b) => a.seconds - b.seconds)
      .flatMap(({ stop }) => linesAt(world.workspace.timetable.schedule, stop));
    return [...new Set(lines.map(line => fareGroup[line]))].filter(g => g >= 0);
  };
  const [near, far] = [groupsAt('from'), groupsAt('to')];
  const shared = near.filter(group => far.includes(group));
  const choices =
    shared.length > 0
      ? shared.map(group => [group])
      : near.flatMap(a => far.map(b => [a, b]));
  return choices.slice(0, MOST_FARE_GROUPS).map(groups => ({
    ordinaryOnly: true,
    keepsLine: line => groups.includes(fareGroup[line]),
  }));
}

/** The lines of a journey, from the one ridden longest. */
export function linesByTime({ rides }: Journey): LineIndex[] {
  const seconds = new Map<LineIndex, number>();
  for (const { line, dep, arr } of rides) {
    seconds.set(line, (seconds.get(line) ?? 0) + (arr - dep) / SECOND);
  }
  return [...seconds].sort((a, b) => b[1] - a[1]).map(([line]) => line);
}

export const without = (lines: readonly LineIndex[]): Variant => ({
  keepsLine: line => !lines.includes(line),
});
