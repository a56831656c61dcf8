import type { FeedFacts } from '../network';

export const counted = (count: number, noun: string): string =>
  `${count.toLocaleString('en')} ${noun}${count === 1 ? '' : 's'}`;

export const describeContents = (feed: FeedFacts): string =>
  [
    counted(feed.operators, 'operator'),
    counted(feed.lines, 'line'),
    counted(feed.stations, 'station'),
    counted(feed.trips, 'trip'),
    counted(feed.stopTimes, 'stop time'),
    counted(feed.links, 'stay-seated link'),
  ].join(', ');
