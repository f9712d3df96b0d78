export interface Clock {
  getCurrentTime(): Date;
  /** The IANA name of the device's zone, used to detect a zone change. */
  getTimeZone(): string;
}
