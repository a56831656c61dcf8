import type { ErrorBody } from '@ttr/contract';
import type { FastifyError } from 'fastify';
import { STATUS_CODES } from 'node:http';
import { explainFailure } from '../core/known-failures';
import { Refusal } from '../core/refusal';
import type { Api } from './api';

const codeOf = (status: number) =>
  (STATUS_CODES[status] ?? 'error').toLowerCase().replaceAll(' ', '-');

function asRefusal(error: FastifyError): Refusal | undefined {
  const known = explainFailure(error);
  if (known) return known;
  if (error.validation) return new Refusal('invalid-request', error.message);
  const { statusCode = 500 } = error;
  return statusCode < 500
    ? new Refusal(codeOf(statusCode), error.message, statusCode)
    : undefined;
}

const body = ({ code, message }: Refusal): ErrorBody => ({
  error: { code, message },
});

export function answerErrors(api: Api): void {
  api.setErrorHandler((error: FastifyError, request, reply) => {
    let refusal = asRefusal(error);
    if (!refusal) {
      request.log.error({ err: error, path: request.routeOptions.url });
      refusal = new Refusal('internal', 'The backend failed.', 500);
    }
    return reply.status(refusal.status).send(body(refusal));
  });
  api.setNotFoundHandler((_request, reply) =>
    reply.status(404).send(body(new Refusal('not-found', 'No such path.'))),
  );
}
