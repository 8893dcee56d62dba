import { screen } from '@testing-library/react-native';

import { createEnvironment } from '../environment';
import { enterText, press, renderApp, restartApp, setOnline, signIn } from '../renderApp';

const EMPTY_MESSAGE = 'No recommendation for your region yet — contact your representative';

async function openOlive() {
  const environment = createEnvironment();
  signIn(environment);
  await renderApp(environment, 'crops');
  await press('Olive');
  await screen.findByText('Terra 15-15-15');
  return environment;
}

async function expectRowsInSeasonOrder() {
  const [first, second] = await screen.findAllByRole('button', { name: /kg\/ha|g\/hL/ });
  expect(first).toHaveTextContent(/Base.*Terra 15-15-15.*250.*kg\/ha/);
  expect(second).toHaveTextContent(/Foliar.*Folia Magnesium.*2\s000.*g\/hL/);
}

async function moveToMadeira() {
  await press('Alentejo, change location');
  await press(/Madeira/);
}

describe('acceptance check 5', () => {
  test('rows are listed in season order with rate and unit', async () => {
    await openOlive();

    await expectRowsInSeasonOrder();
  });

  test('changing to a region without a recommendation shows the empty message', async () => {
    await openOlive();

    await moveToMadeira();

    expect(await screen.findByText(EMPTY_MESSAGE)).toBeOnTheScreen();
    expect(screen.queryByText('Terra 15-15-15')).not.toBeOnTheScreen();
  });
});

describe('offline', () => {
  test('the recommendation and its totals are there after a restart', async () => {
    const environment = await openOlive();
    await enterText('My area, ha', '4,5');

    await setOnline(environment, false);
    await restartApp(environment, 'crops/olive');

    await expectRowsInSeasonOrder();
    expect(screen.getByText('45 bags of 25 kg')).toBeOnTheScreen();
    expect(await screen.findByText('No connection. Showing saved content.')).toBeOnTheScreen();
  });

  test('a region that was never downloaded says so and shows no other rates', async () => {
    const environment = await openOlive();
    await setOnline(environment, false);

    await moveToMadeira();

    expect(
      await screen.findByText('Recommendations for Madeira have not been downloaded yet'),
    ).toBeOnTheScreen();
    expect(screen.queryByText(EMPTY_MESSAGE)).not.toBeOnTheScreen();
    expect(screen.queryByText('Terra 15-15-15')).not.toBeOnTheScreen();
  });
});
