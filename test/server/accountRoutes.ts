
import type { UserResponse } from '@/store/api/generated/accountApi';

import { buildUser } from '../factories/account';

import { createErrorResponse, type FakeRequest, type FakeServer } from './FakeServer';
import { getWeatherCellId } from './locationRoutes';


/** Every account's password until it is changed. */
export const PASSWORD = 'olive-grove-7';
export const RESET_CODE = '402913';

export const NO_LOCATION = {
  lat: null,
  lon: null,
  regionId: null,
  weatherCellId: null,
  placeName: null,
  isLocationManual: false,
};

export function getToken(user: UserResponse) {
  return `token-${user.id}`;
}

export function addAccountRoutes(server: FakeServer) {
  const accounts = { users: [] as UserResponse[], passwords: new Map<string, unknown>() };

  const buildSession = (user: UserResponse) => ({ access_token: getToken(user), user });
  const getPassword = (user: UserResponse) => accounts.passwords.get(user.id) ?? PASSWORD;
  const findUser = (email: unknown) =>
    accounts.users.find((user) => user.email === String(email).trim().toLowerCase());

  function setPassword(user: UserResponse, password: unknown) {
    accounts.passwords.set(user.id, password);
    return buildSession(user);
  }

  function addAuthenticatedRoute(
    route: string,
    handler: (user: UserResponse, request: FakeRequest) => unknown,
  ) {
    server.addRoute(route, (request) => {
      const user = accounts.users.find((candidate) => getToken(candidate) === request.token);
      return user ? handler(user, request) : createErrorResponse(401, 'unauthorized');
    });
  }

  server.addRoute('POST /auth/register', ({ body: { password, ...fields } }) => {
    if (findUser(fields.email)) return createErrorResponse(409, 'email_taken');
    const user = buildUser({ ...NO_LOCATION, ...fields, id: `user-${accounts.users.length}` });
    accounts.users.push(user);
    return setPassword(user, password);
  });
  server.addRoute('POST /auth/token', ({ body }) => {
    const user = findUser(body.username);
    return user && getPassword(user) === body.password
      ? buildSession(user)
      : createErrorResponse(401, 'invalid_credentials');
  });
  server.addRoute('POST /auth/password-reset', () => undefined);
  server.addRoute('POST /auth/password-reset/confirm', ({ body }) => {
    const user = findUser(body.email);
    return user && body.code === RESET_CODE
      ? setPassword(user, body.newPassword)
      : createErrorResponse(400, 'invalid_code');
  });

  addAuthenticatedRoute('POST /auth/renew', buildSession);
  addAuthenticatedRoute('GET /users/me', (user) => user);
  addAuthenticatedRoute('PATCH /users/me', (user, { body }) => {
    const { lat, lon } = Object.assign(user, body);
    if (body.lat && lat !== null && lon !== null) {
      user.weatherCellId = getWeatherCellId({ lat, lon });
    }
    return user;
  });
  addAuthenticatedRoute('POST /users/me/password', (user, { body }) =>
    getPassword(user) === body.currentPassword
      ? setPassword(user, body.newPassword)
      : createErrorResponse(403, 'wrong_password'),
  );
  addAuthenticatedRoute('DELETE /users/me', (user, { body }) => {
    if (getPassword(user) !== body.password) return createErrorResponse(403, 'wrong_password');
    accounts.users.splice(accounts.users.indexOf(user), 1);
    return undefined;
  });
  return accounts;
}
