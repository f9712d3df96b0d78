import type { Dictionary } from '../en';

export const report: Dictionary['report'] = {
  medicineChanges: {
    started: (title: string): string => `${title}\u00a0: début`,
    stopped: (title: string): string => `${title}\u00a0: arrêt`,
    changed: (title: string): string => `${title}\u00a0: dose modifiée`,
    changedTo: (title: string, schedule: string): string => `${title} passe à\u00a0: ${schedule}`,
    doseChanged: (name: string, previousDose: string, newDose: string): string =>
      `${name} passe de ${previousDose} à ${newDose}`,
  },
};
