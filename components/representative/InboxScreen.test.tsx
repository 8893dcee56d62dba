import { act, fireEvent, screen } from '@testing-library/react-native';

import type { MessageResponse } from '@/store/api/generated/accountApi';
import { createEnvironment, type Environment } from '@/test/environment';
import { buildCrop } from '@/test/factories/catalogue';
import { buildConversation } from '@/test/factories/chat';
import { buildVisit } from '@/test/factories/visit';
import { press, renderApp, restartApp, setOnline, signIn } from '@/test/renderApp';

let environment: Environment;

beforeEach(() => {
  environment = createEnvironment();
});

async function openAsRepresentative(path = 'inbox') {
  signIn(environment, { id: 'user-rui', name: 'Rui Carvalho', role: 'rep' });
  await renderApp(environment, path);
}

function buildGrowerConversation(index: number) {
  const grower = { id: `user-${index}`, name: `Grower ${index}`, cropIds: [] };
  return buildConversation({ id: `conversation-${index}`, grower });
}

describe('messages', () => {
  test("a row has the grower's name, region, crops, last message and time", async () => {
    environment.catalogue.crops = [buildCrop()];
    environment.chat.addMessage({ text: 'Leaves\nare yellow.' });
    await openAsRepresentative();

    expect(await screen.findByText('Alentejo · Olive')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Ana Moreira/ })).toHaveTextContent(
      /08:52.*Leaves are yellow\./,
    );
  });

  test.each([
    [['a.jpg', 'b.jpg'], '2 photos'],
    [['a.mp4'], 'Video'],
  ])('a message of only %j is previewed as %s', async (fileNames, expectedPreview) => {
    const media: MessageResponse['media'] = fileNames.map((name) =>
      environment.chat.addUpload(name),
    );
    environment.chat.addMessage({ text: null, media });
    await openAsRepresentative();
    expect(await screen.findByText(expectedPreview)).toBeOnTheScreen();
  });

  test('the unread count rises live and clears once the conversation is read', async () => {
    environment.chat.addMessage();
    await openAsRepresentative();
    await screen.findByLabelText('1 unread message');
    await act(async () => environment.chat.addMessage());
    await screen.findByLabelText('2 unread messages');
    expect(screen.getByRole('tab', { name: 'Messages (2)' })).toBeOnTheScreen();

    await press(/Ana Moreira/);
    await screen.findAllByText('The lower leaves are yellow.');
    await press('Back');
    expect(await screen.findByRole('tab', { name: 'Messages' })).toBeOnTheScreen();
  });

  test('the list is readable after an offline restart', async () => {
    environment.chat.addMessage();
    await openAsRepresentative();
    await screen.findByText('Ana Moreira');
    await setOnline(environment, false);
    await restartApp(environment, 'inbox');
    expect(await screen.findByText('Ana Moreira')).toBeOnTheScreen();
  });
});

describe('an inbox of 2,000 conversations', () => {
  const PAGE_SIZE = 30;
  const requestedPages = new Set<number>();

  async function scrollToEnd() {
    await fireEvent(screen.getByTestId('conversation-list'), 'endReached');
    await act(() => jest.advanceTimersByTimeAsync(500));
  }

  beforeEach(async () => {
    const conversations = Array.from({ length: 2000 }, (_, index) =>
      buildGrowerConversation(index),
    );
    requestedPages.clear();
    environment.server.addRoute('GET /conversations', ({ params }) => {
      const pageIndex = Number(params.cursor ?? 0);
      requestedPages.add(pageIndex);
      const items = conversations.slice(pageIndex * PAGE_SIZE, (pageIndex + 1) * PAGE_SIZE);
      return { items, nextCursor: String(pageIndex + 1), totalUnreadCount: 0 };
    });
    await openAsRepresentative();
    await screen.findByText('Grower 0');
    await act(() => jest.advanceTimersByTimeAsync(500));
  });

  test('loads the second page only at the end of the first', async () => {
    expect([...requestedPages]).toEqual([0]);
    await scrollToEnd();
    expect([...requestedPages]).toEqual([0, 1]);
  });

  test('refreshes only its first pages when reopened after a long scroll', async () => {
    for (let count = 0; count < 5; count += 1) await scrollToEnd();
    expect(requestedPages).toContain(5);
    await press('Back');
    await act(() => jest.advanceTimersByTimeAsync(2000));
    requestedPages.clear();
    await press(/Inbox/);
    await act(() => jest.advanceTimersByTimeAsync(2000));
    expect([...requestedPages]).toEqual([0, 1, 2]);
  });
});

