import { act, render, screen, userEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { App } from '@/app/App';

import type { Environment } from './environment';

export { browseAsGuest, signIn } from './accounts';

/** Launches the whole app, through a deep link when `path` is given. */
export async function renderApp({ services }: Environment, path?: string) {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(path ? `terrafolia://${path}` : null);
  await render(<App services={services} />);
}

/** Lets storage writes finish, closes the app and launches it on the same phone. */
export async function restartApp(environment: Environment, path?: string) {
  await act(() => jest.advanceTimersByTimeAsync(100));
  await screen.unmount();
  // Clearing the timers also resets the fake clock.
  const nowMs = Date.now();
  jest.clearAllTimers();
  jest.setSystemTime(nowMs);
  await renderApp(environment, path);
}

export async function setOnline({ services }: Environment, isOnline: boolean) {
  await act(async () => services.network.setStatus({ isOnline }));
}

export async function press(name: string | RegExp, role = 'button') {
  await userEvent.press(await screen.findByRole(role, { name }));
}

export async function enterText(label: string | RegExp, text: string) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}
