import { localPushChannel } from '../../../../test/local-push-channel';
import { removeRecord } from '../../../core/storage';
import { createStore } from '../../../core/store';
import { chooseLanguage } from '../../../shared/i18n';
import {
  keptPushSettings,
  pushSwitched,
  quietHoursSet,
  selectPushSettings,
} from '../store/push-settings.slice';
import {
  keptSubscriptions,
  lineMuted,
  linesWatched,
} from '../store/subscriptions.slice';
import { startAlertKeeper } from './alert-keeper';

let channel, shown, opened;

beforeAll(() => chooseLanguage('en'));

beforeEach(async () => {
  jest.useFakeTimers({ advanceTimers: true });
  [channel, shown, opened] = [localPushChannel(), new Map(), []];
  await removeRecord('kept:pushSettings');
  await removeRecord('kept:subscriptions');
});
afterEach(() => jest.clearAllTimers());

const settled = () => jest.advanceTimersByTimeAsync(50);

async function launch() {
  const { access: store } = createStore([keptSubscriptions, keptPushSettings]);
  startAlertKeeper({
    store,
    channel,
    notifier: {
      isAllowed: async () => !channel.refuses,
      show: async alert => void shown.set(alert.id, alert),
    },
    onOpen: lineId => opened.push(lineId),
    onRefused: () => undefined,
  });
  await store.restored;
  await settled();
  return {
    settings: () => store.select(selectPushSettings),
    async choose(...actions) {
      actions.forEach(action => store.dispatch(action));
      await settled();
      await store.flush();
    },
  };
}

it('tells the sender the enabled lines and the quiet hours, and nothing before', async () => {
  const app = await launch();
  expect(channel.devices.size).toBe(0);
  await app.choose(
    linesWatched(['a', 'b']),
    lineMuted('b'),
    quietHoursSet({ from: '22:00', to: '06:00' }),
  );
  expect([...channel.devices.values()]).toMatchObject([
    { lineIds: ['a'], quietStart: '22:00', quietEnd: '06:00' },
  ]);
});

it('shows an alert, and opens its line when it is tapped', async () => {
  await launch();
  await channel.emit({ lineId: 'a', state: 'delay' });
  expect([...shown.values()]).toMatchObject([
    { lineId: 'a', body: 'a is delay' },
  ]);
  channel.tap('a');
  expect(opened).toEqual(['a']);
});

it('reverts the master switch when registration is refused', async () => {
  channel.refuses = true;
  const app = await launch();
  await app.choose(pushSwitched(true));
  expect(app.settings()).toMatchObject({
    pushEnabled: false,
    refused: true,
    deviceToken: null,
  });
});

it('reverts it, and leaves the sender, when the permission is later withdrawn', async () => {
  await (await launch()).choose(pushSwitched(true));
  channel.refuses = true;
  expect((await launch()).settings()).toMatchObject({
    pushEnabled: false,
    refused: true,
  });
  expect(channel.devices.size).toBe(0);
});

it('keeps the token while the backend is unreachable, and tries again at the next launch', async () => {
  channel.unreachable = true;
  const app = await launch();
  await app.choose(linesWatched(['a']));
  expect(app.settings()).toMatchObject({
    pushEnabled: true,
    deviceToken: 'token-1',
    unsent: true,
  });
  channel.unreachable = false;
  await launch();
  expect([...channel.devices]).toMatchObject([['token-1', { lineIds: ['a'] }]]);
});

it('keeps trying to leave, and stays off when another line is watched', async () => {
  const app = await launch();
  await app.choose(pushSwitched(true));
  channel.unreachable = true;
  await app.choose(pushSwitched(false), linesWatched(['a']));
  expect(channel.devices.size).toBe(1);
  channel.unreachable = false;
  await jest.advanceTimersByTimeAsync(20_000);
  expect(channel.devices.size).toBe(0);
  expect(app.settings()).toMatchObject({
    pushEnabled: false,
    deviceToken: null,
  });
});
