import { mkdirSync, readdirSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { basename } from 'node:path';
import { licencesOf } from './licences.mjs';
import { inRoot } from './paths.mjs';
import { whenStale } from './stamps.mjs';

const SOURCES = ['server/src', 'core/src', 'scripts/build', 'package-lock.json'];

// These have native code, and are the package's only dependencies.
const NATIVE = ['better-sqlite3', 'sharp', '@node-rs/argon2'];

const BANNER = `#!/usr/bin/env node
import { createRequire as requireFrom } from 'node:module';
const require = requireFrom(import.meta.url);`;

/** Bundles server code if it changed. That starts several times faster than a thousand files. */
export function buildBundle({ entryPoints, outdir, sources = [] }) {
  return whenStale({ stamp: `${outdir}/.stamp`, sources: [...SOURCES, ...sources] }, async () => {
    const { build, stop } = await import('esbuild');
    const { outputFiles, metafile } = await build({
      absWorkingDir: inRoot(),
      entryPoints,
      outdir,
      bundle: true,
      splitting: true,
      platform: 'node',
      target: 'node20',
      format: 'esm',
      outExtension: { '.js': '.mjs' },
      external: NATIVE,
      banner: { js: BANNER },
      metafile: true,
      write: false,
      logLevel: 'error',
    });
    await stop();
    replaceFiles(outdir, [
      ...outputFiles.map(file => [basename(file.path), file.contents]),
      ['THIRD-PARTY-LICENCES.txt', licencesOf(Object.keys(metafile.inputs))],
    ]);
  });
}

/** File by file and by renaming, because two commands may build at the same moment. */
function replaceFiles(folder, files) {
  mkdirSync(inRoot(folder), { recursive: true });
  const unfinished = inRoot(folder, `.${process.pid}`);
  for (const [name, content] of files) {
    writeFileSync(unfinished, content, { mode: 0o755 });
    renameSync(unfinished, inRoot(folder, name));
  }
  for (const name of readdirSync(inRoot(folder))) {
    if (name.startsWith('.') || files.some(([wanted]) => wanted === name)) continue;
    rmSync(inRoot(folder, name), { recursive: true, force: true });
  }
}
