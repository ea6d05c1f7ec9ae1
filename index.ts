import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from './src/App';
import { registerBackgroundWork } from './src/backgroundWork';
import { createDeviceServices } from './src/services/device/deviceServices';

const services = createDeviceServices();

void preventAutoHideAsync();
registerBackgroundWork(services);
registerRootComponent(() => createElement(App, { services }));
