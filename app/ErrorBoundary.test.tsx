import { screen } from '@testing-library/react-native';

import { createEnvironment } from '@/test/environment';
import { press, renderApp, signIn } from '@/test/renderApp';

jest.mock('@/components/more/AboutScreen', () => ({
  AboutScreen() {
    throw new Error('render failed');
  },
}));

async function openCrashingLink() {
  const environment = createEnvironment();
  signIn(environment);
  await renderApp(environment, 'about');
  await screen.findByText('Something went wrong');
  return environment;
}

// React logs every error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
afterEach(() => jest.mocked(console.error).mockRestore());

test('a crash is reported', async () => {
  const { services } = await openCrashingLink();

  expect(services.crashReporter.errors).toEqual([new Error('render failed')]);
});

test('after a crash that a link caused, the way back leads to Home', async () => {
  await openCrashingLink();

  await press('Back to Home');

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
});
