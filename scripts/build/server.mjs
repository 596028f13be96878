import { inRoot } from './paths.mjs';
import { whenStale } from './stamps.mjs';

export const FESTIVAL = inRoot('server/dist/festival.mjs');

/** One bundle starts several times faster than the libraries' own thousand files. */
export async function bundle(options) {
  const { build } = await import('esbuild');
  return build({
    absWorkingDir: inRoot(),
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'esm',
    outExtension: { '.js': '.mjs' },
    // These have native code, and are the package's only dependencies.
    external: ['better-sqlite3', 'sharp', '@node-rs/argon2'],
    banner: {
      js: `#!/usr/bin/env node
import { createRequire as requireFrom } from 'node:module';
const require = requireFrom(import.meta.url);`,
    },
    logLevel: 'error',
    ...options,
  });
}

export function buildServer() {
  const sources = ['server/src', 'core/src', 'scripts/build', 'package-lock.json'];
  return whenStale({ stamp: 'server/dist/.stamp', sources }, () =>
    bundle({
      entryPoints: { festival: 'server/src/main.ts' },
      outdir: 'server/dist',
      splitting: true,
    }),
  );
}
