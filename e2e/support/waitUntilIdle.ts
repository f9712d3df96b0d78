import type { Page } from '@playwright/test';

const IDLE_PERIOD_MS = 350;
// A loading indicator never stops changing.
const MAX_WAIT_MS = 3000;

/** Resolves when the document has not changed for `IDLE_PERIOD_MS` and its fonts and images are loaded. */
export async function waitUntilIdle(page: Page): Promise<void> {
  await page.evaluate(
    async ({ idlePeriodMs, maxWaitMs }) => {
      await new Promise((resolve) => {
        let idleTimer = setTimeout(resolve, idlePeriodMs);
        const observer = new MutationObserver(() => {
          clearTimeout(idleTimer);
          idleTimer = setTimeout(resolve, idlePeriodMs);
        });
        observer.observe(document.body, { attributes: true, childList: true, subtree: true });
        setTimeout(() => resolve(observer.disconnect()), maxWaitMs);
      });
      await document.fonts.ready;
      const eagerImages = Array.from(document.images).filter((image) => image.loading !== 'lazy');
      await Promise.allSettled(eagerImages.map((image) => image.decode()));
    },
    { idlePeriodMs: IDLE_PERIOD_MS, maxWaitMs: MAX_WAIT_MS },
  );
}
