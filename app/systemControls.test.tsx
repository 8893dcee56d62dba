import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Linking, Platform, StatusBar } from 'react-native';

import { findComposer } from '@/test/chatActions';
import { createEnvironment, type Environment } from '@/test/environment';
import { enterText, press, renderApp, signIn } from '@/test/renderApp';
import { NO_LOCATION } from '@/test/server/accountRoutes';

let environment: Environment;
let backHandlers: (() => boolean)[];

beforeEach(() => {
  environment = createEnvironment();
  backHandlers = [];
  jest.mocked(Linking.addEventListener).mockClear();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_event, handler) => {
    backHandlers.unshift(handler);
    return { remove: () => (backHandlers = backHandlers.filter((other) => other !== handler)) };
  });
});

/** Returns false when no handler took the press, and Android would close the app. */
async function pressSystemBack() {
  const isHandled = await act(async () => backHandlers.some((handler) => handler()));
  await act(() => jest.advanceTimersByTimeAsync(1000));
  return isHandled;
}

async function openLink(path: string) {
  const [, listener] = jest.mocked(Linking.addEventListener).mock.lastCall;
  await act(async () => listener({ url: `terrafolia://${path}` }));
}

describe('the back button', () => {
  test('leads from a deep link to Home, and then out of the app', async () => {
    signIn(environment);
    await renderApp(environment, 'crops/olive');
    await screen.findByRole('heading', { name: 'Olive' });

    await pressSystemBack();

    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
    expect(await pressSystemBack()).toBe(false);
  });

  test('leads from the first region list to the location explanation', async () => {
    signIn(environment, NO_LOCATION);
    await renderApp(environment);
    await press('Use my location');
    await screen.findByLabelText('Search a town or region');

    await pressSystemBack();

    expect(screen.queryByLabelText('Search a town or region')).not.toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Use my location' })).toBeOnTheScreen();
  });

  test('asks before it discards a registration', async () => {
    await renderApp(environment, 'register');
    await enterText('Email', 'ana@example.com');

    await pressSystemBack();

    expect(screen.getByRole('button', { name: 'Keep going' })).toBeOnTheScreen();
  });

  test('keeps a message draft', async () => {
    signIn(environment);
    await renderApp(environment, 'conversation');
    await enterText('Message', 'Yellow leaves');

    await pressSystemBack();
    await openLink('conversation');

    expect(await findComposer()).toHaveDisplayValue('Yellow leaves');
  });

  test('closes the camera and stays in the conversation', async () => {
    signIn(environment);
    await renderApp(environment, 'conversation');
    await press('Take a photo or video');
    await screen.findByLabelText('Take photo');

    await fireEvent(screen.getByLabelText('Camera'), 'requestClose');

    expect(screen.queryByLabelText('Take photo')).not.toBeOnTheScreen();
    expect(await findComposer()).toBeOnTheScreen();
  });
});

describe('the status bar', () => {
  function isStatusBarLight() {
    if (Platform.OS === 'ios') {
      return screen.container.queryAll(({ props }) => props.statusBarStyle === 'light').length > 0;
    }
    const { lastCall } = jest.mocked(StatusBar.replaceStackEntry).mock;
    return lastCall?.[1].barStyle === 'light-content';
  }

  beforeEach(async () => {
    jest.spyOn(StatusBar, 'replaceStackEntry');
    signIn(environment);
    await renderApp(environment, 'video?url=/files/tour.mp4');
    await screen.findByTestId('video-view');
  });

  test('is light over a dark screen', () => {
    expect(isStatusBarLight()).toBe(true);
  });

  test('is dark again after that screen closes', async () => {
    await pressSystemBack();
    expect(isStatusBarLight()).toBe(false);
  });
});
