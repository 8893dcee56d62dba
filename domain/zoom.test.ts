import { clampTransform, IDENTITY_TRANSFORM, MAX_SCALE, zoomAboutPoint } from './zoom';

const point = { x: 50, y: -20 };

describe('zoomAboutPoint', () => {
  test('keeps the content under the focal point in place', () => {
    const transform = zoomAboutPoint({ scale: 2, x: 10, y: 0 }, 4, point, point);
    expect(transform).toEqual({ scale: 4, x: -30, y: 20 });
  });

  test('follows a focal point that moves', () => {
    const transform = zoomAboutPoint({ scale: 2, x: 0, y: 0 }, 2, point, { x: 80, y: -30 });
    expect(transform).toEqual({ scale: 2, x: 30, y: -10 });
  });

  test.each([
    [0.2, 1],
    [50, MAX_SCALE],
  ])('limits a scale of %d to %d', (requestedScale, expected) => {
    expect(zoomAboutPoint(IDENTITY_TRANSFORM, requestedScale, point, point).scale).toBe(expected);
  });
});

describe('clampTransform', () => {
  const viewport = { width: 400, height: 400 };

  test.each([
    ['square', 1, { x: 200, y: -200 }],
    ['panoramic', 4, { x: 200, y: 0 }],
    ['portrait', 0.75, { x: 100, y: -200 }],
  ])('stops a %s image at its edges', (_name, aspectRatio, expected) => {
    const transform = clampTransform({ scale: 2, x: 999, y: -999 }, viewport, aspectRatio);
    expect(transform).toEqual({ scale: 2, ...expected });
  });

  test('centres an image that is not zoomed', () => {
    expect(clampTransform({ scale: 1, x: 30, y: -30 }, viewport, 1)).toEqual(IDENTITY_TRANSFORM);
  });
});