describe('visits', () => {
  async function openVisit(fields: Parameters<typeof buildVisit>[0] = {}) {
    environment.visits.saveVisit(buildVisit(fields));
    await openAsRepresentative();
    await press(/Visits/, 'tab');
  }

  test('a request is scheduled for the chosen date', async () => {
    await openVisit();
    await press('Schedule');
    await press('Friday, 15 January 2027', 'radio');
    await press('Confirm date');

    expect(await screen.findByRole('heading', { name: 'Scheduled' })).toBeOnTheScreen();
    expect(environment.visits.requests).toMatchObject([{ scheduledDate: '2027-01-15' }]);
  });

  test('scheduling a request whose date has passed starts at today', async () => {
    await openVisit({ preferredDate: '2027-01-04' });
    await press('Schedule');
    expect(screen.getByRole('radio', { name: 'Monday, 11 January 2027' })).toBeChecked();
  });

  test('a failure to schedule is shown and keeps the chosen date', async () => {
    await openVisit();
    environment.server.failRoute('PATCH /visit-requests/:id');
    await press('Schedule');
    await press('Friday, 15 January 2027', 'radio');
    await press('Confirm date');

    expect(await screen.findByText(/Our server had a problem/)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Friday, 15 January 2027' })).toBeChecked();
  });

  test.each([
    ['Mark as done', 'Yes, it is done', 'Done'],
    ['Cancel visit', 'Yes, cancel it', 'Cancelled'],
  ])('%s finishes a visit after a confirmation', async (action, confirmation, expectedStatus) => {
    await openVisit({ status: 'scheduled', scheduledDate: '2027-01-14' });
    await press(action);
    await press(confirmation);
    expect(await screen.findByText(expectedStatus)).toBeOnTheScreen();
  });

  test('a visit that the grower cancelled meanwhile is explained and refreshed', async () => {
    await openVisit();
    await press('Schedule');
    environment.visits.requests = [buildVisit({ status: 'cancelled' })];
    await press('Confirm date');
    expect(await screen.findByText('This visit was already done or cancelled.')).toBeOnTheScreen();

    await press('Close');
    expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
  });

  test('a new request appears live', async () => {
    await openAsRepresentative();
    await press('Visits', 'tab');
    await screen.findByText('No visit requests');
    await act(async () => environment.visits.saveVisit(buildVisit({ note: 'South block' })));
    expect(await screen.findByText('South block')).toBeOnTheScreen();
  });
});

test.each(['', 'more'])(
  "the card at '/%s' counts what is waiting and opens the inbox",
  async (path) => {
    environment.chat.addMessage();
    environment.visits.saveVisit(buildVisit());
    await openAsRepresentative(path);
    await screen.findByText('1 visit to schedule');
    await press(/1 unread message/);
    expect(await screen.findByRole('tab', { name: 'Visits (1)' })).toBeOnTheScreen();
  },
);

test('a grower who opens the inbox is led to their representative', async () => {
  signIn(environment);
  await renderApp(environment, 'inbox');
  expect(await screen.findByText('The inbox is for representatives')).toBeOnTheScreen();
  await press('My representative');
  expect(await screen.findByText('Rui Carvalho')).toBeOnTheScreen();
});
