import * as fc from 'fast-check';
import { buildAppointment, buildDoseRecord, buildTreatment } from '../../../../test/builders';
import { setTimeZone } from '../../../../test/timeZone';
import { WEEKDAYS, type Schedule } from '../../treatments/schedule';
import type { Treatment } from '../../treatments/treatment';
import { planReminders, type PlanInput } from '../planReminders';
import type { Reminder } from '../reminder';

// The reference numbers days in UTC and checks each in turn. It shares no date logic with the planner.

const DAY_MS = 86_400_000;
const SIMULATED_DAY_COUNT = 75;
const ZONES = [
  'Europe/Paris',
  'America/New_York',
  'Asia/Kolkata',
  'Australia/Lord_Howe',
  'America/Santiago',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];
/** Each precedes a clock change in some of `ZONES`. */
const BASE_DATES = ['2027-03-08', '2027-03-24', '2027-08-30', '2027-09-28', '2027-10-27', '2027-12-27'];
const TIMES = ['00:00', '00:30', '02:15', '02:30', '03:30', '08:00', '12:00', '21:00', '23:50'];

interface Scenario {
  baseDate: string;
  input: PlanInput;
}

/** One dose or appointment. `key` identifies it, and `timeMs` is the instant of its notification. */
interface Delivery {
  key: string;
  timeMs: number;
}

function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

function listSimulatedDates(baseDate: string): string[] {
  return Array.from({ length: SIMULATED_DAY_COUNT }, (_, dayIndex) => addDays(baseDate, dayIndex));
}

function toLocalMs(date: string, time: string): number {
  return Date.parse(`${date}T${time}:00`);
}

function hasDoseOn({ schedule, startDate, endDate }: Treatment, date: string): boolean {
  if (date < startDate || (endDate !== null && date >= endDate)) return false;
  if (schedule.type === 'weekly') {
    return schedule.weekdays.some((weekday) => weekday === WEEKDAYS[new Date(date).getUTCDay()]);
  }
  if (schedule.type === 'interval') {
    const elapsedDays = (Date.parse(date) - Date.parse(schedule.anchorDate)) / DAY_MS;
    return elapsedDays >= 0 && elapsedDays % schedule.intervalDays === 0;
  }
  return schedule.type === 'daily';
}

function listExpectedDeliveries({ baseDate, input }: Scenario): Delivery[] {
  const deliveries = input.appointments.map(({ id, startsAt, reminderMinutes }) => ({
    key: id,
    timeMs: Date.parse(startsAt) - (reminderMinutes ?? 0) * 60_000,
  }));
  for (const date of listSimulatedDates(baseDate)) {
    for (const treatment of input.treatments.filter((candidate) => hasDoseOn(candidate, date))) {
      for (const time of treatment.reminderTimes) {
        deliveries.push({ key: `${treatment.id} ${date}T${time}`, timeMs: toLocalMs(date, time) });
      }
    }
  }
  return deliveries.filter(({ timeMs }) => timeMs > input.currentTime.getTime());
}

/** Fires the plan as the system would if the app were never opened again. */
function listActualDeliveries({ baseDate, input }: Scenario, plan: Reminder[]): Delivery[] {
  const dates = listSimulatedDates(baseDate);
  return plan.flatMap(({ trigger, subject }): Delivery[] => {
    if (subject.type === 'appointment' && trigger.type === 'date') {
      return [{ key: subject.appointment.id, timeMs: trigger.date.getTime() }];
    }
    if (subject.type !== 'dose') return [];
    const listDeliveries = (date: string, timeMs: number): Delivery[] =>
      subject.treatments.map(({ id }) => ({ key: `${id} ${date}T${subject.time}`, timeMs }));
    if (trigger.type === 'date') {
      return dates
        .filter((date) => date === subject.date)
        .flatMap((date) => listDeliveries(date, trigger.date.getTime()));
    }
    const time = [trigger.hour, trigger.minute].map((part) => String(part).padStart(2, '0')).join(':');
    return dates
      .filter((date) => trigger.type === 'daily' || new Date(date).getUTCDay() === trigger.weekday)
      .flatMap((date) => listDeliveries(date, toLocalMs(date, time)))
      .filter(({ timeMs }) => timeMs > input.currentTime.getTime());
  });
}

function getRefreshTimeMs(plan: Reminder[]): number {
  const trigger = plan.find(({ subject }) => subject.type === 'refresh')?.trigger;
  return trigger?.type === 'date' ? trigger.date.getTime() : Infinity;
}

function createTreatmentArbitrary(baseDate: string): fc.Arbitrary<Partial<Treatment>> {
  const dateArbitrary = fc.integer({ min: -30, max: 12 }).map((offset) => addDays(baseDate, offset));
  return fc
    .record({
      schedule: fc.oneof(
        fc.constantFrom<Schedule>({ type: 'daily' }, { type: 'daily' }, { type: 'asNeeded' }),
        fc.record({
          type: fc.constant('weekly' as const),
          weekdays: fc.subarray([...WEEKDAYS], { minLength: 1 }),
        }),
        fc.record({
          type: fc.constant('interval' as const),
          intervalDays: fc.constantFrom(1, 2, 3, 14, 28),
          anchorDate: dateArbitrary,
        }),
      ),
      startDate: dateArbitrary,
      dayCount: fc.option(fc.integer({ min: 0, max: 90 }), { freq: 2 }),
      reminderTimes: fc.subarray(TIMES, { maxLength: 4 }),
    })
    .map(({ dayCount, ...fields }) => ({
      ...fields,
      endDate: dayCount === null ? null : addDays(fields.startDate, dayCount),
    }));
}

