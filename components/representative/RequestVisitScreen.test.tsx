import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createEnvironment } from '@/test/environment';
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

const PATH = 'representative/visit';
const NOTE_LABEL = 'Note (optional)';

beforeEach(() => {
  jest.setSystemTime(Date.parse('2027-01-11T09:30:00Z'));
});

async function openForm() {
  const environment = createEnvironment();
  signIn(environment);
  await renderApp(environment, PATH);
  return environment;
}

async function pickDate(date: Date) {
  const event = { nativeEvent: { timestamp: date.getTime(), utcOffset: 0 } };
  if (Platform.OS === 'android') {
    jest
      .mocked(DateTimePickerAndroid.open)
      .mockImplementation((props) => props.onValueChange?.(event, date));
  }
  await press(/^Preferred date/);
  if (Platform.OS === 'ios')
    await fireEvent(screen.getByTestId('date-picker'), 'valueChange', event, date);
}

test('a request carries the picked date, the note and the region, and is then listed', async () => {
  const { server } = await openForm();
  await pickDate(new Date(2027, 2, 1));
  await enterText(NOTE_LABEL, 'South block');
  await press('Send request');

  expect(await screen.findByText('Waiting for confirmation')).toBeOnTheScreen();
  expect(screen.getByLabelText('Monday, 1 March 2027')).toBeOnTheScreen();
  expect(
    server.requests.find(({ path, method }) => method === 'POST' && path === '/visit-requests')
      ?.body,
  ).toMatchObject({
    preferredDate: '2027-03-01',
    note: 'South block',
    regionId: 'pt-alentejo',
    utcOffsetMinutes: 0,
  });
});

test('a day of the next two weeks is chosen with one tap', async () => {
  await openForm();
  await press('Friday, 15 January 2027', 'radio');
  expect(
    screen.getByRole('button', { name: 'Preferred date, Friday, 15 January 2027' }),
  ).toBeOnTheScreen();
});

test('a draft whose date has since passed is refused', async () => {
  await openForm();
  await enterText(NOTE_LABEL, 'South block');
  await press('Back');
  jest.setSystemTime(Date.parse('2027-01-13T09:30:00Z'));
  await press('More', 'tab');
  await press('Request visit');

  expect(await screen.findByText(/That date has passed/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send request' })).toBeDisabled();
});

test("the server's refusal of a date is explained", async () => {
  const { server } = await openForm();
  server.failRoute('POST /visit-requests', 422, 'visit_date_in_past');
  await press('Send request');
  expect(await screen.findByText(/Not sent.*That date has passed/)).toBeOnTheScreen();
});

test('a note over the limit names the limit and is not sent', async () => {
  await openForm();
  await enterText(NOTE_LABEL, 'a'.repeat(2001));
  expect(screen.getByText(/up to 2\s?000 characters/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send request' })).toBeDisabled();
});

test('a request that fails offline survives a restart and can be sent later', async () => {
  const environment = await openForm();
  await enterText(NOTE_LABEL, 'South block');
  await setOnline(environment, false);
  await press('Send request');
  expect(await screen.findByText(/Not sent.*No connection/)).toBeOnTheScreen();

  await setOnline(environment, true);
  await restartApp(environment, PATH);
  await press('Send request');
  await screen.findByText('Waiting for confirmation');
  expect(environment.visits.requests).toMatchObject([{ note: 'South block' }]);
});

test('the note is kept after leaving the screen', async () => {
  const environment = createEnvironment();
  signIn(environment);
  await renderApp(environment, 'representative');
  await press('Request visit');
  await enterText(NOTE_LABEL, 'South block');
  await press('Back');
  await press('Request visit');
  expect(await screen.findByLabelText(NOTE_LABEL)).toHaveDisplayValue('South block');
});

test('the form is empty again after a request is sent', async () => {
  await openForm();
  await enterText(NOTE_LABEL, 'South block');
  await press('Send request');
  await press('Request visit');
  expect(await screen.findByLabelText(NOTE_LABEL)).toHaveDisplayValue('');
});

test('a double tap makes one request', async () => {
  const { server } = await openForm();
  const button = await screen.findByRole('button', { name: 'Send request' });
  const { onClick } = button.props;
  const event = { nativeEvent: {}, currentTarget: button, target: button };
  await act(async () => {
    onClick(event);
    onClick(event);
  });

  await screen.findByText('Waiting for confirmation');
  expect(
    server.requests.filter(({ path, method }) => method === 'POST' && path === '/visit-requests'),
  ).toHaveLength(1);
});

test('sending again after a lost response stores one visit', async () => {
  const { server, visits } = await openForm();
  server.addRoute('POST /visit-requests', ({ body }) => {
    const isFirstAttempt = visits.requests.length === 0;
    const visit = visits.saveVisit(buildVisit(body));
    if (isFirstAttempt) throw new TypeError('Network request failed');
    return visit;
  });
  await press('Send request');
  await screen.findByText(/Not sent/);
  await press('Send request');

  await screen.findByText('Waiting for confirmation');
  expect(visits.requests).toHaveLength(1);
});

test('a guest is invited to register', async () => {
  const environment = createEnvironment();
  browseAsGuest(environment);
  await renderApp(environment, PATH);
  expect(await screen.findByRole('button', { name: 'Create account' })).toBeOnTheScreen();
});

test('a representative is led to the inbox', async () => {
  const environment = createEnvironment();
  signIn(environment, { id: 'user-rui', role: 'rep' });
  await renderApp(environment, PATH);
  await press('Open inbox');
  expect(await screen.findByText('No conversations yet')).toBeOnTheScreen();
});
