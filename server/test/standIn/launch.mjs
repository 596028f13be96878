import { buildBundle } from '../../../scripts/build/bundle.mjs';

await buildBundle({
  entryPoints: { standIn: 'server/test/standIn/server.ts' },
  outdir: 'server/test/standIn/dist',
  sources: ['server/test/standIn', 'server/test/support'],
});
await import('./dist/standIn.mjs');
