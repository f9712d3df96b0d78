import { readFile, writeFile } from 'node:fs/promises';
import { printHtmlToPdf } from '../dev/scripts/printHtmlToPdf';
import { createEmergencyCard, type EmergencyCard } from '../src/domain/emergency/emergencyCard';
import type { Profile } from '../src/domain/profile/profile';
import { createLocalization } from '../src/i18n/createLocalization';
import { renderEmergencyCard } from '../src/services/emergency/renderEmergencyCard';
import { buildProfile, buildTreatment } from '../test/builders';
import { LOCALES } from '../test/fakes/FakeLocaleSource';
import { openPreview } from './support/openPreview';
import { PreviewUser } from './support/PreviewUser';
import { readPdfPages } from './support/readPdfPages';
import { expect, test } from './support/test';

const POINTS_PER_PIXEL = 0.75;
const MILLIMETRES_PER_POINT = 25.4 / 72;

function listNames(prefix: string, count: number): string[] {
  return Array.from({ length: count }, (_, index) => `${prefix}${String(index).padStart(3, '0')}`);
}

function buildCard(profile: Partial<Profile>, medicineNames: string[] = []): EmergencyCard {
  return createEmergencyCard(
    {
      profile: buildProfile({ fullName: 'Alex Sample', diagnosis: 'mcas', ...profile }),
      treatments: medicineNames.map((name, index) =>
        buildTreatment({
          name,
          isRescue: index < 3,
          expiresOn: '2027-01-09',
          reminderTimes: ['08:00', '20:00'],
        }),
      ),
      doctors: [],
      baselineTryptase: null,
    },
    '2027-01-10',
  );
}

function buildLongCard(
  allergyCount: number,
  medicineCount: number,
): { card: EmergencyCard; names: string[] } {
  const allergies = listNames('Allergen', allergyCount);
  const medicinesToAvoid = listNames('Avoided', medicineCount);
  const medicineNames = listNames('Medicine', medicineCount);
  const profile = {
    allergies,
    medicinesToAvoid,
    triggers: listNames('Trigger', 20),
    emergencyNotes: 'Two adrenaline pens are in the front pocket of my bag. '.repeat(12),
    emergencyContacts: listNames('Contact', 3).map((name) => ({ name, phone: '+442079460123' })),
  };
  return {
    card: buildCard(profile, medicineNames),
    names: [...allergies, ...medicinesToAvoid, ...medicineNames],
  };
}

async function printCard(card: EmergencyCard, localeTag: keyof typeof LOCALES = 'en-GB'): Promise<string[]> {
  const { html } = renderEmergencyCard(createLocalization('system', LOCALES[localeTag]), card);
  const pdf = await printHtmlToPdf(html);
  await writeFile(test.info().outputPath('card.pdf'), pdf);
  return (await readPdfPages(pdf)).map(({ text }) => text);
}

/** Returns the names that are not on both the sheet and the cut-out. */
function listMissingNames(pages: string[], names: string[]): string[] {
  const text = pages.join(' ');
  return names.filter((name) => text.split(name).length - 1 !== 2);
}

test('prints the sample card on one page from the app', async ({ page }) => {
  await openPreview(page, { scenario: 'sample' });
  const user = new PreviewUser(page);
  await user.pressButton('Emergency card');

  const [download] = await Promise.all([page.waitForEvent('download'), user.pressButton('Print')]);
  const pdfPath = test.info().outputPath('card.pdf');
  await download.saveAs(pdfPath);
  const pages = await readPdfPages(await readFile(pdfPath));

  expect(pages).toHaveLength(1);
  for (const expectedText of ['Systemic mastocytosis', 'Wasp venom', '28.4 µg/L', '+44 20 7946 0123']) {
    expect(pages[0]?.text).toContain(expectedText);
  }
});

test('prints "None recorded" on the sheet and the cut-out without allergies', async () => {
  const pages = await printCard(buildCard({}));

  expect(listMissingNames(pages, ['None recorded'])).toEqual([]);
});

test("prints the patient's markup as text", async () => {
  const [pageText] = await printCard(buildCard({ emergencyNotes: '<b>Pen</b> & <!-- plan' }));

  expect(pageText).toContain('<b>Pen</b> & <!-- plan');
});

test('sizes each panel of the cut-out like a bank card', async ({ page }) => {
  const { html, page: layout } = renderEmergencyCard(
    createLocalization('en', LOCALES['en-GB']),
    buildCard({}),
  );
  await page.setViewportSize({
    width: Math.round((layout.width - 2 * layout.margin) / POINTS_PER_PIXEL),
    height: 1000,
  });
  await page.setContent(html);

  const { width = 0, height = 0 } = (await page.locator('.wallet').boundingBox()) ?? {};

  const millimetresPerPixel = POINTS_PER_PIXEL * MILLIMETRES_PER_POINT;
  expect((width / 2) * millimetresPerPixel).toBeCloseTo(85.6, 0);
  expect(height * millimetresPerPixel).toBeCloseTo(54, 0);
});

for (const localeTag of ['de-DE', 'en-US'] as const) {
  test(`fits 40 allergies and 25 medicines on one page in ${localeTag}`, async () => {
    const { card, names } = buildLongCard(40, 25);

    const pages = await printCard(card, localeTag);

    expect(pages).toHaveLength(1);
    expect(listMissingNames(pages, names)).toEqual([]);
  });
}

test('continues on further pages instead of cutting 400 allergies and 200 medicines', async () => {
  const { card, names } = buildLongCard(400, 200);

  const pages = await printCard(card);

  expect(listMissingNames(pages, names)).toEqual([]);
});
