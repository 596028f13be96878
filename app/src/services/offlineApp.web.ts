import { watchForeground } from './foreground';

/** Installs the service worker. A new release downloads unseen and takes over at the next opening. */
export function keepAppOffline(): void {
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  const { serviceWorker } = navigator;

  void serviceWorker.getRegistration().then(registration => {
    if (!registration?.waiting) return;
    serviceWorker.addEventListener('controllerchange', () => window.location.reload());
    registration.waiting.postMessage({ type: 'SKIP_WAITING' });
  });

  // Offline this fails, and the installed release stays.
  const install = (): void =>
    void serviceWorker
      .register('/sw.js')
      .then(registration => registration.update())
      .catch(() => undefined);
  window.addEventListener('load', install);
  watchForeground(install);
}
