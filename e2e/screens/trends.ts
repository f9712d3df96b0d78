import type { Dictionary } from '../../src/i18n/locales/en';
import type { PreviewUser } from '../support/PreviewUser';
import type { ScreenState } from '../support/screenStates';

function openTrends(user: PreviewUser, text: Dictionary): Promise<void> {
  return user.pressButton(text.trends.recentDays(14));
}

async function openPeriod(user: PreviewUser, text: Dictionary, presetName: string): Promise<void> {
  await openTrends(user, text);
  await user.revealText(text.trends.overview);
  await user.openTab(presetName);
}

async function openTimeline(user: PreviewUser, text: Dictionary): Promise<void> {
  await openTrends(user, text);
  await user.pressButton(text.trends.timeline.title);
}

async function selectTwoPhotos(user: PreviewUser, text: Dictionary): Promise<void> {
  await openTimeline(user, text);
  await user.page.getByRole('checkbox').first().click();
  await user.page.getByRole('checkbox').nth(4).click();
}

async function openComparison(user: PreviewUser, text: Dictionary): Promise<void> {
  await selectTwoPhotos(user, text);
  await user.pressButton(new RegExp(`^${text.trends.timeline.compare}$`));
}

/** Records one severity on a day before the default period, which stays empty. */
async function openEmptyPeriod(user: PreviewUser, text: Dictionary): Promise<void> {
  const { common, journal } = text;
  await user.pressButton(journal.list.addFirst);
  await user.pressButton(`${journal.editor.when}, ${common.date}`);
  await user.page.locator('input[type=date]').fill('2026-11-01');
  await user.pressButton(common.done);
  await user.pressControl('radio', common.severityValue(3));
  await user.pressButton(common.save);
  await user.revealText(journal.editor.saved);
  await user.page.getByText(journal.editor.saved).waitFor({ state: 'hidden' });
  await openTrends(user, text);
  await user.revealText(text.trends.empty.title);
}

/** Records one dose and no observation, and returns to the Journal. */
async function recordOnlyDose(user: PreviewUser, { common, medicines }: Dictionary): Promise<void> {
  await user.openTab(common.tabs.Health);
  await user.openTab(medicines.sections.medicines);
  await user.pressButton(medicines.list.add);
  await user.fillField(medicines.editor.name, 'Cetirizine');
  await user.pressButton(common.save);
  await user.pressControl('checkbox', 'Cetirizine');
  await user.openTab(common.tabs.Journal);
}

export const screenStates: ScreenState[] = [
  { name: 'doses-only-card', scenario: 'empty', steps: recordOnlyDose },
  {
    name: 'doses-only',
    scenario: 'empty',
    async steps(user, text) {
      await recordOnlyDose(user, text);
      await openTrends(user, text);
    },
  },
  { name: 'card', scenario: 'sample', steps: (user, text) => user.revealText(text.trends.recentDays(14)) },
  { name: 'period-30-days', scenario: 'sample', steps: openTrends },
  {
    name: 'period-90-days',
    scenario: 'sample',
    steps: (user, text) => openPeriod(user, text, text.report.presets.last90Days),
  },
  {
    name: 'period-year',
    scenario: 'sample',
    steps: (user, text) => openPeriod(user, text, text.report.presets.lastYear),
  },
  {
    name: 'lists',
    scenario: 'sample',
    async steps(user, text) {
      await openPeriod(user, text, text.report.presets.last90Days);
      await user.revealText(text.trends.timeline.openHint);
    },
  },
  { name: 'period-empty', scenario: 'empty', steps: openEmptyPeriod },
  {
    name: 'loading',
    scenario: 'sample',
    async steps(user, text) {
      await user.revealText(text.trends.recentDays(14));
      await user.startFailure('slow-reads');
      await openTrends(user, text);
    },
  },
  { name: 'long-text', scenario: 'long-text', steps: openTrends },
  {
    name: 'values',
    scenario: 'sample',
    async steps(user, text) {
      await openTrends(user, text);
      await user.pressButton(new RegExp(`^${text.trends.charts.showList}, `));
    },
  },
  {
    name: 'explanation',
    scenario: 'sample',
    async steps(user, text) {
      await openTrends(user, text);
      await user.pressButton(text.common.aboutTopic(text.trends.overview));
    },
  },
  {
    name: 'error',
    scenario: 'sample',
    async steps(user, text) {
      await user.revealText(text.trends.recentDays(14));
      await user.startFailure('failing-reads');
      await openTrends(user, text);
      await user.revealText(text.common.errors.loadTitle);
    },
  },
  {
    name: 'photos-empty',
    scenario: 'empty',
    async steps(user, text) {
      await openEmptyPeriod(user, text);
      await user.pressButton(text.trends.timeline.title);
    },
  },
  { name: 'photos-timeline', scenario: 'sample', steps: openTimeline },
  { name: 'photos-selected', scenario: 'sample', steps: selectTwoPhotos },
  {
    name: 'photos-side-by-side',
    scenario: 'sample',
    async steps(user, text) {
      await openComparison(user, text);
      await user.openTab(text.trends.comparison.layouts.sideBySide);
    },
  },
  {
    name: 'photos-stacked',
    scenario: 'sample',
    async steps(user, text) {
      await openComparison(user, text);
      await user.openTab(text.trends.comparison.layouts.stacked);
    },
  },
];
