import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

const BUILT = fileURLToPath(new URL('../../dist/ttr.js', import.meta.url));

export const EDITOR_TOKEN = 'token-for-tests';
const env = { ...process.env, TTR_EDITOR_TOKEN: EDITOR_TOKEN };

/** Runs the built command to its end. */
export const ttr = (...args) =>
  promisify(execFile)(process.execPath, [BUILT, ...args], { env });

async function announcedAddress(child) {
  for await (const line of createInterface({ input: child.stdout })) {
    const address = /^App: +(\S+)\/app\//.exec(line)?.[1];
    if (address) return address;
  }
  throw new Error('ttr ended before it listened.');
}

/** Starts the built `ttr serve` or `ttr stand-in` on a free loopback port. */
export const startTtr = (...args) => startTtrAt(BUILT, args);

export async function startTtrAt(program, args) {
  const port = args.includes('--port') ? [] : ['--port', '0'];
  const child = spawn(process.execPath, [program, ...args, ...port], {
    env,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const ended = once(child, 'exit');
  const url = await announcedAddress(child);
  child.stdout.resume();

  /** Calls the backend as the editor, and gives the reply's JSON. */
  async function call(method, path, body) {
    const reply = await fetch(url + path, {
      method,
      headers: {
        authorization: `Bearer ${EDITOR_TOKEN}`,
        ...(body && { 'content-type': 'application/json' }),
      },
      body: body && JSON.stringify(body),
    });
    const text = await reply.text();
    if (!reply.ok) throw new Error(`${method} ${path}: ${text}`);
    return text ? JSON.parse(text) : undefined;
  }

  return {
    url,
    pid: child.pid,
    call,
    get: path => call('GET', path),
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await ended;
    },
  };
}
