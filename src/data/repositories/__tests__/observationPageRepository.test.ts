import { buildObservation } from '../../../../test/builders';
import { openTestServices } from '../../../../test/createTestDevice';
import { seedRecords } from '../../../../test/seedRecords';
import type { Observation } from '../../../domain/observations/observation';
import type { ObservationFilter } from '../../../domain/observations/observationFilter';
import {
  FIRST_PAGE_CURSOR,
  OBSERVATION_PAGE_SIZE,
  readObservationPage,
  type ObservationCursor,
} from '../observationPageRepository';
import { observationTable } from '../observationRepository';

async function openJournal(observations: Observation[]) {
  const services = await openTestServices();
  await seedRecords(services, { observations });
  const readPage = (cursor: ObservationCursor | null, filter: ObservationFilter = {}) =>
    services.database.runRead((sql) => readObservationPage(sql, filter, cursor ?? FIRST_PAGE_CURSOR));
  return { database: services.database, readPage };
}

describe('paging', () => {
  const simultaneousObservations = Array.from({ length: 2 * OBSERVATION_PAGE_SIZE + 1 }, () =>
    buildObservation(),
  );

  it('orders by instant and not by wall-clock time', async () => {
    const { readPage } = await openJournal([
      buildObservation({ id: 'tokyo', occurredAt: '2027-01-09T15:00:00+09:00' }),
      buildObservation({ id: 'paris', occurredAt: '2027-01-09T10:00:00+01:00' }),
    ]);

    expect((await readPage(null)).observations.map(({ id }) => id)).toEqual(['paris', 'tokyo']);
  });

  it('returns each observation once when they share an instant', async () => {
    const { readPage } = await openJournal(simultaneousObservations);

    const firstPage = await readPage(null);
    const secondPage = await readPage(firstPage.olderCursor);
    const lastPage = await readPage(secondPage.olderCursor);

    const ids = [firstPage, secondPage, lastPage].flatMap(({ observations }) =>
      observations.map(({ id }) => id),
    );
    expect(ids.sort()).toEqual(simultaneousObservations.map(({ id }) => id).sort());
    expect(lastPage.olderCursor).toBeNull();
  });

  it('ends a page at its earlier cursor after an observation is added to it', async () => {
    const { database, readPage } = await openJournal(simultaneousObservations);
    const { observations, olderCursor } = await readPage(null);
    const newObservation = buildObservation({ occurredAt: '2027-01-10T12:00:00+01:00' });

    const page = await database.runTransaction(async (sql) => {
      await observationTable.saveRecord(sql, newObservation);
      return readObservationPage(sql, {}, FIRST_PAGE_CURSOR, olderCursor!);
    });

    expect(page).toEqual({ observations: [newObservation, ...observations], olderCursor });
  });

  it('seeks in the index and sorts nothing, so a page costs the same at any depth', async () => {
    const { database } = await openJournal([]);

    const planSteps = await database.runRead(async (sql) => {
      const queryRows = jest.spyOn(sql, 'queryRows');
      await readObservationPage(sql, {}, { occurredAtMs: 2, id: 'a' }, { occurredAtMs: 1, id: 'a' });
      const plans = [...queryRows.mock.calls].map(([statement, parameters]) =>
        sql.queryRows<{ detail: string }>(`EXPLAIN QUERY PLAN ${statement}`, parameters),
      );
      return (await Promise.all(plans)).flat().map(({ detail }) => detail);
    });

    const indexSeek = expect.stringMatching(/^SEARCH observations USING INDEX observationsByInstant/);
    expect(planSteps).toEqual([indexSeek]);
  });
});

describe('filters', () => {
  const observations = [
    buildObservation({
      id: 'a',
      symptoms: ['Éruption'],
      severity: 0,
      triggers: ['Heat'],
      notes: '100% better',
    }),
    buildObservation({ id: 'b', symptoms: ['Bone pain'], severity: 7, attachmentIds: ['photo'] }),
    buildObservation({
      id: 'c',
      symptoms: ['Pain'],
      notes: 'after the heat',
      occurredAt: '2026-12-31T23:30:00+00:00',
    }),
  ];

  it.each<[string, ObservationFilter, string[]]>([
    ['a word without its accent', { query: 'ERUP' }, ['a']],
    ['a word in triggers or notes', { query: 'heat' }, ['a', 'c']],
    ['every word of the query', { query: 'heat pain' }, ['c']],
    ['an SQL wildcard as text', { query: '%' }, ['a']],
    ['a quote as text', { query: "' OR 1=1 --" }, []],
    ['severity 0 as mild', { severityBands: ['mild'] }, ['a']],
    ['several severity bands', { severityBands: ['mild', 'severe'] }, ['a', 'b']],
    ['photos', { isPhotoRequired: true }, ['b']],
    ['a whole symptom label only', { symptom: 'pain' }, ['c']],
    ['a symptom label in another case', { symptom: 'éRUPTION' }, ['a']],
    ['a trigger label and not the notes', { trigger: 'heat' }, ['a']],
    ['the recorded day', { range: { startDate: '2026-12-31', endDate: '2026-12-31' } }, ['c']],
  ])('matches %s', async (_description, filter, expectedIds) => {
    const { readPage } = await openJournal(observations);

    const page = await readPage(null, filter);

    expect(page.observations.map(({ id }) => id).sort()).toEqual(expectedIds);
  });
});
