import { registerRootComponent } from 'expo';
import { initializeApp } from 'firebase/app';
import { createElement } from 'react';
import { App } from './src/App';
import { createDeviceServices } from './src/services/expo/createDeviceServices';
import { createFirebaseSdk } from './src/services/firebase/createFirebaseSdk';
import { createFirebaseServices } from './src/services/firebase/createFirebaseServices';
import { createPhonePersistence } from './src/services/firebase/createPhonePersistence';
import { readFirebaseOptions } from './src/services/firebase/readFirebaseOptions';
import type { Services } from './src/services/services';

const sdk = createFirebaseSdk(initializeApp(readFirebaseOptions()), createPhonePersistence());
const services: Services = { ...createFirebaseServices(sdk), ...createDeviceServices() };

registerRootComponent(() => createElement(App, { services }));
