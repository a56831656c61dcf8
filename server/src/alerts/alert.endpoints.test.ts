import { EventEmitter, once } from 'node:events';
import { readFileSync } from 'node:fs';
import { beforeEach, describe, expect, it } from 'vitest';
import WebSocket from 'ws';
import {
  BLUE,
  RED,
  startStatusBackend,
  tokenOf,
} from '../../test/status-network';
import { SOCKET_LIMITS } from './sockets';

let server;
beforeEach(async () => {
  server = await startStatusBackend();
  await server.phone(1).watch([RED]);
});

const bearer = token => ({ authorization: `Bearer ${token}` });

it('needs a proper token on every call', async () => {
  for (const headers of [{}, bearer('abc123'), bearer('z'.repeat(32))]) {
    for (const [method, url] of [
      ['PUT', '/device'],
      ['DELETE', '/device'],
      ['GET', '/device/messages'],
      ['GET', '/device/stream'],
    ]) {
      expect(
        (await server.api.inject({ method, url, headers })).statusCode,
      ).toBe(401);
    }
  }
});

it('shows one device nothing of another’s, and lets it change nothing', async () => {
  await server.phone(2).watch([BLUE]);
  await server.publish('x', 'delay');
  await server.phone(3).leave();
  expect(await server.phone(1).told()).toEqual(['08:00 delay']);
  expect(await server.phone(2).told()).toEqual([]);
  expect(await server.phone(3).told()).toEqual([]);
});

it('keeps no token in the database', async () => {
  await server.close();
  expect(readFileSync(server.folder.serviceFile).includes(tokenOf(1))).toBe(
    false,
  );
});

it('refuses faulty settings, naming the cause', async () => {
  const phone = server.phone();
  await expect(phone.watch([RED], { quietStart: '22:00' })).rejects.toThrow(
    'both',
  );
  await expect(
    phone.watch([RED], { quietStart: '24:00', quietEnd: '06:00' }),
  ).rejects.toThrow('HH:mm');
  await expect(phone.watch([RED], { timeZone: 'Mars/Base' })).rejects.toThrow(
    'time zone',
  );
  await expect(phone.watch(Array(501).fill(RED))).rejects.toThrow('lineIds');
  await expect(phone.messages('x')).rejects.toThrow('after');
});

it('reads on from a cursor, and never reuses an id', async () => {
  const phone = server.phone();
  await server.publish('x', 'delay');
  const [first] = await phone.messages();
  expect(await phone.watch()).toEqual({ lastMessageId: first.id });
  expect(await phone.messages(first.id)).toEqual([]);
  await phone.leave();
  await phone.watch();
  await server.publish('x', 'suspended');
  expect(await phone.messages(first.id)).toMatchObject([
    { state: 'suspended' },
  ]);
});

it('makes one message however many calls arrive at once', async () => {
  await server.publish('x', 'delay');
  const replies = await Promise.all([1, 2, 3].map(() => server.phone().told()));
  expect(replies).toEqual(Array(3).fill(['08:00 delay']));
});

it('mends a crash between storing an incident and logging its change', async () => {
  await server.publish('x', 'delay');
  await server.backend.db.deleteFrom('line_changes').execute();
  await server.close();
  server = await startStatusBackend({ folder: server.folder, now: '08:01' });
  expect(await server.phone().told()).toEqual(['08:01 delay']);
});

describe('the socket', () => {
  let url;
  beforeEach(async () => {
    const address = await server.api.listen({ host: '127.0.0.1', port: 0 });
    url = `${address.replace('http', 'ws')}/device/stream`;
  });

  async function connect(rider, asBrowser = false) {
    const socket = asBrowser
      ? new WebSocket(url, ['ttr-inbox', `bearer.${tokenOf(rider)}`])
      : new WebSocket(url, { headers: bearer(tokenOf(rider)) });
    let nudges = 0;
    socket.on('message', () => nudges++);
    await once(socket, 'open');
    return {
      socket,
      /** The pong comes after everything that was sent before it. */
      async nudges() {
        socket.ping();
        await once(socket, 'pong');
        return nudges;
      },
    };
  }

  it('nudges only the devices that have more', async () => {
    await server.phone(2).watch([BLUE]);
    const sockets = [
      await connect(1),
      await connect(1, true),
      await connect(2),
    ];
    await server.publish('x', 'delay');
    expect(await Promise.all(sockets.map(({ nudges }) => nudges()))).toEqual([
      1, 1, 0,
    ]);
    expect(sockets[1].socket.protocol).toBe('ttr-inbox');
  });

  it('stays still in quiet hours, and nudges when they end', async () => {
    await server
      .phone()
      .watch([RED], { quietStart: '07:00', quietEnd: '09:00' });
    const { nudges } = await connect(1);
    await server.publish('x', 'delay');
    await server.clockTo('08:59');
    expect(await nudges()).toBe(0);
    await server.clockTo('09:00');
    expect(await nudges()).toBe(1);
  });

  it('is refused without a token', async () => {
    await expect(once(new WebSocket(url), 'open')).rejects.toThrow('401');
  });

  it('gives way to a newer one when a device has too many', async () => {
    const closed = once((await connect(1)).socket, 'close');
    for (let i = 0; i < SOCKET_LIMITS.perDevice; i++) await connect(1);
    expect((await closed)[0]).toBe(4000);
  });

  it('is refused to an address that has too many, until one closes', async () => {
    const { sockets } = server.backend.alerts;
    const held = Array.from(
      { length: SOCKET_LIMITS.perAddress },
      () => new EventEmitter(),
    );
    held.forEach((socket, i) =>
      sockets.add(`device ${i}`, '127.0.0.1', socket),
    );
    await expect(connect(1)).rejects.toThrow('429');
    held[0].emit('close');
    expect((await connect(1)).socket.readyState).toBe(WebSocket.OPEN);
  });

  it('is dropped when it stops answering pings', async () => {
    const deaf = new WebSocket(url, {
      headers: bearer(tokenOf(1)),
      autoPong: false,
    });
    await once(deaf, 'open');
    const closed = once(deaf, 'close');
    server.backend.alerts.sockets.sweep();
    server.backend.alerts.sockets.sweep();
    expect((await closed)[0]).toBe(1006);
  });
});
