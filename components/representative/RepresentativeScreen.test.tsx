import { act, screen, waitFor } from '@testing-library/react-native';

import { createEnvironment, type Environment } from '@/test/environment';
import { buildVisit } from '@/test/factories/visit';
import {
  browseAsGuest,
  enterText,
  press,
  renderApp,
  restartApp,
  setOnline,
  signIn,
} from '@/test/renderApp';

let environment: Environment;

beforeEach(() => {
  environment = createEnvironment();
});

async function openAsGrower(path = 'representative') {
  signIn(environment);
  await renderApp(environment, path);
}

describe('the card on More', () => {
  test("opens the representative's name, role and region", async () => {
    await openAsGrower('more');
    await press(/Your representative in Alentejo/);
    expect(await screen.findByRole('heading', { name: 'Rui Carvalho' })).toBeOnTheScreen();
    expect(screen.getByText('Technical sales representative')).toBeOnTheScreen();
    expect(screen.getByText('Alentejo')).toBeOnTheScreen();
  });

  test('counts unread messages as they arrive', async () => {
    environment.chat.addMessage({ senderId: 'user-rui' });
    await openAsGrower('more');
    await screen.findByLabelText('1 unread message');
    await act(async () => environment.chat.addMessage({ senderId: 'user-rui' }));
    expect(await screen.findByLabelText('2 unread messages')).toBeOnTheScreen();
  });

  test('names the team when the region has no representative', async () => {
    environment.visits.contact.representative = null;
    await openAsGrower('more');
    expect(await screen.findByText('No representative in Alentejo yet')).toBeOnTheScreen();
  });

  test('still offers Message offline, with nothing cached', async () => {
    await setOnline(environment, false);
    await openAsGrower('more');
    expect(await screen.findByText('Details appear when you have signal')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Message' })).toBeEnabled();
  });
});

describe('visit requests', () => {
  test('a date that the representative schedules appears at once', async () => {
    environment.visits.saveVisit(buildVisit());
    await openAsGrower();
    await screen.findByText('Requested');
    await act(async () =>
      environment.visits.saveVisit(
        buildVisit({ status: 'scheduled', scheduledDate: '2027-03-01' }),
      ),
    );

    expect(await screen.findByText('Scheduled')).toBeOnTheScreen();
    expect(screen.getByLabelText('Monday, 1 March 2027')).toBeOnTheScreen();
    expect(screen.getByText('Requested for 14 Jan 2027')).toBeOnTheScreen();
  });

  test('a cancellation shows even if the list cannot be refetched', async () => {
    environment.visits.saveVisit(buildVisit());
    await openAsGrower();
    await press('Cancel visit');
    environment.server.failRoute('GET /visit-requests');
    await press('Yes, cancel it');

    expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Cancel visit' })).toBeNull();
  });

  test('cancelling offline says so and leaves the visit open', async () => {
    environment.visits.saveVisit(buildVisit());
    await openAsGrower();
    await press('Cancel visit');
    await setOnline(environment, false);
    await press('Yes, cancel it');
    expect(await screen.findByText(/Check your signal/)).toBeOnTheScreen();

    await press('Keep visit');
    expect(screen.getByText('Requested')).toBeOnTheScreen();
  });

  test('a failure to load them leaves the representative on screen', async () => {
    environment.server.failRoute('GET /visit-requests');
    await openAsGrower();
    expect(await screen.findByText('Your visit requests did not load.')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Rui Carvalho' })).toBeOnTheScreen();
  });
});

test('an earlier thread shows its unread count and opens', async () => {
  const { id } = environment.chat.addConversation({ isOpen: false });
  environment.chat.addMessage({
    conversationId: id,
    senderId: 'user-rui',
    text: 'Apply in March.',
  });
  await openAsGrower();
  expect(await screen.findByLabelText('1 unread message')).toBeOnTheScreen();
  await press(/Read only/);
  expect(await screen.findByText(/Your representative has changed/)).toBeOnTheScreen();
});

test('the representative, threads and visits are readable after an offline restart', async () => {
  environment.visits.saveVisit(buildVisit({ note: 'South block' }));
  environment.chat.addMessage({ text: 'Leaves are yellow.' });
  await openAsGrower();
  await screen.findByText('South block');
  await setOnline(environment, false);
  await restartApp(environment, 'representative');

  expect(await screen.findByText('No connection. Showing saved content.')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Rui Carvalho' })).toBeOnTheScreen();
  expect(screen.getByText('You: Leaves are yellow.')).toBeOnTheScreen();
  expect(screen.getByText('South block')).toBeOnTheScreen();
});

test('a guest sees the representative and is invited to register', async () => {
  browseAsGuest(environment);
  await renderApp(environment, 'representative');
  expect(await screen.findByText('Rui Carvalho')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Create account' })).toBeOnTheScreen();
  expect(environment.server.requests.map(({ path }) => path)).not.toContain('/visit-requests');
});

test('without a location, the screen asks for one', async () => {
  await renderApp(environment, 'representative');
  expect(await screen.findByRole('button', { name: 'Set location' })).toBeOnTheScreen();
});

describe('the general contact form', () => {
  beforeEach(async () => {
    environment.visits.contact.representative = null;
    await openAsGrower();
  });

  test('queues a message offline and delivers it once on reconnection', async () => {
    await enterText('Your message', 'Who covers my area?');
    await setOnline(environment, false);
    await press('Send message');
    expect(await screen.findByText(/Waiting to send/)).toBeOnTheScreen();

    await setOnline(environment, true);
    await waitFor(() =>
      expect(environment.chat.messages).toMatchObject([{ text: 'Who covers my area?' }]),
    );
  });

  test('refuses an empty message', async () => {
    await press('Send message');
    expect(screen.getByText('Write your message first.')).toBeOnTheScreen();
  });

  test('names the limit and keeps a message that is too long', async () => {
    await enterText('Your message', 'a'.repeat(2001));
    await press('Send message');
    expect(screen.getByText(/up to 2\s?000 characters/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Your message')).toHaveDisplayValue('a'.repeat(2001));
  });
});
