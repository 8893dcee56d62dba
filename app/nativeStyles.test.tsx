import { act, screen } from '@testing-library/react-native';
import { getWarnings } from 'react-native-css-interop/test';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createEnvironment } from '@/test/environment';
import { enableNativeStyles } from '@/test/nativeStyles';
import { renderApp, setOnline, signIn } from '@/test/renderApp';

const INSETS = { top: 59, bottom: 34, left: 0, right: 0 };
const PATHS = [
  '',
  'crops',
  'crops/olive',
  'crops/olive?tab=nutrients',
  'crops/grapevine/compare',
  'crops/grapevine/disorders/grapevine-mg-deficiency',
  'identify?cropId=grapevine',
  'products',
  'products/folia-magnesium',
  'more',
  'register',
  'location',
  'profile',
  'profile/favourites',
  'representative',
  'representative/visit',
  'conversation',
  'weather',
  'news',
  'news/boron-before-flowering',
  'alerts',
  'library',
  'services',
  'offline',
  'about',
];

enableNativeStyles();

beforeEach(() => {
  jest.mocked(useSafeAreaInsets).mockReturnValue(INSETS);
});

async function openRoute(path: string) {
  const environment = createEnvironment();
  signIn(environment);
  await renderApp(environment, path);
  await screen.findAllByRole('heading');
  await act(() => jest.advanceTimersByTimeAsync(1000));
  return environment;
}

test('text has its font and pixel sizes', async () => {
  await openRoute('crops');

  expect(screen.getByRole('heading', { name: 'Crops' })).toHaveStyle({
    fontFamily: 'PlusJakartaSans_800ExtraBold',
    fontSize: 26,
    lineHeight: 32,
  });
});

test.each(PATHS)('/%s has every class applied, online and offline', async (path) => {
  // NativeWind logs when a class change remounts a component.
  const log = jest.spyOn(console, 'log').mockClear();
  const environment = await openRoute(path);
  await setOnline(environment, false);

  expect(environment.services.crashReporter.errors).toEqual([]);
  const unstyledElements = screen.container.queryAll(({ props }) => Boolean(props.className));
  expect(unstyledElements.map(({ type, props }) => `${type}: ${props.className}`)).toEqual([]);
  expect([...getWarnings().keys()]).toEqual([]);
  expect(log).not.toHaveBeenCalled();
});

test('the composer keeps its distance from the keyboard, whatever the insets', async () => {
  await openRoute('conversation');

  const [avoidingView] = screen.container.queryAll(({ props }) => props.behavior === 'padding');
  expect(avoidingView.props.automaticOffset).toBeUndefined();
  expect(avoidingView.props.keyboardVerticalOffset).toBe(INSETS.top - INSETS.bottom);
});
