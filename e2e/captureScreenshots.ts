import { chromium, type Browser, type Page } from '@playwright/test';
import { getChromiumLaunchOptions } from '../dev/scripts/chromium';
import { collectPageProblems } from './support/collectPageProblems';
import { ensurePreviewServer } from './support/ensurePreviewServer';
import { BASE_CONTEXT_OPTIONS, STEP_TIMEOUT_MS } from './support/openPreview';
import { parseCaptureOptions } from './support/parseCaptureOptions';
import { listScreenStates, openScreenState, type AreaScreenState } from './support/screenStates';
import { applyVariant, VARIANTS, type Variant, type VariantName } from './support/variants';
import { waitUntilIdle } from './support/waitUntilIdle';
import { writeContactSheets, type Screenshot } from './support/writeContactSheets';

const OUTPUT_DIRECTORY = 'screenshots';
const LOCALES = { en: 'en-GB', fr: 'fr-FR', de: 'de-DE' };
const MAX_MESSAGE_LENGTH = 400;

const { filters, variantNames, language, scale } = parseCaptureOptions();
const printedMessages = new Set<string>();

/** Variants share a page load unless they differ in the stored theme, the text size or how the steps navigate. */
function groupVariantsByPageLoad(): VariantName[][] {
  const groups = new Map<string, VariantName[]>();
  for (const variantName of variantNames) {
    const { theme, fontScale, isTablet }: Variant = VARIANTS[variantName];
    const groupKey = `${theme === 'highContrast'}/${fontScale}/${isTablet}`;
    groups.set(groupKey, [...(groups.get(groupKey) ?? []), variantName]);
  }
  return [...groups.values()];
}

function printOnce(message: string): void {
  if (!printedMessages.has(message)) console.log(`  ${message.slice(0, MAX_MESSAGE_LENGTH)}`);
  printedMessages.add(message);
}

async function saveScreenshot(
  page: Page,
  { area, name }: AreaScreenState,
  suffix: string,
): Promise<Screenshot> {
  const filePath = `${OUTPUT_DIRECTORY}/${area}/${name}.${suffix}.${language}.png`;
  await page.screenshot({ path: filePath });
  return { filePath, width: page.viewportSize()?.width ?? 0 };
}

async function captureVariants(
  browser: Browser,
  screenState: AreaScreenState,
  group: VariantName[],
): Promise<Screenshot[]> {
  const page = await browser.newPage({
    ...BASE_CONTEXT_OPTIONS,
    locale: LOCALES[language],
    deviceScaleFactor: scale,
  });
  page.setDefaultTimeout(STEP_TIMEOUT_MS);
  page.on(
    'console',
    (message) => message.type() === 'error' && printOnce(`console.error: ${message.text()}`),
  );
  const problems = await collectPageProblems(page.context());
  const screenshots: Screenshot[] = [];
  try {
    for (const variantName of group) {
      if (screenshots.length === 0) {
        await openScreenState(page, screenState, VARIANTS[variantName], language);
      } else {
        await applyVariant(page, VARIANTS[variantName]);
        await waitUntilIdle(page);
      }
      screenshots.push(await saveScreenshot(page, screenState, variantName));
    }
  } catch (error) {
    problems.push(String(error));
    screenshots.push(await saveScreenshot(page, screenState, 'failed'));
  }
  await page.close();

  problems.forEach((problem) => console.error(`  FAILED ${problem.slice(0, MAX_MESSAGE_LENGTH)}`));
  if (problems.length > 0) process.exitCode = 1;
  return screenshots;
}

async function captureArea(browser: Browser, area: string, screenStates: AreaScreenState[]): Promise<void> {
  const screenshots: Screenshot[] = [];
  for (const screenState of screenStates.filter((state) => state.area === area)) {
    console.log(`${area}/${screenState.name}`);
    for (const group of groupVariantsByPageLoad()) {
      screenshots.push(...(await captureVariants(browser, screenState, group)));
    }
  }
  const sheetPaths = await writeContactSheets(browser, screenshots, `${OUTPUT_DIRECTORY}/${area}`);
  console.log(`Contact sheets: ${sheetPaths.join(' ')}`);
}

async function captureScreenshots(): Promise<void> {
  const screenStates = listScreenStates().filter(
    ({ area, name }) =>
      filters.length === 0 || filters.some((filter) => `${area}/${name}`.startsWith(filter)),
  );
  if (screenStates.length === 0) throw new Error(`No <area>/<name> starts with ${filters.join(' or ')}`);

  await ensurePreviewServer();
  const browser = await chromium.launch(getChromiumLaunchOptions());
  try {
    for (const area of new Set(screenStates.map((state) => state.area))) {
      await captureArea(browser, area, screenStates);
    }
  } finally {
    await browser.close();
  }
}

void captureScreenshots();
