import { isRefreshDistanceExceeded, measureDistanceKm } from './geography';

test('Lisbon is 503 km from Madrid', () => {
  const distanceKm = measureDistanceKm(
    { lat: 38.7223, lon: -9.1393 },
    { lat: 40.4168, lon: -3.7038 },
  );

  expect(Math.abs(distanceKm - 503)).toBeLessThan(1);
});

test.each([
  [0.089, false],
  [0.091, true],
])('a move of %d degrees north exceeds 10 km: %s', (degrees, expected) => {
  const isExceeded = isRefreshDistanceExceeded(
    { lat: 38, lon: -8 },
    { lat: 38 + degrees, lon: -8 },
  );

  expect(isExceeded).toBe(expected);
});
