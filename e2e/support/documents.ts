import { expect, type Page } from '@playwright/test';

/** Waits until the viewer has drawn something dark on the first page. */
export async function expectRenderedDocument(page: Page) {
  const canvas = page.frameLocator('iframe').locator('canvas').first();
  const hasDarkPixel = () =>
    canvas.evaluate((it: HTMLCanvasElement) => {
      const { data } = it.getContext('2d').getImageData(0, 0, it.width, it.height);
      return data.some((value, index) => index % 4 === 0 && value < 100 && data[index + 3] > 0);
    });
  await expect.poll(hasDarkPixel).toBe(true);
}
