import { beforeEach, describe, expect, it } from 'vitest';
import {
  BLUE,
  GREEN,
  RED,
  startStatusBackend,
} from '../../test/status-network';
import { at } from '../../test/test-backend';

let server, phone;
beforeEach(async () => {
  server = await startStatusBackend();
  phone = server.phone();
  await phone.watch();
});

/** Steps such as "08:05 delay" or "08:10 resolve"; a bare time only moves the clock. */
async function play(...steps) {
  for (const step of steps) {
    const [time, action] = step.split(' ');
    await server.clockTo(time);
    if (action === 'resolve') await server.resolve('x');
    else if (action) await server.publish('x', action);
  }
}

describe('a watcher', () => {
  it('is told of each change, but not of resumed fading to normal', async () => {
    await play('08:01 delay', '08:02 suspended', '08:03 resolve', '10:00');
    expect(await phone.told()).toEqual([
      '08:01 delay',
      '08:02 suspended',
      '08:03 resumed',
    ]);
  });

  it('is told nothing of notices, other lines or new wording', async () => {
    await server.publish('notice', 'info');
    await server.publish('other', 'delay', { lineIds: [BLUE] });
    await play('08:01 delay', '08:30');
    await server.publish('x', 'delay', { delayMin: 20 });
    expect(await phone.told()).toEqual(['08:01 delay']);
  });

  it('is told in their own language', async () => {
    await server.phone(2).watch([RED], { language: 'en' });
    await play('08:01 delay');
    expect(await phone.messages()).toMatchObject([
      {
        incidentId: 'x',
        lineId: RED,
        title: '【遅延】Red',
        message: '遅れが出ています。',
      },
    ]);
    expect(await server.phone(2).messages()).toMatchObject([
      { title: 'Delay: Red', message: 'Trains are delayed.' },
    ]);
  });

  it('is not told the state that a line had when they began to watch it', async () => {
    await server.publish('x', 'suspended', { lineIds: [BLUE] });
    await phone.watch([RED, BLUE]);
    await play('08:20 resolve');
    expect(await phone.told()).toEqual(['08:20 resumed']);
  });

  it('is told nothing more after dropping a line or leaving', async () => {
    await play('08:01 delay');
    await phone.watch([]);
    await play('08:02 suspended');
    expect(await phone.told()).toEqual(['08:01 delay']);
    await phone.leave();
    expect(await phone.told()).toEqual([]);
  });

  it('is told of a planned window when it starts and ends', async () => {
    await server.publish('x', 'suspended', {
      startsAt: at('10:00'),
      endsAt: at('11:00'),
    });
    expect(await phone.told()).toEqual([]);
    await play('11:30');
    expect(await phone.told()).toEqual(['10:00 suspended', '11:00 resumed']);
  });

  it('known fault: one incident touches three watched lines', async () => {
    const lineIds = [RED, BLUE, GREEN];
    await phone.watch(lineIds, { language: 'en' });
    await server.publish('x', 'delay', { lineIds });
    await server.resolve('x');
    expect(await phone.messages()).toMatchObject([
      { state: 'delay', lineIds, title: 'Delay: Red and 2 more' },
      { state: 'resumed', lineIds },
    ]);
  });
});

describe('the same line and state', () => {
  it('waits out the ten minutes, and is then sent if it still holds', async () => {
    await play('08:00 delay', '08:02 resolve', '08:04 delay', '08:09');
    expect(await phone.told()).toEqual(['08:00 delay', '08:02 resumed']);
    await play('08:10');
    expect((await phone.told()).slice(2)).toEqual(['08:10 delay']);
  });

  it('is dropped if by then the line is as last heard', async () => {
    await play(
      '08:00 delay',
      '08:02 resolve',
      '08:04 delay',
      '08:06 resolve',
      '08:30',
    );
    expect(await phone.told()).toEqual(['08:00 delay', '08:02 resumed']);
  });

  it('is sent at once after ten minutes', async () => {
    await play('08:00 delay', '08:02 resolve', '08:11 delay');
    expect((await phone.told()).at(-1)).toBe('08:11 delay');
  });
});

describe('quiet hours', () => {
  const night = { quietStart: '22:00', quietEnd: '06:00' };
  const tomorrow = time => `2027-01-14T${time}`;
  beforeEach(() => phone.watch([RED], night));

  it('hold everything back across midnight, then give one message', async () => {
    await play(
      '22:00 delay',
      `${tomorrow('01:00')} suspended`,
      tomorrow('05:59'),
    );
    await server.publish('x', 'suspended', { message: '最新の案内' });
    expect(await phone.told()).toEqual([]);
    await play(tomorrow('06:00'));
    expect(await phone.messages()).toMatchObject([
      {
        state: 'suspended',
        message: '最新の案内',
        sentAt: at(tomorrow('06:00')),
      },
    ]);
  });

  it('give nothing for trouble that came and went', async () => {
    await play('23:00 suspended', '23:30 resolve', tomorrow('07:00'));
    expect(await phone.told()).toEqual([]);
  });

  it('end with "back to normal" for a rider who last heard of trouble', async () => {
    await play('21:59 suspended', '23:30 resolve', tomorrow('07:00'));
    expect(await phone.messages()).toMatchObject([
      { state: 'suspended' },
      { state: 'normal', incidentId: 'x' },
    ]);
  });

  it('give nothing to a rider who last heard "resumed"', async () => {
    await play('21:00 suspended', '21:50 resolve', tomorrow('07:00'));
    expect(await phone.told()).toEqual(['21:00 suspended', '21:50 resumed']);
  });

  it('release what they held when the rider turns them off', async () => {
    await play('23:00 delay', '23:10');
    await phone.watch();
    expect(await phone.told()).toEqual(['23:10 delay']);
  });

  it('follow the device’s time zone', async () => {
    await phone.watch([RED], { ...night, timeZone: 'Europe/London' });
    await play('08:00 delay', '16:00');
    expect(await phone.told()).toEqual(['15:00 delay']);
  });
});

it('forgets messages after a week, and a device that stays away for half a year', async () => {
  await play('08:01 delay');
  expect(await phone.told()).toHaveLength(1);
  await play('2027-01-21T08:00 suspended');
  expect(await phone.told()).toEqual(['08:00 suspended']);
  await play('2027-08-01T08:00');
  expect(await server.backend.alerts.countWatchers([RED])).toBe(0);
});
