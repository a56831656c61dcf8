import { beforeAll, expect, it } from 'vitest';
import { BLUE, startStatusBackend } from '../../../test/status-network';
import { at } from '../../../test/test-backend';

let server;
beforeAll(async () => {
  server = await startStatusBackend();
});

it.each([
  [
    'suspended',
    {
      cause: '人身事故',
      fromStationId: 't:B',
      toStationId: 't:C',
      expectedResumeAt: at('08:40'),
      throughServiceStopped: true,
      altTransferLineIds: [BLUE],
    },
    '人身事故の影響で、B～C駅間で運転を見合わせています。運転再開は08:40頃を見込んでいます。直通運転を中止しています。振替輸送を実施しています。',
    'Service is suspended between B and C. Cause: Accident involving a person. Trains are expected to run again at about 08:40. Through service is stopped. Alternative transfer is available.',
  ],
  [
    'delay',
    { causeEn: 'strong wind', delayMin: 5, direction: 'down' },
    '強風の影響で、A方面で最大5分程度の遅れが出ています。',
    'Trains are delayed by up to 5 min (For A). Cause: strong wind.',
  ],
  [
    'suspended',
    {
      cause: '工事',
      startsAt: at('2027-01-20T10:00'),
      endsAt: at('2027-01-20T15:00'),
    },
    '1月20日 10:00から1月20日 15:00まで、工事のため、全線で運転を見合わせます。',
    'Service will be suspended on the whole line from 20 Jan 10:00 until 20 Jan 15:00. Cause: Engineering work.',
  ],
  [
    'delay',
    { message: '遅れています。' },
    '遅れています。',
    'Trains are delayed.',
  ],
  ['delay', { message: 'Slow today' }, 'Slow today', 'Slow today'],
  [
    'info',
    { message: '臨時列車を運転します。' },
    '臨時列車を運転します。',
    '臨時列車を運転します。',
  ],
  ['info', { messageEn: 'Extra trains' }, 'Extra trains', 'Extra trains'],
])('words %s with %j', async (state, fields, message, messageEn) => {
  expect(await server.publish('x', state, fields)).toMatchObject({
    message,
    messageEn,
  });
});

it.each([
  [
    'suspended',
    {
      fromStationId: 't:B',
      toStationId: 't:C',
      cause: '地震',
      expectedResumeAt: at('08:40'),
    },
    ['B～C・08:40頃再開見込み', 'B – C · back about 08:40'],
  ],
  [
    'delay',
    { cause: '混雑', delayMin: 5 },
    ['混雑・最大5分', 'Crowding · up to 5 min'],
  ],
  ['delay', {}, ['遅れが出ています。', 'Trains are delayed.']],
])('sums up %s with %j', async (state, fields, summaries) => {
  await server.publish('x', state, fields);
  const { summary, summaryEn } = await server.statusOf();
  expect([summary, summaryEn]).toEqual(summaries);
});
