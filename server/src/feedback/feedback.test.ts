import { expect, it } from 'vitest';
import { at, startBackend } from '../../test/test-backend';

async function startInbox() {
  const { api, asEditor } = await startBackend();
  return {
    api,
    send: (id, text = 'The map is upside down.') =>
      api.inject({
        method: 'POST',
        url: '/feedback',
        body: { id, category: 'station', text },
      }),
    read: (query = '') => asEditor('GET', `/admin/feedback${query}`),
  };
}

it('stores the same id once, for the editor alone to read', async () => {
  const { api, send, read } = await startInbox();
  const replies = await Promise.all([send('a'), send('a')]);
  expect(replies.map(reply => reply.statusCode)).toEqual([204, 204]);
  expect((await read()).json()).toEqual([
    {
      number: 1,
      id: 'a',
      category: 'station',
      text: 'The map is upside down.',
      receivedAt: at('08:00'),
    },
  ]);
  expect((await api.inject('/admin/feedback')).statusCode).toBe(401);
});

it('takes 10 to 1000 characters, as a person counts them', async () => {
  const { send } = await startInbox();
  expect((await send('a', 'too short')).statusCode).toBe(400);
  expect((await send('b', 'あ'.repeat(1001))).statusCode).toBe(400);
  expect((await send('c', '👨‍👩‍👧‍👦'.repeat(1000))).statusCode).toBe(204);
  expect(
    (await send('d', `ten letters${'\u0301'.repeat(50_000)}`)).statusCode,
  ).toBe(413);
});

it('lists the newest first, a page at a time', async () => {
  const { send, read } = await startInbox();
  for (const id of 'abcd') await send(id);
  const page = (await read('?before=4&limit=2')).json();
  expect(page.map(({ id }) => id)).toEqual(['c', 'b']);
});

it('exports a sheet in which a rider’s text stays text', async () => {
  const { send, read } = await startInbox();
  await send('a', '=HYPERLINK("https://example.com")');
  expect((await read('?format=csv')).body).toBe(
    '\ufeffnumber,receivedAt,category,text,appVersion\r\n' +
      `1,${at('08:00')},station,"'=HYPERLINK(""https://example.com"")",\r\n`,
  );
});
