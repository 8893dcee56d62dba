import { screen, waitFor } from '@testing-library/react-native';

import { createEnvironment, type Environment } from '@/test/environment';
import { buildCrop, buildRecommendation, buildRecommendationRow } from '@/test/factories/catalogue';
import { browseAsGuest, enterText, press, renderApp, restartApp, signIn } from '@/test/renderApp';

let environment: Environment;

beforeEach(() => {
  environment = createEnvironment();
  browseAsGuest(environment);
});

describe('the crop grid', () => {
  test('search ignores case and accents', async () => {
    browseAsGuest(environment, { language: 'es' });
    await renderApp(environment, 'crops');
    await screen.findByText('Olive');
    await enterText('Buscar cultivos', 'VINA');
    await waitFor(() => expect(screen.queryByText('Olive')).not.toBeOnTheScreen());
    expect(screen.getByText('Viña')).toBeOnTheScreen();
  });

  test('an empty catalogue says that crops will appear', async () => {
    environment.catalogue.crops = [];
    await renderApp(environment, 'crops');
    expect(await screen.findByText('No crops yet')).toBeOnTheScreen();
  });
});

test('a link to an unknown crop says that it is no longer available', async () => {
  await renderApp(environment, 'crops/cactus');
  expect(await screen.findByText('No longer available')).toBeOnTheScreen();
});

test('a link with an unknown tab opens the recommendation', async () => {
  await renderApp(environment, 'crops/olive?tab=prices');
  expect(await screen.findByText('Terra 15-15-15')).toBeOnTheScreen();
});

test.each([null, 'deleted-region'])('region %j asks for another location', async (regionId) => {
  browseAsGuest(environment, { regionId });
  environment.server.failRoute('POST /regions/resolve');
  await renderApp(environment, 'crops/olive');
  expect(await screen.findByText('No region covers your location')).toBeOnTheScreen();
});

test('the area belongs to one crop', async () => {
  environment.catalogue.recommendations.push(
    buildRecommendation({ id: 'vine', cropId: 'grapevine' }),
  );
  await renderApp(environment, 'crops/olive');
  await enterText('My area, ha', '3');
  await restartApp(environment, 'crops/grapevine');
  expect(await screen.findByLabelText('My area, ha')).toHaveDisplayValue('');
});

describe('irrigation', () => {
  const rainfed = buildRecommendation({ irrigationMode: 'rainfed' });
  const irrigated = buildRecommendation({
    id: 'olive-irrigated',
    irrigationMode: 'irrigated',
    rows: [buildRecommendationRow({ id: 9, rate: 600 })],
  });

  test('the choice is remembered after a restart', async () => {
    environment.catalogue.recommendations = [irrigated, rainfed];
    await renderApp(environment, 'crops/olive');
    await screen.findByText('250');
    await press('Irrigated', 'radio');
    await restartApp(environment, 'crops/olive');
    expect(await screen.findByText('600')).toBeOnTheScreen();
  });

  test('a link to a mode that the region lacks falls back to the grower’s choice', async () => {
    environment.catalogue.recommendations = [irrigated, rainfed];
    await renderApp(environment, 'crops/olive?irrigationMode=any');
    expect(await screen.findByRole('radio', { name: 'Rainfed' })).toBeChecked();
  });

  test('the purchases name the mode', async () => {
    environment.catalogue.recommendations = [irrigated];
    await renderApp(environment, 'crops/olive');
    await enterText('My area, ha', '2');
    expect(screen.getByText('Irrigated · For 2 ha, all applications')).toBeOnTheScreen();
  });

  test('Nutrients offers the choice beside the supply', async () => {
    const nutrients = [{ nutrient: 'N', role: { en: 'Growth.' }, extractionKgPerT: 15 }];
    environment.catalogue.crops = [buildCrop({ nutrients })];
    environment.catalogue.recommendations = [irrigated, rainfed];
    await renderApp(environment, 'crops/olive?tab=nutrients');
    await enterText('Expected yield, t/ha', '5');
    await press('Irrigated', 'radio');
    expect(screen.getByText('Supplied').parent).toHaveTextContent(/90 kg\/ha/);
  });

  test('a single recommendation is labelled and offers no choice', async () => {
    environment.catalogue.recommendations = [irrigated];
    await renderApp(environment, 'crops/olive');
    expect(await screen.findByText('For irrigated fields')).toBeOnTheScreen();
    expect(screen.queryByRole('radio')).not.toBeOnTheScreen();
  });

  test('a product’s use opens that recommendation without changing the choice', async () => {
    environment.catalogue.recommendations = [irrigated, rainfed];
    await renderApp(environment, 'products/terra-15-15-15');
    await press(/Olive · Irrigated/);
    await screen.findByText('600');
    await restartApp(environment, 'crops/olive');
    expect(await screen.findByRole('radio', { name: 'Rainfed' })).toBeChecked();
  });
});

describe('nutrients', () => {
  async function openNutrients() {
    environment.catalogue.crops = [
      buildCrop({
        extractionBasis: 'uptake',
        yieldName: { en: 'olives' },
        nutrients: [{ nutrient: 'K2O', role: { en: 'Builds oil.' }, extractionKgPerT: 20 }],
      }),
    ];
    await renderApp(environment, 'crops/olive');
    await press('Nutrients', 'tab');
  }

  test('extraction names its basis and what the tonne is of', async () => {
    await openNutrients();
    expect(await screen.findByText('Taken up per tonne of olives')).toBeOnTheScreen();
  });

  test('a yield shows extraction per hectare beside the supply', async () => {
    await openNutrients();
    await enterText('Expected yield, t/ha', '5');
    expect(screen.getByText('Taken up').parent).toHaveTextContent(/100 kg\/ha/);
    expect(screen.getByText('Supplied').parent).toHaveTextContent(/37\.5 kg\/ha/);
  });

  test('the note that extraction is not a rate leads to the analyses', async () => {
    await openNutrients();
    await press(/Extraction is not a fertiliser rate/);
    expect(await screen.findByRole('heading', { name: 'Agronomic services' })).toBeOnTheScreen();
  });

  test('a crop without nutrients says so', async () => {
    await renderApp(environment, 'crops/olive?tab=nutrients');
    expect(await screen.findByText('No nutrient data for this crop yet')).toBeOnTheScreen();
  });
});

test('the Disorders tab lists the crop’s disorders', async () => {
  await renderApp(environment, 'crops/grapevine');
  await press('Disorders', 'tab');
  expect(await screen.findByRole('button', { name: /Potassium/ })).toBeOnTheScreen();
});

test.each([
  [{ season: 'winter' }, 'Due now'],
  [{ season: 'spring' }, 'Next: spring'],
  [{ season: 'winter', startMonth: 2, endMonth: 2 }, 'Next: February'],
] as const)('in January, a favourite with the row %j reads "%s" on Home', async (fields, label) => {
  environment.catalogue.recommendations = [
    buildRecommendation({ rows: [buildRecommendationRow(fields)] }),
  ];
  signIn(environment, { favouriteCropIds: ['olive'] });
  await renderApp(environment);
  expect(await screen.findByText(label)).toBeOnTheScreen();
});

test('Home does not call a conditional row due', async () => {
  const rows = [
    buildRecommendationRow({ season: 'winter', isConditional: true }),
    buildRecommendationRow({ id: 2, season: 'spring' }),
  ];
  environment.catalogue.recommendations = [buildRecommendation({ rows })];
  signIn(environment, { favouriteCropIds: ['olive'] });
  await renderApp(environment);
  expect(await screen.findByText('Next: spring')).toBeOnTheScreen();
});
