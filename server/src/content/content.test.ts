import { expect, it } from 'vitest';
import { startDesk } from '../../test/editor-desk';
import { at } from '../../test/test-backend';

const item = (id, more = {}) => ({
  id,
  kind: 'news',
  title: id,
  url: 'https://example.com/',
  ...more,
});

const shownBy = async desk => (await desk.get('/content')).map(({ id }) => id);

it('shows an item from its publication until it expires', async () => {
  const desk = await startDesk({ feeds: {} });
  await desk.put('content', [
    item('now', { expiresAt: '2027/1/13 9:00' }),
    item('later', { publishedAt: '2027/1/13 9:00' }),
  ]);
  expect(await shownBy(desk)).toEqual(['now']);
  await desk.moveClockTo(at('09:00'));
  expect(await shownBy(desk)).toEqual(['later']);
});

it('lists numbered items first, then links as published, then the newest', async () => {
  const desk = await startDesk({ feeds: {} });
  await desk.put('content', [
    item('old', { publishedAt: '2027/1/1' }),
    item('tickets', { kind: 'link', publishedAt: '2027/1/1' }),
    item('new', { publishedAt: '2027/1/3' }),
    item('chat', { kind: 'link', publishedAt: '2027/1/3' }),
    item('pinned', { publishedAt: '2026/1/1', order: 1 }),
  ]);
  expect(await shownBy(desk)).toEqual([
    'pinned',
    'tickets',
    'chat',
    'new',
    'old',
  ]);
});

it.each(['javascript:alert(1)', 'file:///etc/hosts', 'example.com'])(
  'refuses the link %s',
  async url => {
    const desk = await startDesk({ feeds: {} });
    const { error } = (await desk.put('content', [item('a', { url })])).json();
    expect(error.faults).toMatchObject([{ row: 1, column: 'url' }]);
  },
);
