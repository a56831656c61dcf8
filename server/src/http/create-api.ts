import compress from '@fastify/compress';
import etag from '@fastify/etag';
import swagger from '@fastify/swagger';
import websocket from '@fastify/websocket';
import Fastify from 'fastify';
import {
  jsonSchemaTransform,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import { version } from '../../../package.json';
import type { Clock } from '../core/clock';
import type { Api } from './api';
import { guardAdminPaths } from './editor-gate';
import { answerErrors } from './errors';
import { limitRates, MAX_BODY_BYTES, type RateOptions } from './limits';

export interface ApiOptions extends RateOptions {
  clock: Clock;
  editorToken: string;
}

const MAX_SOCKET_MESSAGE_BYTES = 1024;

/** The HTTP server with all that endpoints have in common, and no endpoint of any feature. */
export async function createApi(options: ApiOptions): Promise<Api> {
  const api = Fastify({
    bodyLimit: MAX_BODY_BYTES,
    // A feed's incident ids run past the default of 100.
    routerOptions: { maxParamLength: 1000 },
    trustProxy: (_address: string, hop: number) => hop < (options.proxies ?? 0),
    logger: {
      level: 'warn',
      stream: process.stderr,
      // A query string may hold a rider's coordinates, so only the path is logged.
      serializers: { req: ({ url }) => ({ url: url.split('?')[0] }) },
    },
  }).withTypeProvider<ZodTypeProvider>();

  api.setValidatorCompiler(validatorCompiler);
  // Response schemas type the handlers and feed OpenAPI; checking our own output costs too much.
  api.setSerializerCompiler(() => value => JSON.stringify(value));
  answerErrors(api);

  api.addHook('onRequest', (_request, reply, done) => {
    // The app takes "now" from this header.
    reply.header('date', new Date(options.clock.now()).toUTCString());
    reply.header('cache-control', 'no-cache');
    reply.header('x-content-type-options', 'nosniff');
    done();
  });
  guardAdminPaths(api, options.editorToken);
  await limitRates(api, options);

  await api.register(etag, { weak: true });
  await api.register(compress, {
    encodings: ['gzip'],
    globalDecompression: false,
  });
  await api.register(websocket, {
    options: { maxPayload: MAX_SOCKET_MESSAGE_BYTES },
  });
  await api.register(swagger, {
    openapi: { info: { title: 'Train Timetable Route', version } },
    transform: jsonSchemaTransform,
  });

  api.get('/health', (_request, reply) => reply.code(204).send());
  api.get('/openapi.json', { schema: { hide: true } }, () => api.swagger());
  return api;
}
