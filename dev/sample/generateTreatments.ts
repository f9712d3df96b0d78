import type { Treatment } from '../../src/domain/treatments/treatment';
import type { SampleContext } from './SampleContext';

type TreatmentFields = Pick<Treatment, 'name' | 'dose'> & Partial<Treatment>;

function listRegularTreatments(context: SampleContext): TreatmentFields[] {
  const doseChangeDate = context.getDate(-75);
  const cromolyn = {
    name: 'Cromolyn',
    frequency: 'before meals',
    reminderTimes: ['07:30', '12:00', '18:00', '21:30'],
  };
  return [
    { name: 'Cetirizine', dose: 10, reminderTimes: ['08:00', '20:00'] },
    {
      ...cromolyn,
      dose: 100,
      startDate: context.getDate(-200),
      endDate: doseChangeDate,
      stopReason: 'Dose changed',
    },
    { ...cromolyn, dose: 200, startDate: doseChangeDate },
    {
      name: 'Iron',
      dose: 1,
      doseUnit: 'tablet',
      startDate: context.getDate(-40),
      schedule: { type: 'interval', intervalDays: 2, anchorDate: context.getDate(-39) },
      reminderTimes: ['13:00'],
    },
    {
      name: 'Vitamin D',
      dose: 20000,
      doseUnit: 'IU',
      schedule: { type: 'weekly', weekdays: ['saturday'] },
      reminderTimes: ['09:00'],
    },
    {
      name: 'Omalizumab',
      dose: 300,
      startDate: context.getDate(-152),
      schedule: { type: 'interval', intervalDays: 28, anchorDate: context.getDate(-152) },
      reminderTimes: ['10:00'],
      notes: 'Two injections. Take them out of the fridge 30 minutes before.',
    },
    {
      name: 'Prednisolone',
      dose: 20,
      frequency: 'with breakfast',
      startDate: context.getDate(7),
      endDate: context.getDate(12),
      reminderTimes: ['08:00'],
    },
    {
      name: 'Montelukast',
      dose: 10,
      startDate: context.getDate(-320),
      endDate: context.getDate(-230),
      stopReason: 'Side effects: vivid dreams',
      reminderTimes: ['21:00'],
    },
  ];
}

function listRescueTreatments(context: SampleContext): TreatmentFields[] {
  const rescue = { schedule: { type: 'asNeeded' }, isRescue: true } as const;
  const pen = { ...rescue, name: 'Adrenaline pen', dose: 0.3 };
  return [
    { ...rescue, name: 'Diphenhydramine', dose: 25, frequency: 'at the start of a reaction' },
    { ...pen, frequency: 'in my bag', expiresOn: context.getDate(21) },
    { ...pen, frequency: 'spare', expiresOn: context.getDate(290) },
  ];
}

export function generateTreatments(context: SampleContext): Treatment[] {
  return [...listRegularTreatments(context), ...listRescueTreatments(context)].map((fields) => ({
    id: context.random.drawId(),
    doseUnit: 'mg',
    frequency: '',
    schedule: { type: 'daily' },
    startDate: context.getDate(-context.dayCount),
    endDate: null,
    stopReason: null,
    reminderTimes: [],
    isRescue: false,
    expiresOn: null,
    notes: '',
    ...fields,
  }));
}
