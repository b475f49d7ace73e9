import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';
import { App } from '../src/App';
import { createDevServices } from './createDevServices';
import { preparePreview } from './preview/preparePreview';
import { readPreviewOptions } from './preview/readPreviewOptions';

const previewOptions = Platform.OS === 'web' ? readPreviewOptions(window.location.search) : null;
if (previewOptions) preparePreview(previewOptions.fontScale);

const services = createDevServices(previewOptions);

registerRootComponent(() => createElement(App, { services }));
