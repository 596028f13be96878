import { registerRootComponent } from 'expo';

import { App } from '@/App';
import { startCrashReports } from '@/services/crashReports';
import { followReleases } from '@/services/offlineApp';

startCrashReports();
followReleases();
registerRootComponent(App);
