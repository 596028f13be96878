// Installs what is missing, and builds what is missing or stale.
import { installIfMissing } from './build/install.mjs';
import { buildServer } from './build/server.mjs';
import { buildWeb } from './build/web.mjs';

installIfMissing();
await buildServer();
await buildWeb();
