import { transformAsync } from '@babel/core';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { defineConfig } from 'vite';
import { rnw } from 'vite-plugin-rnw';

const BACKEND = process.env.TTR_BACKEND ?? 'http://127.0.0.1:8080';

/** In a browser, a worklet needs the plugin only to learn which values it depends on. */
const worklets = () => ({
  name: 'worklets',
  transform: {
    filter: {
      id: /(app\/src|gesture-handler|bottom-sheet)\/.*\.(tsx?|js)$/,
      code: /use(Animated(Style|Props|Reaction|ScrollHandler)|DerivedValue)\(/,
    },
    handler: (code, id) =>
      transformAsync(code, {
        filename: id,
        configFile: false,
        babelrc: false,
        sourceMaps: true,
        parserOpts: { plugins: ['jsx', 'typescript'] },
        plugins: [
          ['react-native-worklets/plugin', { omitNativeOnlyData: true }],
        ],
      }).then(result => ({ code: result.code, map: result.map })),
  },
});

/** Every browser that runs the app reads WOFF2, so the WOFF copies stay out of the build. */
const woff2Only = () => ({
  name: 'woff2-only',
  enforce: 'pre',
  transform: {
    filter: { id: /@fontsource\/.*\.css$/ },
    handler: css => css.replace(/, url\([^)]+\.woff\) format\('woff'\)/g, ''),
  },
});

const brotli = bytes =>
  promisify(brotliCompress)(bytes, {
    params: { [constants.BROTLI_PARAM_QUALITY]: 9 },
  });

const precompress = () => ({
  name: 'precompress',
  async writeBundle({ dir }, bundle) {
    const names = Object.keys(bundle).filter(name =>
      /\.(js|css|ttf)$/.test(name),
    );
    await Promise.all(
      names.map(async name => {
        const path = join(dir, name);
        const bytes = await readFile(path);
        await writeFile(`${path}.gz`, await promisify(gzip)(bytes));
        await writeFile(`${path}.br`, await brotli(bytes));
      }),
    );
  },
});

export default defineConfig({
  base: '/app/',
  plugins: [rnw(), worklets(), woff2Only(), precompress()],
  optimizeDeps: { rolldownOptions: { plugins: [worklets()] } },
  server: { proxy: { '^/(?!app(/|$))': { target: BACKEND, ws: true } } },
  build: {
    outDir: '../dist/app',
    emptyOutDir: true,
    assetsInlineLimit: 0,
    reportCompressedSize: false,
    chunkSizeWarningLimit: 3000,
  },
});
