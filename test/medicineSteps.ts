import { waitFor } from '@testing-library/react-native';
import { doseRecordTable } from '../src/data/repositories/doseRecordRepository';
import type { DoseRecord } from '../src/domain/doses/doseRecord';
import type { LocalTime } from '../src/domain/time/localDate';
import { createTestDevice, type TestDevice } from './createTestDevice';
import { setOpenPickerValue } from './pickDate';
import { emitStatuses, enterText, openTab, pressControl, renderApp, withServices } from './renderApp';
import type { SeedRecords } from './seedRecords';

export function createDeviceWithPermission(): TestDevice {
  const device = createTestDevice();
  device.scheduler.permission = 'granted';
  return device;
}

export async function openMedicines(
  records?: SeedRecords,
  device = createDeviceWithPermission(),
): Promise<TestDevice> {
  await renderApp({ device, records });
  await openTab('Health');
  return device;
}

/** Adds Cetirizine 10 mg from the Medicines section. */
export async function addMedicineWithReminder(time: LocalTime): Promise<void> {
  await pressControl('Add medicine');
  await enterText('Name', 'Cetirizine');
  await enterText('Dose', '10');
  await pressControl('Add a time');
  await setOpenPickerValue(time);
  await pressControl('Save');
}

export function returnToForeground(device: TestDevice): Promise<void> {
  return emitStatuses(device, 'background', 'active');
}

/** Runs inside `waitFor`, because the app keeps rendering while the second connection opens. */
export async function listDoseRecords(device: TestDevice): Promise<DoseRecord[]> {
  return await waitFor(
    () =>
      withServices(device, ({ database }) => database.runRead((sql) => doseRecordTable.selectRecords(sql))),
    { timeout: 10_000 },
  );
}
