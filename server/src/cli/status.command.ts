import {
  calendarDay,
  formatDay,
  formatInstant,
  type Day,
  type Instant,
} from '@ttr/contract';
import { Command } from 'commander';
import { openStores } from '../backend';
import { runningClock } from '../core/clock';
import type { FeedFacts, Network } from '../network';
import { readLastHeard } from '../status';
import { counted, describeContents } from './feed-text';
import { dataOption, existingDataFolder, instant } from './options';

const WARNING_DAYS = 30;

function warningFor({ firstDay, lastDay }: FeedFacts, today: Day) {
  const left = lastDay - today;
  if (left < 0) return `ran out ${counted(-left, 'day')} ago. Import a new one`;
  if (firstDay > today) return `does not start until ${formatDay(firstDay)}`;
  if (left > WARNING_DAYS) return undefined;
  return `runs out ${left ? `in ${counted(left, 'day')}` : 'today'}. Import a new one`;
}

function* feedLines({ feeds, timeZone }: Network, now: Instant) {
  yield feeds.length > 0 ? `Feeds (${timeZone})` : 'No feed is imported.';
  for (const feed of feeds) {
    yield `  ${feed.name}: ${formatDay(feed.firstDay)} to ${formatDay(feed.lastDay)}, walks within ${feed.walkRadius} m`;
    yield `    ${describeContents(feed)}`;
    const warning = warningFor(feed, calendarDay(now, timeZone));
    if (warning) yield `    Warning: this timetable ${warning}.`;
  }
}

function* sourceLines(
  { operators, timeZone }: Network,
  lastHeard: ReadonlyMap<string, Instant>,
) {
  yield lastHeard.size > 0 ? 'Live sources' : 'No live source has been heard.';
  for (const [id, heard] of lastHeard) {
    const name = operators.find(operator => operator.id === id)?.name;
    yield `  ${name ? `${name} (${id})` : id}: last heard ${formatInstant(heard, timeZone)}`;
  }
}

export const statusCommand = new Command('status')
  .description('show the feeds, their dates and the live sources')
  .addOption(dataOption())
  .option('--now <ISO>', 'judge the dates as of this instant', instant)
  .action(async ({ data, now }: { data: string; now?: Instant }) => {
    const clock = runningClock(now);
    const stores = await openStores(existingDataFolder(data), clock);
    try {
      const network = stores.network.current;
      const lastHeard = await readLastHeard(stores.db);
      const lines = [
        ...feedLines(network, clock.now()),
        ...sourceLines(network, lastHeard),
      ];
      console.log(lines.join('\n'));
    } finally {
      await stores.close();
    }
  });
