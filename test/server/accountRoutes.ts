import type { UserResponse } from '@/store/api/generated/accountApi';

import { createErrorResponse, type FakeRequest, type FakeServer } from './FakeServer';

export function getToken(user: UserResponse) {
  return `token-${user.id}`;
}

export function addAccountRoutes(server: FakeServer) {
  const accounts = { users: [] as UserResponse[] };

  function addAuthenticatedRoute(route: string, handler: (user: UserResponse, request: FakeRequest) => unknown) {
    server.addRoute(route, (request) => {
      const user = accounts.users.find((candidate) => getToken(candidate) === request.token);
      return user ? handler(user, request) : createErrorResponse(401, 'unauthorized');
    });
  }

  addAuthenticatedRoute('GET /users/me', (user) => user);
  addAuthenticatedRoute('PATCH /users/me', (user, { body }) => Object.assign(user, body));
  return accounts;
}
