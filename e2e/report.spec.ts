import { readFile } from 'node:fs/promises';
import { en } from '../src/i18n/locales/en';
import { openPreview } from './support/openPreview';
import { PreviewUser } from './support/PreviewUser';
import { readPdfPages } from './support/readPdfPages';
import { expect, test } from './support/test';

test('shares a PDF whose first page summarises the sample', async ({ page }) => {
  const user = new PreviewUser(page);
  await openPreview(page, { scenario: 'sample' });
  await user.openTab('More');
  await user.pressButton(en.more.report);

  const [download] = await Promise.all([
    page.waitForEvent('download', { timeout: 60_000 }),
    user.pressButton(en.report.share),
  ]);

  const [firstPage] = await readPdfPages(await readFile(await download.path()));
  expect(firstPage?.text).toMatch(/Alex Sample.*Allergies.*of 90.*Current medicines.*Tryptase.*µg\/L/);
});
