import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createEnvironment, type Environment } from '../environment';
import type { DayOverrides } from '../factories/weather';
import { browseAsGuest, press, renderApp, restartApp, setOnline, signIn } from '../renderApp';
import { addWeatherRoutes } from '../server/weatherRoutes';

const FOUR_MEASURES =
  /maximum 16\s°C, minimum 6\s°C, precipitation 0\smm, wind 2.1\sm\/s from the south-west/;
const STRIP_NAME = /Today’s weather/;

beforeEach(() => jest.setSystemTime(new Date('2027-01-11T09:30Z')));

async function launchInBeja(path?: string, overrides: DayOverrides = {}) {
  const environment = createEnvironment();
  environment.weather.set('380_-79', overrides);
  browseAsGuest(environment);
  await renderApp(environment, path);
  return environment;
}

async function openWeather(overrides: DayOverrides = {}) {
  const environment = await launchInBeja('weather', overrides);
  await screen.findByText('Today in Beja');
  return environment;
}

async function restartOffline(environment: Environment, time: string, path?: string) {
  await setOnline(environment, false);
  jest.setSystemTime(new Date(time));
  await restartApp(environment, path);
}

function findDay(name: RegExp) {
  return screen.findByRole('listitem', { name });
}

function countWeatherRequests({ server }: Environment) {
  return server.requests.filter(({ path }) => path === '/weather').length;
}

test('check 2: choosing a region after denying location opens Home with its weather', async () => {
  const environment = createEnvironment();
  environment.services.geolocation.result = { status: 'denied' };
  environment.weather.set('327_-170', { 0: { tMax: 23 } });
  signIn(environment, { lat: null, lon: null, regionId: null, weatherCellId: null });
  await renderApp(environment);

  await press('Use my location');
  await press(/Madeira/);

  expect(await screen.findByRole('button', { name: STRIP_NAME })).toHaveTextContent(/23°/);
});

describe('check 10', () => {
  test('online, 5 past and 7 forecast days each have four measures', async () => {
    await launchInBeja();

    await press(STRIP_NAME);

    const days = await screen.findAllByRole('listitem', { name: FOUR_MEASURES });
    expect(days.map((day) => day.props['aria-label'].split('.')[0])).toEqual([
      ...['Today', 'Tuesday 12', 'Wednesday 13', 'Thursday 14', 'Friday 15', 'Saturday 16'],
      ...['Sunday 17', 'Sunday 10', 'Saturday 9', 'Friday 8', 'Thursday 7', 'Wednesday 6'],
    ]);
    expect(days[0]).toHaveTextContent(/0\smm.*2.1\sm\/s.*from SW.*16°.*6°/);
  });

  test('reopened offline, it shows the cache and its last-updated time', async () => {
    const environment = await openWeather();

    await restartOffline(environment, '2027-01-11T15:00Z', 'weather');

    expect(await screen.findByText('No connection. Showing saved content.')).toBeOnTheScreen();
    expect(screen.getByText('Last updated 09:12')).toBeOnTheScreen();
    expect(screen.getAllByRole('listitem', { name: FOUR_MEASURES })).toHaveLength(12);
  });
});

