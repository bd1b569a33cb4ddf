import '@/lib/location/route-task';

import { registerRootComponent } from 'expo';

import { App } from '@/app/App';

registerRootComponent(App);
