import type { FastifyError, FastifyRequest } from 'fastify';
import { FaultyFile } from '../formats/sheet';
import { Refusal } from '../core/refusal';
import type { Api } from '../http/api';
import { megabytes } from '../http/limits';

/** Takes every body as bytes, whatever its media type, and answers a faulty file with its faults. */
export function acceptUploads(api: Api): void {
  api.removeAllContentTypeParsers();
  api.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) =>
    done(null, body),
  );
  api.setErrorHandler((error: FastifyError, request, reply) => {
    if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
      const limit = megabytes(request.routeOptions.bodyLimit);
      throw new Refusal('too-large', `The file may have up to ${limit}.`, 413);
    }
    if (!(error instanceof FaultyFile)) throw error;
    const { code, message, faults, status } = error;
    return reply.status(status).send({ error: { code, message, faults } });
  });
}

export const uploadedBytes = ({ body }: FastifyRequest): Buffer =>
  Buffer.isBuffer(body) ? body : Buffer.alloc(0);
