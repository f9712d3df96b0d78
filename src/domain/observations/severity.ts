export const MIN_SEVERITY = 0;
export const MAX_SEVERITY = 10;
export const MIN_MODERATE_SEVERITY = 4;
export const MIN_SEVERE_SEVERITY = 7;

export type SeverityBand = 'mild' | 'moderate' | 'severe';

export function getSeverityBand(severity: number): SeverityBand {
  if (severity >= MIN_SEVERE_SEVERITY) return 'severe';
  return severity >= MIN_MODERATE_SEVERITY ? 'moderate' : 'mild';
}
