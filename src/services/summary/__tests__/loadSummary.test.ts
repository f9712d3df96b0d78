import { buildDoseRecord, buildObservation, buildTreatment } from '../../../../test/builders';
import { openTestServices } from '../../../../test/createTestDevice';
import { seedRecords } from '../../../../test/seedRecords';
import { loadSummary } from '../loadSummary';

const RANGE = { startDate: '2027-01-05', endDate: '2027-01-10' };

describe('loadSummary', () => {
  it('includes both end days and nothing beyond them', async () => {
    const services = await openTestServices();
    const localTimes = ['04T23:59', '05T00:00', '10T23:59', '11T00:00'];
    await seedRecords(services, {
      observations: localTimes.map((time) => buildObservation({ occurredAt: `2027-01-${time}:00+01:00` })),
    });

    expect((await loadSummary(services, RANGE)).entryCount).toBe(2);
  });

  it('counts a rescue dose recorded before its treatment starts', async () => {
    const services = await openTestServices();
    const treatment = buildTreatment({ isRescue: true, startDate: '2027-02-01' });
    await seedRecords(services, {
      treatments: [treatment],
      doseRecords: [buildDoseRecord({ treatmentId: treatment.id })],
    });

    expect((await loadSummary(services, RANGE)).rescueDoses).toHaveLength(1);
  });
});
