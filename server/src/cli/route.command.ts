import { Command } from 'commander';

export const routeCommand = new Command('route').description('print routes');
