import {
  disruptionBoardSchema,
  idSchema,
  incidentInputSchema,
  incidentPreviewSchema,
  incidentSchema,
  lineStatusSchema,
} from '@ttr/contract';
import { z } from 'zod';
import type { Clock } from '../core/clock';
import { derive } from '../core/source';
import type { Api } from '../http/api';
import { sendPrepared } from '../http/prepared-json';
import type { RecordStore } from '../records';
import { boardOnShow, disruptionBoards } from './disruption-board';
import type { StatusService } from './status-service';

interface Parts {
  clock: Clock;
  status: StatusService;
  records: RecordStore;
  alerts: { countWatchers(lineIds: readonly string[]): Promise<number> };
}

const ownIdSchema = z
  .string()
  .min(1)
  .max(100)
  .regex(
    /^[^/]+$/,
    'Ids with a slash belong to feeds. Publish an incident of your own instead',
  );

function riderEndpoints(api: Api, { clock, status, records }: Parts) {
  const list = derive([status.statuses], byLine => [...byLine.values()]);
  api.get(
    '/status',
    { schema: { response: { 200: z.array(lineStatusSchema) } } },
    (_request, reply) => void sendPrepared(reply, list.current),
  );

  const boards = records.rows(disruptionBoards);
  api.get(
    '/disruption-board',
    { schema: { response: { 200: disruptionBoardSchema.nullable() } } },
    () => boardOnShow(boards.current, clock.now()),
  );
}

function editorEndpoints(api: Api, { status, alerts }: Parts) {
  // A misspelt field must not pass: a suspension without its section closes the whole line.
  const body = incidentInputSchema.strict();

  api.get(
    '/admin/incidents',
    { schema: { response: { 200: z.array(incidentSchema) } } },
    () => status.incidents(),
  );

  api.put(
    '/admin/incidents/:id',
    {
      schema: {
        params: z.object({ id: ownIdSchema }),
        body,
        response: { 200: incidentSchema },
      },
    },
    request => status.putIncident(request.params.id, request.body),
  );

  api.delete(
    '/admin/incidents/:id',
    { schema: { params: z.object({ id: z.string() }) } },
    async (request, reply) => {
      await status.resolveIncident(request.params.id);
      return reply.code(204).send();
    },
  );

  api.post(
    '/admin/incidents/preview',
    {
      schema: {
        querystring: z.object({ id: z.string().default('') }),
        body,
        response: { 200: incidentPreviewSchema },
      },
    },
    async request => {
      const { alertedLineIds, ...preview } = status.preview(
        request.query.id,
        request.body,
      );
      return {
        ...preview,
        ridersToTell: await alerts.countWatchers(alertedLineIds),
      };
    },
  );

  api.delete(
    '/admin/live-sources/:operatorId',
    { schema: { params: z.object({ operatorId: idSchema }) } },
    async (request, reply) => {
      await status.forgetSource(request.params.operatorId);
      return reply.code(204).send();
    },
  );
}

export function statusEndpoints(api: Api, parts: Parts): void {
  riderEndpoints(api, parts);
  editorEndpoints(api, parts);
}
