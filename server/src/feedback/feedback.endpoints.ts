import {
  feedbackSchema,
  formatInstant,
  receivedFeedbackSchema,
  type ReceivedFeedback,
} from '@ttr/contract';
import { z } from 'zod';
import type { Clock } from '../core/clock';
import type { Source } from '../core/source';
import { SHEET_MEDIA_TYPE, writeSheet } from '../formats/sheet';
import type { Api } from '../http/api';
import type { Network } from '../network';
import type { Database } from '../storage/database';
import { feedbackRepository, type Page } from './feedback.repository';

/** Room for a thousand of the longest emoji. */
const MAX_FEEDBACK_BYTES = 64 * 1024;

const COLUMNS: (keyof ReceivedFeedback)[] = [
  'number',
  'receivedAt',
  'category',
  'text',
  'appVersion',
];

const positive = z.coerce.number().int().positive().optional();

const inboxQuery = z.object({
  format: z.enum(['json', 'csv']).optional(),
  before: positive,
  limit: positive,
});

const inboxResponse = {
  content: {
    'application/json': { schema: z.array(receivedFeedbackSchema) },
    'text/csv': { schema: z.string() },
  },
};

export function feedbackEndpoints(
  api: Api,
  parts: { db: Database; clock: Clock; network: Source<Network> },
): void {
  const repository = feedbackRepository(parts.db);

  async function inbox(page: Page): Promise<ReceivedFeedback[]> {
    const { timeZone } = parts.network.current;
    return (await repository.newestFirst(page)).map(stored => ({
      ...stored,
      appVersion: stored.appVersion ?? undefined,
      receivedAt: formatInstant(stored.receivedAt, timeZone),
    }));
  }

  api.post(
    '/feedback',
    { bodyLimit: MAX_FEEDBACK_BYTES, schema: { body: feedbackSchema } },
    async ({ body }, reply) => {
      await repository.add(body, parts.clock.now());
      return reply.code(204).send();
    },
  );

  api.get(
    '/admin/feedback',
    { schema: { querystring: inboxQuery, response: { 200: inboxResponse } } },
    async ({ query }, reply) => {
      const received = await inbox(query);
      if (query.format !== 'csv') return received;
      return reply.type(SHEET_MEDIA_TYPE).send(writeSheet(COLUMNS, received));
    },
  );
}
