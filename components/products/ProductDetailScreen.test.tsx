import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { createEnvironment, type Environment } from '@/test/environment';
import { buildDisorder, buildDocument, buildProduct } from '@/test/factories/catalogue';
import { browseAsGuest, enterText, press, renderApp, signIn } from '@/test/renderApp';

let environment: Environment;

beforeEach(() => {
  environment = createEnvironment();
  browseAsGuest(environment);
});

describe('the list', () => {
  test('a nutrient’s name finds the products that contain it', async () => {
    await renderApp(environment, 'products');
    await screen.findByText('Folia Magnesium');
    await enterText('Name, grade or nutrient', 'phosphorus');
    await waitFor(() => expect(screen.queryByText('Folia Magnesium')).not.toBeOnTheScreen());
    expect(screen.getByText('Terra 15-15-15')).toBeOnTheScreen();
  });

  test('a method leaves only its group', async () => {
    await renderApp(environment, 'products');
    await press('Foliar', 'radio');
    expect(screen.getByText('Folia Magnesium')).toBeOnTheScreen();
    expect(screen.queryByText('Terra 15-15-15')).not.toBeOnTheScreen();
  });

  test('a search finds a product of another method than the chosen one', async () => {
    await renderApp(environment, 'products');
    await press('Foliar', 'radio');
    await enterText('Name, grade or nutrient', 'terra');
    expect(await screen.findByText('Terra 15-15-15')).toBeOnTheScreen();
  });

  test('"Show all products" clears both the search and the method', async () => {
    await renderApp(environment, 'products');
    await press('Foliar', 'radio');
    await enterText('Name, grade or nutrient', 'cactus');
    await press('Show all products');
    expect(await screen.findByText('Terra 15-15-15')).toBeOnTheScreen();
  });

  test('a group of 200 renders only the rows near the screen', async () => {
    environment.catalogue.products = Array.from({ length: 200 }, (_, index) =>
      buildProduct({ id: `p${index}`, name: `Product ${index}` }),
    );
    await renderApp(environment, 'products');
    await screen.findByText('200 products');
    expect(screen.getAllByText(/^Product \d+$/).length).toBeLessThan(50);
  });

  test('an empty catalogue says that products will appear', async () => {
    environment.catalogue.products = [];
    await renderApp(environment, 'products');
    expect(await screen.findByText('No products yet')).toBeOnTheScreen();
  });
});

test('an oxide also shows as its element', async () => {
  await renderApp(environment, 'products/folia-magnesium');
  expect(await screen.findByText('9.6% as Mg')).toBeOnTheScreen();
});

test('a labelled characteristic is a table row', async () => {
  await renderApp(environment, 'products/folia-magnesium');
  expect((await screen.findByText('Form')).parent).toHaveTextContent(/soluble crystals/);
});

test('advantages fall back to English', async () => {
  environment.catalogue.products = [
    buildProduct({ advantages: { en: ['Even spread'], es: [], pt: [], fr: [] } }),
  ];
  browseAsGuest(environment, { language: 'fr' });
  await renderApp(environment, 'products/terra-15-15-15');
  expect(await screen.findByText('Even spread')).toBeOnTheScreen();
});

test('it lists its uses in the region', async () => {
  await renderApp(environment, 'products/folia-magnesium');
  expect(await screen.findByText('Spring · Foliar · 2 000 g/hL')).toBeOnTheScreen();
  expect(await screen.findByText('Recommended in Alentejo')).toBeOnTheScreen();
});

test('it leads to the disorders that it corrects', async () => {
  await renderApp(environment, 'products/folia-magnesium');
  await press(/Magnesium deficiency/);
  expect(await screen.findByText('Yellow wedges between the main veins.')).toBeOnTheScreen();
});

test('it does not claim to correct an excess of its own nutrient', async () => {
  const fields = { nutrient: 'Mg', correctiveProductId: 'folia-magnesium' };
  environment.catalogue.disorders = [
    buildDisorder(fields),
    buildDisorder({ ...fields, id: 'excess', kind: 'toxicity' }),
  ];
  await renderApp(environment, 'products/folia-magnesium');
  await screen.findByText('Magnesium deficiency');
  expect(screen.queryByText('Magnesium toxicity')).not.toBeOnTheScreen();
});

describe('documents', () => {
  test('a product without any offers to ask for them', async () => {
    environment.catalogue.products = [buildProduct()];
    signIn(environment);
    await renderApp(environment, 'products/terra-15-15-15');
    await press('Ask my representative');
    expect(await screen.findByDisplayValue(/sheets for Terra 15-15-15/)).toBeOnTheScreen();
  });

  test('the safety sheet comes first', async () => {
    const safetySheet = buildDocument();
    const title = { en: 'Specification sheet' };
    environment.catalogue.documents = [
      buildDocument({ id: 'spec', kind: 'spec', title }),
      safetySheet,
    ];
    environment.catalogue.products = [buildProduct({ documentIds: ['spec', safetySheet.id] })];
    await renderApp(environment, 'products/terra-15-15-15');
    const [first] = await screen.findAllByRole('button', { name: / sheet.*PDF/ });
    expect(first).toHaveTextContent(/Safety sheet/);
  });

  test('the fixed bar opens the safety sheet', async () => {
    await renderApp(environment, 'products/folia-magnesium');
    await userEvent.press(await screen.findByLabelText('Safety sheet'));
    expect(
      await screen.findByRole('heading', { name: 'Safety sheet · Folia Magnesium' }),
    ).toBeOnTheScreen();
  });

  test('a list that fails to load is reported, and the rest of the product still shows', async () => {
    environment.server.failRoute('GET /documents');
    await renderApp(environment, 'products/folia-magnesium');
    expect(await screen.findByText('The list of documents did not load.')).toBeOnTheScreen();
    expect(screen.getByText('16%')).toBeOnTheScreen();
  });
});

test('a product with only the required fields has no empty sections', async () => {
  environment.catalogue.products = [buildProduct({ id: 'plain', name: 'Plain' })];
  await renderApp(environment, 'products/plain');
  await screen.findByText('granules');
  const headings = screen.getAllByRole('heading').map(({ children }) => children.join(''));
  expect(headings).toEqual(['Plain', 'Technical characteristics', 'Documents']);
});
