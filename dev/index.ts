import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';
import { App } from '../src/App';
import { createDevServices } from './createDevServices';
import { preparePreview } from './preview/preparePreview';

if (Platform.OS === 'web') preparePreview();

const services = createDevServices();

registerRootComponent(() => createElement(App, { services }));
