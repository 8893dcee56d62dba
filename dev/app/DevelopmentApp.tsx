import type { ReactElement } from 'react';

import { App } from '@/app/App';
import type { Services } from '@/services';
import { createPlatformServices } from '@/services/platform';

import { apiOrigin } from './apiOrigin';

const services: Services = {
  ...createPlatformServices(apiOrigin),
};

export function DevelopmentApp(): ReactElement {
  return <App services={services} />;
}
