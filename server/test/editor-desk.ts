import { startBackend } from './test-backend';
import { tinyFeed } from './tiny-feed';

const NAMES = { A: '市ヶ谷', B: '新宿', C: '住吉', D: '住吉' };

/** A line of four stations, of which two share a name. */
export const namedFeed = (ids = Object.keys(NAMES)) =>
  tinyFeed([`Red r1: ${ids.map((id, i) => `${id} 08:${i}0`).join(', ')}`], {
    stops: ids.map((id, i) => ({
      stop_id: id,
      stop_name: NAMES[id],
      stop_lat: 35 + i * 0.018,
      stop_lon: 139,
    })),
  });

/** A backend on that line, with the calls that an editor's tools make. */
export async function startDesk(options = {}) {
  const server = await startBackend({ feeds: { t: namedFeed() }, ...options });
  const url = (kind, query) => `/admin/records/${kind}${query}`;
  const send = (method, path, body) =>
    server.asEditor(
      method,
      path,
      body,
      Array.isArray(body) || !body ? {} : { 'content-type': 'text/csv' },
    );
  return {
    ...server,
    put: (kind, body, query = '') => send('PUT', url(kind, query), body),
    withdraw: (kind, query) => send('DELETE', url(kind, query), undefined),
    upload: bytes => send('POST', '/admin/images', bytes),
    rows: async kind => (await send('GET', url(kind, ''), undefined)).json(),
    sheet: async kind =>
      (await send('GET', url(kind, '?format=csv'), undefined)).body,
  };
}
