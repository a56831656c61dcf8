import BackgroundFetch from 'react-native-background-fetch';

/** Runs `task` while the app is closed: every 15 minutes at best, as the system sees fit. */
export function runInBackground(task: () => Promise<unknown>): void {
  const finish = (taskId: string) => BackgroundFetch.finish(taskId);
  const run = (taskId: string) =>
    task().then(
      () => finish(taskId),
      () => finish(taskId),
    );

  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
    timeout ? finish(taskId) : run(taskId),
  );
  BackgroundFetch.configure(
    {
      minimumFetchInterval: 15,
      requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
      stopOnTerminate: false,
      startOnBoot: true,
      enableHeadless: true,
    },
    taskId => void run(taskId),
    finish,
    // iOS rejects while background refresh is off. Alerts then arrive when the app is opened.
  ).catch(() => undefined);
}
