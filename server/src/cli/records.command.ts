import type { Instant, Publication } from '@ttr/contract';
import { Command } from 'commander';
import { openStores, RECORD_KINDS } from '../backend';
import { runningClock } from '../core/clock';
import {
  localFile,
  type PublishOptions,
  type RecordStore,
  type WithdrawOptions,
} from '../records';
import { dataOption, existingDataFolder, instant } from './options';

interface Options extends PublishOptions, WithdrawOptions {
  data: string;
  now?: Instant;
  encoding?: string;
  json?: boolean;
}

function print(text: string) {
  // A reader such as `head` may stop early, which is no failure.
  process.stdout.on('error', (error: NodeJS.ErrnoException) => {
    if (error.code !== 'EPIPE') throw error;
  });
  process.stdout.write(text);
}

async function withRecords(
  { data, now }: Options,
  work: (records: RecordStore) => Promise<string> | string,
) {
  const stores = await openStores(existingDataFolder(data), runningClock(now));
  try {
    print(await work(stores.records));
  } finally {
    await stores.close();
  }
}

const asLines = (lines: readonly string[]) =>
  lines.map(line => `${line}\n`).join('');

function describe(publication: Publication): string {
  const { kind, dryRun, added, changed, withdrawn, unchanged } = publication;
  const counts = `${kind}: ${added.length} added, ${changed.length} changed, ${withdrawn.length} withdrawn, ${unchanged} unchanged`;
  if (!dryRun) return asLines([counts]);
  return asLines([
    ...added.map(key => `+ ${key}`),
    ...changed.map(key => `~ ${key}`),
    ...withdrawn.map(key => `- ${key}`),
    `${counts} (dry run: nothing was changed)`,
  ]);
}

/** Values in the key's order, or as `column=value`. */
function matchOf(terms: readonly string[], key: readonly string[]) {
  return Object.fromEntries(
    terms.map((term, i) => {
      const name = key.find(column => term.startsWith(`${column}=`));
      return name
        ? [name, term.slice(name.length + 1)]
        : [key[i] ?? term, term];
    }),
  );
}

const KINDS = RECORD_KINDS.map(kind => kind.name).join(', ');
const DRY_RUN = ['--dry-run', 'show what would change, and stop'] as const;

const publishCommand = new Command('publish')
  .description('publish records from CSV or JSON')
  .argument('<KIND>', KINDS)
  .argument('<FILE>', 'a sheet with a header row, or a JSON array')
  .addOption(dataOption())
  .option(...DRY_RUN)
  .option('--replace', 'also withdraw the rows that the file lacks')
  .option('--encoding <NAME>', 'such as shift_jis, if it is not UTF-8')
  .option('--now <ISO>', 'the time of publishing, for empty cells', instant)
  .action((kind: string, path: string, options: Options) =>
    withRecords(options, async records => {
      const collection = records.collection(kind);
      const file = localFile(path, options.encoding);
      return describe(await collection.publishFile(file, options));
    }),
  );

const listCommand = new Command('records')
  .description('list the kinds of record, or the keys of the rows of one')
  .argument('[KIND]', KINDS)
  .addOption(dataOption())
  .action((kind: string | undefined, options: Options) =>
    withRecords(options, records => {
      if (kind) return asLines(records.collection(kind).keys());
      const kinds = records.collections.map(each => each.summary());
      return asLines(
        kinds.map(
          ({ name, count, key }) =>
            `${name.padEnd(20)}${String(count).padStart(7)}  by ${key.join(', ')}`,
        ),
      );
    }),
  );

const exportCommand = new Command('export')
  .description('print the published records as CSV that publishes back')
  .argument('<KIND>', KINDS)
  .addOption(dataOption())
  .option('--json', 'print JSON instead')
  .action((kind: string, options: Options) =>
    withRecords(options, records => {
      const collection = records.collection(kind);
      return options.json
        ? asLines([JSON.stringify(collection.shelf.current, null, 2)])
        : collection.toSheet();
    }),
  );

const withdrawCommand = new Command('withdraw')
  .description('withdraw published records')
  .argument('<KIND>', KINDS)
  .argument('[KEY...]', "values in the key's order, or as column=value")
  .addOption(dataOption())
  .option('--all', 'every row of the kind')
  .option(...DRY_RUN)
  .action((kind: string, terms: string[], options: Options) =>
    withRecords(options, async records => {
      const collection = records.collection(kind);
      const { key } = collection.kind;
      return describe(await collection.withdraw(matchOf(terms, key), options));
    }),
  );

export const recordCommands = [
  publishCommand,
  listCommand,
  exportCommand,
  withdrawCommand,
];
