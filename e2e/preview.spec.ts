import type { Locator, Page } from '@playwright/test';
import { en } from '../src/i18n/locales/en';
import { openPreview } from './support/openPreview';
import { PreviewUser } from './support/PreviewUser';
import { expect, test } from './support/test';

async function findDarkThemeOption(page: Page): Promise<Locator> {
  const user = new PreviewUser(page);
  await user.openTab('More');
  return user.findControl('radio', en.more.themes.dark);
}

test('keeps stored data across a reload', async ({ page }) => {
  await openPreview(page, { theme: 'dark' });

  await openPreview(page);

  await expect(await findDarkThemeOption(page)).toBeChecked();
});

test('leaves the stored data unchanged by a scenario', async ({ page }) => {
  await openPreview(page, { scenario: 'sample', theme: 'dark' });

  await openPreview(page);

  await expect(await findDarkThemeOption(page)).not.toBeChecked();
});

test('starts a new journal after the key is lost', async ({ page }) => {
  const user = new PreviewUser(page);
  await openPreview(page, { scenario: 'sample,lost-key' });

  await user.pressButton(en.startup.startOver);
  await user.pressButton(en.startup.resetConfirm);

  await expect(page.getByRole('tab', { name: 'Journal' })).toBeVisible();
});
