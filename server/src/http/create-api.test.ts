import { beforeAll, expect, it } from 'vitest';
import { stoppedClock } from '../core/clock';
import { createApi } from './create-api';
import { sendPrepared } from './prepared-json';

const list = Array.from({ length: 500 }, (_, i) => ({ id: `station-${i}` }));
let api;

beforeAll(async () => {
  const clock = stoppedClock(Date.parse('2027-01-13T08:00:00+09:00'));
  api = await createApi({ clock, editorToken: 'secret' });
  api.get('/plain', () => list);
  api.get('/prepared', (_request, reply) => sendPrepared(reply, list));
  api.get('/admin/thing', () => ({ ok: true }));
  return () => api.close();
});

it('dates replies by the backend’s clock', async () => {
  const reply = await api.inject({ method: 'HEAD', url: '/health' });
  expect(reply.statusCode).toBe(204);
  expect(reply.headers.date).toBe('Tue, 12 Jan 2027 23:00:00 GMT');
});

it.each(['/plain', '/prepared'])('compresses and revalidates %s', async url => {
  const headers = { 'accept-encoding': 'gzip' };
  const first = await api.inject({ url, headers });
  expect(first.headers['content-encoding']).toBe('gzip');
  expect((await api.inject({ url })).json()).toEqual(list);

  headers['if-none-match'] = first.headers.etag;
  expect((await api.inject({ url, headers })).statusCode).toBe(304);
});

it.each([
  ['/admin/thing', undefined, 401],
  ['/admin/thing', 'Bearer wrong', 401],
  ['/%61dmin/thing', undefined, 401],
  ['/admin/thing', 'Bearer secret', 200],
])('answers %s with %s as %i', async (url, authorization, status) => {
  const headers = authorization ? { authorization } : {};
  expect((await api.inject({ url, headers })).statusCode).toBe(status);
});

it('words an unknown path like any other error', async () => {
  expect((await api.inject({ url: '/nowhere' })).json()).toEqual({
    error: { code: 'not-found', message: 'No such path.' },
  });
});
