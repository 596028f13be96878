import type { CommandContext } from '../cli/context';
import { databaseOf, describeDatabase } from '../db/open';
import { serveUntilStopped } from '../http/serving';
import { currentMeta } from '../programme/store';
import { readShell } from '../web/shell';

export async function serve(context: CommandContext): Promise<void> {
  const services = await context.services();
  const { config, db } = services;
  const database = describeDatabase(databaseOf(config));
  await serveUntilStopped(services, async address => {
    context.print(`Serving at ${address} from ${database}`);
    if (!(await currentMeta(db))) {
      context.warn('No programme is published yet: run "festival publish FILE".');
    }
    if (!(await readShell(config.webDir))) {
      context.warn(`There is no web build in ${config.webDir}: run "npm run build".`);
    }
    if (!config.publicUrlIsSet) {
      context.warn('PUBLIC_URL is not set, so mails and link previews point to this address.');
    }
  });
}
