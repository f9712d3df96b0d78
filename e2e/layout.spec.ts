import type { Locator, Page } from '@playwright/test';
import { en } from '../src/i18n/locales/en';
import { openScreenState } from './support/screenStates';
import { PreviewUser } from './support/PreviewUser';
import { expect, test } from './support/test';
import { applyVariant, VARIANTS, type Variant } from './support/variants';
import { waitUntilIdle } from './support/waitUntilIdle';

const { care, common, journal } = en;
const TYPED_TEXT = 'Ask about the new dose';

async function openSample(page: Page, variant: Variant): Promise<PreviewUser> {
  await openScreenState(page, { name: 'sample', scenario: 'sample' }, variant);
  return new PreviewUser(page);
}

async function resizeWindow(page: Page, variant: Variant): Promise<void> {
  await applyVariant(page, variant);
  await waitUntilIdle(page);
}

async function getTop(locator: Locator): Promise<number | undefined> {
  await waitUntilIdle(locator.page());
  return (await locator.boundingBox())?.y;
}

test('an editor keeps its text when the window widens to a tablet', async ({ page }) => {
  const user = await openSample(page, VARIANTS.light);
  await user.pressButton(journal.list.add);
  await user.fillField(common.notes, TYPED_TEXT);

  await resizeWindow(page, VARIANTS['tablet-landscape']);

  await expect(page.getByRole('textbox', { name: common.notes })).toHaveValue(TYPED_TEXT);
});

test('a sheet of the detail pane keeps its text when the window narrows to a phone', async ({ page }) => {
  const user = await openSample(page, VARIANTS['tablet-landscape']);
  await user.openTab(common.tabs.Care);
  await user.pressButton(care.preparation.add);
  await user.fillField(care.preparation.placeholder, TYPED_TEXT);

  await resizeWindow(page, VARIANTS.light);

  await expect(page.getByRole('textbox', { name: care.preparation.placeholder })).toHaveValue(TYPED_TEXT);
});

test('the journal keeps its scroll position after an observation was opened', async ({ page }) => {
  const user = await openSample(page, VARIANTS.small);
  const row = await user.findControl('button', journal.photoCount(3));
  await row.evaluate((element) => element.scrollIntoView());
  const expectedTop = await getTop(row);

  await row.click();
  await user.pressButton(common.back);

  expect(await getTop(row)).toBe(expectedTop);
});
