import { act, screen, waitFor } from '@testing-library/react-native';

import { createEnvironment } from '../environment';
import { buildNewsItem } from '../factories/news';
import { press, renderApp, signIn } from '../renderApp';

const newsItem = buildNewsItem({ productIds: ['folia-magnesium'] });

/** Leaves the app open, with a favourite product and notifications turned on. */
async function subscribeToProduct() {
  const environment = createEnvironment();
  const { notifications } = environment.services;
  notifications.permission = 'undetermined';
  const user = signIn(environment, { favouriteCropIds: [], favouriteProductIds: [] });
  await renderApp(environment, 'products/folia-magnesium');
  await press(/Folia Magnesium.*favourites/);
  await press('Turn on notifications');
  await waitFor(() =>
    expect(user).toMatchObject({
      favouriteProductIds: ['folia-magnesium'],
      pushToken: notifications.token,
    }),
  );
  return environment;
}

describe('check 11: news about a favourite product is pushed, and a tap opens it', () => {
  test('while the app is open', async () => {
    const { news, services } = await subscribeToProduct();

    await act(async () => news.publish(newsItem));
    await act(async () => services.notifications.tapLatest());

    expect(await screen.findByRole('heading', { name: newsItem.title.en })).toBeOnTheScreen();
  });

  test('from a cold start', async () => {
    const environment = await subscribeToProduct();
    await screen.unmount();

    environment.news.publish(newsItem);
    environment.services.notifications.tapLatest();
    await renderApp(environment);

    expect(await screen.findByRole('heading', { name: newsItem.title.en })).toBeOnTheScreen();
  });
});
