import type { AddressInfo } from 'node:net';
import { localUrl, type Config } from '../config';
import { causeOf, Refusal } from '../refusal';
import type { Services } from '../services';
import { buildApp, type App } from './app';

const SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;
const GRACE_MS = 8_000;

/** Serves until the process is told to stop, then lets the requests under way finish. */
export async function serveUntilStopped(
  services: Services,
  onListening: (address: string) => Promise<void> | void,
): Promise<void> {
  const app = await buildApp(services);
  // The listeners stay, because npm passes on a Ctrl+C that has already arrived.
  const stopped = new Promise(stop => SIGNALS.forEach(signal => process.on(signal, stop)));
  try {
    await onListening(await listen(app, services.config));
    await stopped;
  } finally {
    await close(app);
  }
}

async function listen(app: App, config: Config): Promise<string> {
  const { host, port } = config;
  await app.listen({ host, port }).catch((error: NodeJS.ErrnoException) => {
    const causes: Record<string, string> = {
      EADDRINUSE: `Port ${port} is in use. Stop what is using it, or set PORT to another number.`,
      EACCES: `This user may not use port ${port}. Set PORT to a number from 1024 up.`,
    };
    const other = `Cannot listen on ${host} (${causeOf(error)}). Set HOST to an address of this machine.`;
    throw new Refusal(causes[error.code ?? ''] ?? other);
  });
  const address = localUrl(host, (app.server.address() as AddressInfo).port);
  if (!config.publicUrlIsSet) config.publicUrl = address;
  return address;
}

async function close(app: App): Promise<void> {
  // A connection that is kept alive after its last answer would hold the process for a minute.
  const sweep = setInterval(() => app.server.closeIdleConnections(), 50);
  const deadline = setTimeout(() => app.server.closeAllConnections(), GRACE_MS);
  await app.close();
  clearInterval(sweep);
  clearTimeout(deadline);
}
