import type { Instant } from '@ttr/contract';
import type { Command } from 'commander';
import { setTimeout as sleep } from 'node:timers/promises';
import { packagePath } from '../core/package-path';
import type { Api } from '../http/api';
import { servePages } from '../http/pages';
import type { DataFolder } from '../storage/data-folder';
import { instant, wholeNumber } from './options';

export interface ListenOptions {
  host: string;
  port: number;
  now?: Instant;
  workers?: number;
}

export interface Service {
  api: Api;
  folder: DataFolder;
  tick(): Promise<void>;
  close(): Promise<void>;
}

export const DEFAULT_PORT = 8080;
const TICK_MS = 1000;

export const withListenOptions = (command: Command): Command =>
  command
    .option(
      '--port <N>',
      '0 picks a free one',
      wholeNumber(65_535),
      DEFAULT_PORT,
    )
    .option('--host <H>', 'the address to listen on', '127.0.0.1')
    .option('--now <ISO>', 'start the clock at this instant', instant)
    .option('--workers <N>', 'search threads', wholeNumber(64));

function untilStopped(): AbortSignal {
  const stop = new AbortController();
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => stop.abort());
  }
  return stop.signal;
}

function announce(address: string, { editorTokenFile }: DataFolder) {
  const token = process.env.TTR_EDITOR_TOKEN
    ? 'TTR_EDITOR_TOKEN'
    : editorTokenFile;
  console.log(`App:    ${address}/app/`);
  console.log(`Editor: ${address}/editor/ (its token is in ${token})`);
}

/** Serves until a signal arrives, then finishes the requests under way and closes. */
export async function listen(
  service: Service,
  { host, port }: ListenOptions,
): Promise<void> {
  const { api } = service;
  const signal = untilStopped();
  try {
    await servePages(api, packagePath('dist'));
    announce(await api.listen({ host, port }), service.folder);
    while (!signal.aborted) {
      await service.tick().catch((err: unknown) => api.log.error({ err }));
      await sleep(TICK_MS, undefined, { signal }).catch(() => undefined);
    }
  } finally {
    await api.close();
    await service.close();
  }
}
