import { toCalendarDate } from '@/domain/visitDates';

import { AppDriver } from './support/AppDriver';
import { signInAsNewGrower } from './support/chat';
import { expect, test } from './support/fixtures';

const GROWER_NAME = 'Duarte Medeiros';
const FIRST_OF_MARCH = /, 1 March \d{4}$/;

function getNextFirstOfMarch() {
  const now = new Date();
  return toCalendarDate(new Date(now.getFullYear() + (now.getMonth() < 2 ? 0 : 1), 2, 1));
}

test.use({ timezoneId: 'Atlantic/Azores' });

test('a visit requested in the Azores for 1 March is scheduled in Madrid for 1 March', async ({
  app: grower,
  browser,
}) => {
  const account = await signInAsNewGrower(grower, GROWER_NAME);
  // A tall page renders the whole list, wherever the new request falls in it.
  const page = await browser.newPage({
    timezoneId: 'Europe/Madrid',
    viewport: { width: 390, height: 2400 },
  });
  const representative = new AppDriver(page, 'en');
  try {
    await representative.signIn('rui@example.com');
    await Promise.all([grower.open('/representative/visit'), representative.open('/inbox')]);
    await representative.press('Visits', 'tab');

    await grower.page.getByLabel('Preferred date').fill(getNextFirstOfMarch());
    await grower.page.getByRole('button', { name: 'Send request' }).dblclick();
    await expect(grower.page.getByText('Waiting for confirmation')).toHaveCount(1);

    const card = page.getByTestId('visit').filter({ hasText: GROWER_NAME });
    await expect(card.getByRole('img', { name: FIRST_OF_MARCH })).toBeVisible();
    await card.getByRole('button', { name: 'Schedule' }).click();
    await representative.press('Confirm date');

    await expect(grower.page.getByText('Will visit you on this day')).toBeVisible();
    await expect(grower.page.getByRole('img', { name: FIRST_OF_MARCH })).toBeVisible();
  } finally {
    await account.deleteAccount();
    await page.close();
  }
});
