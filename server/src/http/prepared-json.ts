import type { FastifyReply } from 'fastify';
import { createHash } from 'node:crypto';
import { gzipSync } from 'node:zlib';

interface Prepared {
  etag: string;
  plain: Buffer;
  gzipped?: Buffer;
}

const preparedFor = new WeakMap<object, Prepared>();

function prepare(value: object): Prepared {
  const plain = Buffer.from(JSON.stringify(value));
  const hash = createHash('sha1').update(plain).digest('base64url');
  const prepared = { etag: `W/"${hash}"`, plain };
  preparedFor.set(value, prepared);
  return prepared;
}

/** For answers that many riders share: the same object is encoded, hashed and compressed once. */
export function sendPrepared(reply: FastifyReply, value: object): FastifyReply {
  const prepared = preparedFor.get(value) ?? prepare(value);
  const { headers } = reply.request;
  reply.header('etag', prepared.etag).header('vary', 'accept-encoding');
  if (headers['if-none-match'] === prepared.etag) return reply.code(304).send();
  reply.type('application/json; charset=utf-8');
  if (!headers['accept-encoding']?.includes('gzip')) {
    return reply.send(prepared.plain);
  }
  prepared.gzipped ??= gzipSync(prepared.plain);
  return reply.header('content-encoding', 'gzip').send(prepared.gzipped);
}
