import { derive, type Source } from '../core/source';
import type { Directory } from '../directory';
import type { Api } from '../http/api';

/** Departures a day from which a timetable takes several milliseconds to draw and compress. */
const BIG = 1000;
const MOST_PREPARED = 25;
const PAUSE_MS = 200;

/** Asks for the biggest stations' timetables, one at a time, so that no rider is the first. */
export function prepareBigTimetables(
  api: Api,
  directory: Source<Directory>,
  edition: Source<unknown>,
): void {
  const waiting = derive([directory, edition], ({ stations }, _edition) =>
    stations
      .filter(({ size = 0 }) => size >= BIG)
      .sort((a, b) => (b.size ?? 0) - (a.size ?? 0))
      .slice(0, MOST_PREPARED),
  );

  function prepareNext() {
    const station = waiting.current.shift();
    if (!station) return;
    const request = {
      url: '/timetable',
      query: { stationId: station.id },
      headers: { 'accept-encoding': 'gzip' },
    };
    api.inject(request).catch((error: unknown) => api.log.warn(error));
  }

  let timer: NodeJS.Timeout | undefined;
  api.addHook('onReady', done => {
    timer = setInterval(prepareNext, PAUSE_MS).unref();
    done();
  });
  api.addHook('preClose', done => {
    clearInterval(timer);
    done();
  });
}
