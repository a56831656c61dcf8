import { expect, it } from 'vitest';
import { runningClock } from '../core/clock';
import { createApi } from './create-api';

const PHONE = '203.0.113.7';

/** Counts how many of `times` requests are answered. Nothing leaves the process. */
async function apiWith(options) {
  const api = await createApi({
    clock: runningClock(),
    editorToken: 't',
    rateLimit: 200,
    ...options,
  });
  for (const url of [
    '/status',
    '/routes',
    '/feedback',
    '/device',
    '/admin/x',
  ]) {
    api.all(url, () => 'ok');
  }
  async function answered(
    times,
    method,
    url,
    remoteAddress = PHONE,
    headers = {},
  ) {
    let count = 0;
    for (let i = 0; i < times; i++) {
      const reply = await api.inject({ method, url, remoteAddress, headers });
      if (reply.statusCode === 200) count++;
    }
    return count;
  }
  return { api, answered };
}

it('counts reads, searches, writes and feedback apart, for each address', async () => {
  const { api, answered } = await apiWith({});
  expect(await answered(30, 'GET', '/routes')).toBe(20);
  expect(await answered(30, 'PUT', '/device')).toBe(10);
  expect(await answered(30, 'POST', '/feedback')).toBe(1);
  expect(await answered(210, 'GET', '/status')).toBe(200);
  expect(await answered(1, 'GET', '/status', '203.0.113.8')).toBe(1);

  const refused = await api.inject({ url: '/status', remoteAddress: PHONE });
  expect(refused.statusCode).toBe(429);
  expect(refused.json().error.code).toBe('too-many-requests');
  expect(Number(refused.headers['retry-after'])).toBeGreaterThan(0);
});

it('never holds up the editor, or reads from this machine', async () => {
  const { answered } = await apiWith({});
  expect(
    await answered(30, 'PUT', '/admin/x', PHONE, { authorization: 'Bearer t' }),
  ).toBe(30);
  expect(await answered(30, 'GET', '/routes', '127.0.0.1')).toBe(30);
  expect(await answered(30, 'POST', '/feedback', '127.0.0.1')).toBe(1);
});

it('believes X-Forwarded-For only as far as there are proxies', async () => {
  const search = ({ answered }, from, chain) =>
    answered(30, 'GET', '/routes', from, { 'x-forwarded-for': chain });
  const direct = await apiWith({});
  expect(await search(direct, PHONE, '127.0.0.1')).toBe(20);

  const proxied = await apiWith({ proxies: 1 });
  expect(await search(proxied, '127.0.0.1', PHONE)).toBe(20);
  expect(await search(proxied, '127.0.0.1', `198.51.100.1, ${PHONE}`)).toBe(0);
  expect(await search(proxied, '127.0.0.1', '203.0.113.8')).toBe(20);
});

it('counts nothing at a rate of 0', async () => {
  const { answered } = await apiWith({ rateLimit: 0 });
  expect(await answered(70, 'POST', '/feedback')).toBe(70);
});
