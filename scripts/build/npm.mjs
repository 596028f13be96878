import { spawnSync } from 'node:child_process';
import { ROOT } from './paths.mjs';

/** Runs npm in the checkout, and ends this process if it fails. Its output goes to standard error. */
export function npm(command) {
  // An outer npm hands down its flags, such as --global or --omit, which are not meant for this one.
  const env = Object.fromEntries(
    Object.entries(process.env).filter(
      ([name]) => !/^npm_config_(global|location|omit|dry_run|json|workspaces?)$/i.test(name),
    ),
  );
  const { status } = spawnSync(`npm ${command}`, { cwd: ROOT, env, shell: true, stdio: [0, 2, 2] });
  if (status !== 0) process.exit(status ?? 1);
}
