import { npm } from './npm.mjs';
import { whenStale } from './stamps.mjs';

export function buildWeb() {
  // These variables are compiled into the app.
  const settings = Object.entries(process.env)
    .filter(([name]) => /^(EXPO_PUBLIC|APP)_/.test(name))
    .sort()
    .join();
  const sources = ['app', 'core/src', 'package-lock.json'];
  return whenStale({ stamp: 'app/dist/web/.stamp', sources, settings }, () => {
    console.error('Building the web app. This takes a minute or two.');
    npm('run build -w app');
  });
}
