const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { join } = require('node:path');

const { TTR_BACKEND = '' } = process.env;

// A release that could reach no backend, or only in the clear, is refused before it is made.
const isRelease = /--dev[ =]false/.test(process.argv.join(' '));
if (isRelease && !/^https:\/\/\S+$/.test(TTR_BACKEND)) {
  throw new Error(
    "A release build needs TTR_BACKEND set to the backend's https:// address.",
  );
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: ['node_modules', 'contract'].map(folder =>
    join(__dirname, '..', folder),
  ),
  // The address is written into transformed files, so each address has a cache of its own.
  cacheVersion: `backend:${TTR_BACKEND}`,
});
