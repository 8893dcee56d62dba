import { screen, waitFor } from '@testing-library/react-native';

import type { DisorderResponse } from '@/store/api/generated/publicApi';
import { createEnvironment, type Environment } from '@/test/environment';
import { buildDisorder } from '@/test/factories/catalogue';
import { buildPickedPhoto } from '@/test/fakes/FakeMediaPicker';
import { enterText, press, renderApp, restartApp, setOnline, signIn } from '@/test/renderApp';

const IDENTIFY_PATH = 'identify?cropId=grapevine';
const DETAIL_PATH = 'crops/grapevine/disorders/grapevine-mg-deficiency';
const COMPARE_PATH = 'crops/grapevine/compare?disorderId=grapevine-mg-deficiency';

let environment: Environment;

beforeEach(() => {
  environment = createEnvironment();
  signIn(environment, { favouriteCropIds: ['olive'] });
});

function editMagnesium(fields: Partial<DisorderResponse>) {
  const { disorders } = environment.catalogue;
  disorders[0] = buildDisorder({ ...disorders[0], ...fields });
}

const getTexts = (pattern: RegExp) =>
  screen.getAllByText(pattern).map(({ children }) => children.join(''));

describe('Identify', () => {
  test('lists favourite crops first', async () => {
    await renderApp(environment, 'identify');
    await screen.findByText('Your favourites');
    expect(getTexts(/^(Olive|Grapevine)$/)).toEqual(['Olive', 'Grapevine']);
  });

  test('searches crops ignoring case and accents', async () => {
    await renderApp(environment, 'identify');
    await enterText('Search crops', ' GRÂPE');
    await waitFor(() => expect(getTexts(/^(Olive|Grapevine)$/)).toEqual(['Grapevine']));
  });

  test('shows how many results each option would leave', async () => {
    await renderApp(environment, IDENTIFY_PATH);
    await press('Old leaf, 2', 'radio');
    expect(screen.getByRole('checkbox', { name: 'Yellowing, 1' })).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: 'Spots, 0' })).toBeOnTheScreen();
  });

  test('offers to remove the filter that leaves no results', async () => {
    await renderApp(environment, IDENTIFY_PATH);
    await press(/^Old leaf/, 'radio');
    await press(/^Spots/, 'checkbox');
    await press('Remove “Spots” (2)');
    expect(screen.getByText('2 possible causes')).toBeOnTheScreen();
  });

  test('clears the filter when the crop changes', async () => {
    environment.catalogue.disorders.push(buildDisorder({ id: 'olive-mg', cropId: 'olive' }));
    await renderApp(environment, IDENTIFY_PATH);
    await press(/^Young leaf/, 'radio');
    await press('Change crop, Grapevine');
    await press('Olive');
    expect(await screen.findByRole('radio', { name: /^Young leaf/ })).not.toBeChecked();
  });

  test('asks for a crop again when the remembered one is withdrawn', async () => {
    await renderApp(environment, 'identify?cropId=withdrawn');
    expect(await screen.findByText('Which crop is it?')).toBeOnTheScreen();
  });

  test('says so when the catalogue has no crops', async () => {
    environment.catalogue.crops = [];
    await renderApp(environment, 'identify');
    expect(await screen.findByText('No crops yet')).toBeOnTheScreen();
  });

  test('drafts a question with the crop, the filter and the shortlist', async () => {
    await renderApp(environment, IDENTIFY_PATH);
    await press(/^Yellowing/, 'checkbox');
    await press('Ask my representative');
    expect(await screen.findByLabelText('Message')).toHaveDisplayValue(
      /Crop: Grapevine\sWhat I see: Yellowing\sPossible causes: Magnesium deficiency, Iron deficiency$/,
    );
  });
});

