import { AxeBuilder } from '@axe-core/playwright';
import { test as base, expect } from '@playwright/test';

import { findSupportedLanguage } from '@/domain/language';

import { AppDriver } from './AppDriver';

/** Time for images to decode and for screen transitions to end. */
const SETTLE_DELAY_MS = 700;

interface Fixtures {
  app: AppDriver;
  /** Saves screenshots/<project>/<name>.png and checks the screen's accessibility. */
  capture: (name: string) => Promise<void>;
}

function haveVisibleImagesLoaded() {
  return [...document.images].every((image) => {
    const { top, bottom, left, right } = image.getBoundingClientRect();
    return image.complete || bottom <= 0 || right <= 0 || top >= innerHeight || left >= innerWidth;
  });
}

export const test = base.extend<Fixtures>({
  app: async ({ page, locale }, provide) => {
    // Against a development server, an edit would otherwise reload the page mid-test.
    await page.routeWebSocket(/\/(hot|message)$/, () => {});
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    await provide(new AppDriver(page, findSupportedLanguage([locale?.slice(0, 2) ?? null])));
    expect(pageErrors).toEqual([]);
  },

  capture: async ({ page }, provide, { project }) => {
    await provide(async (name) => {
      await page.waitForTimeout(SETTLE_DELAY_MS);
      await page.waitForFunction(haveVisibleImagesLoaded);
      await page.screenshot({ path: `screenshots/${project.name}/${name}.png` });
      if (!project.metadata.checksAccessibility) return;
      const { violations } = await new AxeBuilder({ page }).analyze();
      const seriousViolations = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .map(({ id, nodes }) => `${id}: ${nodes[0]?.html.slice(0, 200)}`);
      expect.soft(seriousViolations, `accessibility of ${name}`).toEqual([]);
    });
  },
});

export { expect };
