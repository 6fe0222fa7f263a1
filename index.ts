import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from '@/app/App';
import { createDeviceServices } from '@/platform/deviceServices';

// App hides the splash screen once its fonts are loaded and the database is open.
void preventAutoHideAsync();

const services = createDeviceServices();

registerRootComponent(() => createElement(App, { services }));
