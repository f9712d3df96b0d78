import type { DeviceServices } from '../../platform/DeviceServices';
import { ATTACHMENT_DIRECTORY, TEMPORARY_DIRECTORY } from '../files/filePaths';

/** Deletes every record, file and notification. The database must be closed; the next open replaces its key. */
export async function eraseStorage({ databaseDriver, fileStore, scheduler }: DeviceServices): Promise<void> {
  await databaseDriver.deleteDatabase();
  await fileStore.deleteDirectory(ATTACHMENT_DIRECTORY);
  await fileStore.deleteDirectory(TEMPORARY_DIRECTORY);
  for (const { identifier } of await scheduler.listScheduledNotifications()) {
    await scheduler.cancelNotification(identifier);
  }
  await scheduler.dismissDeliveredNotifications();
}