const parametersArbitrary = fc.constantFrom(...BASE_DATES).chain((baseDate) =>
  fc.record({
    baseDate: fc.constant(baseDate),
    zone: fc.constantFrom(...ZONES),
    elapsedMinutes: fc.integer({ min: 0, max: 8 * 1440 }),
    maxPendingCount: fc.constantFrom(12, 64, 400),
    treatments: fc.array(createTreatmentArbitrary(baseDate), { maxLength: 12 }),
    appointmentHours: fc.uniqueArray(fc.integer({ min: 0, max: 1500 }), { maxLength: 8 }),
  }),
);

function assertForEachScenario(checkScenario: (scenario: Scenario) => void): Promise<void> {
  const property = fc.property(parametersArbitrary, (parameters) => {
    const { baseDate, zone, elapsedMinutes, maxPendingCount, treatments, appointmentHours } = parameters;
    setTimeZone(zone);
    const baseTimeMs = toLocalMs(baseDate, '00:00');
    const input = {
      treatments: treatments.map((fields, index) => buildTreatment({ ...fields, name: `Medicine ${index}` })),
      appointments: appointmentHours.map((hours) =>
        buildAppointment({
          startsAt: new Date(baseTimeMs + hours * 3_600_000).toISOString(),
          reminderMinutes: 60,
        }),
      ),
      doseRecords: [],
      currentTime: new Date(baseTimeMs + elapsedMinutes * 60_000),
      maxPendingCount,
    };
    checkScenario({ baseDate, input });
  });
  return fc.assert(property, { seed: 20270328, numRuns: 200 });
}

function listAbsentDeliveries(deliveries: Delivery[], otherDeliveries: Delivery[]): Delivery[] {
  const timesByKey = new Map(otherDeliveries.map(({ key, timeMs }) => [key, timeMs]));
  return deliveries.filter(({ key, timeMs }) => timesByKey.get(key) !== timeMs);
}

it('delivers nothing that the reference lacks', async () => {
  await assertForEachScenario((scenario) => {
    const actualDeliveries = listActualDeliveries(scenario, planReminders(scenario.input));

    expect(listAbsentDeliveries(actualDeliveries, listExpectedDeliveries(scenario))).toEqual([]);
  });
});

it('delivers nothing twice', async () => {
  await assertForEachScenario((scenario) => {
    const keys = listActualDeliveries(scenario, planReminders(scenario.input)).map(({ key }) => key);

    expect(new Set(keys).size).toBe(keys.length);
  });
});

it('omits a delivery only after a refresh reminder', async () => {
  await assertForEachScenario((scenario) => {
    const plan = planReminders(scenario.input);

    const omissions = listAbsentDeliveries(
      listExpectedDeliveries(scenario),
      listActualDeliveries(scenario, plan),
    );

    expect(omissions.filter(({ timeMs }) => timeMs <= getRefreshTimeMs(plan))).toEqual([]);
  });
});

it('postpones the refresh reminder when the app is opened in answer to it', async () => {
  await assertForEachScenario(({ input }) => {
    const refreshTimeMs = getRefreshTimeMs(planReminders(input));
    if (refreshTimeMs === Infinity) return;

    const nextPlan = planReminders({ ...input, currentTime: new Date(refreshTimeMs) });

    expect(getRefreshTimeMs(nextPlan)).toBeGreaterThan(refreshTimeMs);
  });
});

it('stays within the limit, with distinct identifiers', async () => {
  await assertForEachScenario(({ input }) => {
    const identifiers = planReminders(input).map(({ identifier }) => identifier);

    expect(identifiers.length).toBeLessThanOrEqual(input.maxPendingCount);
    expect(new Set(identifiers).size).toBe(identifiers.length);
  });
});

it('plans no dated reminder for a recorded dose', async () => {
  await assertForEachScenario(({ input }) => {
    const listDatedDoses = (plan: Reminder[]): { treatmentId: string; scheduledFor: string }[] =>
      plan.flatMap(({ subject }) =>
        subject.type === 'dose' && subject.date !== null
          ? subject.treatments.map(({ id }) => ({
              treatmentId: id,
              scheduledFor: `${subject.date}T${subject.time}`,
            }))
          : [],
      );
    const recordedDoses = listDatedDoses(planReminders(input)).slice(0, 3);

    const plan = planReminders({ ...input, doseRecords: recordedDoses.map((dose) => buildDoseRecord(dose)) });

    for (const dose of recordedDoses) expect(listDatedDoses(plan)).not.toContainEqual(dose);
  });
});
