import type { Page } from '@playwright/test';

import {
  buildCrop,
  buildProduct,
  buildRecommendation,
  buildRecommendationRow,
} from '@/test/factories/catalogue';

import { test } from '../support/fixtures';

async function scrollTo(page: Page, text: string) {
  await page
    .getByText(text, { exact: true })
    .last()
    .evaluate((node) => node.scrollIntoView({ block: 'center' }));
}

test('crops and a recommendation', async ({ app, page, capture }) => {
  const { t } = app;
  const getInput = (label: string) => page.getByRole('textbox', { name: label }).last();
  await app.signIn();
  await app.open('/crops');
  await page.getByRole('button', { name: /^Tomat/ }).waitFor();
  await capture('crops');
  await getInput(t('crops.search')).fill('cactus');
  await capture('crops-no-match');
  await app.press(t('crops.noMatch.action'));

  await app.press(/^Oliv/);
  await getInput(t('recommendations.inputs.area')).waitFor();
  await capture('crops-recommendation-no-area');
  await getInput(t('recommendations.inputs.area')).fill('1.250');
  await capture('crops-area-ambiguous');
  await getInput(t('recommendations.inputs.area')).fill('9999999');
  await page.getByRole('alert').first().waitFor();
  await capture('crops-area-error');
  await getInput(t('recommendations.inputs.area')).fill('4,5');
  await getInput(t('recommendations.inputs.area')).blur();
  await capture('crops-recommendation');
  await scrollTo(page, t('recommendations.seasons.autumn'));
  await capture('crops-recommendation-rows');
  await scrollTo(page, t('recommendations.supply.title'));
  await capture('crops-recommendation-totals');

  await app.press(t('recommendations.row.sprayVolume', { volume: 700 }));
  await capture('crops-tank-empty');
  await getInput(t('recommendations.inputs.tankVolume')).fill('1000');
  await capture('crops-tank');
  await app.press(t('common.close'));

  await app.press(t('recommendations.irrigation.irrigated'), 'radio');
  await capture('crops-recommendation-irrigated');
  await app.press(t('crops.tabs.nutrients'), 'tab');
  await capture('crops-nutrients');
  await getInput(t('recommendations.inputs.yield')).fill('12');
  await capture('crops-nutrients-yield');
  await app.press(t('crops.tabs.disorders'), 'tab');
  await capture('crops-disorders');
});

test('a recommendation with rows that are due', async ({ app, page, capture }) => {
  await page.clock.setFixedTime('2027-04-12T09:00:00Z');
  await app.browseAsGuest();
  await app.seedSlice('fields', { fieldByCropId: { potato: { areaHa: 12 } } });
  await app.open('/crops/potato');
  await page.getByText('Nitro 26').first().waitFor();
  await capture('crops-recommendation-guest');
  await scrollTo(page, app.t('recommendations.seasons.spring'));
  await capture('crops-recommendation-due');
});

test('a region without a recommendation', async ({ app, page, capture }) => {
  await app.browseAsGuest({ regionId: 'pt-madeira', placeName: null });
  await app.open('/crops/olive');
  await page.getByText(app.t('recommendations.empty.title')).waitFor();
  await capture('crops-recommendation-empty');
});

test('no location', async ({ app, capture }) => {
  await app.browseAsGuest({ lat: null });
  await app.open('/crops/olive');
  await capture('crops-no-location');
});

test('a region that was never downloaded', async ({ app, page, capture }) => {
  await app.browseAsGuest();
  await app.abortRequests('/recommendations');
  await app.open('/crops/olive');
  await page.getByText(app.t('recommendations.notDownloaded', { region: 'Alentejo' })).waitFor();
  await capture('crops-not-downloaded');
});

test('only the required fields', async ({ app, page, capture }) => {
  const rows = [
    buildRecommendationRow({ rate: 150, unit: 'L/ha' }),
    buildRecommendationRow({ id: 2, season: 'spring', fertType: 'foliar', unit: 'g/hL' }),
  ];
  await app.browseAsGuest();
  await app.seedSlice('fields', { fieldByCropId: { olive: { areaHa: 2 } } });
  await app.mockResponse('/crops', [buildCrop()]);
  await app.mockResponse('/products', [
    buildProduct({ composition: [{ nutrient: 'N', percent: 15 }] }),
  ]);
  await app.mockResponse('/recommendations', [buildRecommendation({ rows })]);
  await app.open('/crops/olive');
  await page.getByText(app.t('recommendations.supply.title')).waitFor();
  await capture('crops-minimal');
  await scrollTo(page, app.t('recommendations.supply.title'));
  await capture('crops-minimal-totals');
  await app.press(app.t('crops.tabs.nutrients'), 'tab');
  await capture('crops-minimal-nutrients');
});
