import { screen, userEvent } from '@testing-library/react-native';

import type { ProductResponse, RecommendationRowResponse } from '@/store/api/generated/publicApi';
import { createEnvironment } from '@/test/environment';
import {
  buildProduct,
  buildRecommendation,
  buildRecommendationRow,
} from '@/test/factories/catalogue';
import { enterText, press, renderApp, restartApp, signIn } from '@/test/renderApp';

const AREA = 'My area, ha';
const WEEKLY_LIQUID = { rate: 17, unit: 'L/ha', applicationCount: 12 } as const;
const SPRAY = { fertType: 'foliar', rate: 2, unit: 'L/ha', sprayVolumeLPerHa: 400 } as const;

async function openRecommendation(
  rowFields: Partial<RecommendationRowResponse>[] = [{}],
  { product = {} as Partial<ProductResponse>, lat = 38 } = {},
) {
  const environment = createEnvironment();
  const composition = [{ nutrient: 'N', percent: 32 }];
  environment.catalogue.products = [
    buildProduct({
      name: 'Aqua N 32',
      composition,
      densityKgPerL: 1.32,
      packSize: 20,
      packUnit: 'L',
      ...product,
    }),
  ];
  const rows = rowFields.map((fields, id) => buildRecommendationRow({ id, ...fields }));
  environment.catalogue.recommendations = [buildRecommendation({ rows })];
  signIn(environment, { lat });
  await renderApp(environment, 'crops/olive');
  await screen.findByLabelText(AREA);
  return environment;
}

describe('the area', () => {
  test('17 L/ha applied 12 times on 2 ha is 408 L, in 21 cans', async () => {
    await openRecommendation([WEEKLY_LIQUID]);
    await enterText(AREA, '2');
    expect(screen.getAllByText('408 L')).toHaveLength(2);
    expect(screen.getByText('21 cans of 20 L')).toBeOnTheScreen();
  });

  test('a repeated row tells one application from the total', async () => {
    await openRecommendation([WEEKLY_LIQUID]);
    await enterText(AREA, '2');
    expect(screen.getByText('Per application').parent).toHaveTextContent(/34 L/);
    expect(screen.getByText('Total').parent).toHaveTextContent(/408 L/);
    expect(screen.getByText('N 86.2 kg/ha in total')).toBeOnTheScreen();
  });

  test.each(['2,5', '2.5', ' 2,5 ', '0,25', '1.2500'])(
    'typing %j never clears or rewrites it',
    async (text) => {
      await openRecommendation();
      await userEvent.type(screen.getByLabelText(AREA), text);
      expect(screen.getByLabelText(AREA)).toHaveDisplayValue(text, { normalizer: (it) => it });
    },
  );

  test.each([
    ['1.25 ha', '312.5 kg'],
    ['1 250 ha', '312 500 kg'],
  ])('1.250 asks, and the answer %s gives %s', async (reading, total) => {
    await openRecommendation();
    await enterText(AREA, '1.250');
    expect(screen.queryByText(/^312/)).not.toBeOnTheScreen();
    await press(reading);
    expect(screen.getAllByText(total)).toHaveLength(2);
  });

  test.each([
    ['0', 'Enter a number greater than zero'],
    ['-2', 'Enter a number greater than zero'],
    ['two', 'Enter a number, such as 2.5'],
    ['9999999', 'That is too large. The maximum is 20 000 ha.'],
  ])('%j stays in the field, with a message and no totals', async (text, message) => {
    await openRecommendation();
    await enterText(AREA, '2');
    await enterText(AREA, text);
    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText(AREA)).toHaveDisplayValue(text);
    expect(screen.queryByText('500 kg')).not.toBeOnTheScreen();
  });
});

describe('totals', () => {
  test('150 L/ha at 1.32 kg/L and 32% supplies 63.4 kg N', async () => {
    await openRecommendation([{ rate: 150, unit: 'L/ha' }]);
    expect(screen.getByText('N 63.4 kg/ha')).toBeOnTheScreen();
    expect(screen.getByText('63.4')).toBeOnTheScreen();
  });

  test('without a density the total is partial and says why', async () => {
    await openRecommendation([{ rate: 150, unit: 'L/ha' }, { rate: 100 }], {
      product: { densityKgPerL: null },
    });
    expect(screen.getByText('kg/ha, partial')).toBeOnTheScreen();
    expect(
      screen.getByText('Partial totals. Not counted: Aqua N 32 (no density).'),
    ).toBeOnTheScreen();
  });

  test('a row whose product is not in the cached list says why it has no figures', async () => {
    await openRecommendation([{ productId: 'new-product' }]);
    expect(screen.getByText(/details have not been downloaded yet/)).toBeOnTheScreen();
  });

  test('a conditional row is totalled separately', async () => {
    await openRecommendation([{ rate: 100 }, { rate: 50, isConditional: true }]);
    await enterText(AREA, '1');
    expect(screen.getByText('4 cans of 20 L')).toBeOnTheScreen();
    expect(screen.getByText('2 cans of 20 L')).toBeOnTheScreen();
    expect(screen.getByText('Extra, only if needed: N 16 kg/ha')).toBeOnTheScreen();
  });

  test('250 g/hL has a total only once the grower enters a spray volume', async () => {
    await openRecommendation([{ fertType: 'foliar', rate: 250, unit: 'g/hL' }]);
    await enterText(AREA, '3');
    expect(screen.getAllByText('No total without a spray volume')).toHaveLength(2);
    await press(/Tank calculator/);
    await enterText('Spray volume, L/ha', '800');
    await press('Close');
    expect(screen.getAllByText('6 kg')).toHaveLength(2);
  });
});

