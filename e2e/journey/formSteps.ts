import type { LocalDate, LocalTime } from '../../src/domain/time/localDate';
import { en } from '../../src/i18n/locales/en';
import type { PreviewUser } from '../support/PreviewUser';
import { expect } from '../support/test';

const { common } = en;

export async function expectTexts({ page }: PreviewUser, ...expectedTexts: string[]): Promise<void> {
  for (const expectedText of expectedTexts) {
    await expect(page.getByText(expectedText).filter({ visible: true }).first()).toBeVisible();
  }
}

export async function openSection(user: PreviewUser, tabName: string, sectionName: string): Promise<void> {
  await user.openTab(tabName);
  await user.openTab(sectionName);
}

/** Presses Back or Close on each of the top `screenCount` screens. */
export async function closeScreens(user: PreviewUser, screenCount = 1): Promise<void> {
  for (let index = 0; index < screenCount; index += 1) {
    await user.pressButton(new RegExp(`^(${common.back}|${common.close})$`));
  }
}

/** Presses a button that closes its form or sheet, and waits until it has. */
export async function submitForm(user: PreviewUser, buttonName: string = common.save): Promise<void> {
  const button = user.page.getByRole('button', { name: buttonName, exact: true });
  await button.click();
  await expect(button).toBeHidden();
}

/** Picker buttons are named "<label>, <value>". */
function openPicker(user: PreviewUser, label: string): Promise<void> {
  return user.pressButton(new RegExp(`^${label}, `));
}

export async function pickDate(user: PreviewUser, label: string, date: LocalDate): Promise<void> {
  await openPicker(user, label);
  await user.page.getByLabel(common.chooseDate, { exact: true }).fill(date);
  await submitForm(user, common.done);
}

export async function pickTime(user: PreviewUser, label: string, time: LocalTime): Promise<void> {
  await openPicker(user, label);
  await user.page.getByLabel(common.chooseTime, { exact: true }).fill(time);
  await submitForm(user, common.done);
}

export async function pickOption(user: PreviewUser, label: string, optionName: string): Promise<void> {
  await openPicker(user, label);
  const option = user.page.getByRole('radio', { name: new RegExp(`^${optionName}(,|$)`) });
  await option.click();
  await expect(option).toBeHidden();
}
