import type { ReactElement } from 'react';

import { App } from '@/app/App';
import type { Services } from '@/services';
import { createPlatformServices } from '@/services/platform';

import { apiOrigin } from './apiOrigin';
import { DemoNotice } from './DemoNotice';
import { DevelopmentNotifications } from './DevelopmentNotifications';
import { PushBanner } from './PushBanner';

const platformServices = createPlatformServices(apiOrigin);
const notifications = new DevelopmentNotifications(platformServices);

const services: Services = {
  ...platformServices,
  notifications,
};

export function DevelopmentApp(): ReactElement {
  return (
    <App services={services}>
      <DemoNotice />
      <PushBanner service={notifications} />
    </App>
  );
}
