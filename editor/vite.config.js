import { defineConfig } from 'vite';

export default defineConfig({
  base: '/editor/',
  logLevel: 'warn',
  build: {
    outDir: '../dist/editor',
    emptyOutDir: true,
    chunkSizeWarningLimit: 1000,
  },
});
