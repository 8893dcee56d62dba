import { getCalendarDateFromToday } from '@/domain/visitDates';
import { buildConversation, buildMessage } from '@/test/factories/chat';

import { expect, test } from '../support/fixtures';

const VACANT_REGION = {
  regionId: 'pt-alentejo',
  regionName: { en: 'Alentejo' },
  representative: null,
};
const EMPTY_PAGE = { items: [], nextCursor: null, totalUnreadCount: 0 };

test('a grower with a representative', async ({ app, capture, page }) => {
  await app.signIn();
  await app.open('/more');
  await expect(page.getByText('Rui Carvalho')).toBeVisible();
  await app.press('Rui Carvalho');
  await capture('representative');
  await page.getByText(app.t('representative.visits.status.done')).scrollIntoViewIfNeeded();
  await capture('representative-visits');
  await app.press(app.t('representative.visits.cancel'));
  await capture('representative-visit-cancel');

  await app.abortRequests();
  await app.open('/representative');
  await expect(page.getByText(app.t('common.banner.offline')).last()).toBeVisible();
  await capture('representative-offline');
});

test('requesting a visit', async ({ app, capture, page }) => {
  await app.signIn();
  await app.open('/representative/visit');
  await capture('representative-request');

  const dateField = page.getByLabel(app.t('representative.request.date'));
  const noteField = page.getByLabel(app.t('representative.request.note'));
  await dateField.fill(getCalendarDateFromToday(-3));
  await noteField.fill('Olival. '.repeat(300));
  await capture('representative-request-invalid');

  await dateField.fill(getCalendarDateFromToday(3));
  await noteField.fill('The lower leaves in the south block are yellowing.');
  await app.abortRequests('/visit-requests');
  await app.press(app.t('representative.request.send'));
  await page.getByRole('alert').last().scrollIntoViewIfNeeded();
  await capture('representative-request-offline');
});

test('a region without a representative', async ({ app, capture, page }) => {
  const earlierThread = buildConversation({
    isOpen: false,
    unreadCount: 2,
    lastMessage: buildMessage({ senderId: 'user-rui', text: 'A colleague will take over soon.' }),
  });
  await app.signIn();
  await app.mockResponse('/representative', VACANT_REGION);
  await app.mockResponse('/conversations', {
    ...EMPTY_PAGE,
    items: [earlierThread],
    totalUnreadCount: 2,
  });
  await app.mockResponse('/visit-requests', []);
  await app.open('/more');
  await capture('representative-card-vacant');
  await app.press(app.t('representative.team'));
  await capture('representative-vacant');
  await page.getByText(app.t('representative.visits.noneMessage')).scrollIntoViewIfNeeded();
  await capture('representative-earlier-threads');
});

test('a guest', async ({ app, capture }) => {
  await app.browseAsGuest();
  await app.open('/inbox');
  await capture('representative-inbox-restricted');
  await app.press(app.t('representative.title'));
  await capture('representative-guest');
});

test('a grower with nothing loaded', async ({ app, capture }) => {
  await app.signIn();
  await app.stallRequests();
  await app.open('/representative');
  await capture('representative-loading');
  await app.failRequests();
  await app.open('/representative');
  await capture('representative-error');
});

test('the inbox', async ({ app, capture, page }) => {
  await app.signIn('rui@example.com');
  await app.open();
  await app.press(app.t('representative.inbox.title'));
  await capture('representative-inbox');
  await app.press(app.t('representative.visits.title'), 'tab');
  await capture('representative-inbox-visits');
  await page
    .getByRole('button', { name: app.t('representative.visits.schedule'), exact: true })
    .first()
    .click();
  await capture('representative-inbox-schedule');
  await app.press(app.t('common.close'));
  await app.press(app.t('representative.visits.complete'));
  await capture('representative-inbox-complete');

  await app.abortRequests();
  await app.open('/inbox');
  await capture('representative-inbox-offline');
});

test('the inbox with nothing to show', async ({ app, capture }) => {
  await app.signIn('rui@example.com');
  await app.stallRequests('/conversations');
  await app.failRequests('/visit-requests');
  await app.open('/inbox');
  await capture('representative-inbox-loading');
  await app.press(app.t('representative.visits.title'), 'tab');
  await capture('representative-inbox-error');

  await app.mockResponse('/conversations', EMPTY_PAGE);
  await app.mockResponse('/visit-requests', []);
  await app.open('/representative');
  await capture('representative-own-account');
  await app.press(app.t('representative.ownAccount.action'));
  await capture('representative-inbox-empty');
  await app.press(app.t('representative.visits.title'), 'tab');
  await capture('representative-inbox-no-visits');
});
