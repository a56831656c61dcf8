import { Command } from 'commander';

export const statusCommand = new Command('status').description(
  'show feeds and live sources',
);
