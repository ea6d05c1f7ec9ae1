import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from './src/App';
import {
  loadNightWidgetContent,
  loadWidgetContent,
  refreshInBackground,
} from './src/backgroundWork';
import { registerBackgroundTask } from './src/services/device/backgroundTask';
import { createDeviceServices } from './src/services/device/deviceServices';
import { registerWidgetHandler } from './src/services/device/widgets';

const services = createDeviceServices();

void preventAutoHideAsync();
registerBackgroundTask(() => refreshInBackground(services));
registerWidgetHandler({
  loadSkyContent: () => loadWidgetContent(services),
  loadNightContent: () => loadNightWidgetContent(services),
});
registerRootComponent(() => createElement(App, { services }));
