import type { Locator, Page } from '@playwright/test';
import { openPreviewWithClock } from './support/openPreview';
import { PreviewUser } from './support/PreviewUser';
import { expect, test } from './support/test';

/** Adds a reminder for 14:07 at 14:05, and returns the banner that it will show. */
async function addReminderTwoMinutesAhead(page: Page): Promise<Locator> {
  const user = new PreviewUser(page);
  const startTime = new Date('2027-01-10T14:05:00+01:00');
  await openPreviewWithClock(page, startTime, { scenario: 'empty' });
  await user.openTab('Health');
  await user.pressButton('Add medicine');
  await user.fillField('Name', 'Cetirizine');
  await user.fillField('Dose', '10');
  await user.pressButton('Add a time');
  await page.getByLabel('Choose a time').fill('14:07');
  await user.pressButton('Done');
  await page.clock.setSystemTime(startTime);
  await user.pressButton('Save');
  await expect(page.getByRole('checkbox', { name: 'Cetirizine 10 mg, 14:07' })).toBeVisible();
  // Scheduling shows nothing on screen; it ends long before the toast does.
  await expect(page.getByText('Saved')).toBeHidden({ timeout: 15_000 });
  return page.getByRole('dialog', { name: 'Time for Cetirizine 10mg' });
}

test('shows a reminder set 2 minutes ahead when it is due', async ({ page }) => {
  const banner = await addReminderTwoMinutesAhead(page);
  await page.clock.fastForward('01:00');
  await expect(banner).toBeHidden();

  await page.clock.fastForward('01:00');

  await expect(banner).toBeVisible();
});

test('records the dose from the Taken action', async ({ page }) => {
  const banner = await addReminderTwoMinutesAhead(page);
  await page.clock.fastForward('02:00');

  await banner.getByRole('button', { name: 'Taken' }).click();

  await expect(page.getByRole('checkbox', { name: /^Cetirizine 10 mg, Taken at 14:07/ })).toBeChecked();
});
