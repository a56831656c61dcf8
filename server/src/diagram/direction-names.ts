import type { Direction, Named, Point } from '@ttr/contract';
import type { LineIndex } from '@ttr/planner';
import type { Directory } from '../directory';
import type { Layouts } from './layouts';

// Trains keep left in Japan, so the outer track is the clockwise one.
const CLOCKWISE = { name: '外回り', nameEn: 'Clockwise' };
const ANTICLOCKWISE = { name: '内回り', nameEn: 'Anticlockwise' };

const UNNAMED = {
  up: { name: '上り', nameEn: 'Up' },
  down: { name: '下り', nameEn: 'Down' },
};

const goesClockwise = (lap: Point[]) =>
  lap.reduce((area, a, i) => {
    const b = lap[(i + 1) % lap.length];
    return area + (b.lon - a.lon) * (b.lat + a.lat);
  }, 0) > 0;

const towards = ({ name, nameEn = name }: Named): Named => ({
  name: `${name}方面`,
  nameEn: `For ${nameEn}`,
});

export function nameDirections(
  { lines, stations }: Directory,
  layouts: Layouts,
  line: LineIndex,
): Record<Direction, Named> {
  const published = lines[line].directionNames;
  if (published) return published;

  const { loop, rows } = layouts.ofLine(line);
  const main = rows.filter(row => row.branch === 0).map(row => row.station);
  if (main.length === 0) return UNNAMED;
  if (loop) {
    return goesClockwise(main.map(layouts.pointOf))
      ? { up: CLOCKWISE, down: ANTICLOCKWISE }
      : { up: ANTICLOCKWISE, down: CLOCKWISE };
  }
  return {
    up: towards(stations[main[main.length - 1]]),
    down: towards(stations[main[0]]),
  };
}
