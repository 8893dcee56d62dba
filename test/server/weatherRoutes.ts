import { buildWeather, type DayOverrides } from '../factories/weather';

import type { FakeServer } from './FakeServer';

/** Serves mild weather for any cell. A test changes days through the returned map. */
export function addWeatherRoutes(server: FakeServer) {
  const overridesByCell = new Map<string | undefined, DayOverrides>();
  server.addRoute('GET /weather', ({ params }) => buildWeather(overridesByCell.get(params.cell)));
  return overridesByCell;
}
