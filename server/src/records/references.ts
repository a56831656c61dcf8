import { webUrlSchema, type Column } from '@ttr/contract';
import { getOrAdd } from '../core/multimap';
import { because, quote, type Reading } from '../formats/sheet';
import { addressOf, IMAGES_PATH, readImage, type Image } from './images';
import type { IdFinders } from './names';
import type { AnyRow, Referent } from './record-kind';

/** Reads a file by its path from the sheet. Only the command line has one. */
export type FileReader = (path: string) => Reading<Buffer>;

interface Known {
  finders: IdFinders;
  imageNames: ReadonlySet<string>;
  columns: readonly Column[];
  published: readonly AnyRow[];
  readBeside?: FileReader;
}

const notUploaded = (text: string) =>
  because(
    `${quote(text)} is neither an uploaded image's address nor an https address. Upload the image first.`,
    `${quote(text)} は、アップロード済みの画像のアドレスでも https のアドレスでもありません。先に画像をアップロードしてください。`,
  );

/** Resolves the references of one file, and collects the images that it brings along. */
export function referenceResolver(known: Known) {
  const newImages = new Map<string, Image>();

  function imageFrom(path: string, read: FileReader): Reading<Image> {
    const seen = newImages.get(path);
    if (seen) return { value: seen };
    const file = read(path);
    const image = 'value' in file ? readImage(file.value) : file;
    if ('value' in image) newImages.set(path, image.value);
    return image;
  }

  function resolveImage(text: string): Reading<string> {
    const uploaded =
      text.startsWith(IMAGES_PATH) &&
      known.imageNames.has(text.slice(IMAGES_PATH.length));
    const onTheWeb =
      text.startsWith('https://') && webUrlSchema.safeParse(text).success;
    if (uploaded || onTheWeb) return { value: text };
    if (!known.readBeside || /^(\/images\/|\w+:\/\/)/.test(text)) {
      return notUploaded(text);
    }
    const image = imageFrom(text, known.readBeside);
    return 'value' in image ? { value: addressOf(image.value.name) } : image;
  }

  const idsInUse = new Map<Referent, Set<unknown>>();

  /** An id that a later timetable dropped stays usable, so that its rows can be sent back or withdrawn. */
  function isInUse(to: Referent, id: string): boolean {
    const ids = getOrAdd(
      idsInUse,
      to,
      () =>
        new Set(
          known.columns
            .filter(column => column.type === to)
            .flatMap(({ name }) => known.published.flatMap(row => row[name])),
        ),
    );
    return ids.has(id);
  }

  return {
    newImages,
    resolve: (to: Referent, text: string): Reading<string> => {
      if (to === 'image') return resolveImage(text);
      const found = known.finders[to](text);
      return 'value' in found || !isInUse(to, text) ? found : { value: text };
    },
  };
}
