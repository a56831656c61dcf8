import { fetchResource, request } from '../../../core/backend';
import { now } from '../../../core/clock';
import { createStore } from '../../../core/store';
import {
  cursorMoved,
  keptPushSettings,
  quietHoursSet,
  selectPushSettings,
} from '../store/push-settings.slice';
import {
  allLinesDropped,
  keptSubscriptions,
  linesWatched,
} from '../store/subscriptions.slice';
import { inboxChannel } from './inbox-channel';

jest.mock('../../../core/backend');
jest.mock('../../../core/clock');

let store, channel, shown, withdrawn;

beforeEach(async () => {
  now.mockReturnValue(Date.parse('2027-01-13T08:00+09:00'));
  store = createStore([keptSubscriptions, keptPushSettings]).access;
  await store.restored;
  [
    allLinesDropped(),
    linesWatched(['a', 'b']),
    cursorMoved(0),
    quietHoursSet(undefined),
  ].forEach(action => store.dispatch(action));
  [shown, withdrawn] = [[], []];
  channel = inboxChannel(store, { withdraw: async id => withdrawn.push(id) });
  channel.onMessage(async ({ lineId, state }) =>
    shown.push(`${lineId} ${state}`),
  );
});
afterEach(() => store.flush());

/** Messages as "incident state line…", and each line's state now. */
function backendHolds(texts, states) {
  const messages = texts.map((text, i) => {
    const [incidentId, state, ...lineIds] = text.split(' ');
    return { id: i + 1, incidentId, state, lineId: lineIds[0], lineIds };
  });
  request.mockImplementation(async ({ params }) =>
    messages.filter(({ id }) => id > params.after),
  );
  fetchResource.mockImplementation(async ({ path }) =>
    path === '/meta'
      ? { timeZone: 'Asia/Tokyo' }
      : Object.entries(states).map(([lineId, state]) => ({ lineId, state })),
  );
}

it('shows only the latest word on a line, and only once', async () => {
  backendHolds(['x delay a', 'x suspended a', 'y delay b'], {
    a: 'suspended',
    b: 'delay',
  });
  await channel.collect('token');
  await channel.collect('token');
  expect(shown).toEqual(['a suspended', 'b delay']);
});

it('shows nothing that is no longer true, and takes down what came before it', async () => {
  backendHolds(['x resumed a', 'y delay c'], { a: 'normal', c: 'delay' });
  await channel.collect('token');
  expect([shown, withdrawn]).toEqual([[], ['x', 'y']]);
});

it('leads to a line of which a shared message still holds', async () => {
  backendHolds(['x delay a b'], { a: 'resumed', b: 'delay' });
  await channel.collect('token');
  expect(shown).toEqual(['b delay']);
});

it('still alerts when the statuses can’t be fetched', async () => {
  backendHolds(['x delay a'], {});
  fetchResource.mockRejectedValue(new Error('refused'));
  await channel.collect('token');
  expect(shown).toEqual(['a delay']);
});

it('holds a message from before the quiet hours until they end', async () => {
  backendHolds(['x delay a'], { a: 'delay' });
  store.dispatch(quietHoursSet({ from: '22:00', to: '06:00' }));
  now.mockReturnValue(Date.parse('2027-01-13T22:10+09:00'));
  await channel.collect('token');
  expect(shown).toEqual([]);
  now.mockReturnValue(Date.parse('2027-01-14T06:00+09:00'));
  await channel.collect('token');
  expect(shown).toEqual(['a delay']);
});

it('winds its cursor back for a backend that was restored from a backup', async () => {
  store.dispatch(cursorMoved(90));
  request.mockResolvedValue({ lastMessageId: 7 });
  await channel.subscribe('token', { lineIds: [] });
  expect(store.select(selectPushSettings).cursor).toBe(7);
});
