import type { Station } from '@ttr/contract';
import { derive, type Source } from '../core/source';
import type { Api } from '../http/api';

const PAUSE_MS = 200;

/** Asks for the biggest stations' timetables, one at a time, so that no rider is the first. */
export function prepareBigTimetables(
  api: Api,
  biggest: Source<readonly Station[]>,
): void {
  const waiting = derive([biggest], stations => [...stations]);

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
