import { queryOptions } from '@tanstack/react-query';
import { DAY, SECOND } from '@ttr/contract';
import { z, type ZodType } from 'zod';
import { queryClient } from '../../config/query-client';
import { now } from '../clock';
import { ignoreStorageFailure } from '../storage';
import { BackendError } from './backend-error';
import { request, type Call } from './client';
import { pinReplies, storedReply, storeReply, type Reply } from './reply-cache';

/** Something that the backend serves, and how the app holds on to it. */
export interface Resource<T> extends Pick<
  Call<T>,
  'path' | 'params' | 'timeoutMs' | 'file'
> {
  schema: ZodType<T>;
  /** How long a reply serves before it is asked for again. */
  freshMs?: number;
  /** Asks again this often while a screen shows it. */
  pollMs?: number;
  /** False keeps the reply off the phone's storage. */
  kept?: boolean;
  /** False reports a failure at once, without a second try. */
  retry?: boolean;
}

const DEFAULT_FRESH = 10 * SECOND;

function keyOf({ path, params = {} }: Resource<unknown>): string {
  const query = Object.keys(params)
    .sort()
    .flatMap(name => {
      const value = params[name];
      return value === undefined ? [] : `${name}=${encodeURIComponent(value)}`;
    });
  return query.length > 0 ? `${path}?${query.join('&')}` : path;
}

async function fetchReply<T>(resource: Resource<T>): Promise<Reply<T>> {
  const reply = { value: await request(resource), fetchedAt: now() };
  if (resource.kept !== false) {
    // After the screen has drawn: a large reply takes a while to encode.
    setTimeout(() => {
      storeReply(keyOf(resource), reply).catch(ignoreStorageFailure);
    }, 0);
  }
  return reply;
}

const mayPass = (error: Error) =>
  error instanceof BackendError && error.kind !== 'timeout' && !error.isFinal;

export const liveQuery = <T>(resource: Resource<T>) =>
  queryOptions<Reply<T>, BackendError>({
    queryKey: ['live', keyOf(resource)],
    queryFn: () => fetchReply(resource),
    staleTime: resource.freshMs ?? DEFAULT_FRESH,
    retry: (failures, error) =>
      resource.retry !== false && failures === 0 && mayPass(error),
  });

export const storedQuery = <T>(resource: Resource<T>) =>
  queryOptions({
    queryKey: ['stored', keyOf(resource)],
    queryFn: () => storedReply(keyOf(resource), resource.schema),
    networkMode: 'always',
    staleTime: Infinity,
    retry: false,
  });

/** Fetches outside any screen, unless a fresh reply is at hand. */
export async function fetchResource<T>(resource: Resource<T>): Promise<T> {
  const query = { ...liveQuery(resource), networkMode: 'always' as const };
  return (await queryClient.query(query)).value;
}

/** Has the screens that show it ask again. */
export const refreshResource = (resource: Resource<unknown>): Promise<void> =>
  queryClient.invalidateQueries({ queryKey: liveQuery(resource).queryKey });

/** Replaces the set of replies that the cache never evicts for `owner`. */
export function pinResources(
  owner: string,
  resources: Resource<unknown>[],
): void {
  pinReplies(owner, resources.map(keyOf)).catch(ignoreStorageFailure);
}

const imageUriSchema = z.string().startsWith('data:image/');

/** A picture as a `data:` URI, which can be kept for offline use like any other reply. */
export const imageResource = (url: string): Resource<string> => ({
  path: url,
  file: true,
  schema: imageUriSchema,
  freshMs: DAY,
});
