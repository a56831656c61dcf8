import type { Api } from './api';

export const MAX_BODY_BYTES = 1024 * 1024;

export interface RateOptions {
  /** How many reverse proxies stand in front, each adding to `X-Forwarded-For`. */
  proxies?: number;
}

export async function limitRates(
  _api: Api,
  _options: RateOptions,
): Promise<void> {}
