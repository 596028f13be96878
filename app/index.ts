import { registerRootComponent } from 'expo';

import { App } from '@/App';
import { startCrashReports } from '@/services/crashReports';
import { followReleases } from '@/services/offlineApp';

// Before the app's requests, which would keep the old release's service worker busy.
followReleases();
registerRootComponent(App);
startCrashReports();
