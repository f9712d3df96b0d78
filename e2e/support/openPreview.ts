import type { BrowserContextOptions, Page } from '@playwright/test';
import type { PreviewOptions } from '../../dev/scenarios/parsePreviewOptions';
import { PREVIEW_ORIGIN } from '../../dev/scripts/previewServer';
import { PHONE } from './variants';

export const STEP_TIMEOUT_MS = 15_000;
const LOAD_TIMEOUT_MS = 45_000;
// In the afternoon, some of the sample's doses are taken and some are still due.
const START_TIME = '14:30';
// The sample is relative to the day, so a fixed day gives the same records in each run.
const START_DATE = '2027-01-10';
const EXPO_OVERLAY_SELECTOR = '.__expo_fast_refresh, #error-toast, #error-overlay';

export const BASE_CONTEXT_OPTIONS = {
  baseURL: PREVIEW_ORIGIN,
  viewport: PHONE.viewport,
  locale: 'en-GB',
  timezoneId: 'Europe/Paris',
} satisfies BrowserContextOptions;

/** The preview's query parameters. `scenario` is a comma-separated list, such as `sample,offline`. */
export interface PreviewQuery extends Pick<PreviewOptions, 'theme' | 'language' | 'time' | 'date'> {
  scenario?: string;
  count?: number;
  fontScale?: number;
}

/** Resolves when the app has hidden its splash screen. */
async function loadPreview(page: Page, query: PreviewQuery): Promise<void> {
  const parameters = Object.entries(query)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => [name, String(value)]);
  await page.goto(`/?${new URLSearchParams(parameters).toString()}`, { timeout: LOAD_TIMEOUT_MS });
  await page.addStyleTag({ content: `${EXPO_OVERLAY_SELECTOR} { display: none !important }` });
  await page.locator('body[data-ready]').waitFor({ state: 'attached', timeout: LOAD_TIMEOUT_MS });
}

/** Starts the app's clock at `START_TIME` on `START_DATE`. Without a scenario, it opens the persistent storage. */
export function openPreview(page: Page, query: PreviewQuery = {}): Promise<void> {
  return loadPreview(page, { time: START_TIME, date: START_DATE, ...query });
}

/** Starts Playwright's clock at `startTime`, so that the test can move the time with `page.clock`. */
export async function openPreviewWithClock(
  page: Page,
  startTime: Date,
  query: PreviewQuery = {},
): Promise<void> {
  await page.clock.install({ time: startTime });
  await loadPreview(page, query);
}
