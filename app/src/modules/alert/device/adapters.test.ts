import notifee, { AuthorizationStatus, EventType } from '@notifee/react-native';
import BackgroundFetch from 'react-native-background-fetch';
import { chooseLanguage } from '../../../shared/i18n';
import { runInBackground } from './background-fetch';
import { notifier } from './notifier';

beforeAll(() => chooseLanguage('en'));

it('reports a denied permission', async () => {
  notifee.requestPermission.mockResolvedValue({
    authorizationStatus: AuthorizationStatus.DENIED,
  });
  expect(await notifier.askPermission()).toBe(false);
});

it('shows an alert that opens the app, under its incident’s id', async () => {
  await notifier.show({
    id: 'x',
    lineId: 'a',
    state: 'delay',
    title: 'Delay',
    body: 'Slow',
  });
  expect(notifee.displayNotification.mock.lastCall[0]).toMatchObject({
    id: 'x',
    data: { lineId: 'a' },
    android: { pressAction: { id: 'default' } },
  });
});

it('opens the line once for the tap that launched the app, however often it is reported', async () => {
  const notification = { data: { lineId: 'a' } };
  notifee.getInitialNotification.mockResolvedValue({ notification });
  const opened = [];
  notifier.onTap(lineId => opened.push(lineId));
  await Promise.resolve();
  expect(opened).toEqual(['a']);
  const [onEvent] = notifee.onBackgroundEvent.mock.lastCall;
  await onEvent({ type: EventType.PRESS, detail: { notification } });
  await onEvent({
    type: EventType.DISMISSED,
    detail: { notification: { data: { lineId: 'b' } } },
  });
  await onEvent({
    type: EventType.PRESS,
    detail: { notification: { data: { lineId: 'c' } } },
  });
  expect(opened).toEqual(['a', 'c']);
});

it('finishes every background task, whether it fails or runs out of time', async () => {
  const task = jest.fn(() => Promise.reject(new Error('offline')));
  BackgroundFetch.configure.mockRejectedValue(new Error('Refresh is off'));
  runInBackground(task);
  const [headless] = BackgroundFetch.registerHeadlessTask.mock.lastCall;
  await headless({ taskId: 'failed', timeout: false });
  await headless({ taskId: 'late', timeout: true });
  expect(task).toHaveBeenCalledTimes(1);
  expect(BackgroundFetch.finish.mock.calls).toEqual([['failed'], ['late']]);
});
