import { test } from '../support/fixtures';

test('home', async ({ app, capture }) => {
  await app.signIn();
  await app.open();
  await capture('home');
});
