import { randomUUID } from 'node:crypto';

import type { SessionResponse } from '@/store/api/generated/publicApi';

import { API_URL } from './addresses';
import { SAMPLE_PASSWORD, type AppDriver } from './AppDriver';

export function createUniqueEmail() {
  return `ines.${randomUUID().slice(0, 6)}@example.com`;
}

/** Registers an account that a test may change or delete, and returns its email. */
export async function registerAccount({ page }: AppDriver, profile: object = {}) {
  const email = createUniqueEmail();
  const response = await page.request.post(`${API_URL}/api/v1/auth/register`, {
    data: {
      email,
      password: SAMPLE_PASSWORD,
      name: 'Inês Figueiredo',
      profession: 'grower',
      language: 'en',
    },
  });
  const session: SessionResponse = await response.json();
  await page.request.patch(`${API_URL}/api/v1/users/me`, {
    headers: { Authorization: `Bearer ${session.access_token}` },
    data: profile,
  });
  return email;
}

/** Screens below the top one stay in the page, so only a visible field counts. */
export async function fillField({ page }: AppDriver, label: string, text: string) {
  await page.getByRole('textbox', { name: label, exact: true }).fill(text);
}
