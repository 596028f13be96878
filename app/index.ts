import { registerRootComponent } from 'expo';

import { App } from '@/App';
import { startCrashReports } from '@/services/crashReports';
import { keepAppOffline } from '@/services/offlineApp';

startCrashReports();
keepAppOffline();
registerRootComponent(App);
