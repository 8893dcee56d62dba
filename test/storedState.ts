import type { UserResponse } from '@/store/api/generated/accountApi';

/** The storage entry in which redux-persist keeps a slice. */
export function buildSliceEntry(name: string, state: object): [string, string] {
  const fields = Object.entries({ ...state, _persist: { version: 1, rehydrated: true } });
  const encodedFields = fields.map(([key, value]) => [key, JSON.stringify(value)]);
  return [`persist:${name}`, JSON.stringify(Object.fromEntries(encodedFields))];
}

/** What a phone holds once `user`, or a guest with the same location, has passed the setup. */
export function buildSetUpEntries(user: UserResponse, { isGuest = false } = {}) {
  const { lat, lon, regionId, weatherCellId, placeName, isLocationManual, language } = user;
  const location = { lat, lon, regionId, weatherCellId, placeName, isManual: isLocationManual };
  return [
    buildSliceEntry('session', { user: isGuest ? null : user, isGuest }),
    buildSliceEntry('location', { current: lat === null ? null : location }),
    buildSliceEntry('preferences', { language }),
  ];
}
