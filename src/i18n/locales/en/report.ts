export const report = {
  medicineChanges: {
    started: (title: string): string => `${title} started`,
    stopped: (title: string): string => `${title} stopped`,
    changed: (title: string): string => `${title}: dose changed`,
    changedTo: (title: string, schedule: string): string => `${title} changed to: ${schedule}`,
    doseChanged: (name: string, previousDose: string, newDose: string): string =>
      `${name} changed from ${previousDose} to ${newDose}`,
  },
};
