import { Command } from 'commander';
import { addEndpoints, openBackend } from '../backend';
import { runningClock } from '../core/clock';
import { createApi } from '../http/create-api';
import { createDataFolder } from '../storage/data-folder';
import { editorTokenOf } from '../storage/editor-token';
import { listen, withListenOptions, type ListenOptions } from './listen';
import { dataOption, wholeNumber } from './options';

interface Options extends ListenOptions {
  data: string;
  proxies?: number;
}

export const serveCommand = withListenOptions(new Command('serve'))
  .description('run the backend')
  .addOption(dataOption())
  .option('--proxies <N>', 'reverse proxies in front of it', wholeNumber(10))
  .action(async (options: Options) => {
    const folder = createDataFolder(options.data);
    const clock = runningClock(options.now);
    const backend = await openBackend({ ...options, folder, clock });
    const editorToken = editorTokenOf(folder);
    const api = await createApi({ ...options, clock, editorToken });
    addEndpoints(api, { ...backend, standIn: false });
    await listen({ ...backend, api }, options);
  });
