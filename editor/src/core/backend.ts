import {
  errorBodySchema,
  faultSchema,
  MINUTE,
  type Fault,
  type Instant,
} from '@ttr/contract';
import axios, { isAxiosError, type AxiosRequestConfig } from 'axios';
import { z } from 'zod';
import { editorToken, setEditorToken } from './session';

/** The backend's own words for why it did not do something. */
export class Refused extends Error {
  constructor(
    message: string,
    readonly status: number,
    readonly faults: readonly Fault[] = [],
  ) {
    super(message);
  }
}

export const UNAUTHORIZED = 401;

const refusalSchema = errorBodySchema.shape.error.extend({
  faults: z.array(faultSchema).optional(),
});
const refusedBodySchema = z.object({ error: refusalSchema });

const http = axios.create({ timeout: MINUTE });

let clockLead = 0;

/** The time on the backend's clock. */
export const now = (): Instant => Date.now() + clockLead;

function asRefused(error: unknown): unknown {
  if (!isAxiosError(error) || !error.response) return error;
  const { status } = error.response;
  if (status === UNAUTHORIZED) setEditorToken(null);
  const refusal = refusedBodySchema.safeParse(error.response.data).data?.error;
  return refusal ? new Refused(refusal.message, status, refusal.faults) : error;
}

/** Calls the backend as the editor, and checks the reply against `schema`. */
export async function call<Reply>(
  schema: z.ZodType<Reply>,
  request: AxiosRequestConfig & { token?: string },
): Promise<Reply> {
  const { token = editorToken() ?? '', ...config } = request;
  try {
    const { data, headers } = await http.request<unknown>({
      ...config,
      headers: { Authorization: `Bearer ${token}` },
    });
    clockLead = Date.parse(String(headers.date)) - Date.now() || 0;
    return schema.parse(data);
  } catch (error) {
    throw asRefused(error);
  }
}

/** Saves a list as a spreadsheet. A plain link could not carry the token. */
export async function downloadSheet(url: string, name: string): Promise<void> {
  const sheet = await call(z.instanceof(Blob), {
    url,
    params: { format: 'csv' },
    responseType: 'blob',
  });
  const link = document.createElement('a');
  link.href = URL.createObjectURL(sheet);
  link.download = `${name}.csv`;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), MINUTE);
}
