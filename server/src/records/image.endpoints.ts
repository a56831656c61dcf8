import { uploadedImageSchema } from '@ttr/contract';
import { z } from 'zod';
import { notFound } from '../core/refusal';
import type { Api } from '../http/api';
import { LIMITS } from '../http/limits';
import { IMAGES_PATH } from './images';
import type { RecordStore } from './record-store';
import { uploadedBytes } from './upload';

export function imageEndpoints(api: Api, records: RecordStore): void {
  api.post(
    '/admin/images',
    {
      bodyLimit: LIMITS.imageBytes,
      schema: { response: { 200: uploadedImageSchema } },
    },
    async request => ({
      imageUrl: await records.storeImage(uploadedBytes(request)),
    }),
  );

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
