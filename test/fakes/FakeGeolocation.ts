import type { Coordinates } from '@/domain/geography';
import type { GeolocationService, PositionResult } from '@/services/geolocation';

export class FakeGeolocation implements GeolocationService {
  result: PositionResult = { status: 'denied' };

  requestPosition = jest.fn(async () => this.result);
  getPositionSilently = async () => this.result;
  openSettings = jest.fn(async () => {});

  moveTo({ lat, lon }: Coordinates) {
    this.result = { status: 'found', coordinates: { lat, lon } };
  }
}
