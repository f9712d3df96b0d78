import { countDaysBetween, type LocalDate } from '../time/localDate';

export const EXPIRY_WARNING_DAYS = 30;

export type ExpiryStatus = 'valid' | 'expiring' | 'expired';

/** A medicine can still be used on `expiresOn` itself. */
export function getExpiryStatus(expiresOn: LocalDate, today: LocalDate): ExpiryStatus {
  const remainingDays = countDaysBetween(today, expiresOn);
  if (remainingDays < 0) return 'expired';
  return remainingDays <= EXPIRY_WARNING_DAYS ? 'expiring' : 'valid';
}
