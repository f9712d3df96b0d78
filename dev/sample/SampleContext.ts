import {
  shiftDate,
  toInstant,
  toLocalDate,
  type LocalDate,
  type LocalTime,
} from '../../src/domain/time/localDate';
import { toTimestamp, type Timestamp } from '../../src/domain/time/timestamp';
import { SeededRandom } from './SeededRandom';

const DEFAULT_SEED = 20270110;

/** The day offset of the anaphylaxis that the observations, doses and results all refer to. */
export const SERIOUS_EVENT_DAY_OFFSET = -47;

/** What the generators share. A `dayOffset` counts from today and is negative in the past. */
export class SampleContext {
  readonly random: SeededRandom;

  constructor(
    readonly currentTime: Date,
    /** The length of the history, today included. */
    readonly dayCount: number,
    seed = DEFAULT_SEED,
  ) {
    this.random = new SeededRandom(seed);
  }

  getDate(dayOffset: number): LocalDate {
    return shiftDate(toLocalDate(this.currentTime), dayOffset);
  }

  getTimestamp(dayOffset: number, time: LocalTime): Timestamp {
    return toTimestamp(toInstant(this.getDate(dayOffset), time));
  }
}
