import type { Locator, Page } from '@playwright/test';
import { FAILURE_EVENT_NAME, type FailureName } from '../../dev/scenarios/scenarioNames';

type Role = Parameters<Page['getByRole']>[0];
type Name = string | RegExp;
type ChosenFiles = Parameters<Locator['setInputFiles']>[0];

/** Acts on the preview by role and accessible name. */
export class PreviewUser {
  constructor(readonly page: Page) {}

  /** Waits for a match. Resolves to the first whose whole name is `name`, or else to the first that contains it. */
  async findControl(role: Role, name: Name): Promise<Locator> {
    const exactMatches = this.page.getByRole(role, { name, exact: true });
    const partialMatches = this.page.locator('body', { hasNot: exactMatches }).getByRole(role, { name });
    // One locator makes the choice at each use, because a row's name grows when its subtitle loads.
    const control = exactMatches.or(partialMatches).first();
    await control.waitFor();
    return control;
  }

  async pressControl(role: Role, name: Name): Promise<void> {
    await (await this.findControl(role, name)).click();
  }

  pressButton(name: Name): Promise<void> {
    return this.pressControl('button', name);
  }

  /** Opens a bottom tab or a segment. */
  openTab(name: Name): Promise<void> {
    return this.pressControl('tab', name);
  }

  async fillField(name: Name, value: string): Promise<void> {
    await (await this.findControl('textbox', name)).fill(value);
  }

  /** Presses the button that opens a photo or file picker, and picks `files`. */
  async chooseFiles(buttonName: Name, files: ChosenFiles): Promise<void> {
    const [fileChooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.pressButton(buttonName),
    ]);
    await fileChooser.setFiles(files);
  }

  /** Waits for `text` and scrolls it into view. */
  async revealText(text: Name): Promise<void> {
    await this.page.getByText(text).filter({ visible: true }).first().scrollIntoViewIfNeeded();
  }

  /** Starts a failure after navigating, for example `slow-reads` just before opening a detail. */
  async startFailure(failureName: FailureName): Promise<void> {
    await this.page.evaluate(([eventName, detail]) => dispatchEvent(new CustomEvent(eventName, { detail })), [
      FAILURE_EVENT_NAME,
      failureName,
    ] as const);
  }
}
