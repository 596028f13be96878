import { readdirSync, readFileSync } from 'node:fs';
import { inRoot } from './paths.mjs';

/** The notices of the packages that these files belong to, which must travel with a bundle. */
export function licencesOf(files) {
  const folders = files.flatMap(file => /^.*node_modules\/(?:@[^/]+\/)?[^/]+/.exec(file) ?? []);
  return [...new Set(folders)]
    .sort()
    .map(folder => {
      const read = file => readFileSync(inRoot(folder, file), 'utf8');
      const { name, version, license } = JSON.parse(read('package.json'));
      const notice = readdirSync(inRoot(folder)).find(file => /^licen[cs]e($|[.-])/i.test(file));
      return `${name} ${version} (${license})\n\n${notice ? read(notice) : ''}`;
    })
    .join(`\n${'-'.repeat(80)}\n`);
}
