import { registerRootComponent } from 'expo';
import { use } from 'react';

import { App } from '../App';
import { createDevServices } from './createDevServices';

const servicesPromise = createDevServices({ isDemo: process.env.EXPO_PUBLIC_DEMO === '1' });

// A phone needs the root component to be registered synchronously, so it suspends instead.
function DevRoot() {
  return <App services={use(servicesPromise)} />;
}

registerRootComponent(DevRoot);