describe('Disorder Detail', () => {
  test.each([
    'favouringConditions',
    'diagnosticCheck',
    'diseaseWarning',
    'managementAdvice',
  ] as const)('shows %s', async (field) => {
    editMagnesium({ [field]: { en: 'Text of the field.' } });
    await renderApp(environment, DETAIL_PATH);
    expect(await screen.findByText('Text of the field.')).toBeOnTheScreen();
  });

  test('never links a toxicity to a product with the nutrient in excess', async () => {
    editMagnesium({ kind: 'toxicity' });
    await renderApp(environment, DETAIL_PATH);
    expect(await screen.findByText(/does not correct an excess/)).toBeOnTheScreen();
    expect(screen.queryByText('Folia Magnesium')).toBeNull();
  });

  test('stays readable when the products fail to load', async () => {
    environment.server.failRoute('GET /products');
    await renderApp(environment, DETAIL_PATH);
    expect(await screen.findByText(/product could not be loaded/)).toBeOnTheScreen();
    expect(screen.getByText('Yellow wedges between the main veins.')).toBeOnTheScreen();
  });

  test('opens a similar disorder', async () => {
    editMagnesium({ similarDisorderIds: ['grapevine-k-deficiency'] });
    await renderApp(environment, DETAIL_PATH);
    await press(/Potassium Deficiency$/);
    expect(await screen.findByText('A dry brown rim.')).toBeOnTheScreen();
  });

  test('says when the disorder is withdrawn', async () => {
    await renderApp(environment, 'crops/grapevine/disorders/withdrawn');
    expect(await screen.findByText('No longer available')).toBeOnTheScreen();
  });
});

describe('Compare', () => {
  test('shows what tells two similar disorders apart, offline after a restart', async () => {
    editMagnesium({
      similarDisorderIds: ['grapevine-fe-deficiency'],
      diagnosticCheck: { en: 'A broad green band follows the veins.' },
    });
    await renderApp(environment, DETAIL_PATH);
    await screen.findByText('Magnesium deficiency');
    await setOnline(environment, false);
    await restartApp(environment, DETAIL_PATH);

    await press('Compare with Iron deficiency');

    expect(await screen.findByText('Only here: Young leaf')).toBeOnTheScreen();
    expect(screen.getByText('A broad green band follows the veins.')).toBeOnTheScreen();
  });

  test.each([
    ['Potassium', ['Potassium', 'Iron']],
    ['Iron', ['Iron', 'Magnesium']],
  ])('replacing the first side with %s gives %j', async (nutrient, expected) => {
    await renderApp(environment, `${COMPARE_PATH}&otherDisorderId=grapevine-fe-deficiency`);
    await press(/Magnesium Deficiency/);
    await press(new RegExp(nutrient), 'radio');
    expect(getTexts(/^(Magnesium|Potassium|Iron)$/)).toEqual(expected);
  });

  test('shows a photo from the camera without sending anything', async () => {
    environment.services.mediaPicker.queueMedia(buildPickedPhoto());
    await renderApp(environment, COMPARE_PATH);
    await press('Camera');
    await press('Take photo');

    expect(await screen.findByRole('img', { name: 'My photo' })).toBeOnTheScreen();
    expect(environment.server.requests.filter(({ path }) => /media|messages/.test(path))).toEqual(
      [],
    );
  });

  test('keeps the photo when its replacement is unreadable', async () => {
    environment.services.mediaPicker.queueMedia(buildPickedPhoto());
    environment.services.mediaPicker.queueFailure('unreadable');
    await renderApp(environment, COMPARE_PATH);
    await press('Gallery');
    await press('Choose another photo');

    expect(await screen.findByText(/could not be read/)).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: 'My photo' })).toBeOnTheScreen();
  });

  test('attaches the photo to a draft that names the choice and the shortlist', async () => {
    environment.services.mediaPicker.queueMedia(buildPickedPhoto());
    await renderApp(environment, IDENTIFY_PATH);
    await press(/^Old leaf/, 'radio');
    await press('Compare with my photo');
    await press('Gallery');
    await press('Ask my representative');

    expect(await screen.findByRole('button', { name: 'Remove photo 1' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue(
      /Where: Old leaf\sIt looks like: Magnesium deficiency\sOther possible causes: Potassium deficiency$/,
    );
  });
});
