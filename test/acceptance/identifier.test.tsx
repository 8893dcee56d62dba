import { fireEvent, screen } from '@testing-library/react-native';

import { createEnvironment, type Environment } from '../environment';
import { buildDisorderImage } from '../factories/catalogue';
import { performGesture } from '../gestures';
import { press, renderApp, restartApp, setOnline, signIn } from '../renderApp';

const MAGNESIUM_PATH = 'crops/grapevine/disorders/grapevine-mg-deficiency';

let environment: Environment;

beforeEach(() => {
  environment = createEnvironment();
  signIn(environment);
});

async function filterOldYellowLeaves() {
  await press(/^Old leaf/, 'radio');
  await press(/^Yellowing/, 'checkbox');
}

async function openCorrectiveProduct() {
  await press(/Magnesium Deficiency$/);
  await press(/Corrective product Folia Magnesium/);
}

describe('acceptance check 6: from a symptom to its corrective product', () => {
  test('only the matching disorders are shown', async () => {
    await renderApp(environment, 'identify');
    await press('Grapevine');
    expect(await screen.findByText('3 possible causes')).toBeOnTheScreen();

    await filterOldYellowLeaves();

    expect(screen.getAllByRole('button', { name: /Deficiency$/ })).toEqual([
      screen.getByRole('button', { name: /Magnesium/ }),
    ]);
  });

  test('Product Detail is six taps from Home on the first use', async () => {
    await renderApp(environment);

    await press('Identify', 'tab');
    await press('Grapevine');
    await filterOldYellowLeaves();
    await openCorrectiveProduct();

    expect(await screen.findByText(/soluble crystals/)).toBeOnTheScreen();
  });

  test('it works offline after a restart, with the crop remembered', async () => {
    await renderApp(environment, 'identify');
    await press('Grapevine');
    await openCorrectiveProduct();
    await screen.findByText(/soluble crystals/);
    await setOnline(environment, false);

    await restartApp(environment, 'identify');
    await filterOldYellowLeaves();
    await openCorrectiveProduct();

    expect(await screen.findByText(/soluble crystals/)).toBeOnTheScreen();
  });
});

describe('acceptance check 7: zooming a disorder image', () => {
  const FOCAL_POINT = { focalX: 250, focalY: 200, numberOfPointers: 2 };

  const pinchImage = (scale: number) =>
    performGesture(
      'disorder-image-0-pinch',
      { ...FOCAL_POINT, scale: 1 },
      { ...FOCAL_POINT, scale },
    );
  const doubleTapImage = () => performGesture('disorder-image-0-double-tap', { x: 200, y: 200 });
  const swipeLeft = () =>
    performGesture('disorder-image-swipe', {}, { translationX: -300, velocityX: 0 });

  function expectTransform(scale: number, translateX = 0) {
    expect(screen.getByTestId('disorder-image-0')).toHaveAnimatedStyle({
      transform: [{ translateX }, { translateY: 0 }, { scale }],
    });
  }

  beforeEach(async () => {
    environment.catalogue.disorders[0]?.images.push(buildDisorderImage('grapevine-mg-early'));
    await renderApp(environment, MAGNESIUM_PATH);
    const image = await screen.findByRole('img', { name: /Magnesium deficiency/ });
    await fireEvent(image, 'layout', { nativeEvent: { layout: { width: 400, height: 400 } } });
  });

  test('a pinch zooms about the fingers', async () => {
    await pinchImage(3);
    expectTransform(3, -100);
  });

  test('a double tap resets a zoomed image', async () => {
    await pinchImage(3);
    await doubleTapImage();
    expectTransform(1);
  });

  test('a double tap zooms an image that is not zoomed', async () => {
    await doubleTapImage();
    expectTransform(2.5);
  });

  test('a pan stops at the edge of the image', async () => {
    await pinchImage(2);
    await performGesture('disorder-image-0-pan', { translationX: 0 }, { translationX: 900 });
    expectTransform(2, 200);
  });

  test('a swipe shows the next image', async () => {
    await swipeLeft();
    expect(screen.getByText('Illustration · 2 of 2')).toBeOnTheScreen();
  });

  test('a swipe does not leave a zoomed image', async () => {
    await pinchImage(2);
    await swipeLeft();
    expect(screen.getByText('Illustration · 1 of 2')).toBeOnTheScreen();
  });

  test('the full-screen viewer zooms without a gesture', async () => {
    await press('Full screen');
    await press('Zoom in');
    expect(await screen.findByRole('button', { name: 'Zoom out' })).toBeOnTheScreen();
  });
});
