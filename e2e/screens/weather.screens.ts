import moment from 'moment';

import { buildWeather } from '@/test/factories/weather';

import type { AppDriver } from '../support/AppDriver';
import { expect, test } from '../support/fixtures';

async function waitForText(app: AppDriver, text: string) {
  await expect(app.page.getByText(text).filter({ visible: true }).first()).toBeVisible();
}

async function scrollToDay(app: AppDriver, index: number) {
  const row = app.page.getByRole('listitem').nth(index);
  await row.evaluate((element) => element.scrollIntoView());
}

/** Moves the page's clock past the one-hour cache, so that the next launch requests weather. */
async function advanceDays(app: AppDriver, dayCount: number) {
  await app.page.clock.setSystemTime(moment().add(dayCount, 'days').toDate());
}

test('weather loaded, and then saved for days', async ({ app, capture }) => {
  await app.browseAsGuest();
  await app.open();
  const strip = app.page.getByRole('button', { name: app.t('weather.todayLabel') });
  await expect(strip).toBeVisible();
  await capture('weather-strip');
  await strip.click();
  await waitForText(app, app.t('weather.chart.max'));
  await capture('weather');
  await scrollToDay(app, 0);
  await capture('weather-forecast-days');
  await scrollToDay(app, 11);
  await capture('weather-past-days');

  await app.abortRequests('/weather');
  await advanceDays(app, 3);
  await app.open();
  await capture('weather-strip-stale');
  await strip.click();
  await waitForText(app, app.t('common.banner.offline'));
  await capture('weather-offline-stale');
});

test('weather with extremes and missing days', async ({ app, capture }) => {
  // The sample wheat recommendation has a top dressing that is due in February.
  const now = moment('2027-02-08T09:30Z');
  await app.page.clock.setSystemTime(now.toDate());
  const weather = buildWeather(
    {
      [-3]: null,
      [-2]: { tMin: -14, tMax: -11, precipMm: 12.4, windDirDeg: 10 },
      0: { tMin: -12.5, tMax: -3, windMs: 12.4, daytimeWindMs: 14.1, precipMm: 0.4 },
      1: { precipMm: 124.5, windDirDeg: 300 },
      2: null,
      4: { tMin: 19, tMax: 34.2, cloudCoverPercent: 0, windDirDeg: 90 },
    },
    now,
  );
  await app.mockResponse('/weather', weather);
  await app.browseAsGuest({ placeName: 'São Bartolomeu de Messines' });
  await app.open();
  await capture('weather-strip-extremes');
  await app.press(app.t('weather.todayLabel'));
  await capture('weather-extremes');
  await scrollToDay(app, 0);
  await capture('weather-extremes-days');

  await app.open('/crops/wheat');
  const rowCaution = app.page.getByText(app.t('weather.avoid.spreading')).first();
  await rowCaution.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await capture('weather-row-caution');
});

for (const [state, interceptRequests] of [
  ['loading', 'stallRequests'],
  ['offline', 'abortRequests'],
  ['error', 'failRequests'],
] as const) {
  test(`weather ${state}`, async ({ app, capture }) => {
    await app[interceptRequests]('/weather');
    await app.browseAsGuest();
    await app.open();
    await capture(`weather-strip-${state}`);
    await app.open('/weather');
    await capture(`weather-${state}`);
  });
}

test('weather without a location', async ({ app, capture }) => {
  await app.browseAsGuest({ lat: null, lon: null });
  await app.open('/weather');
  await capture('weather-no-location');
});
