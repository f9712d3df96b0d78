import { buildResult } from '../../../../test/builders';
import { openTestServices } from '../../../../test/createTestDevice';
import { seedRecords } from '../../../../test/seedRecords';
import type { Result } from '../../../domain/results/result';
import { listSeriesResults, loadResultEditorData, loadResultList, saveResult } from '../resultService';

async function openWithResults(...overrides: Partial<Result>[]) {
  const services = await openTestServices();
  await seedRecords(services, { results: overrides.map((fields) => buildResult(fields)) });
  return services;
}

it('sorts by date and time, newest first', async () => {
  const services = await openWithResults(
    { id: 'evening', takenTime: '18:00' },
    { id: 'morning', takenTime: '08:00' },
    { id: 'nextDay', takenOn: '2027-01-05' },
  );

  const { results } = await loadResultList(services, 'date', 10);

  expect(results.map(({ id }) => id)).toEqual(['nextDay', 'evening', 'morning']);
});

it('sorts by name, ignoring case and accents', async () => {
  const services = await openWithResults(
    { testName: 'Ferritine' },
    { testName: 'Éosinophiles' },
    { testName: 'albumine' },
  );

  const { results } = await loadResultList(services, 'name', 10);

  expect(results.map(({ testName }) => testName)).toEqual(['albumine', 'Éosinophiles', 'Ferritine']);
});

it.each([
  [2, true],
  [3, false],
])('reports for a limit of %d out of 3 results that hasMore is %s', async (limit, hasMore) => {
  const services = await openWithResults({}, {}, {});

  expect(await loadResultList(services, 'date', limit)).toMatchObject({
    results: { length: limit },
    hasMore,
  });
});

it.each([
  ['spellings of one test and unit', [{ unit: 'ug/l' }, { testName: 'TRYPTASE', unit: 'mcg/L' }], 1],
  ['one numeric value', [{}, { value: null, valueText: '<1.0' }], 0],
  ['G/L and g/L', [{ unit: 'G/L' }, { unit: 'g/L' }], 0],
  ['a test without a unit', [{ unit: '' }, { unit: '' }], 1],
])('counts the charts for %s', async (_, results, expectedCount) => {
  const services = await openWithResults(...results);

  expect((await loadResultList(services, 'date', 10)).chartSeries).toHaveLength(expectedCount);
});

it('offers the tryptase chart first', async () => {
  const platelets = { testName: 'Platelets', takenOn: '2027-01-09' };
  const services = await openWithResults(platelets, platelets, {}, {});

  const { chartSeries } = await loadResultList(services, 'date', 10);

  expect(chartSeries.map(({ testName }) => testName)).toEqual(['Tryptase', 'Platelets']);
});

it('leaves other units out of a series', async () => {
  const services = await openWithResults({ id: 'sameUnit', unit: 'ug/l' }, { unit: 'ng/mL' });

  const results = await listSeriesResults(services, { testName: 'tryptase', unit: 'µg/L' });

  expect(results.map(({ id }) => id)).toEqual(['sameUnit']);
});

it("suggests a test's latest spelling", async () => {
  const services = await openWithResults(
    { testName: 'tryptase', takenOn: '2026-01-01' },
    { testName: 'Tryptase' },
    { testName: 'TRYPTASE', takenOn: '2025-01-01' },
  );

  const { recordedTests } = await loadResultEditorData(services);

  expect(recordedTests.map(({ testName }) => testName)).toEqual(['Tryptase']);
});

it('saves a result whose document was deleted meanwhile', async () => {
  const services = await openWithResults();
  const result = buildResult({ documentId: 'deleted' });

  await saveResult(services, result);

  expect((await loadResultEditorData(services, result.id)).storedResult).toEqual({
    ...result,
    documentId: null,
  });
});

it('refuses a result without value and valueText', async () => {
  const services = await openWithResults();

  await expect(saveResult(services, buildResult({ value: null }))).rejects.toThrow(
    'one of value and valueText',
  );
});
