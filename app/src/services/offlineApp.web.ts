import { watchForeground } from './foreground';

const hasWorkers = (): boolean => !__DEV__ && 'serviceWorker' in navigator;

/** A new release downloads unseen, and takes over at the next opening. */
export function followReleases(): void {
  if (!hasWorkers()) return;
  const { serviceWorker } = navigator;
  void serviceWorker.getRegistration().then(registration => {
    if (!registration?.waiting) return;
    serviceWorker.addEventListener('controllerchange', () => window.location.reload());
    registration.waiting.postMessage({ type: 'SKIP_WAITING' });
  });
  watchForeground(installForOffline);
}

/** Installs or updates the service worker. Offline this fails, and the installed release stays. */
export function installForOffline(): void {
  if (!hasWorkers()) return;
  void navigator.serviceWorker
    .register('/sw.js')
    .then(registration => registration.update())
    .catch(() => undefined);
}
