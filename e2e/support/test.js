import { test as base, expect } from '@playwright/test';
import { startTtr } from './ttr.js';

export { expect };

/** A Wednesday, in the morning rush. */
export const RUSH_HOUR = '2027-01-13T08:00:00+09:00';

/** Every test has a backend of its own, and fails if the page crashes or calls any other host. */
export const test = base.extend({
  /** The `ttr` command line. Playwright needs lists wrapped, hence the object. */
  command: [{ args: ['stand-in', '--now', RUSH_HOUR] }, { option: true }],

  backend: async ({ command }, provide) => {
    const backend = await startTtr(...command.args, '--workers', '1');
    await provide(backend);
    await backend.stop();
  },

  baseURL: ({ backend }, provide) => provide(backend.url),

  context: async ({ context, backend }, provide) => {
    const faults = [];
    context.on('weberror', error => faults.push(error.error().stack));
    context.on('request', request => {
      const { protocol, origin } = new URL(request.url());
      if (protocol.startsWith('http') && origin !== backend.url) {
        faults.push(`Requested ${request.url()}`);
      }
    });
    await provide(context);
    expect(faults).toEqual([]);
  },
});
