import { getResourceLinks, type ResourceLinks } from '../../config/resourceLinks';
import { profileTable } from '../../data/repositories/profileRepository';
import type { Language } from '../../domain/settings/settings';
import type { Services } from '../Services';

export type ResourceName = keyof ResourceLinks;
export type ResourceOutcome = 'opened' | 'offline' | 'unavailable';

export async function openResource(
  { database, linkOpener }: Services,
  name: ResourceName,
  language: Language,
): Promise<ResourceOutcome> {
  if (!(await linkOpener.isOnline())) return 'offline';
  const profile = await database.runRead((sql) => profileTable.findValue(sql));
  const url = getResourceLinks(language, profile?.diagnosis ?? null)[name];
  return (await linkOpener.openWebPage(url)) ? 'opened' : 'unavailable';
}
