import type { Page } from '@playwright/test';
import { toDeviceLocale } from '../dev/browser/toDeviceLocale';
import { generateSampleYear } from '../dev/sample/generateSampleRecords';
import { printReport } from '../dev/scripts/printReport';
import type { Observation } from '../src/domain/observations/observation';
import { ALL_PARTS } from '../src/domain/report/reportContent';
import { getPresetRange } from '../src/domain/report/reportRange';
import { listDates } from '../src/domain/time/localDate';
import { createLocalization } from '../src/i18n/createLocalization';
import { buildObservation, buildProfile, buildResult, buildTreatment } from '../test/builders';
import { buildPackedPhotoRecords } from '../test/buildPhotoRecords';
import { openTestServices } from '../test/createTestDevice';
import { seedRecords, type SeedRecords } from '../test/seedRecords';
import { deleteTemporaryDirectories } from '../test/temporaryDirectory';
import { readPdfPages, type PdfPage } from './support/readPdfPages';
import { expect, test } from './support/test';

const TWO_YEARS = getPresetRange('last2Years', '2027-01-10');

test.afterEach(deleteTemporaryDirectories);

/** Prints a two-year report. Each attachment is a real JPEG, wider than a report may embed. */
async function printPages(
  page: Page,
  records: SeedRecords,
  { localeTag = 'en-GB', appointmentId }: { localeTag?: string; appointmentId?: string } = {},
): Promise<PdfPage[]> {
  const services = await openTestServices();
  services.localeSource.locale = toDeviceLocale([localeTag]);
  await page.setViewportSize({ width: 1200, height: 900 });
  const photo = (await page.screenshot({ type: 'jpeg' })).toString('base64');
  for (const { fileUri } of records.attachments ?? []) await services.fileStore.writeBase64(fileUri, photo);
  await seedRecords(services, records);

  const { language } = createLocalization('system', services.localeSource.locale);
  const pdf = await printReport(
    services,
    { range: TWO_YEARS, parts: ALL_PARTS, language, appointmentId },
    page,
  );
  await services.database.close();
  return readPdfPages(pdf);
}

function joinPages(pages: PdfPage[]): string {
  return pages.map(({ text }) => text).join(' ');
}

function listMatches(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map(([, group = '']) => group);
}

/** One entry a day, of varying height, that starts with `first-N` and ends with `last-N`. */
function buildDailyObservations(): Observation[] {
  return listDates(TWO_YEARS).map((date, index) =>
    buildObservation({
      occurredAt: `${date}T09:00:00+01:00`,
      severity: index % 11,
      notes: `first-${index}\n${'line\n'.repeat(index % 4)}last-${index}`,
    }),
  );
}

test('prints one short entry as the summary and one more page, neither blank', async ({ page }) => {
  const pages = await printPages(page, { observations: [buildObservation()] });

  expect(pages.map(({ text }) => text.includes('Flushing'))).toEqual([true, true]);
});

test('prints each of 10 photos once, whole, on the page of its caption', async ({ page }) => {
  const photoPages = (await printPages(page, buildPackedPhotoRecords(10))).slice(1);

  // A split photo is drawn on both of its pages. The entry's own row has the same date as a caption.
  const imageCounts = photoPages.map(({ imageWidths }) => imageWidths.length);
  const captionCounts = photoPages.map(
    ({ text }, index) => listMatches(text, /(1 Dec 2026, 09:00)/g).length - (index === 0 ? 1 : 0),
  );
  expect(imageCounts).toEqual(captionCounts);
  expect(photoPages.flatMap(({ imageWidths }) => imageWidths)).toEqual(Array<number>(10).fill(800));
});

test('ends a report of 10 photos on a page with a photo', async ({ page }) => {
  const pages = await printPages(page, buildPackedPhotoRecords(10));

  expect(pages.at(-1)?.imageWidths.length).toBeGreaterThan(0);
});

