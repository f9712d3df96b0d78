import type { Dictionary } from '../en';

export const report: Dictionary['report'] = {
  medicineChanges: {
    started: (title: string): string => `${title} begonnen`,
    stopped: (title: string): string => `${title} abgesetzt`,
    changed: (title: string): string => `${title}: Dosis geändert`,
    changedTo: (title: string, schedule: string): string => `${title} geändert auf: ${schedule}`,
    doseChanged: (name: string, previousDose: string, newDose: string): string =>
      `${name} von ${previousDose} auf ${newDose} geändert`,
  },
};
