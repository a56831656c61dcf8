import { imageSize } from 'image-size';
import { createHash } from 'node:crypto';
import { because, type Reading } from '../formats/sheet';
import { LIMITS, megabytes } from '../http/limits';

export interface Image {
  /** Made from its content, so an address never shows another picture. */
  name: string;
  mediaType: string;
  bytes: Buffer;
}

export const IMAGES_PATH = '/images/';

export const addressOf = (name: string): string => IMAGES_PATH + name;

/** What phones draw. SVG is left out, as it can hold script. */
const FORMATS = [
  { ending: 'png', mediaType: 'image/png', starts: /^.PNG/s, ends: 'IEND' },
  { ending: 'jpg', mediaType: 'image/jpeg', starts: /^ÿØÿ/, ends: 'ÿÙ' },
  { ending: 'webp', mediaType: 'image/webp', starts: /^RIFF.{4}WEBP/s },
];

const NOT_AN_IMAGE = because(
  'The file is not a whole PNG, JPEG or WebP image.',
  'PNG・JPEG・WebP の画像ではないか、ファイルが壊れています。',
);

export const IMAGE_TOO_LARGE = because(
  `An image may have up to ${megabytes(LIMITS.imageBytes)} and ${LIMITS.imageSide} pixels a side.`,
  `画像は ${megabytes(LIMITS.imageBytes)}、一辺 ${LIMITS.imageSide} ピクセルまでです。`,
);

function longerSide(bytes: Buffer): number {
  try {
    const { width, height } = imageSize(bytes);
    return width && height && Math.max(width, height);
  } catch {
    return 0;
  }
}

export function readImage(content: Uint8Array): Reading<Image> {
  if (content.length > LIMITS.imageBytes) return IMAGE_TOO_LARGE;
  const bytes = Buffer.from(content);
  const head = bytes.toString('latin1', 0, 12);
  const format = FORMATS.find(({ starts }) => starts.test(head));
  if (!format || !bytes.includes(format.ends ?? '', 0, 'latin1')) {
    return NOT_AN_IMAGE;
  }
  const side = longerSide(bytes);
  if (!side) return NOT_AN_IMAGE;
  if (side > LIMITS.imageSide) return IMAGE_TOO_LARGE;
  const hash = createHash('sha256').update(bytes).digest('hex').slice(0, 32);
  const name = `${hash}.${format.ending}`;
  return { value: { name, mediaType: format.mediaType, bytes } };
}
