/** Returns the form of a label that is stored and shown. */
export function cleanLabel(label: string): string {
  return label.trim().normalize('NFC');
}

/** Two labels are the same label when their keys match. SQLite's `NOCASE` would fold ASCII only. */
export function getLabelKey(label: string): string {
  return cleanLabel(label).toLowerCase();
}

export function isSameLabel(firstLabel: string, secondLabel: string): boolean {
  return getLabelKey(firstLabel) === getLabelKey(secondLabel);
}

export function includesLabel(labels: readonly string[], label: string): boolean {
  return labels.some((existingLabel) => isSameLabel(existingLabel, label));
}

/** Cleans the labels, drops blank ones, and keeps the first spelling of each. */
export function deduplicateLabels(labels: readonly string[]): string[] {
  const labelsByKey = new Map<string, string>();
  for (const label of labels) {
    const key = getLabelKey(label);
    if (key !== '' && !labelsByKey.has(key)) labelsByKey.set(key, cleanLabel(label));
  }
  return [...labelsByKey.values()];
}
