import type { ObservationDraft } from '../../domain/observations/observationForm';
import type { Services } from '../Services';
import { saveDraft } from './draftService';

/** The longest time that a change stays unsaved, also during continuous typing. */
const AUTOSAVE_DELAY_MS = 500;

/** Writes the latest draft shortly after it changes. A null draft discards the stored one. */
export class DraftAutosaver {
  private unsavedChange: { draft: ObservationDraft | null } | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private isPaused = false;
  private isFailing = false;

  /** `onFailure` is called once for consecutive failed writes. */
  constructor(
    private readonly services: Services,
    private readonly onFailure: () => void,
  ) {}

  scheduleSave(draft: ObservationDraft | null): void {
    this.unsavedChange = { draft };
    this.timer ??= setTimeout(() => void this.flushChange(), AUTOSAVE_DELAY_MS);
  }

  /** Writes the scheduled change at once. Never rejects: after a failure the change stays for the next flush. */
  async flushChange(): Promise<void> {
    clearTimeout(this.timer);
    this.timer = undefined;
    const change = this.unsavedChange;
    if (this.isPaused || change === null) return;
    this.unsavedChange = null;
    try {
      await saveDraft(this.services, change.draft);
      this.isFailing = false;
    } catch {
      this.unsavedChange ??= change;
      if (!this.isFailing) this.onFailure();
      this.isFailing = true;
    }
  }

  /** Runs a workflow that deletes the draft. No later write restores it, unless the workflow fails. */
  async endDraft(runWorkflow: () => Promise<void>): Promise<void> {
    this.isPaused = true;
    try {
      await runWorkflow();
    } catch (error) {
      this.isPaused = false;
      await this.flushChange();
      throw error;
    }
  }
}
