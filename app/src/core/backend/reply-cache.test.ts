import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import {
  CACHE_LIMITS,
  pinReplies,
  storedReply,
  storeReply,
} from './reply-cache';

const storage = createAsyncStorage('ttr');
const store = (key, value) => storeReply(key, { value, fetchedAt: 7 });
const read = async key => (await storedReply(key, z.string()))?.value;

test('a large reply is stored in whole pieces under 500 KB, which a smaller one clears away', async () => {
  const text = '新𠮷'.repeat(300_000);
  await store('/large', text);

  const values = await storage.getMany(await storage.getAllKeys());
  for (const value of Object.values(values)) {
    expect(Buffer.byteLength(value)).toBeLessThan(500_000);
    expect(Buffer.from(value).toString() === value).toBe(true);
  }
  expect((await read('/large')) === text).toBe(true);

  await store('/large', 'small');
  expect((await storage.getAllKeys()).join()).not.toContain('#');
});

test('a damaged record costs only itself', async () => {
  await store('/cut', 'x'.repeat(400_000));
  await store('/other-shape', 1);
  await store('/sound', 'fine');
  await storage.removeItem('reply:/cut#1');
  await storage.setItem('reply:/garbled', '{"value":');

  const keys = ['/cut', '/other-shape', '/garbled', '/sound'];
  expect(await Promise.all(keys.map(read))).toEqual([
    undefined,
    undefined,
    undefined,
    'fine',
  ]);
});

test('the oldest replies make room, unless they are pinned', async () => {
  await pinReplies('favourites', ['/pinned']);
  await store('/pinned', 'kept');
  for (let n = 0; n <= CACHE_LIMITS.replies; n++) await store(`/${n}`, 'some');
  expect([await read('/0'), await read('/1')]).toEqual([undefined, 'some']);

  const half = 'x'.repeat(CACHE_LIMITS.characters / 2);
  await store('/first-half', half);
  await store('/second-half', half);
  expect(await read('/first-half')).toBeUndefined();
  expect(await read('/second-half')).toHaveLength(half.length);
  expect(await read('/pinned')).toBe('kept');
});
