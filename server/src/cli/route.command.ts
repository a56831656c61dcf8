import {
  DAY,
  DAY_TURNS_AT,
  formatInstant,
  instantAt,
  parseHoursMinutes,
  riderDay,
  routeQuerySchema,
  timeModeSchema,
  type Instant,
  type TimeMode,
} from '@ttr/contract';
import { Command, InvalidArgumentError, Option } from 'commander';
import { openBackend } from '../backend';
import { stoppedClock } from '../core/clock';
import { placeNamed, resultsText } from '../routes';
import { dataOption, existingDataFolder, instant } from './options';

type Time = { instant: Instant } | { ofDay: number };

interface Options {
  data: string;
  at?: Time;
  timeMode: TimeMode;
  via?: string;
}

function time(text: string): Time {
  if (text.includes('T')) return { instant: instant(text) };
  if (!/^([01]?\d|2[0-6]):[0-5]\d$/.test(text)) {
    throw new InvalidArgumentError(
      'Expected a time such as 08:30, or 2027-01-13T08:30+09:00.',
    );
  }
  return { ofDay: parseHoursMinutes(text) };
}

/** A time without a date belongs to the rider's day, so 00:20 is tonight. */
function resolve(at: Time, zone: string): Instant {
  if ('instant' in at) return at.instant;
  const late = at.ofDay < DAY_TURNS_AT ? DAY : 0;
  return instantAt(riderDay(Date.now(), zone), at.ofDay + late, zone);
}

export const routeCommand = new Command('route')
  .description('print routes')
  .argument('<FROM>', 'a station by name or id, or geo:LAT,LON')
  .argument('<TO>', 'the same')
  .addOption(dataOption())
  .option('--at <TIME>', 'HH:mm today, or ISO 8601; now if left out', time)
  .addOption(
    new Option('--time-mode <MODE>', 'what the time means')
      .choices(timeModeSchema.options)
      .default('depart'),
  )
  .option('--via <STATION>', 'a station to pass through')
  .action(async (from: string, to: string, options: Options) => {
    const { at = { instant: Date.now() }, timeMode, via } = options;
    // An operator may look at any date, so the clock stands at the time asked for.
    const clock = stoppedClock('instant' in at ? at.instant : Date.now());
    const folder = existingDataFolder(options.data);
    const backend = await openBackend({ folder, clock, workers: 0 });
    try {
      const directory = backend.directory.current;
      const { timeZone } = directory.network;
      const results = await backend.routes.search(
        routeQuerySchema.parse({
          from: placeNamed(directory, from),
          to: placeNamed(directory, to),
          via: via === undefined ? undefined : placeNamed(directory, via),
          when: formatInstant(resolve(at, timeZone), timeZone),
          timeMode,
        }),
      );
      console.log(resultsText(results, timeZone));
    } finally {
      await backend.close();
    }
  });
