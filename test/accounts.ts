import type { UserResponse } from '@/store/api/generated/accountApi';

import type { Environment } from './environment';
import { buildUser } from './factories/account';
import { getToken } from './server/accountRoutes';
import { buildSetUpEntries } from './storedState';

/** Creates an account on the fake server and leaves the fake phone signed in to it. */
export function signIn({ services, accounts }: Environment, fields: Partial<UserResponse> = {}) {
  const user = buildUser(fields);
  accounts.users.push(user);
  services.tokenStorage.token = getToken(user);
  buildSetUpEntries(user).forEach(([key, value]) => services.storage.values.set(key, value));
  return user;
}

export function browseAsGuest({ services }: Environment, fields: Partial<UserResponse> = {}) {
  const entries = buildSetUpEntries(buildUser(fields), { isGuest: true });
  entries.forEach(([key, value]) => services.storage.values.set(key, value));
}
