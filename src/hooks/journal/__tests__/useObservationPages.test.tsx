import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { buildObservation } from '../../../../test/builders';
import { openTestServices } from '../../../../test/createTestDevice';
import { seedRecords } from '../../../../test/seedRecords';
import { OBSERVATION_PAGE_SIZE } from '../../../data/repositories/observationPageRepository';
import { observationTable } from '../../../data/repositories/observationRepository';
import { toTimestamp } from '../../../domain/time/timestamp';
import { createQueryClient } from '../../createQueryClient';
import { ServicesContext } from '../../useServices';
import { useObservationPages } from '../useObservationPages';

const PAGE_COUNT = 12;
const ITEM_COUNT = PAGE_COUNT * OBSERVATION_PAGE_SIZE;

function buildDailyObservations(count: number, year: number) {
  return Array.from({ length: count }, (_, index) =>
    buildObservation({ occurredAt: toTimestamp(new Date(year, 0, 1 - index, 12)) }),
  );
}

/** Loads every page and leaves the viewport on the ninth. */
async function renderScrolledDeep() {
  const services = await openTestServices();
  const observations = buildDailyObservations(ITEM_COUNT, 2020);
  await seedRecords(services, { observations });
  const queryClient = createQueryClient();
  const { result } = await renderHook(() => useObservationPages({}), {
    wrapper: ({ children }: { children: ReactNode }) => (
      <ServicesContext value={services}>
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      </ServicesContext>
    ),
  });
  for (let pageCount = 1; pageCount <= PAGE_COUNT; pageCount += 1) {
    await waitFor(() => expect(result.current.query.data).toHaveLength(pageCount * OBSERVATION_PAGE_SIZE));
    await act(async () => result.current.loadOlder());
  }
  await act(async () => result.current.setVisibleIndex(8 * OBSERVATION_PAGE_SIZE));
  return { services, observations, result, reloadQueries: () => act(() => queryClient.invalidateQueries()) };
}

describe('useObservationPages', () => {
  it('reads five pages after a save, however many are loaded', async () => {
    const { services, reloadQueries } = await renderScrolledDeep();
    const runRead = jest.spyOn(services.database, 'runRead');

    await reloadQueries();

    expect(runRead).toHaveBeenCalledTimes(5);
  });

  it('adds a new observation without losing one at the end of its page', async () => {
    const { services, result, reloadQueries } = await renderScrolledDeep();
    await seedRecords(services, { observations: [buildObservation()] });

    await reloadQueries();

    await waitFor(() => expect(result.current.query.data).toHaveLength(ITEM_COUNT + 1));
  });

  it('brings a distant page up to date when the viewport approaches it', async () => {
    const { services, observations, result, reloadQueries } = await renderScrolledDeep();
    const { id } = observations[3 * OBSERVATION_PAGE_SIZE];
    await services.database.runTransaction((sql) => observationTable.deleteRecord(sql, id));
    await reloadQueries();

    await act(async () => result.current.setVisibleIndex(4 * OBSERVATION_PAGE_SIZE));

    await waitFor(() => expect(result.current.query.data).toHaveLength(ITEM_COUNT - 1));
  });

  it('leaves no gap when an import overfills the first page', async () => {
    const { services, result, reloadQueries } = await renderScrolledDeep();
    const importedObservations = buildDailyObservations(300, 2027);
    await seedRecords(services, { observations: importedObservations });

    await reloadQueries();

    await waitFor(() =>
      expect(result.current.query.data?.map(({ observation }) => observation)).toEqual(
        importedObservations.slice(0, 2 * OBSERVATION_PAGE_SIZE),
      ),
    );
  });
});
