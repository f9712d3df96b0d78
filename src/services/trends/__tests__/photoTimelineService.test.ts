import { buildAttachment, buildObservation } from '../../../../test/builders';
import { buildPhotoRecords } from '../../../../test/buildPhotoRecords';
import { openTestServices, type TestServices } from '../../../../test/createTestDevice';
import { seedRecords, type SeedRecords } from '../../../../test/seedRecords';
import {
  FIRST_PAGE_CURSOR,
  OBSERVATION_PAGE_SIZE,
} from '../../../data/repositories/observationPageRepository';
import { getRangeEndingOn, listDates } from '../../../domain/time/localDate';
import { getPhotoDate } from '../../../domain/trends/photoTimeline';
import { loadPhotoComparison, loadPhotoPage } from '../photoTimelineService';

async function openSeededServices(records: SeedRecords): Promise<TestServices> {
  const services = await openTestServices();
  await seedRecords(services, records);
  return services;
}

describe('loadPhotoPage', () => {
  it('lists the newest observation first', async () => {
    const services = await openSeededServices(buildPhotoRecords(['2026-12-01', '2027-01-05', '2026-11-01']));

    const { photos } = await loadPhotoPage(services, FIRST_PAGE_CURSOR);

    expect(photos.map(getPhotoDate)).toEqual(['2027-01-05', '2026-12-01', '2026-11-01']);
  });

  it('keeps the order of the photos of one observation', async () => {
    const records = buildPhotoRecords(['2027-01-05'], 10);
    const services = await openSeededServices(records);

    const { photos } = await loadPhotoPage(services, FIRST_PAGE_CURSOR);

    expect(photos.map(({ attachment }) => attachment)).toEqual(records.attachments);
  });

  it('excludes the images of documents', async () => {
    const services = await openSeededServices({
      observations: [buildObservation()],
      attachments: [buildAttachment({ ownerType: 'document' })],
    });

    expect(await loadPhotoPage(services, FIRST_PAGE_CURSOR)).toEqual({ photos: [], olderCursor: null });
  });

  it('continues after olderCursor with no gap or overlap', async () => {
    const dates = listDates(getRangeEndingOn('2027-01-10', OBSERVATION_PAGE_SIZE + 1));
    const services = await openSeededServices(buildPhotoRecords(dates));

    const firstPage = await loadPhotoPage(services, FIRST_PAGE_CURSOR);
    const secondPage = await loadPhotoPage(services, firstPage.olderCursor ?? FIRST_PAGE_CURSOR);

    expect([...firstPage.photos, ...secondPage.photos].map(getPhotoDate)).toEqual(dates.reverse());
  });

  it('searches the index that excludes observations without a photo', async () => {
    const services = await openTestServices();
    const connection = await services.database.runRead(async (sql) => sql);
    const queryRows = jest.spyOn(connection, 'queryRows');

    await loadPhotoPage(services, FIRST_PAGE_CURSOR);

    const [statement, parameters] = queryRows.mock.calls[0] ?? [];
    expect(await connection.queryRows(`EXPLAIN QUERY PLAN ${statement}`, parameters)).toMatchObject([
      { detail: expect.stringContaining('SEARCH observations USING INDEX observationsWithPhotos') },
    ]);
  });
});

describe('loadPhotoComparison', () => {
  it('orders the photos by time, whatever the order of attachmentIds', async () => {
    const records = buildPhotoRecords(['2027-01-05', '2026-12-01']);
    const services = await openSeededServices(records);

    const comparison = await loadPhotoComparison(
      services,
      records.attachments.map(({ id }) => id),
    );

    expect(comparison?.earlierPhoto.observation).toEqual(records.observations[1]);
  });

  it('resolves to null when one photo does not exist', async () => {
    const records = buildPhotoRecords(['2027-01-05']);
    const services = await openSeededServices(records);
    const attachmentIds = [...records.attachments, buildAttachment()].map(({ id }) => id);

    expect(await loadPhotoComparison(services, attachmentIds)).toBeNull();
  });
});
