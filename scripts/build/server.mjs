import { buildBundle } from './bundle.mjs';

export function buildServer() {
  return buildBundle({ entryPoints: { festival: 'server/src/main.ts' }, outdir: 'server/dist' });
}
