import { waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { block, SHORT_HISTORY } from '../../../../test/card-blocks';
import { nfcChip, simulatedCard } from '../../../../test/nfc-chip';
import { cardReader } from '../../../core/device';
import { readHistoryBlocks } from './exchange';
import { readCard } from './read-card';

beforeEach(() => nfcChip.reset());

const sessionOpened = () =>
  waitFor(() => expect(nfcChip.session).toBeDefined());

async function hold(card) {
  const reading = readCard('Hold the card');
  await sessionOpened();
  nfcChip.present(card);
  return reading;
}

test('reads all twenty rows, and keeps only a hash of the id', async () => {
  const card = simulatedCard(
    Array.from({ length: 20 }, (_, age) =>
      block(0x01, [2027, 1, 25 - age], 1000 + 200 * age),
    ),
  );
  const read = await hold(card);

  expect(read.balance).toBe(1000);
  expect(read.history.map(row => row.amount)).toEqual([
    ...Array(19).fill(-200),
    null,
  ]);
  expect(read.cardIdHash).toMatch(/^[0-9a-f]{64}$/);
  expect(JSON.stringify(read).toUpperCase()).not.toContain(card.transitIdm);
  expect(nfcChip.session).toBeUndefined();
});

test.each([0, 1, 10, 19])(
  'a card taken away after %i exchanges gives no partial read, and the next try works',
  async exchangesLeft => {
    const card = simulatedCard(SHORT_HISTORY);
    nfcChip.reset({ exchangesLeft });
    expect(await hold(card)).toBe('interrupted');

    nfcChip.exchangesLeft = Infinity;
    expect(await hold(card)).toMatchObject({ balance: 3131 });
  },
);

test('a card without the history service is not a transit card', async () => {
  expect(await hold(simulatedCard([]))).toBe('notTransit');
});

test('calling off the wait is no failure', async () => {
  const reading = readCard('Hold the card');
  await sessionOpened();
  cardReader.cancel();
  expect(await reading).toBe('cancelled');
});

test('replies are understood without their length byte too', async () => {
  const card = simulatedCard(SHORT_HISTORY);
  const exchange = async body =>
    card.answer([body.length + 1, ...body]).slice(1);
  const { blocks } = await readHistoryBlocks({ exchange });
  expect(blocks.map(one => Buffer.from(one).toString('hex'))).toEqual(
    SHORT_HISTORY,
  );
});

test('the reader is unavailable without NFC, or with NFC turned off', async () => {
  expect(await cardReader.isAvailable()).toBe(true);
  nfcChip.reset({ supported: false });
  expect(await cardReader.isAvailable()).toBe(false);
  nfcChip.reset({ enabled: false });
  // iOS has no switch for it.
  expect(await cardReader.isAvailable()).toBe(Platform.OS === 'ios');
});
