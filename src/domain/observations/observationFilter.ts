import type { DateRange } from '../time/localDate';
import type { SeverityBand } from './severity';

/** An observation matches when it meets every condition that is given. */
export interface ObservationFilter {
  /** Each word must occur in the symptoms, triggers or notes, whatever its case and accents. */
  query?: string;
  /** An empty list accepts any severity, and none. */
  severityBands?: readonly SeverityBand[];
  isPhotoRequired?: boolean;
  /** A whole label, compared by `getLabelKey`. */
  symptom?: string;
  /** A whole label, compared by `getLabelKey`. */
  trigger?: string;
  /** Applies to the recorded day. */
  range?: DateRange;
}

export function isFilterEmpty({ query = '', severityBands = [], ...conditions }: ObservationFilter): boolean {
  return query.trim() === '' && severityBands.length === 0 && !Object.values(conditions).some(Boolean);
}
