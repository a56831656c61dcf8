import type { Command } from 'commander';

export const recordCommands: Command[] = [];
