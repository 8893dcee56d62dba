import { expect, type Page } from '@playwright/test';

import { DEMO_NOTICE_DISMISSED_KEY } from '@/dev/app/demoNoticeKey';
import type { Language } from '@/domain/language';
import { createI18n } from '@/i18n/createI18n';
import { TOKEN_KEY } from '@/services/tokenStorage';
import type { SessionResponse, UserResponse } from '@/store/api/generated/publicApi';
import { buildUser } from '@/test/factories/account';
import { buildSetUpEntries, buildSliceEntry } from '@/test/storedState';

import { API_URL } from './addresses';

export const SAMPLE_PASSWORD = 'terrafolia1';

const API_PATTERN = `${API_URL}/api/v1`;

/** Sets up and drives the app in one browser page. */
export class AppDriver {
  readonly t;

  constructor(
    readonly page: Page,
    readonly language: Language,
  ) {
    this.t = createI18n(language).t;
  }

  /** Call before `open`. The page uses the driver's language, whatever the account's is. */
  async signIn(email = 'ana@example.com') {
    const response = await this.page.request.post(`${API_PATTERN}/auth/token`, {
      form: { username: email, password: SAMPLE_PASSWORD },
    });
    const session: SessionResponse = await response.json();
    const entries = buildSetUpEntries({ ...session.user, language: this.language });
    await this.seedStorage([...entries, [TOKEN_KEY, session.access_token]]);
    return session;
  }

  /** Call before `open`. The guest is in Beja, Alentejo, unless `fields` say otherwise. */
  async browseAsGuest(fields: Partial<UserResponse> = {}) {
    const user = buildUser({ language: this.language, ...fields });
    await this.seedStorage(buildSetUpEntries(user, { isGuest: true }));
  }

  async seedSlice(name: string, state: object) {
    await this.seedStorage([buildSliceEntry(name, state)]);
  }

  async open(path = '/') {
    await this.seedStorage([[DEMO_NOTICE_DISMISSED_KEY, 'true']]);
    await this.page.goto(path);
    await expect(
      this.page.locator('#root').getByText(/\S/).filter({ visible: true }).first(),
    ).toBeVisible();
  }

  async press(name: string | RegExp, role: Parameters<Page['getByRole']>[0] = 'button') {
    await this.page.getByRole(role, { name }).first().click();
  }

  /** Answers API requests whose path starts with `path`. */
  async mockResponse(path: string, json: unknown, status = 200) {
    await this.page.route(matchApiPath(path), (route) => route.fulfill({ status, json }));
  }

  async failRequests(path = '/') {
    await this.mockResponse(path, { code: 'internal_server_error', message: '' }, 500);
  }

  /** Fails requests as a lost connection does, while the page itself can still load. */
  async abortRequests(path = '/') {
    await this.page.route(matchApiPath(path), (route) => route.abort());
  }

  async stallRequests(path = '/') {
    await this.page.route(matchApiPath(path), () => {});
  }

  /** Seeds each key only if it is unset, so that a reload keeps what the app stored. */
  private async seedStorage(entries: [string, string][]) {
    await this.page.addInitScript((items) => {
      if (window !== window.top) return;
      for (const [key, value] of items) localStorage[key] ??= value;
    }, entries);
  }
}

function matchApiPath(path: string) {
  return (url: URL) => url.href.startsWith(API_PATTERN + path);
}
