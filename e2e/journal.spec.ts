import type { Locator, Page } from '@playwright/test';
import { en } from '../src/i18n/locales/en';
import { openPreview } from './support/openPreview';
import { PreviewUser } from './support/PreviewUser';
import { expect, test } from './support/test';

const { common, journal } = en;
/** 1,024 pixels square. */
const PHOTO_PATH = 'assets/images/icon.png';
const FIRST_PHOTO = journal.photoPosition(1, 1);

async function startEntryWithPhoto(page: Page): Promise<PreviewUser> {
  const user = new PreviewUser(page);
  await openPreview(page);
  await user.pressButton(journal.list.addFirst);
  await user.fillField(journal.editor.typeSymptom, 'flushing');
  await user.pressControl('radio', common.severityValue(6));
  await user.chooseFiles(journal.photo.choose, PHOTO_PATH);
  await expect(page.getByRole('button', { name: FIRST_PHOTO })).toBeEnabled();
  return user;
}

async function saveEntry(user: PreviewUser): Promise<void> {
  await user.page.getByRole('button', { name: common.save, exact: true }).click();
  await user.findControl('button', journal.list.add);
}

async function openSavedPhoto(user: PreviewUser): Promise<Locator> {
  await user.pressButton(/^Severity 6, flushing, .*1 photo$/);
  await user.pressButton(FIRST_PHOTO);
  return user.page.locator(`img[alt="${FIRST_PHOTO}"]`);
}

function getBox(locator: Locator): Promise<DOMRect> {
  return locator.evaluate((element) => element.getBoundingClientRect().toJSON() as DOMRect);
}

test('keeps an observation and its photo across a reload', async ({ page }) => {
  const user = await startEntryWithPhoto(page);
  await saveEntry(user);

  await openPreview(page);

  await expect(await openSavedPhoto(user)).toHaveJSProperty('naturalWidth', 1024);
});

test('crops to a free ratio by dragging a corner', async ({ page }) => {
  const user = await startEntryWithPhoto(page);
  await user.pressButton(FIRST_PHOTO);
  await page.getByTestId('crop-bottom-right').hover();
  const { left, bottom, width } = await getBox(page.getByTestId('crop-rectangle'));

  await page.mouse.down();
  await page.mouse.move(left + width / 2, bottom, { steps: 40 });
  await page.mouse.up();
  await user.pressButton(common.done);
  await saveEntry(user);

  const photo = await openSavedPhoto(user);
  await expect(photo).toHaveJSProperty('naturalHeight', 1024);
  const croppedWidth = await photo.evaluate((image: HTMLImageElement) => image.naturalWidth);
  expect(croppedWidth / 1024).toBeCloseTo(0.5, 1);
});

test('zooms a photo on a double tap', async ({ page }) => {
  const user = await startEntryWithPhoto(page);
  await saveEntry(user);
  const photo = await openSavedPhoto(user);

  await photo.dblclick({ delay: 30 });

  await expect.poll(async () => (await getBox(photo)).width).toBeCloseTo(3 * 390, 0);
});

test('follows a swipe to the next photo', async ({ page }) => {
  const user = new PreviewUser(page);
  await openPreview(page, { scenario: 'sample' });
  await user.pressButton(journal.photoCount(3));
  await user.pressButton(journal.photoPosition(1, 3));
  await page.locator(`img[alt="${journal.photoPosition(1, 3)}"]`).hover();

  await page.mouse.wheel(390, 0);

  await expect(page.getByRole('heading', { name: journal.photoPosition(2, 3) })).toBeVisible();
});

test('keeps the caret, Save and every severity reachable at 320 wide with large text and a keyboard', async ({
  page,
}) => {
  const user = new PreviewUser(page);
  // What a keyboard of 253 points leaves of a 568-point screen.
  await page.setViewportSize({ width: 320, height: 315 });
  await openPreview(page, { scenario: 'empty', fontScale: 2 });
  await user.pressButton(journal.list.addFirst);
  const notes = await user.findControl('textbox', common.notes);
  const saveButton = await user.findControl('button', common.save);
  await notes.fill(Array.from({ length: 19 }, (_, lineIndex) => `Line ${lineIndex + 1}\n`).join(''));

  await notes.pressSequentially('Line 20');

  const lastLineBottom = await notes.evaluate(
    (input) =>
      input.getBoundingClientRect().top +
      input.scrollHeight -
      input.scrollTop -
      parseFloat(getComputedStyle(input).paddingBottom),
  );
  expect(lastLineBottom).toBeLessThanOrEqual((await getBox(saveButton)).top);
  await expect(saveButton).toBeInViewport({ ratio: 1 });
  for (let severity = 0; severity <= 10; severity += 1) {
    const button = await user.findControl('radio', common.severityValue(severity));
    await button.click();
    await expect(button).toBeChecked();
    expect((await getBox(button)).width).toBeGreaterThanOrEqual(44);
  }
});

test('loads older pages while it scrolls', async ({ page }) => {
  await openPreview(page, { scenario: 'sample' });
  await page.getByRole('heading', { name: common.today }).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 900);
    await expect(page.getByRole('button', { name: 'Aug 2026' }).first()).toBeAttached({ timeout: 200 });
  }).toPass({ intervals: [0] });
});
