import { join } from 'node:path';
import { createTestDevice, type TestDevice } from '../createTestDevice';

/** Holds one directory for each released version: `backup.json`, and the same data as a `device`. */
export const FIXTURES_DIRECTORY = join(__dirname, '../fixtures');

const FIXTURE_KEY = '0123456789abcdef'.repeat(4);

export function createFixtureDevice(directory: string): TestDevice {
  const device = createTestDevice(directory);
  device.keyStore.key = FIXTURE_KEY;
  device.keyStore.createKey = () => Promise.resolve(FIXTURE_KEY);
  return device;
}
