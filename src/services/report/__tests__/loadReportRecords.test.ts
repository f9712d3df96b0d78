import { buildAppointment, buildResult } from '../../../../test/builders';
import { openTestServices } from '../../../../test/createTestDevice';
import { seedRecords } from '../../../../test/seedRecords';
import { loadReportRecords } from '../loadReportRecords';

it('searches each table that grows with history by an index', async () => {
  const services = await openTestServices();
  const visit = buildAppointment();
  await seedRecords(services, { results: [buildResult()], appointments: [visit] });
  const connection = await services.database.runRead(async (sql) => sql);
  const querySpy = jest.spyOn(connection, 'queryRows');

  await loadReportRecords(services, {
    range: { startDate: '2026-10-13', endDate: '2027-01-10' },
    appointmentId: visit.id,
  });

  const plans = await Promise.all(
    [...querySpy.mock.calls].map(([statement, parameters]) =>
      connection.queryRows<{ detail: string }>(`EXPLAIN QUERY PLAN ${statement}`, parameters),
    ),
  );
  const scans = plans.flat().filter(({ detail }) => detail.startsWith('SCAN'));
  expect(scans.map(({ detail }) => detail)).toEqual(['SCAN profile', 'SCAN doctors']);
});
