import type { SampleRecords } from '../dev/sample/SampleRecords';
import { saveSampleRecords } from '../dev/sample/saveSampleRecords';
import { writeSettings } from '../src/data/repositories/settingsRepository';
import type { Settings } from '../src/domain/settings/settings';
import type { Services } from '../src/services/Services';
import { encodeFakeImage } from './fakes/FakeImageEncoder';

export interface SeedRecords extends Partial<SampleRecords> {
  settings?: Partial<Settings>;
}

/** Stores the records, and a fake image for each attachment that has no file yet. */
export async function seedRecords({ database, fileStore }: Services, records: SeedRecords): Promise<void> {
  for (const { fileUri } of records.attachments ?? []) {
    if ((await fileStore.getSize(fileUri)) !== null) continue;
    await fileStore.writeBase64(fileUri, encodeFakeImage(2000, 1500).toString('base64'));
  }
  await database.runTransaction(async (sql) => {
    await saveSampleRecords(sql, records);
    await writeSettings(sql, records.settings ?? {});
  });
}
