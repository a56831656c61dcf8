import { defineConfig } from 'vitest/config';

const REAL_DATA = '**/*.real.test.ts';

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: 'unit',
          include: ['{contract,planner,server,editor}/**/*.test.ts'],
          exclude: [REAL_DATA, '**/node_modules/**'],
          testTimeout: 60_000,
          hookTimeout: 60_000,
        },
      },
      {
        test: {
          name: 'real-data',
          include: [`{contract,planner,server}/${REAL_DATA}`],
          testTimeout: 600_000,
          hookTimeout: 600_000,
        },
      },
    ],
  },
});
