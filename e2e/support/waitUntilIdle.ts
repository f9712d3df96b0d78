import type { Page } from '@playwright/test';

const QUIET_PERIOD_MS = 350;
// A loading indicator never stops changing.
const MAX_WAIT_MS = 3000;

/** Resolves when the document has not changed for `QUIET_PERIOD_MS` and its fonts and images are loaded. */
export async function waitUntilIdle(page: Page): Promise<void> {
  await page.evaluate(
    async ({ quietPeriodMs, maxWaitMs }) => {
      await new Promise((resolve) => {
        let quietTimer = setTimeout(resolve, quietPeriodMs);
        const observer = new MutationObserver(() => {
          clearTimeout(quietTimer);
          quietTimer = setTimeout(resolve, quietPeriodMs);
        });
        observer.observe(document.body, { attributes: true, childList: true, subtree: true });
        setTimeout(() => resolve(observer.disconnect()), maxWaitMs);
      });
      await document.fonts.ready;
      const eagerImages = Array.from(document.images).filter((image) => image.loading !== 'lazy');
      await Promise.allSettled(eagerImages.map((image) => image.decode()));
    },
    { quietPeriodMs: QUIET_PERIOD_MS, maxWaitMs: MAX_WAIT_MS },
  );
}
