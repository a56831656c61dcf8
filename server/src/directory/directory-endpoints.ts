import {
  createStationFinder,
  formatDay,
  lineSchema,
  metaSchema,
  modeSchema,
  operatorSchema,
  stationSchema,
  type Meta,
} from '@ttr/contract';
import { z } from 'zod';
import { derive, type Source } from '../core/source';
import type { Api } from '../http/api';
import { sendPrepared } from '../http/prepared-json';
import type { Directory } from './directory';

interface Parts {
  directory: Source<Directory>;
  routes: { hasBikes: Source<boolean> };
  standIn: boolean;
}

function metaOf(
  { network, lines }: Directory,
  hasBikes: boolean,
  standIn: boolean,
): Meta {
  const { feeds, version, timeZone } = network;
  const timetable =
    feeds.length === 0
      ? null
      : {
          version,
          from: formatDay(Math.min(...feeds.map(feed => feed.firstDay))),
          to: formatDay(Math.max(...feeds.map(feed => feed.lastDay))),
        };
  const modes = modeSchema.options.filter(mode =>
    mode === 'bike' ? hasBikes : lines.some(line => line.mode === mode),
  );
  return { timeZone, timetable, modes, standIn };
}

export function directoryEndpoints(
  api: Api,
  { directory, routes, standIn }: Parts,
): void {
  const meta = derive([directory, routes.hasBikes], (current, hasBikes) =>
    metaOf(current, hasBikes, standIn),
  );
  const stations = derive([directory], current => current.stations);
  const finder = derive([stations], createStationFinder);

  api.get(
    '/meta',
    {
      schema: {
        summary: 'The time zone, the timetable and its modes',
        response: { 200: metaSchema },
      },
    },
    async (_request, reply) => sendPrepared(reply, meta.current),
  );

  api.get(
    '/stations',
    {
      schema: {
        summary: 'Every station, or the best matches for a name',
        querystring: z.object({ q: z.string().max(100).optional() }),
        response: { 200: z.array(stationSchema) },
      },
    },
    async ({ query }, reply) =>
      query.q?.trim()
        ? reply.send(finder.current.search(query.q))
        : sendPrepared(reply, stations.current),
  );

  api.get(
    '/lines',
    {
      schema: { summary: 'Every line', response: { 200: z.array(lineSchema) } },
    },
    async (_request, reply) => sendPrepared(reply, directory.current.lines),
  );

  api.get(
    '/operators',
    {
      schema: {
        summary: 'Every operator',
        response: { 200: z.array(operatorSchema) },
      },
    },
    async (_request, reply) => sendPrepared(reply, directory.current.operators),
  );
}
