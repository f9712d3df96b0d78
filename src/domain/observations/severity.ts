export const MAX_SEVERITY = 10;
export const MIN_MODERATE_SEVERITY = 4;
export const MIN_SEVERE_SEVERITY = 7;

export const SEVERITY_BANDS = ['mild', 'moderate', 'severe'] as const;
export type SeverityBand = (typeof SEVERITY_BANDS)[number];

export const SEVERITIES = Array.from({ length: MAX_SEVERITY + 1 }, (_, severity) => severity);

export function getSeverityBand(severity: number): SeverityBand {
  if (severity >= MIN_SEVERE_SEVERITY) return 'severe';
  return severity >= MIN_MODERATE_SEVERITY ? 'moderate' : 'mild';
}
