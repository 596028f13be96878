import { createHash } from 'node:crypto';

export const STILLS_PATH = '/stills/';

// The large one is JPEG, which every service that shows link previews can read.
export const STILL_SIZES = [
  { field: 'stillUrl', width: 1600, format: 'jpeg', quality: 80 },
  { field: 'stillCardUrl', width: 480, format: 'webp', quality: 78 },
] as const;

export type StillSize = (typeof STILL_SIZES)[number];

/** Named by the original and the recipe, so a name's content never changes. */
export function stillName(original: Buffer, size: StillSize): string {
  const hash = createHash('sha256').update(JSON.stringify(size)).update(original).digest('hex');
  return `${hash.slice(0, 20)}-${size.width}.${size.format}`;
}

export async function resizeStill(original: Buffer, size: StillSize): Promise<Buffer> {
  const { default: sharp } = await import('sharp');
  return sharp(original, { failOn: 'error' })
    .autoOrient()
    .resize({ width: size.width, height: 2 * size.width, fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'black' })
    .toFormat(size.format, { quality: size.quality, progressive: true })
    .toBuffer();
}