test('a screen reader hears that a repeated rate is per application', async () => {
  await openRecommendation([WEEKLY_LIQUID]);
  expect(screen.getByLabelText('17 L/ha per application')).toBeOnTheScreen();
});

test('in a southern October the spring row is due and the autumn row is not', async () => {
  jest.setSystemTime(new Date('2027-10-12T10:00:00Z'));
  await openRecommendation([{ season: 'autumn' }, { season: 'spring', fertType: 'topdress' }], {
    lat: -33,
  });
  expect(screen.getByRole('button', { name: /Now/ })).toHaveTextContent(/Top dressing/);
});

describe('the tank calculator', () => {
  async function openCalculator() {
    const environment = await openRecommendation([SPRAY]);
    await enterText(AREA, '6');
    await press(/Tank calculator/);
    await enterText('Tank size, L', '1000');
    return environment;
  }

  test('gives the full tanks and the last part tank', async () => {
    await openCalculator();
    expect(screen.getByText('2 full tanks, each').parent?.parent).toHaveTextContent(
      /1 000 L of spray5 L/,
    );
    expect(screen.getByText('Last tank').parent?.parent).toHaveTextContent(/400 L of spray2 L/);
  });

  test('remembers the tank size after a restart', async () => {
    await restartApp(await openCalculator(), 'crops/olive');
    await press(/Tank calculator/);
    expect(screen.getByLabelText('Tank size, L')).toHaveDisplayValue('1000');
  });

  test('gives no dose while the spray volume is ambiguous', async () => {
    await openCalculator();
    await enterText('Spray volume, L/ha', '1.000');
    expect(screen.queryByText('5 L')).not.toBeOnTheScreen();
  });

  test('warns that less water makes a stronger spray', async () => {
    await openCalculator();
    await enterText('Spray volume, L/ha', '200');
    expect(screen.getByText(/can scorch leaves/)).toBeOnTheScreen();
  });

  test.each([
    ['200', /less product/],
    ['800', /more product/],
  ])(
    'warns that %s L/ha changes the product applied at a concentration',
    async (volume, warning) => {
      await openRecommendation([{ ...SPRAY, rate: 250, unit: 'g/hL' }]);
      await press(/Tank calculator/);
      await enterText('Spray volume, L/ha', volume);
      expect(screen.getByText(warning)).toBeOnTheScreen();
    },
  );

  test('a remembered spray volume is named as the grower’s own, on the row and when shared', async () => {
    const expectedText = 'My spray volume: 200 L/ha (recommended: 400 L/ha)';
    const environment = await openCalculator();
    await enterText('Spray volume, L/ha', '200');
    await restartApp(environment, 'crops/olive');
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    await press('Share recommendation');
    expect(environment.services.sharing.sharedTexts[0]).toContain(expectedText);
  });
});

test('the shared text has the region, date, units and totals', async () => {
  const { services } = await openRecommendation([
    { ...WEEKLY_LIQUID, season: 'spring', fertType: 'fertigation', startMonth: 3, endMonth: 5 },
  ]);
  await enterText(AREA, '2');
  await press('Share recommendation');
  expect(services.sharing.sharedTexts[0]?.replace(/[\u00a0\u202f]/g, ' ').split('\n')).toEqual([
    'Terrafolia fertilisation recommendation',
    'Olive · Alentejo · 2 ha',
    'Updated 5 Jan 2027',
    '',
    'SPRING',
    '- Aqua N 32: 17 L/ha per application',
    '  Fertigation · March–May · 12 applications',
    '  Total: 408 L (34 L per application)',
    '',
    'WHAT TO BUY',
    '- Aqua N 32 · 408 L · 21 cans of 20 L',
    '',
    'NUTRIENTS SUPPLIED',
    'N 86.2 kg/ha',
    '',
    expect.stringContaining('not a fertilisation plan'),
  ]);
});

test('the shared text says why it has no nutrient figures', async () => {
  const { services } = await openRecommendation([WEEKLY_LIQUID], {
    product: { densityKgPerL: null },
  });
  await press('Share recommendation');
  expect(services.sharing.sharedTexts[0]).toContain('Aqua N 32 (no density)');
});

test('a question to the representative starts with the crop, region and area', async () => {
  await openRecommendation();
  await enterText(AREA, '2');
  await press('Ask my representative');
  expect(await screen.findByDisplayValue(/Olive · Alentejo · 2 ha/)).toBeOnTheScreen();
});
