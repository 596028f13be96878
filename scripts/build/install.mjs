import { existsSync, readFileSync } from 'node:fs';
import { npm } from './npm.mjs';
import { inRoot } from './paths.mjs';

// npm writes this last, as its record of what it installed.
const RECORD = 'node_modules/.package-lock.json';

const packagesIn = lockfile => JSON.parse(readFileSync(inRoot(lockfile), 'utf8')).packages;

function isUpToDate() {
  const installed = packagesIn(RECORD);
  return Object.entries(packagesIn('package-lock.json')).every(
    ([path, { version, optional }]) =>
      !path.includes('node_modules/') ||
      (installed[path] ? installed[path].version === version : optional),
  );
}

/** Installs the dependencies when they are missing or older than the lockfile. */
export function installIfMissing() {
  const isFresh = !existsSync(inRoot(RECORD));
  if (!isFresh && isUpToDate()) return;
  console.error('Installing dependencies. The first time, this takes a few minutes.');
  npm(`${isFresh ? 'ci' : 'install --no-save'} --include=dev --no-audit --no-fund`);
}
