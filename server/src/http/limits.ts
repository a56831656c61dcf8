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
}

export async function limitRates(
  _api: Api,
  _options: RateOptions,
): Promise<void> {}