describe('the cache', () => {
  test('is absent offline until the connection returns', async () => {
    const environment = createEnvironment();
    browseAsGuest(environment);
    await setOnline(environment, false);
    await renderApp(environment, 'weather');
    await screen.findByRole('heading', { name: 'Weather unavailable offline' });

    await setOnline(environment, true);

    expect(await screen.findByText('Today in Beja')).toBeOnTheScreen();
  });

  test.each([
    ['10:29', 1],
    ['10:31', 2],
  ])('from 09:30 has needed, by a launch at %s, %d requests', async (time, expectedCount) => {
    const environment = await openWeather();

    jest.setSystemTime(new Date(`2027-01-11T${time}Z`));
    await restartApp(environment, 'weather');
    await act(() => jest.advanceTimersByTimeAsync(100));

    expect(countWeatherRequests(environment)).toBe(expectedCount);
  });

  test('outlasts a reconnection within the hour', async () => {
    const environment = await openWeather();

    await setOnline(environment, false);
    await setOnline(environment, true);
    await act(() => jest.advanceTimersByTimeAsync(100));

    expect(countWeatherRequests(environment)).toBe(1);
  });

  test('never labels a past day as today', async () => {
    const environment = await openWeather({ 0: { tMax: 11 }, 2: { tMax: 13 } });

    await restartOffline(environment, '2027-01-13T09:00Z', 'weather');

    expect(await findDay(/^Today/)).toHaveTextContent(/13°/);
    expect(await findDay(/^Monday 11/)).toHaveTextContent(/11°/);
  });

  test('has no forecast for today once its last day has passed', async () => {
    const environment = await openWeather();

    await restartOffline(environment, '2027-01-20T09:00Z');

    expect(await screen.findByRole('button', { name: STRIP_NAME })).toHaveTextContent(
      /No forecast for today.*Last updated 11 Jan, 09:12/,
    );
  });

  test('gives no caution after a day', async () => {
    const environment = await openWeather({ 3: { precipMm: 24 } });

    await restartOffline(environment, '2027-01-12T10:00Z', 'weather');

    expect(await screen.findByText(/more than a day old/)).toBeOnTheScreen();
    expect(screen.queryByText(/Avoid/)).not.toBeOnTheScreen();
  });
});

describe('cautions give their reason', () => {
  test('on the day list', async () => {
    await openWeather({ 2: { daytimeWindMs: 3.8, precipMm: 3 } });

    expect(await findDay(/^Wednesday 13/)).toHaveTextContent(
      /Windy.*Avoid spraying and spreading: daytime wind of 3.8\sm\/s; 3\smm of rain/,
    );
  });

  test('on Home', async () => {
    await launchInBeja(undefined, { 3: { precipMm: 24 } });

    expect(await screen.findByText(/Heavy rain on Thursday: 24\smm/)).toBeOnTheScreen();
  });

  test('on a recommendation row, only when it is due', async () => {
    jest.setSystemTime(new Date('2027-04-12T09:30Z'));
    await launchInBeja('crops/olive', { 0: { daytimeWindMs: 5.4 } });

    expect(await screen.findByText(/^Avoid/)).toHaveTextContent(
      /Avoid spraying today: daytime wind of 5.4\sm\/s/,
    );
  });
});

test('a missing day has no figures', async () => {
  await openWeather({ 1: null });

  expect(await findDay(/^Tuesday 12/)).toHaveTextContent('Tue 12No data');
});

test('the chart is one image that summarises both periods', async () => {
  await openWeather({ [-2]: null, 3: { precipMm: 24, tMin: -1 } });

  expect(screen.getByRole('img', { name: /Temperature and rain chart/ })).toHaveAccessibleName(
    /Past 5 days: from 6 to 16\s°C, 0\smm of rain, some days have no data. Next 7 days: from -1 to 16\s°C, 24\smm/,
  );
});

test('the chart draws a maximum and a minimum for each day that has data', async () => {
  await openWeather({ 1: null });
  const plot = screen.getByTestId('weather-plot');

  await fireEvent(plot, 'layout', { nativeEvent: { layout: { width: 330 } } });

  expect(plot.queryAll(({ type }) => type === 'RNSVGCircle')).toHaveLength(22);
});

test('the credit links to the source', async () => {
  await openWeather();

  await press(/Open-Meteo/, 'link');

  expect(Linking.openURL).toHaveBeenCalledWith('https://open-meteo.com/');
});

test('the strip retries after a server error', async () => {
  const environment = createEnvironment();
  browseAsGuest(environment);
  environment.server.failRoute('GET /weather', 503, 'weather_unavailable');
  await renderApp(environment);
  await screen.findByText('Weather unavailable right now');
  addWeatherRoutes(environment.server);

  await press(/Weather unavailable right now/);

  expect(await screen.findByRole('button', { name: STRIP_NAME })).toBeOnTheScreen();
});
