
import { measureDistanceKm, type Coordinates } from '@/domain/geography';
import { normalizeText } from '@/domain/textSearch';
import type { RegionResponse } from '@/store/api/generated/publicApi';

import type { FakeServer } from './FakeServer';


/** The fake's regions are discs around their listed point. */
const REGION_RADIUS_KM = 100;
const TOWN_RADIUS_KM = 20;

export const BEJA = { name: 'Beja', lat: 38.02, lon: -7.86 };
export const EVORA = { name: 'Évora', lat: 38.57, lon: -7.9 };
export const FUNCHAL = { name: 'Funchal', lat: 32.67, lon: -16.93 };
export const PARIS = { name: 'Paris', lat: 48.85, lon: 2.35 };

const TOWNS = [BEJA, EVORA, FUNCHAL, PARIS];

export function getWeatherCellId({ lat, lon }: Coordinates) {
  return `${Math.floor(lat * 10)}_${Math.floor(lon * 10)}`;
}

export function addLocationRoutes(server: FakeServer, catalogue: { regions: RegionResponse[] }) {
  function matchRegion(position: Coordinates) {
    const weatherCellId = getWeatherCellId(position);
    const [nearest] = catalogue.regions
      .map((region) => ({ regionId: region.id, distanceKm: measureDistanceKm(position, region) }))
      .sort((first, second) => first.distanceKm - second.distanceKm);
    if (!nearest) return { regionId: null, distanceKm: 0, matchType: 'none', weatherCellId };
    const matchType = nearest.distanceKm < REGION_RADIUS_KM ? 'inside' : 'nearest';
    return { ...nearest, matchType, weatherCellId };
  }

  server.addRoute('POST /regions/resolve', ({ body }) => {
    const position = { lat: Number(body.lat), lon: Number(body.lon) };
    const town = TOWNS.find((it) => measureDistanceKm(position, it) < TOWN_RADIUS_KM);
    return { ...matchRegion(position), placeName: town?.name ?? null };
  });
  server.addRoute('GET /places', ({ params: { query = '' } }) =>
    TOWNS.filter(({ name }) => normalizeText(name).startsWith(normalizeText(query))).map(
      (town) => ({ ...town, ...matchRegion(town) }),
    ),
  );
}
