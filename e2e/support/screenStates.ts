import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import type { Page } from '@playwright/test';
import type { Language } from '../../src/domain/settings/settings';
import { de } from '../../src/i18n/locales/de';
import { en, type Dictionary } from '../../src/i18n/locales/en';
import { fr } from '../../src/i18n/locales/fr';
import { openPreview } from './openPreview';
import { PreviewUser } from './PreviewUser';
import { applyVariant, type Variant } from './variants';
import { waitUntilIdle } from './waitUntilIdle';

/** One screen in one state. Each file of e2e/screens exports a list of them as `screenStates`. */
export interface ScreenState {
  /** In kebab case and unique within its area: it becomes the file name. */
  name: string;
  /** A comma-separated list, such as `empty`, `sample` or `sample,full-disk`. */
  scenario: string;
  /** Navigates from the first screen. Take names from `text`, so that the steps work in each language. */
  steps?: (user: PreviewUser, text: Dictionary) => Promise<void>;
}

export interface AreaScreenState extends ScreenState {
  area: string;
}

const SCREENS_DIRECTORY = path.join(__dirname, '..', 'screens');

export function listScreenStates(): AreaScreenState[] {
  const loadModule = createRequire(__filename);
  return readdirSync(SCREENS_DIRECTORY).flatMap((fileName) => {
    const { screenStates } = loadModule(path.join(SCREENS_DIRECTORY, fileName)) as {
      screenStates: ScreenState[];
    };
    return screenStates.map((screenState) => ({ ...screenState, area: path.parse(fileName).name }));
  });
}

export async function openScreenState(
  page: Page,
  { scenario, steps }: ScreenState,
  variant: Variant,
  language: Language = 'en',
): Promise<void> {
  const theme = variant.theme === 'highContrast' ? variant.theme : undefined;
  await applyVariant(page, variant);
  await openPreview(page, {
    scenario,
    theme,
    fontScale: variant.fontScale,
  });
  await steps?.(new PreviewUser(page), { en, fr, de }[language]);
  await waitUntilIdle(page);
}
