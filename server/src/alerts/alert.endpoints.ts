import {
  BEARER_PROTOCOL_PREFIX,
  deviceMessageSchema,
  deviceReceiptSchema,
  deviceSettingsSchema,
  SECOND,
} from '@ttr/contract';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { Refusal } from '../core/refusal';
import { bearerToken, type Api } from '../http/api';
import type { AlertService } from './alert-service';
import { deviceIdOf } from './device';

const TOKEN = /^[0-9a-f]{32,256}$/i;
const PING_EVERY = 30 * SECOND;

const offeredToken = ({ headers }: FastifyRequest) =>
  headers['sec-websocket-protocol']
    ?.split(',')
    .map(protocol => protocol.trim())
    .find(protocol => protocol.startsWith(BEARER_PROTOCOL_PREFIX))
    ?.slice(BEARER_PROTOCOL_PREFIX.length);

function deviceOf(request: FastifyRequest): string {
  const token = bearerToken(request) ?? offeredToken(request) ?? '';
  if (!TOKEN.test(token)) {
    throw new Refusal(
      'unauthorized',
      "The device's token is needed: 32 to 256 hex digits, as the bearer token.",
      401,
    );
  }
  return deviceIdOf(token);
}

function isTimeZone(timeZone: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}

const settingsSchema = deviceSettingsSchema
  .refine(({ quietStart, quietEnd }) => !quietStart === !quietEnd, {
    error: 'Quiet hours need both quietStart and quietEnd',
  })
  .refine(({ timeZone }) => timeZone === undefined || isTimeZone(timeZone), {
    path: ['timeZone'],
    error: 'Expected a time zone such as Asia/Tokyo',
  });

function streamEndpoint(api: Api, { sockets }: AlertService) {
  const heartbeat = setInterval(() => sockets.sweep(), PING_EVERY).unref();
  api.addHook('onClose', () => clearInterval(heartbeat));

  api.get(
    '/device/stream',
    {
      websocket: true,
      preHandler(request, _reply, done) {
        done(
          sockets.hasRoomFor(request.ip)
            ? undefined
            : new Refusal(
                'too-many-sockets',
                'Too many sockets are open. Poll /device/messages.',
                429,
              ),
        );
      },
    },
    (socket, request) => sockets.add(deviceOf(request), request.ip, socket),
  );
}

export function alertEndpoints(
  api: Api,
  { alerts }: { alerts: AlertService },
): void {
  api.addHook('onRequest', (request, reply, done) => {
    deviceOf(request);
    reply.header('cache-control', 'private, no-store');
    done();
  });

  api.put(
    '/device',
    {
      schema: { body: settingsSchema, response: { 200: deviceReceiptSchema } },
    },
    request => alerts.register(deviceOf(request), request.body),
  );

  api.delete('/device', async (request, reply) => {
    await alerts.remove(deviceOf(request));
    return reply.code(204).send();
  });

  api.get(
    '/device/messages',
    {
      schema: {
        querystring: z.object({
          after: z.coerce.number().int().min(0).default(0),
        }),
        response: { 200: z.array(deviceMessageSchema) },
      },
    },
    request => alerts.messages(deviceOf(request), request.query.after),
  );

  streamEndpoint(api, alerts);
}
