import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

const COMMAND =
  '--import tsx server/src/main.ts stand-in --port 0 --workers 1 --now 2027-01-13T08:00:00+09:00';

/** The real backend, from source, on a free loopback port. */
export async function startStandIn() {
  const child = spawn(process.execPath, COMMAND.split(' '), {
    cwd: join(__dirname, '../..'),
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const ended = once(child, 'exit');
  const url = await new Promise((resolve, reject) => {
    createInterface({ input: child.stdout }).on('line', line => {
      const address = /^App: +(\S+)\/app\//.exec(line)?.[1];
      if (address) resolve(address);
    });
    void ended.then(() => reject(new Error('The stand-in did not start.')));
  });
  return { url, stop: () => child.kill() && ended };
}
