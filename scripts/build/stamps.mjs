import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { inRoot } from './paths.mjs';

const OUTPUTS = new Set(['node_modules', 'dist', 'test', 'ios', 'android']);

function* filesUnder(path, isTop = true) {
  if (!existsSync(inRoot(path))) return;
  if (!statSync(inRoot(path)).isDirectory()) return yield path;
  for (const name of readdirSync(inRoot(path)).sort()) {
    const isSource = !name.endsWith('.tsbuildinfo') && name !== '.expo';
    if (isSource && !(isTop && OUTPUTS.has(name))) yield* filesUnder(`${path}/${name}`, false);
  }
}

/** Runs `make` unless the stamp shows that it ran for sources and settings with this content. */
export async function whenStale({ stamp, sources, settings = '' }, make) {
  const hash = createHash('sha1').update(settings);
  for (const source of sources) {
    for (const file of filesUnder(source)) hash.update(file).update(readFileSync(inRoot(file)));
  }
  const digest = hash.digest('hex');
  if (existsSync(inRoot(stamp)) && readFileSync(inRoot(stamp), 'utf8') === digest) return;
  await make();
  writeFileSync(inRoot(stamp), digest);
}
