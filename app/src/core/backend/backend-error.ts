import { errorBodySchema } from '@ttr/contract';
import { AxiosError, isAxiosError } from 'axios';

type Kind = 'timeout' | 'unreachable' | 'refused' | 'malformed';

const TRY_LATER = [408, 429];

export class BackendError extends Error {
  constructor(
    readonly kind: Kind,
    message: string,
    readonly status?: number,
    /** The backend's own name for a refusal. */
    readonly code?: string,
  ) {
    super(message);
  }

  /** The backend itself refused this request, and would refuse it again. */
  get isFinal(): boolean {
    const { status = 500, code } = this;
    return code !== undefined && status < 500 && !TRY_LATER.includes(status);
  }
}

export function toBackendError(error: unknown): BackendError {
  if (!isAxiosError(error)) return new BackendError('malformed', String(error));
  if (!error.response) {
    const timedOut = error.code === AxiosError.ETIMEDOUT;
    return new BackendError(
      timedOut ? 'timeout' : 'unreachable',
      error.message,
    );
  }
  const refusal = errorBodySchema.safeParse(error.response.data).data?.error;
  return new BackendError(
    'refused',
    refusal?.message ?? error.message,
    error.response.status,
    refusal?.code,
  );
}
