import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { parseArgs } from 'node:util';
import { chromium } from '@playwright/test';
import { ALL_PARTS } from '../../src/domain/report/reportContent';
import { DEFAULT_RANGE_PRESET, getPresetRange } from '../../src/domain/report/reportRange';
import { isLocalDate, toLocalDate, type DateRange } from '../../src/domain/time/localDate';
import { createLocalization } from '../../src/i18n/createLocalization';
import { en } from '../../src/i18n/locales/en';
import { EmptyReportError } from '../../src/services/report/buildReport';
import { importFiles } from '../../test/backup/backupFiles';
import { openTestServices } from '../../test/createTestDevice';
import { toPickedFile } from '../../test/fakes/FakeFilePicker';
import { deleteTemporaryDirectories } from '../../test/temporaryDirectory';
import { toDeviceLocale } from '../browser/toDeviceLocale';
import { getChromiumLaunchOptions } from './chromium';
import { printReport } from './printReport';
import { resolveArgument } from './resolveArgument';

const USAGE =
  'Usage: npm run render-report -- --backup FILE --output FILE.pdf [--from DATE] [--to DATE] [--locale TAG]';

interface Options {
  /** One path for each part of the backup. */
  backupPaths: string[];
  outputPath: string;
  range: DateRange;
  localeTag: string;
}

function parseDate(optionName: string, text: string): string {
  if (!isLocalDate(text)) throw new Error(`--${optionName} must be a date (YYYY-MM-DD), received ${text}`);
  return text;
}

function parseOptions(): Options {
  const { values } = parseArgs({
    options: {
      backup: { type: 'string', multiple: true },
      output: { type: 'string' },
      from: { type: 'string' },
      to: { type: 'string', default: toLocalDate(new Date()) },
      locale: { type: 'string', default: 'en-GB' },
    },
  });
  if (!values.backup || !values.output) throw new Error(USAGE);
  const backupPaths = values.backup.map(resolveArgument);
  const missingPath = backupPaths.find((path) => !existsSync(path));
  if (missingPath !== undefined) throw new Error(`--backup ${missingPath} does not exist`);

  const endDate = parseDate('to', values.to);
  const startDate = parseDate('from', values.from ?? getPresetRange(DEFAULT_RANGE_PRESET, endDate).startDate);
  const outputPath = resolveArgument(values.output);
  return { backupPaths, outputPath, range: { startDate, endDate }, localeTag: values.locale };
}

async function renderReport(): Promise<void> {
  const { backupPaths, outputPath, range, localeTag } = parseOptions();
  const locale = toDeviceLocale([localeTag]);
  const { language } = createLocalization('system', locale);
  const services = await openTestServices();
  services.clock.currentTime = new Date();
  services.localeSource.locale = locale;

  const browser = await chromium.launch(getChromiumLaunchOptions());
  try {
    await importFiles(services, backupPaths.map(toPickedFile));
    const page = await browser.newPage({ offline: true });
    const pdf = await printReport(services, { range, parts: ALL_PARTS, language }, page);
    mkdirSync(dirname(outputPath), { recursive: true });
    writeFileSync(outputPath, pdf);
    console.log(`Wrote ${outputPath}`);
  } finally {
    await Promise.all([browser.close(), services.database.close()]);
  }
}

renderReport()
  .catch((error: Error) => {
    console.error(error instanceof EmptyReportError ? en.report.nothingToReport : error.message);
    process.exitCode = 1;
  })
  .finally(deleteTemporaryDirectories);
