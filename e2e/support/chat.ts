import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import { API_URL } from './addresses';
import { SAMPLE_PASSWORD, type AppDriver } from './AppDriver';

export function getSamplePhotoPath(name: string) {
  return `dev/catalogue/images/disorders/${name}.webp`;
}

/** Registers a grower with no conversations and signs in. Alentejo's representative is Rui. */
export async function signInAsNewGrower(app: AppDriver, name: string) {
  const email = `${randomUUID()}@example.com`;
  const { request } = app.page;
  const response = await request.post(`${API_URL}/api/v1/auth/register`, {
    data: { email, name, password: SAMPLE_PASSWORD, profession: 'grower', language: app.language },
  });
  await expect(response).toBeOK();
  const headers = { Authorization: `Bearer ${(await response.json()).access_token}` };
  const location = { lat: 38.02, lon: -7.86, regionId: 'pt-alentejo', isLocationManual: true };
  await expect(
    await request.patch(`${API_URL}/api/v1/users/me`, { headers, data: location }),
  ).toBeOK();
  await app.signIn(email);
  return {
    deleteAccount: () =>
      request.delete(`${API_URL}/api/v1/users/me`, {
        headers,
        data: { password: SAMPLE_PASSWORD },
      }),
  };
}

export function getComposer(app: AppDriver) {
  return app.page.getByRole('textbox', { name: app.t('chat.composer.message') });
}

export async function sendText(app: AppDriver, text: string) {
  await getComposer(app).fill(text);
  await app.press(new RegExp(`^${app.t('chat.composer.send')}$`));
}

export async function attachFiles(app: AppDriver, paths: string[]) {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.press(app.t('chat.composer.gallery'));
  await (await fileChooser).setFiles(paths);
  await expect(
    app.page.getByRole('button', { name: app.t('chat.composer.gallery') }),
  ).toBeVisible();
}

export async function expectLoadedImage(page: Page, buttonName: string) {
  const image = page.getByRole('button', { name: buttonName }).locator('img').last();
  await expect
    .poll(() => image.evaluate((it: HTMLImageElement) => it.naturalWidth))
    .toBeGreaterThan(0);
}
