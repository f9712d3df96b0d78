import { AxeBuilder } from '@axe-core/playwright';
import { listScreenStates, openScreenState } from './support/screenStates';
import { expect, test } from './support/test';
import { applyVariant, VARIANTS } from './support/variants';
import { waitUntilIdle } from './support/waitUntilIdle';

// axe's other rules describe web documents (landmarks, a single h1), which a phone app does not have.
const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

async function listViolations(axe: AxeBuilder): Promise<string[]> {
  const { violations } = await axe.analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`),
  );
}

for (const screenState of listScreenStates()) {
  const title = `${screenState.area}/${screenState.name}`;

  test(`${title} meets WCAG AA in the light and dark themes`, async ({ page }) => {
    await openScreenState(page, screenState, VARIANTS.light);
    expect(await listViolations(new AxeBuilder({ page }).withTags(WCAG_TAGS))).toEqual([]);

    await applyVariant(page, VARIANTS.dark);
    await waitUntilIdle(page);
    expect(await listViolations(new AxeBuilder({ page }).withRules('color-contrast'))).toEqual([]);
  });

  test(`${title} has a text contrast of 7:1 in the high-contrast theme`, async ({ page }) => {
    await openScreenState(page, screenState, VARIANTS.contrast);

    const axe = new AxeBuilder({ page }).withRules(['color-contrast', 'color-contrast-enhanced']);
    expect(await listViolations(axe)).toEqual([]);
  });
}
