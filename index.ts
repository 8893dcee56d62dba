import './global.css';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './app/App';
import { parseApiOrigin } from './app/configuration';
import { createPlatformServices } from './services/platform';

const services = createPlatformServices(
  parseApiOrigin(process.env.EXPO_PUBLIC_API_URL),
  process.env.EXPO_PUBLIC_SENTRY_DSN,
);

registerRootComponent(() => createElement(App, { services }));
