import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { scratchFolder } from '../../test/scratch';
import { inWorkers, SEARCHES_PER_WORKER } from './planner-pool';

/** A worker that echoes its task, and dies on the first that holds a fresh flag. */
function echoPool() {
  const file = join(scratchFolder(), 'echo.mjs');
  writeFileSync(
    file,
    'export default task => (task.flag?.[0] === 0 ? (task.flag[0] = 1, process.exit(1)) : task.echo);',
  );
  const pool = inWorkers(1, file);
  onTestFinished(() => pool.close());
  return pool;
}

it('replaces a crashed worker, and still answers the search that it held', async () => {
  const pool = echoPool();
  const flag = new Int32Array(new SharedArrayBuffer(4));
  expect(await pool.run({ flag, echo: 'first' })).toBe('first');
  expect(flag[0]).toBe(1);
  expect(await pool.run({ echo: 'second' })).toBe('second');
});

it('sheds searches past its capacity at once, and takes more afterwards', async () => {
  const pool = echoPool();
  const taken = Array.from({ length: SEARCHES_PER_WORKER }, (_, echo) =>
    pool.run({ echo }),
  );
  await expect(pool.run({})).rejects.toMatchObject({
    code: 'busy',
    status: 503,
  });
  expect(await Promise.all(taken)).toHaveLength(SEARCHES_PER_WORKER);
  expect(await pool.run({ echo: 'again' })).toBe('again');
});
