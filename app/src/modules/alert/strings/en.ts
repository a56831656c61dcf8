export const en = {
  title: 'Notification settings',
  channelName: 'Service status',
  master: 'Push notifications',
  'master.hint': 'Delays, suspensions and resumptions on your lines',
  refused:
    'Notifications aren’t allowed for this app. Allow them in system settings, then try again.',
  'refused.toast': 'Notifications aren’t allowed, so you won’t be alerted',
  'refused.browser':
    'Allow notifications in your browser’s settings for this site',
  unsent:
    'These settings haven’t reached the server yet. They’ll be sent as soon as it can be reached.',
  delivery:
    'Alerts arrive at once while the app is running. While it’s closed, the phone checks every 15 minutes at best, and often far more rarely. On an iPhone, nothing arrives after you swipe the app away.',

  lines: 'Subscribed lines',
  'lines.empty': "Subscribe from a line's page",
  'lines.find': 'Find a line',
  unknownLine: 'Line not in the timetable',

  quiet: 'Quiet hours',
  'quiet.hint': 'If a line has changed by the time they end, you get one alert',
  'quiet.from': 'From',
  'quiet.to': 'Until',
  'quiet.empty': 'Choose two different times.',

  bell: 'Alerts for this line',
  watching: 'Watching {{count}} lines',
  watching_one: 'Added to My lines',
  'watching.muted': 'Added to My lines. Notifications are turned off.',
  unwatched: 'Removed from My lines',
  dismiss: 'Dismiss alert',
};
