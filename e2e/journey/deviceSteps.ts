import type { Locator, Page } from '@playwright/test';
import { openPreviewWithClock } from '../support/openPreview';
import { PreviewUser } from '../support/PreviewUser';
import { test } from '../support/test';

const DOWNLOAD_TIMEOUT_MS = 60_000;

/** Opens the preview on its persistent storage, with a clock that starts at `timestamp` and keeps running. */
export async function launchApp(page: Page, timestamp: string): Promise<PreviewUser> {
  await openPreviewWithClock(page, new Date(timestamp));
  return new PreviewUser(page);
}

/**
 * Returns the app to the foreground at `timestamp`.
 * `clock.fastForward` is no alternative: after it, no timer fires in a new iframe, such as the PDF viewer's.
 */
export async function resumeApp({ page }: PreviewUser, timestamp: string): Promise<void> {
  await page.clock.setSystemTime(new Date(timestamp));
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
}

export function findNotification({ page }: PreviewUser, title: string): Locator {
  return page.getByRole('dialog', { name: title });
}

/** Waits for the banners that fell due, which all appear at once, and closes them. */
export async function dismissNotifications({ page }: PreviewUser): Promise<void> {
  const banners = page.locator('dialog[data-kind=banner]');
  await banners.first().waitFor();
  await banners.evaluateAll((dialogs: HTMLDialogElement[]) => dialogs.forEach((dialog) => dialog.close()));
}

/** Returns the sorted identifiers that the preview's scheduler holds. */
export async function listScheduledIdentifiers({ page }: PreviewUser): Promise<string[]> {
  const json = await page.evaluate(() => localStorage.getItem('pendingNotifications'));
  const notifications = JSON.parse(json ?? '[]') as { request: { identifier: string } }[];
  return notifications.map(({ request }) => request.identifier).sort();
}

/** In the preview, sharing and printing are downloads. Returns the path of the file. */
export async function downloadFile(user: PreviewUser, buttonName: string): Promise<string> {
  const [download] = await Promise.all([
    user.page.waitForEvent('download', { timeout: DOWNLOAD_TIMEOUT_MS }),
    user.pressButton(buttonName),
  ]);
  const outputPath = test.info().outputPath(download.suggestedFilename());
  await download.saveAs(outputPath);
  return outputPath;
}
