import { screen } from '@testing-library/react-native';

import { createEnvironment, type Environment } from '@/test/environment';
import { buildDocument } from '@/test/factories/catalogue';
import { browseAsGuest, press, renderApp } from '@/test/renderApp';

let environment: Environment;

beforeEach(() => {
  environment = createEnvironment();
  const kinds = ['clientForm', 'collection', 'method'] as const;
  environment.catalogue.documents = kinds.map((kind) =>
    buildDocument({
      id: kind,
      kind,
      title: { en: `Soil ${kind}` },
      ownerType: 'analysis',
      ownerId: 'soil',
    }),
  );
  environment.catalogue.analysisTypes = [
    { id: 'water', kind: 'water', description: { en: 'Measures salinity.' }, documentIds: [] },
    { id: 'soil', kind: 'soil', description: { en: 'Measures pH.' }, documentIds: [...kinds] },
  ];
  browseAsGuest(environment);
});

test('soil comes first, with its methods, collection standards and forms', async () => {
  await renderApp(environment, 'services');
  await screen.findByText('Measures pH.');

  expect(screen.getAllByText(/^Soil \w+$/).map((text) => text.children.join(''))).toEqual([
    'Soil analysis',
    'Soil method',
    'Soil collection',
    'Soil clientForm',
  ]);
});

test('a tab shows its own analysis, and says when it has no documents', async () => {
  await renderApp(environment, 'services');

  await press('Irrigation water', 'tab');

  expect(await screen.findByText(/no documents for this analysis/)).toBeOnTheScreen();
  expect(screen.queryByText('Soil method')).toBeNull();
});

test.each([
  ['water', 'Measures salinity.'],
  ['plant', 'Measures pH.'],
])('a link to %s shows "%s"', async (kind, expected) => {
  await renderApp(environment, `services?kind=${kind}`);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});
