import type { Plan } from '@ttr/planner';
import { availableParallelism } from 'node:os';
import { Piscina } from 'piscina';
import { packagePath, RUNS_FROM_SOURCE } from '../core/package-path';
import { Refusal } from '../core/refusal';
import { createTaskRunner, type PlanTask } from './plan-task';

export interface PlannerPool {
  run(task: PlanTask): Promise<Plan>;
  close(): Promise<void>;
}

const WORKER_FILE = packagePath(
  RUNS_FROM_SOURCE
    ? 'server/src/routes/worker-from-source.mjs'
    : 'dist/plan.worker.js',
);

/** About a second's work, so that a search which is taken on is still answered in good time. */
export const SEARCHES_PER_WORKER = 64;
const MOST_DEFAULT_WORKERS = 4;

/** One core is left for everything else. */
const defaultWorkers = () =>
  Math.min(MOST_DEFAULT_WORKERS, Math.max(1, availableParallelism() - 1));

function inThisThread(): PlannerPool {
  const run = createTaskRunner();
  return {
    run: task => Promise.resolve(task).then(run),
    close: () => Promise.resolve(),
  };
}

export function inWorkers(workers: number, filename: string): PlannerPool {
  const pool = new Piscina<PlanTask, Plan>({
    filename,
    minThreads: workers,
    maxThreads: workers,
  });
  // Piscina replaces a worker that dies. One that was idle is reported here alone.
  pool.on('error', error => console.error('A search worker failed:', error));
  let underWay = 0;

  return {
    async run(task) {
      if (underWay >= workers * SEARCHES_PER_WORKER) {
        throw new Refusal(
          'busy',
          'Too many searches are waiting. Try again in a moment.',
          503,
        );
      }
      underWay++;
      try {
        // A search changes nothing, so one that died with its worker is safe to repeat.
        return await pool.run(task).catch(() => pool.run(task));
      } finally {
        underWay--;
      }
    },
    close: () => pool.destroy(),
  };
}

export const openPlannerPool = (workers = defaultWorkers()): PlannerPool =>
  workers === 0 ? inThisThread() : inWorkers(workers, WORKER_FILE);
