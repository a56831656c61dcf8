import { Command } from 'commander';
import { version } from '../../package.json';
import { backupCommand } from './cli/backup.command';
import { importCommand, removeFeedCommand } from './cli/import.command';
import { recordCommands } from './cli/records.command';
import { routeCommand } from './cli/route.command';
import { serveCommand } from './cli/serve.command';
import { standInCommand } from './cli/stand-in.command';
import { statusCommand } from './cli/status.command';
import { explainFailure } from './core/known-failures';

const program = new Command('ttr')
  .description('Train Timetable Route: the backend and its tools')
  .version(version);

for (const command of [
  importCommand,
  removeFeedCommand,
  ...recordCommands,
  serveCommand,
  standInCommand,
  routeCommand,
  statusCommand,
  backupCommand,
]) {
  program.addCommand(command);
}

try {
  await program.parseAsync();
} catch (error) {
  // A failed system call, such as opening a missing file, already names its cause.
  const fromSystem = error instanceof Error && 'syscall' in error;
  const known = explainFailure(error) ?? (fromSystem ? error : undefined);
  console.error(known ? `error: ${known.message}` : error);
  process.exitCode = 1;
}
