import { afterEach, expect, it, vi } from 'vitest';
import { scratchFolder } from '../../test/scratch';
import { tinyFeed } from '../../test/tiny-feed';
import { importCommand, removeFeedCommand } from './import.command';
import { statusCommand } from './status.command';

afterEach(() => vi.restoreAllMocks());

async function printedBy(command, ...args) {
  const log = vi.spyOn(console, 'log').mockReturnValue();
  vi.spyOn(process.stderr, 'write').mockReturnValue(true);
  await command.parseAsync(args, { from: 'user' });
  return log.mock.lastCall[0];
}

it('sums up an import, warns as it runs out, and removes it', async () => {
  const data = ['--data', scratchFolder()];
  const feed = tinyFeed(['Red r1: A 08:00, B 08:99, C 08:20']);

  const summary = await printedBy(
    importCommand,
    feed,
    '--name',
    'metro',
    ...data,
  );
  expect(summary).toContain(
    '1 operator, 1 line, 3 stations, 1 trip, 2 stop times',
  );
  expect(summary).toContain('2027-01-01 to 2027-12-31');
  expect(summary).toContain('stop_times.txt line 3: arrival_time "08:99:00"');

  const statusOn = date =>
    printedBy(statusCommand, '--now', `${date}T08:00+09:00`, ...data);
  expect(await statusOn('2027-06-01')).not.toContain('Warning');
  expect(await statusOn('2027-12-21')).toContain('runs out in 10 days');
  expect(await statusOn('2028-01-01')).toContain('ran out 1 day ago');

  await printedBy(removeFeedCommand, 'metro', ...data);
  expect(await statusOn('2027-06-01')).toContain('No feed is imported');
});
