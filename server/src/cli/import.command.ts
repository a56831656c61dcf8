import { Command } from 'commander';

export const importCommand = new Command('import').description(
  'import a GTFS zip or folder',
);
