import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const onPath = (process.env.PATH ?? '')
  .split(delimiter)
  .flatMap(folder =>
    ['chromium', 'chromium-browser', 'google-chrome'].map(name => join(folder, name)),
  )
  .find(existsSync);

/** The Chromium in `CHROMIUM`, else on the PATH, else Playwright's own. It reaches loopback only. */
export const launchOptions = {
  executablePath: process.env.CHROMIUM ?? onPath,
  args: [
    '--disable-quic',
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
  ],
};
