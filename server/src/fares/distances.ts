import { metresBetween } from '@ttr/contract';
import { stationOfCall, type StationIndex, type Tariff } from '@ttr/planner';
import type { Network } from '../network';
import type { RowOf } from '../records';
import { metresIn } from './bands';
import type { kilometrePostsKind } from './fare-kinds';

type PostRow = RowOf<typeof kilometrePostsKind>;

/** Track is a little longer than the straight line between two stations. */
const WINDING = 1.05;

/** Posts this much further apart than the map are not of one stretch, as at the join of a loop. */
const isPlausible = (posted: number, straight: number) =>
  posted <= 3 * straight + 5000;

function postsByLine(network: Network, rows: readonly PostRow[]) {
  const posts = network.lines.map(() => new Map<StationIndex, number[]>());
  for (const { lineId, stationId, km, closingKm = km } of rows) {
    const line = network.findLine(lineId);
    const station = network.findStation(stationId);
    if (line === undefined || station === undefined) continue;
    posts[line].set(station, [km, closingKm].map(metresIn));
  }
  return posts;
}

/** The length of every hop: by its line's kilometre posts, or else by the map. */
export function measureHops(
  network: Network,
  rows: readonly PostRow[],
): Pick<Tariff, 'hopMetres' | 'hopEstimated'> {
  const { schedule } = network;
  const { calls, courses, stations } = schedule;
  const posts = postsByLine(network, rows);
  const pointOf = (at: StationIndex) => ({
    lat: stations.lat[at],
    lon: stations.lon[at],
  });
  const hopMetres = new Int32Array(calls.stop.length);
  const hopEstimated = new Uint8Array(calls.stop.length);

  for (let call = 0; call < calls.stop.length - 1; call++) {
    if (calls.course[call] !== calls.course[call + 1]) continue;
    const from = stationOfCall(schedule, call);
    const to = stationOfCall(schedule, call + 1);
    const onLine = posts[courses.line[calls.course[call]]];
    const straight = metresBetween(pointOf(from), pointOf(to));
    let posted = Infinity;
    for (const a of onLine.get(from) ?? []) {
      for (const b of onLine.get(to) ?? [])
        posted = Math.min(posted, Math.abs(a - b));
    }
    const known = isPlausible(posted, straight);
    hopMetres[call] = known ? posted : Math.round(straight * WINDING);
    hopEstimated[call] = known ? 0 : 1;
  }
  return { hopMetres, hopEstimated };
}
