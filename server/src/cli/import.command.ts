import { formatDay } from '@ttr/contract';
import { Command } from 'commander';
import { basename, resolve } from 'node:path';
import {
  DEFAULT_WALK_RADIUS,
  importFeed,
  removeFeed,
  type ImportSummary,
} from '../network';
import { createDataFolder } from '../storage/data-folder';
import { counted, describeContents } from './feed-text';
import { dataOption, existingDataFolder, wholeNumber } from './options';

interface Options {
  data: string;
  name?: string;
  walkRadius: number;
  encoding: string;
}

const MAX_WALK_RADIUS = 2000;

/** `My Feed (1).zip` gives `My-Feed-1`. */
const nameFor = (path: string) =>
  basename(resolve(path))
    .normalize('NFC')
    .replace(/\.zip$/i, '')
    .split(/[^\p{L}\p{N}_.-]+/u)
    .filter(Boolean)
    .join('-');

/** One line that rewrites itself on a terminal; a line for each file in a log. */
function progressDisplay() {
  const { stderr } = process;
  let shown = '';
  const show = (text: string) => {
    if (text === shown) return;
    shown = text;
    if (stderr.isTTY) stderr.write(`\r\x1b[K${text}`);
    else if (text) stderr.write(`${text}\n`);
  };
  return {
    onProgress: (file: string, share: number) =>
      show(
        `Reading ${file}${stderr.isTTY ? ` (${Math.floor(share * 100)}%)` : ''}`,
      ),
    onPreparing: () => show('Preparing the timetable'),
    clear: () => show(''),
  };
}

function* summaryLines(summary: ImportSummary, seconds: number) {
  const { name, firstDay, lastDay, replaced, skipped } = summary;
  yield `${replaced ? 'Replaced' : 'Imported'} "${name}" in ${seconds.toFixed(1)} s.`;
  yield `  ${describeContents(summary)}`;
  yield `  Runs from ${formatDay(firstDay)} to ${formatDay(lastDay)}.`;
  for (const { file, count, examples } of skipped) {
    yield `Skipped ${counted(count, 'row')} of ${file}:`;
    for (const { line, cause } of examples)
      yield `  ${file} line ${line}: ${cause}`;
    if (count > examples.length) yield `  and ${count - examples.length} more`;
  }
}

export const importCommand = new Command('import')
  .description('import a GTFS zip or folder, replacing the feed of that name')
  .argument('<FEED>', 'a GTFS zip or folder')
  .addOption(dataOption())
  .option(
    '--name <NAME>',
    "starts every id of the feed (default: the file's name)",
  )
  .option(
    '--walk-radius <METRES>',
    'add walks between stations this close; 0 adds none',
    wholeNumber(MAX_WALK_RADIUS),
    DEFAULT_WALK_RADIUS,
  )
  .option(
    '--encoding <NAME>',
    "the files' encoding, such as shift_jis",
    'utf-8',
  )
  .action(
    async (
      path: string,
      { data, name = nameFor(path), ...options }: Options,
    ) => {
      const started = performance.now();
      const { clear, ...progress } = progressDisplay();
      const summary = await importFeed(createDataFolder(data), {
        ...options,
        ...progress,
        path,
        name,
      }).finally(clear);
      const seconds = (performance.now() - started) / 1000;
      console.log([...summaryLines(summary, seconds)].join('\n'));
    },
  );

importCommand.addHelpText(
  'after',
  '\n"ttr remove-feed NAME" takes a feed out again.',
);

export const removeFeedCommand = new Command('remove-feed')
  .description('take an imported feed out of the timetable')
  .argument('<NAME>', 'as "ttr status" lists it')
  .addOption(dataOption())
  .action(async (name: string, { data }: { data: string }) => {
    await removeFeed(existingDataFolder(data), name);
    console.log(`Removed "${name}".`);
  });
