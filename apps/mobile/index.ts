import '@/lib/location/route-task';

import { registerRootComponent } from 'expo';

import { App } from '@/app/App';
import { reportUncaughtErrors } from '@/lib/diagnostics/uncaught';

reportUncaughtErrors();
registerRootComponent(App);
