import { getSeverityBand, type SeverityBand } from '../domain/observations/severity';
import type { ColorToken } from './palettes';

interface SeverityColorTokens {
  text: ColorToken;
  fill: ColorToken;
}

const SEVERITY_COLOR_TOKENS: Record<SeverityBand, SeverityColorTokens> = {
  mild: { text: 'severityMild', fill: 'severityMildFill' },
  moderate: { text: 'severityModerate', fill: 'severityModerateFill' },
  severe: { text: 'severitySevere', fill: 'severitySevereFill' },
};

export function getSeverityColorTokens(severity: number): SeverityColorTokens {
  return SEVERITY_COLOR_TOKENS[getSeverityBand(severity)];
}
