import { profileTable } from '../../data/repositories/profileRepository';
import { createEmptyProfileFields, profileSchema, type ProfileFields } from '../../domain/profile/profile';
import { toTimestamp } from '../../domain/time/timestamp';
import type { Services } from '../Services';

/** Resolves to blank fields until a profile is saved. */
export async function loadProfileFields({ database }: Services): Promise<ProfileFields> {
  const profile = await database.runRead((sql) => profileTable.findValue(sql));
  return profile ?? createEmptyProfileFields();
}

export async function saveProfile({ database, clock }: Services, fields: ProfileFields): Promise<void> {
  const profile = profileSchema.validateSync({ ...fields, updatedAt: toTimestamp(clock.getCurrentTime()) });
  await database.runTransaction((sql) => profileTable.saveValue(sql, profile));
}
