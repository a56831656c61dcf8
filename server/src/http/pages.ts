import fastifyStatic from '@fastify/static';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import type { Api } from './api';

const PAGES = ['app', 'editor'];

/** The pages talk to their own backend alone. Published pictures may live anywhere. */
const CONTENT_POLICY =
  "default-src 'self'; style-src 'self' 'unsafe-inline'; img-src 'self' data: blob: https:; font-src 'self' data:; frame-ancestors 'none'";

/** Serves the browser builds that `npm run build` left in `folder`. */
export async function servePages(api: Api, folder: string): Promise<void> {
  for (const page of PAGES.filter(name => existsSync(join(folder, name)))) {
    await api.register(fastifyStatic, {
      root: join(folder, page),
      prefix: `/${page}`,
      redirect: true,
      decorateReply: false,
      preCompressed: true,
      cacheControl: false,
      setHeaders(response, path) {
        const namedByContent = path.startsWith(join(folder, page, 'assets'));
        response.setHeader('content-security-policy', CONTENT_POLICY);
        response.setHeader(
          'cache-control',
          namedByContent ? 'public, max-age=31536000, immutable' : 'no-cache',
        );
      },
    });
  }
  api.get('/', { schema: { hide: true } }, (_, reply) =>
    reply.redirect('/app/'),
  );
}
