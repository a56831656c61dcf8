import { join } from 'node:path';

/** A file of the real-data collection, which is other people's and so not in this repository. */
export function realData(...path) {
  const root = process.env.TTR_REAL_DATA;
  if (!root) throw new Error('Set TTR_REAL_DATA to run the real-data tests.');
  return join(root, ...path);
}