test('prints typographic units with the decimal separator of the locale', async ({ page }) => {
  const results = [
    buildResult({ unit: 'ug/l' }),
    buildResult({ testName: 'PLT', value: 242, unit: '10^9/L' }),
  ];

  const [, resultsPage] = await printPages(page, { results }, { localeTag: 'de-DE' });

  expect(resultsPage?.text).toMatch(/242 ×10⁹\/L.*12,5 µg\/L/);
});

test("prints the patient's markup, line breaks and scripts literally", async ({ page }) => {
  const expectedLines = ['<b>bold</b> &amp; <!--', 'Привет Ελλάδα'];

  const [, journalPage] = await printPages(page, {
    observations: [buildObservation({ notes: expectedLines.join('\n') })],
  });

  expect(journalPage?.lines).toEqual(expect.arrayContaining(expectedLines));
});

test('loses no line of a note that is taller than a page', async ({ page }) => {
  const lineNumbers = Array.from({ length: 150 }, (_, index) => String(index));
  const notes = lineNumbers.map((lineNumber) => `line-${lineNumber}`).join('\n');

  const pages = await printPages(page, { observations: [buildObservation({ notes })] });

  expect(listMatches(joinPages(pages), /line-(\d+)/g)).toEqual(lineNumbers);
});

test('neither loses nor splits a row in two years of entries', async ({ page }) => {
  const observations = buildDailyObservations();

  const pages = await printPages(page, { observations });

  const wholeRows = pages.flatMap(({ text }) => listMatches(text, /first-(\d+) (?:line )*last-\1(?!\d)/g));
  expect(wholeRows).toEqual(observations.map((_, index) => String(index)));
});

test('has the table header above the first row of each page', async ({ page }) => {
  const journalPages = (await printPages(page, { observations: buildDailyObservations() })).slice(1);

  const pagesWithoutHeader = journalPages.filter(
    ({ text }) => !text.slice(0, text.indexOf('first-')).includes('Date Severity Details'),
  );
  expect(pagesWithoutHeader).toEqual([]);
});

test('lets long lists of allergies and medicines flow on uncut', async ({ page }) => {
  const numbers = Array.from({ length: 60 }, (_, index) => String(index + 10));

  const pages = await printPages(page, {
    profile: buildProfile({ allergies: numbers.map((number) => `Allergen${number}`) }),
    treatments: numbers.map((number) => buildTreatment({ name: `Drug${number}`, startDate: '2020-01-01' })),
  });

  const [summaryText = ''] = joinPages(pages).split('Profile');
  expect(listMatches(summaryText, /(?:Allergen|Drug)(\d+)/g)).toEqual([...numbers, ...numbers]);
});

for (const [localeTag, expectedHeight] of Object.entries({ 'en-GB': 842, 'en-US': 792 })) {
  test(`uses paper ${expectedHeight} points high in ${localeTag}`, async ({ page }) => {
    const [firstPage] = await printPages(page, { results: [buildResult()] }, { localeTag });

    expect(firstPage?.height).toBe(expectedHeight);
  });
}

for (const localeTag of ['en-US', 'fr-CA', 'de-DE']) {
  test(`fits the summary of a full history on one page in ${localeTag}`, async ({ page }) => {
    const sample = generateSampleYear(new Date(2027, 0, 10, 14, 5));
    const observations = sample.observations.map((observation, index): Observation => ({
      ...observation,
      attachmentIds: [],
      seriousEvents: index % 20 === 0 ? ['anaphylaxis', 'fainting', 'emergencyCare'] : [],
    }));
    const appointmentId = sample.appointments.findLast(({ prepItems }) => prepItems.length > 0)?.id;

    const [, secondPage] = await printPages(page, { ...sample, observations }, { localeTag, appointmentId });

    // The footer is the first line in content order.
    expect(secondPage?.lines[1]).toMatch(/^Profil/);
  });
}
