import rateLimit from '@fastify/rate-limit';
import { MINUTE } from '@ttr/contract';
import type { FastifyRequest } from 'fastify';
import { Refusal } from '../core/refusal';
import type { Api } from './api';

const MEGABYTE = 1024 * 1024;

export const MAX_BODY_BYTES = MEGABYTE;

/** What an editor may send, on the command line and over HTTP alike. */
export const LIMITS = {
  fileBytes: 20 * MEGABYTE,
  rows: 100_000,
  faults: 5000,
  imageBytes: 10 * MEGABYTE,
  imageSide: 8192,
};

export const megabytes = (bytes: number): string => `${bytes / MEGABYTE} MB`;

export interface RateOptions {
  /** How many reverse proxies stand in front, each adding to `X-Forwarded-For`. */
  proxies?: number;
  /** Reads a minute from one address; the other rates follow it. 0 lifts them all. */
  rateLimit?: number;
}

/** A carrier puts thousands of phones behind one address, and each reads a few times a minute. */
const READS_A_MINUTE = 12_000;

/** Each sort of request is counted apart, and gets this share of the rate for reads. */
const SHARES = { read: 1, search: 1 / 10, write: 1 / 20, feedback: 1 / 200 };

type Sort = keyof typeof SHARES;

const UNCOUNTED_PATH = /^\/(admin|stand-in)\//;
const LOOPBACK = /^(127\.|::1$|::ffff:127\.)/;

function sortOf({ method, routeOptions, ip }: FastifyRequest) {
  const { url = '' } = routeOptions;
  if (UNCOUNTED_PATH.test(url)) return undefined;
  if (method !== 'GET' && method !== 'HEAD') {
    return url === '/feedback' ? 'feedback' : 'write';
  }
  // This machine is a monitor, a benchmark, or a proxy that speaks for every rider at once.
  if (LOOPBACK.test(ip)) return undefined;
  return url === '/routes' ? 'search' : 'read';
}

function readsAMinute({ rateLimit: given }: RateOptions): number {
  const setting = process.env.TTR_RATE_LIMIT?.trim();
  if (setting && !/^\d+$/.test(setting)) {
    throw new Refusal(
      'invalid-setting',
      `TTR_RATE_LIMIT must be a whole number of reads a minute, not "${setting}".`,
    );
  }
  return given ?? (setting ? Number(setting) : READS_A_MINUTE);
}

export async function limitRates(
  api: Api,
  options: RateOptions,
): Promise<void> {
  const reads = readsAMinute(options);
  if (reads === 0) return;
  await api.register(rateLimit, { global: false });
  const counterFor = (sort: Sort) =>
    api.createRateLimit({
      max: Math.ceil(reads * SHARES[sort]),
      timeWindow: MINUTE,
    });
  const counters = {
    read: counterFor('read'),
    search: counterFor('search'),
    write: counterFor('write'),
    feedback: counterFor('feedback'),
  };

  api.addHook('onRequest', (request, reply, done) => {
    const sort = sortOf(request);
    if (!sort) return done();
    counters[sort](request).then(count => {
      if (count.isAllowed || !count.isExceeded) return done();
      reply.header('retry-after', count.ttlInSeconds);
      const message = `Too many requests from this address. Try again in ${count.ttlInSeconds} s.`;
      done(new Refusal('too-many-requests', message, 429));
    }, done);
  });
}
