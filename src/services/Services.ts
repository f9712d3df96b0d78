import type { Database } from '../data/db/Database';
import type { DeviceServices } from '../platform/DeviceServices';

/** The first parameter of every workflow: the device and its open database. */
export interface Services extends DeviceServices {
  database: Database;
}
