import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { listScreenStates, openScreenState } from './support/screenStates';
import { expect, test } from './support/test';
import { VARIANTS } from './support/variants';

// axe's other rules describe web documents (landmarks, a single h1), which a phone app does not have.
const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

async function listViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page }).withTags(WCAG_TAGS).analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`),
  );
}

for (const screenState of listScreenStates()) {
  test(`${screenState.area}/${screenState.name} has no axe violation`, async ({ page }) => {
    await openScreenState(page, screenState, VARIANTS.light);

    expect(await listViolations(page)).toEqual([]);
  });
}
