import { resetDisk } from './fileSystemMock';

/** Import this module before the adapter under test, so that the adapter loads the mocks. */
jest.mock('expo-file-system', () => jest.requireActual<object>('./fileSystemMock'));
jest.mock('../../../../modules/device-privacy');

beforeEach(() => {
  jest.restoreAllMocks();
  jest.resetAllMocks();
  resetDisk();
});

/** An error as Expo rejects with it. */
export function createCodedError(code: string): Error {
  return Object.assign(new Error(`native call failed with ${code}`), { code });
}
