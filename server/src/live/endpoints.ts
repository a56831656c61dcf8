import {
  dateSchema,
  idSchema,
  lineServiceSchema,
  liveReceiptSchema,
  parseDay,
  positionReportSchema,
  trainPositionSchema,
  tripSchema,
} from '@ttr/contract';
import { z } from 'zod';
import type { Clock } from '../core/clock';
import { notFound, Refusal } from '../core/refusal';
import type { Source } from '../core/source';
import type { Directory } from '../directory';
import { decodeRealtime } from '../formats/gtfs-realtime';
import type { Api } from '../http/api';
import { sendPrepared } from '../http/prepared-json';
import { findRun } from './ingest/find-run';
import type { LiveService } from './live-service';
import { serviceOn } from './views/scheduled-runs';

interface Parts {
  clock: Clock;
  directory: Source<Directory>;
  live: LiveService;
}

const MAX_FEED_BYTES = 16 * 1024 * 1024;
const MAX_POSITIONS = 20_000;

const byLine = z.object({ lineId: idSchema });

function riderEndpoints(api: Api, { clock, directory, live }: Parts) {
  function lineWithId(lineId: string) {
    const line = directory.current.network.findLine(lineId);
    if (line === undefined) throw notFound('line', lineId);
    return line;
  }

  api.get(
    '/positions',
    {
      schema: {
        summary: 'The trains on a line',
        querystring: byLine,
        response: { 200: z.array(trainPositionSchema) },
      },
    },
    ({ query }, reply) => {
      sendPrepared(reply, live.positionsOn(lineWithId(query.lineId)));
    },
  );

  api.get(
    '/line-service',
    {
      schema: {
        summary: 'How many trains the timetable has on a line now',
        querystring: byLine,
        response: { 200: lineServiceSchema },
      },
    },
    ({ query }) => {
      const { schedule } = directory.current.network;
      return serviceOn(schedule, lineWithId(query.lineId), clock.now());
    },
  );

  api.get(
    '/trip',
    {
      schema: {
        summary: "A train's calls, with expected times",
        querystring: z.object({
          tripId: idSchema,
          serviceDate: dateSchema.optional(),
        }),
        response: { 200: tripSchema },
      },
    },
    ({ query: { tripId, serviceDate } }) => {
      const { network } = directory.current;
      const trip = network.findTrip(tripId);
      if (trip === undefined) throw notFound('trip', tripId);
      const day = serviceDate ? parseDay(serviceDate) : undefined;
      const run = findRun(network.schedule, trip, day, clock.now());
      if (run) return live.tripOf(run);
      const reason = `Trip "${tripId}" does not run ${serviceDate ? `on ${serviceDate}` : 'today'}.`;
      throw new Refusal('not-running', reason, 404);
    },
  );
}

function feedEndpoints(api: Api, { live }: Parts) {
  api.addContentTypeParser(
    [
      'application/x-protobuf',
      'application/protobuf',
      'application/octet-stream',
    ],
    { parseAs: 'buffer' },
    (_request, body, done) => done(null, body),
  );

  api.post(
    '/admin/positions',
    {
      bodyLimit: MAX_FEED_BYTES,
      schema: {
        summary: 'Report where trains are',
        body: z.array(positionReportSchema).max(MAX_POSITIONS),
        response: { 200: liveReceiptSchema },
      },
    },
    ({ body }) => live.takePositions(body),
  );

  api.post(
    '/admin/realtime',
    {
      bodyLimit: MAX_FEED_BYTES,
      schema: {
        summary:
          'Take a GTFS-Realtime message: trip updates, vehicles and alerts',
        consumes: ['application/x-protobuf'],
        querystring: z.object({ feed: idSchema }),
        response: { 200: liveReceiptSchema },
      },
    },
    ({ query, body }) => {
      if (body instanceof Uint8Array) {
        return live.takeRealtime(query.feed, decodeRealtime(body));
      }
      throw new Refusal(
        'invalid-realtime',
        'Send a GTFS-Realtime message as application/x-protobuf.',
      );
    },
  );
}

export function liveEndpoints(api: Api, parts: Parts): void {
  riderEndpoints(api, parts);
  feedEndpoints(api, parts);
}
