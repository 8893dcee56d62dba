import type { Services } from '@/services';

import { FakeFileCache } from './fakes/FakeFileCache';
import { FakeNetwork } from './fakes/FakeNetwork';
import { FakeSharing } from './fakes/FakeSharing';
import { FakeStorage } from './fakes/FakeStorage';
import { FakeTokenStorage } from './fakes/FakeTokenStorage';
import { addAccountRoutes } from './server/accountRoutes';
import { addCatalogueRoutes } from './server/catalogueRoutes';
import { FakeServer } from './server/FakeServer';

/** A fake phone and a fake server. Both outlive a restart of the app. */
export function createEnvironment() {
  const network = new FakeNetwork();
  const server = new FakeServer(network);
  const services = {
    api: { origin: 'https://api.test', fetch: server.fetch },
    fileCache: new FakeFileCache(network),
    network,
    sharing: new FakeSharing(),
    storage: new FakeStorage(),
    tokenStorage: new FakeTokenStorage(),
  } satisfies Services;

  return {
    services,
    server,
    accounts: addAccountRoutes(server),
    catalogue: addCatalogueRoutes(server),
  };
}

export type Environment = ReturnType<typeof createEnvironment>;
