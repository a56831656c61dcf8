import { z } from 'zod';
import { notFound } from '../core/refusal';
import type { Api } from '../http/api';
import { IMAGES_PATH } from './images';
import type { RecordStore } from './record-store';

export function recordEndpoints(
  api: Api,
  { records }: { records: RecordStore },
): void {
  api.get(
    `${IMAGES_PATH}:name`,
    { schema: { params: z.object({ name: z.string() }) } },
    async ({ params }, reply) => {
      const image = await records.findImage(params.name);
      if (!image) throw notFound('image', params.name);
      return reply
        .type(image.mediaType)
        .header('etag', `"${image.name}"`)
        .header('cache-control', 'public, max-age=31536000, immutable')
        .send(image.bytes);
    },
  );
}
