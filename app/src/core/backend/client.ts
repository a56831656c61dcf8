import { SECOND } from '@ttr/contract';
import axios, { isAxiosError, type AxiosResponse } from 'axios';
import type { ZodType } from 'zod';
import { BACKEND_ADDRESS } from '../../config/backend-address';
import { setClock } from '../clock';
import { toBackendError } from './backend-error';
import { probeBackend } from './connectivity';

export interface Call<T> {
  method?: 'GET' | 'POST' | 'PUT' | 'DELETE';
  path: string;
  params?: Record<string, string | number | undefined>;
  body?: unknown;
  /** Sent as the bearer token. */
  token?: string;
  /** Checks the reply. */
  schema?: ZodType<T>;
  timeoutMs?: number;
  /** The reply is a file, and is given as a `data:` URI. */
  file?: boolean;
  signal?: AbortSignal;
}

const DEFAULT_TIMEOUT = 15 * SECOND;

const http = axios.create({ transitional: { clarifyTimeoutError: true } });

/** Records name the backend's own files by path, and anyone else's by address. */
export const backendUrl = (pathOrUrl: string): string =>
  pathOrUrl.startsWith('/') ? BACKEND_ADDRESS + pathOrUrl : pathOrUrl;

function followClock(response: AxiosResponse | undefined) {
  const date: unknown = response?.headers.date;
  if (typeof date === 'string') setClock(date);
}

const dataUriOf = (blob: Blob) =>
  new Promise<unknown>((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result);
    reader.onerror = () => reject(new Error('The file could not be read.'));
    reader.readAsDataURL(blob);
  });

async function send(call: Call<unknown>): Promise<unknown> {
  const response = await http.request<unknown>({
    method: call.method,
    url: backendUrl(call.path),
    params: call.params,
    data: call.body,
    headers: call.token ? { Authorization: `Bearer ${call.token}` } : {},
    timeout: call.timeoutMs ?? DEFAULT_TIMEOUT,
    responseType: call.file ? 'blob' : 'json',
    signal: call.signal,
  });
  // A file may come from a cache or another host, with a date that is not the backend's now.
  if (call.file) return dataUriOf(response.data as Blob);
  followClock(response);
  return response.data;
}

/** Calls the backend. Every failure is a `BackendError`. */
export async function request<T = unknown>(call: Call<T>): Promise<T> {
  try {
    const reply = await send(call);
    return call.schema ? call.schema.parse(reply) : (reply as T);
  } catch (error) {
    const lost = isAxiosError(error) && !error.response;
    if (lost && !call.signal?.aborted) probeBackend();
    throw toBackendError(error);
  }
}
