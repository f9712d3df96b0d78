import type { LocalDate } from '../../domain/time/localDate';
import { getExpiryStatus, type ExpiryStatus } from '../../domain/treatments/expiry';
import type { ColorToken } from '../../theme/palettes';

const EXPIRY_COLORS: Record<ExpiryStatus, ColorToken | undefined> = {
  valid: undefined,
  expiring: 'primaryText',
  expired: 'error',
};

/** Returns undefined when the text keeps its usual colour. */
export function getExpiryColor(expiresOn: LocalDate | null, today: LocalDate): ColorToken | undefined {
  return expiresOn === null ? undefined : EXPIRY_COLORS[getExpiryStatus(expiresOn, today)];
}
