import { Command } from 'commander';
import { existsSync, readdirSync } from 'node:fs';
import { Refusal } from '../core/refusal';
import { copyDataFolder } from '../storage/copy-data-folder';
import { dataOption, existingDataFolder } from './options';

export const backupCommand = new Command('backup')
  .description('copy a data folder, also while it is being served')
  .argument('<TO>', 'a new or empty folder')
  .addOption(dataOption())
  .action(async (to: string, options: { data: string }) => {
    const from = existingDataFolder(options.data);
    if (existsSync(to) && readdirSync(to).length > 0) {
      throw new Refusal(
        'folder-in-use',
        `${to} is not empty. Name a new folder, so that nothing is overwritten.`,
      );
    }
    await copyDataFolder(from, to);
    console.log(`Copied ${options.data} to ${to}.`);
  });
