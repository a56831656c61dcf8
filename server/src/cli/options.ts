import { instantSchema, type Instant } from '@ttr/contract';
import { InvalidArgumentError, Option } from 'commander';
import { existsSync } from 'node:fs';
import { Refusal } from '../core/refusal';
import { dataFolderAt, type DataFolder } from '../storage/data-folder';

export const dataOption = (): Option =>
  new Option('--data <DIR>', 'the data folder').makeOptionMandatory();

/** For commands that only make sense on data: a mistyped path must not become a new folder. */
export function existingDataFolder(path: string): DataFolder {
  const folder = dataFolderAt(path);
  if (!existsSync(folder.timetableFile) && !existsSync(folder.serviceFile)) {
    throw new Refusal(
      'no-data-folder',
      `${path} holds no data. Start it with "ttr import FEED --data ${path}".`,
    );
  }
  return folder;
}

export const wholeNumber =
  (max: number) =>
  (text: string): number => {
    if (!/^\d+$/.test(text) || Number(text) > max) {
      throw new InvalidArgumentError(`Expected a whole number up to ${max}.`);
    }
    return Number(text);
  };

export function instant(text: string): Instant {
  const withSeconds = text.replace(/T\d\d:\d\d(?=[Z+-])/, '$&:00');
  if (!instantSchema.safeParse(withSeconds).success) {
    throw new InvalidArgumentError(
      'Expected ISO 8601 with an offset, such as 2027-01-13T08:00:00+09:00.',
    );
  }
  return Date.parse(withSeconds);
}
