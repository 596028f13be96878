// Draws the app's icon, splash and favicon: an F standing in a red doorway.
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const IMAGES = new URL('../app/src/assets/images/', import.meta.url);

// Fits a square of 100 around the origin.
const MARK = `
  <path d="M-39 49V-10a39 39 0 0 1 78 0V49Z" fill="#E50914"/>
  <path d="M-16 33V-23H19V-10H-2V0H14V13H-2V33Z" fill="#fff"/>`;

const GROUND = '<rect x="-50" y="-50" width="100" height="100"/>';
const ROUNDED_GROUND = '<rect x="-50" y="-50" width="100" height="100" rx="22"/>';

const ICONS = [
  { name: 'icon.png', size: 1024, scale: 0.66, ground: GROUND, opaque: true },
  // Android may crop to a circle of 66 in 108.
  { name: 'adaptive-icon.png', size: 1024, scale: 0.46 },
  { name: 'splash.png', size: 1024, scale: 0.96 },
  { name: 'mark.png', size: 192, scale: 1 },
  { name: 'favicon.png', size: 64, scale: 0.76, ground: ROUNDED_GROUND },
];

for (const { name, size, scale, ground = '', opaque = false } of ICONS) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="-50 -50 100 100">
    ${ground}<g transform="scale(${scale})">${MARK}</g></svg>`;
  const image = sharp(Buffer.from(svg));
  await (opaque ? image.removeAlpha() : image)
    .png({ compressionLevel: 9 })
    .toFile(fileURLToPath(new URL(name, IMAGES)));
}
