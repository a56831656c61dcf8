import { defineConfig } from 'vite';

export default defineConfig({
  base: '/editor/',
  logLevel: 'warn',
  build: {
    outDir: '../dist/editor',
    emptyOutDir: true,
    chunkSizeWarningLimit: 1000,
    // TanStack Query marks its files "use client", which means nothing without a React server.
    rolldownOptions: { checks: { moduleLevelDirective: false } },
  },
});
