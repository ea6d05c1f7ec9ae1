import { registerRootComponent } from 'expo';

import { App } from '../src/App';

import { PhoneFrame } from './PhoneFrame';
import { createPreviewServices } from './previewServices';

const MAX_PHONE_WIDTH = 700;

if (window.innerWidth > MAX_PHONE_WIDTH) {
  registerRootComponent(PhoneFrame);
} else {
  const services = createPreviewServices();
  registerRootComponent(() => <App services={services} />);
}
