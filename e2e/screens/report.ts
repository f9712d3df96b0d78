import { PRINT_ENDPOINT_PATH } from '../../dev/browser/printEndpointPath';
import type { Dictionary } from '../../src/i18n/locales/en';
import type { PreviewUser } from '../support/PreviewUser';
import type { ScreenState } from '../support/screenStates';

async function openReport(user: PreviewUser, text: Dictionary): Promise<void> {
  await user.openTab(text.common.tabs.More);
  await user.pressButton(text.more.report);
}

async function shareReport(user: PreviewUser, text: Dictionary): Promise<void> {
  await openReport(user, text);
  await user.pressButton(text.report.share);
}

export const screenStates: ScreenState[] = [
  { name: 'options', scenario: 'sample', steps: openReport },
  { name: 'nothing-to-report', scenario: 'empty', steps: openReport },
  {
    name: 'for-visit',
    scenario: 'sample',
    async steps(user, text) {
      await user.openTab(text.common.tabs.Care);
      await user.pressButton('Haematology follow-up');
      await user.pressButton(text.care.appointments.makeReport);
    },
  },
  {
    name: 'photo-limit',
    scenario: 'large',
    async steps(user, text) {
      await openReport(user, text);
      await user.pressControl('radio', text.report.presets.last2Years);
    },
  },
  {
    name: 'building',
    scenario: 'sample',
    async steps(user, text) {
      // A handler that never answers holds the build at its last step.
      await user.page.route(`**${PRINT_ENDPOINT_PATH}`, () => undefined);
      await shareReport(user, text);
      await user.revealText(text.report.progress.printing);
    },
  },
  {
    name: 'preview',
    scenario: 'sample',
    async steps(user, text) {
      await openReport(user, text);
      await user.pressButton(text.report.preview);
      await user.page.frameLocator('iframe').locator('canvas').first().waitFor({ timeout: 60_000 });
    },
  },
  {
    name: 'load-error',
    scenario: 'sample',
    async steps(user, text) {
      await user.openTab(text.common.tabs.More);
      await user.startFailure('failing-reads');
      await user.pressButton(text.more.report);
    },
  },
  { name: 'full-disk', scenario: 'sample,full-disk', steps: shareReport },
  {
    name: 'sharing-unavailable',
    scenario: 'sample,no-handlers',
    async steps(user, text) {
      await shareReport(user, text);
      await user.revealText(text.report.sharingUnavailable);
    },
  },
];
