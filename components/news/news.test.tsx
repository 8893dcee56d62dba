import { act, screen } from '@testing-library/react-native';

import { createEnvironment, type Environment } from '@/test/environment';
import { buildNewsItem } from '@/test/factories/news';
import { press, renderApp, restartApp, setOnline, signIn } from '@/test/renderApp';
import { PAGE_SIZE } from '@/test/server/newsRoutes';

let environment: Environment;

function buildStories(count: number) {
  return Array.from({ length: count }, (_, index) =>
    buildNewsItem({ id: `story-${index}`, title: { en: `Story ${index}` } }),
  );
}

beforeEach(() => {
  environment = createEnvironment();
  signIn(environment, { favouriteCropIds: ['olive'] });
});

test('Home shows the latest five items and marks those about favourites', async () => {
  environment.news.items = [buildNewsItem({ cropIds: ['olive'] }), ...buildStories(5)];
  await renderApp(environment);

  expect(await screen.findAllByText(/^Story/)).toHaveLength(4);
  expect(screen.getByRole('button', { name: /Your favourite/ })).toHaveTextContent(/Boron/);
});

test('the feed loads the next page at its end', async () => {
  environment.news.items = buildStories(PAGE_SIZE + 1);
  await renderApp(environment, 'news');

  expect(await screen.findByText(`Story ${PAGE_SIZE}`)).toBeOnTheScreen();
});

test('a listed item is readable offline after a restart', async () => {
  const item = buildNewsItem();
  environment.news.items = [item];
  await renderApp(environment, 'news');
  await screen.findByText(item.title.en);

  await setOnline(environment, false);
  await restartApp(environment, 'news');
  await press(/Boron before flowering/);

  expect(await screen.findByRole('heading', { name: item.title.en })).toBeOnTheScreen();
  expect(await screen.findByText('No connection. Showing saved content.')).toBeOnTheScreen();
});

test.each([
  ['Olive', 'Olive'],
  [/^Folia Magnesium/, 'Folia Magnesium'],
])('the link %s opens its screen', async (linkName, heading) => {
  const item = buildNewsItem({ cropIds: ['olive'], productIds: ['folia-magnesium'] });
  environment.news.items = [item];
  await renderApp(environment, `news/${item.id}`);

  await press(linkName);

  expect(await screen.findByRole('heading', { name: heading })).toBeOnTheScreen();
});

test('an item that was withdrawn after it was listed says so', async () => {
  environment.news.items = [buildNewsItem()];
  await renderApp(environment, 'news');
  await screen.findByText('Boron before flowering');

  environment.news.items = [];
  await press(/Boron before flowering/);

  expect(await screen.findByText('No longer available')).toBeOnTheScreen();
});

describe('alerts', () => {
  beforeEach(() => {
    buildStories(2).forEach((item) => environment.news.publish({ ...item, cropIds: ['olive'] }));
  });

  test('opening one marks it read', async () => {
    await renderApp(environment, 'alerts');

    await press(/Story 0/);
    await screen.findByRole('heading', { name: 'Story 0' });
    await press('Back');

    expect(await screen.findByText('1 unread')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Unread/ })).toHaveTextContent(/Story 1/);
  });

  test('all can be marked read', async () => {
    await renderApp(environment, 'alerts');

    await press(/Mark all as read/);

    expect(await screen.findByText('All caught up')).toBeOnTheScreen();
  });

  test('a read made offline survives a restart and is sent on reconnecting', async () => {
    await renderApp(environment, 'alerts');
    await screen.findByText('2 unread');
    await setOnline(environment, false);
    await press(/Story 0/);

    await restartApp(environment, 'alerts');
    expect(await screen.findByText('1 unread')).toBeOnTheScreen();
    await setOnline(environment, true);
    await act(() => jest.advanceTimersByTimeAsync(1000));

    expect(environment.news.alerts.map(({ isRead }) => isRead)).toEqual([false, true]);
    expect(screen.getByText('1 unread')).toBeOnTheScreen();
  });

  test('the bell counts a new alert within a minute, without push', async () => {
    await renderApp(environment);
    await screen.findByRole('button', { name: 'Alerts, 2 unread' });

    environment.news.publish(buildNewsItem({ cropIds: ['olive'] }));
    await act(() => jest.advanceTimersByTimeAsync(60_000));

    expect(await screen.findByRole('button', { name: 'Alerts, 3 unread' })).toBeOnTheScreen();
  });
});
