// Installs what is missing, then lints, checks the types and runs Jest.
import { installIfMissing } from './build/install.mjs';
import { npm } from './build/npm.mjs';

installIfMissing();
for (const step of ['run lint', 'run typecheck', 'run jest']) npm(step);
