import type { UserResponse } from '@/store/api/generated/accountApi';

export const buildUser = (fields: Partial<UserResponse> = {}): UserResponse => ({
  id: 'user-ana',
  email: 'ana@example.com',
  name: 'Ana Moreira',
  profession: 'grower',
  role: 'user',
  language: 'en',
  marketingConsent: false,
  lat: 38.02,
  lon: -7.86,
  regionId: 'pt-alentejo',
  placeName: 'Beja',
  isLocationManual: true,
  weatherCellId: '380_-79',
  favouriteCropIds: [],
  favouriteProductIds: [],
  createdAt: '2027-01-01T09:00:00Z',
  ...fields,
});
