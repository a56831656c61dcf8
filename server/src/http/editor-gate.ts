import { createHash, timingSafeEqual } from 'node:crypto';
import { Refusal } from '../core/refusal';
import { bearerToken, type Api } from './api';

const digest = (text: string) => createHash('sha256').update(text).digest();

export function guardAdminPaths(api: Api, editorToken: string): void {
  const expected = digest(editorToken);
  api.addHook('onRequest', (request, _reply, done) => {
    const allowed =
      !request.routeOptions.url?.startsWith('/admin') ||
      timingSafeEqual(digest(bearerToken(request) ?? ''), expected);
    done(
      allowed
        ? undefined
        : new Refusal('unauthorized', 'The editor token is needed.', 401),
    );
  });
}
