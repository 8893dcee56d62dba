import type { Services } from '@/services';

import { FakeAttachmentStore } from './fakes/FakeAttachmentStore';
import { FakeChatSocket } from './fakes/FakeChatSocket';
import { FakeCrashReporter } from './fakes/FakeCrashReporter';
import { FakeFileCache } from './fakes/FakeFileCache';
import { FakeGeolocation } from './fakes/FakeGeolocation';
import { FakeMediaPicker } from './fakes/FakeMediaPicker';
import { FakeNetwork } from './fakes/FakeNetwork';
import { FakeNotifications } from './fakes/FakeNotifications';
import { FakeSharing } from './fakes/FakeSharing';
import { FakeStorage } from './fakes/FakeStorage';
import { FakeTokenStorage } from './fakes/FakeTokenStorage';
import { FakeUploader } from './fakes/FakeUploader';
import { addAccountRoutes } from './server/accountRoutes';
import { addCatalogueRoutes } from './server/catalogueRoutes';
import { addChatRoutes } from './server/chatRoutes';
import { FakeChatServer } from './server/FakeChatServer';
import { FakeServer } from './server/FakeServer';
import { addLocationRoutes } from './server/locationRoutes';
import { addNewsRoutes } from './server/newsRoutes';
import { addVisitRoutes } from './server/visitRoutes';
import { addWeatherRoutes } from './server/weatherRoutes';

/** A fake phone and a fake server. Both outlive a restart of the app. */
export function createEnvironment() {
  const network = new FakeNetwork();
  const server = new FakeServer(network);
  const accounts = addAccountRoutes(server);
  const chat = new FakeChatServer(accounts);
  addChatRoutes(server, chat);
  const catalogue = addCatalogueRoutes(server);
  addLocationRoutes(server, catalogue);
  const services = {
    api: { origin: 'https://api.test', fetch: server.fetch },
    attachments: new FakeAttachmentStore(),
    crashReporter: new FakeCrashReporter(),
    fileCache: new FakeFileCache(network),
    geolocation: new FakeGeolocation(),
    mediaPicker: new FakeMediaPicker(),
    network,
    notifications: new FakeNotifications(network),
    sharing: new FakeSharing(),
    socket: new FakeChatSocket(chat, network),
    storage: new FakeStorage(),
    tokenStorage: new FakeTokenStorage(),
    uploader: new FakeUploader(chat),
  } satisfies Services;

  return {
    services,
    server,
    accounts,
    chat,
    catalogue,
    news: addNewsRoutes(server, accounts, services.notifications),
    visits: addVisitRoutes(server, chat),
    weather: addWeatherRoutes(server),
  };
}

export type Environment = ReturnType<typeof createEnvironment>;
