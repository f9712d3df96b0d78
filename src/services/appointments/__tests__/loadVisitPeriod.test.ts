import { buildAppointment } from '../../../../test/builders';
import { openTestServices } from '../../../../test/createTestDevice';
import { seedRecords } from '../../../../test/seedRecords';
import type { Appointment } from '../../../domain/appointments/appointment';
import { loadVisitPeriod } from '../loadVisitPeriod';

const nextVisit = buildAppointment({ doctorId: 'allergist' });

function buildVisit(date: string, doctorId: string | null, status: Appointment['status'] = 'done') {
  return buildAppointment({ startsAt: `${date}T10:00:00+01:00`, doctorId, status });
}

async function loadPeriodAmong(appointment: Appointment, otherAppointments: Appointment[]) {
  const services = await openTestServices();
  await seedRecords(services, { appointments: [appointment, ...otherAppointments] });
  return loadVisitPeriod(services, appointment);
}

it('starts at the last done appointment with the same doctor', async () => {
  const visits = [
    buildVisit('2026-11-02', 'allergist'),
    buildVisit('2026-12-01', 'allergist'),
    buildVisit('2027-01-04', 'haematologist'),
  ];

  expect(await loadPeriodAmong(nextVisit, visits)).toEqual({
    basis: 'sameDoctor',
    range: { startDate: '2026-12-01', endDate: '2027-01-10' },
  });
});

it('falls back to the last done appointment with any doctor', async () => {
  expect(await loadPeriodAmong(nextVisit, [buildVisit('2027-01-04', 'haematologist')])).toEqual({
    basis: 'anyDoctor',
    range: { startDate: '2027-01-04', endDate: '2027-01-10' },
  });
});

it('starts 90 days ago when no earlier appointment is done', async () => {
  const visits = [
    buildVisit('2026-12-01', 'allergist', 'cancelled'),
    buildVisit('2027-01-04', 'allergist', 'upcoming'),
  ];

  expect(await loadPeriodAmong(nextVisit, visits)).toEqual({
    basis: 'noEarlierVisit',
    range: { startDate: '2026-10-12', endDate: '2027-01-10' },
  });
});

it('does not treat two appointments without a doctor as the same doctor', async () => {
  const period = await loadPeriodAmong(buildAppointment(), [buildVisit('2027-01-04', null)]);

  expect(period.basis).toBe('anyDoctor');
});

it('covers the days that led up to a past appointment', async () => {
  const visits = [buildVisit('2026-11-02', 'allergist'), buildVisit('2027-01-04', 'allergist')];

  const period = await loadPeriodAmong(buildVisit('2026-12-01', 'allergist'), visits);

  expect(period.range).toEqual({ startDate: '2026-11-02', endDate: '2026-12-01' });
});
