import { kindSummarySchema, publicationSchema } from '@ttr/contract';
import { z } from 'zod';
import { SHEET_MEDIA_TYPE } from '../formats/sheet';
import type { Api } from '../http/api';
import { LIMITS } from '../http/limits';
import { imageEndpoints } from './image.endpoints';
import type { RecordStore } from './record-store';
import { acceptUploads, uploadedBytes } from './upload';

const params = z.object({ kind: z.string() });
const response = { 200: publicationSchema };

/** `?dryRun` alone means yes. */
const flag = z
  .stringbool({ truthy: ['', 'true', '1'], falsy: ['false', '0'] })
  .optional();

/** Strict, so that a misspelt `dryRun` does not publish. */
const publishQuery = z.strictObject({
  dryRun: flag,
  replace: flag,
  encoding: z.string().optional(),
});

const withdrawQuery = z
  .object({ dryRun: flag, all: flag })
  .catchall(z.string());

const listQuery = z.object({ format: z.enum(['json', 'csv']).optional() });

const charsetOf = (mediaType = '') =>
  /charset="?([\w-]+)/i.exec(mediaType)?.[1];

export function recordEndpoints(
  api: Api,
  { records }: { records: RecordStore },
): void {
  acceptUploads(api);
  imageEndpoints(api, records);

  api.get(
    '/admin/records',
    { schema: { response: { 200: z.array(kindSummarySchema) } } },
    () => records.collections.map(collection => collection.summary()),
  );

  api.get(
    '/admin/records/:kind',
    { schema: { params, querystring: listQuery } },
    (request, reply) => {
      const collection = records.collection(request.params.kind);
      if (request.query.format !== 'csv') return collection.shelf.current;
      return reply.type(SHEET_MEDIA_TYPE).send(collection.toSheet());
    },
  );

  api.put(
    '/admin/records/:kind',
    {
      bodyLimit: LIMITS.fileBytes,
      schema: { params, querystring: publishQuery, response },
    },
    request => {
      const { encoding = charsetOf(request.headers['content-type']) } =
        request.query;
      return records
        .collection(request.params.kind)
        .publishFile(
          { bytes: uploadedBytes(request), encoding },
          request.query,
        );
    },
  );

  api.delete(
    '/admin/records/:kind',
    { schema: { params, querystring: withdrawQuery, response } },
    request => {
      const collection = records.collection(request.params.kind);
      const { dryRun, all, ...match } = request.query;
      return collection.withdraw(match, { dryRun, all });
    },
  );
}
