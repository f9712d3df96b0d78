import type { Visit } from './careSteps';
import type { Medicine } from './healthSteps';
import type { JournalEntry } from './journalSteps';

/** A Monday. The month includes the change to summer time, on 28 March. */
export const INSTALL_TIME = '2027-03-01T09:00:00+01:00';

const ADRENALINE_PEN = { name: 'Adrenaline pen', dose: '300', unit: 'µg', schedule: 'asNeeded' } as const;

export const MEDICINES: Medicine[] = [
  { name: 'Cetirizine', dose: '10', timesPerDay: 2, startDate: '2025-09-01' },
  { name: 'Cromolyn', dose: '200', timesPerDay: 4, instructions: 'before meals' },
  {
    name: 'Iron',
    dose: '1',
    unit: 'tablets',
    schedule: 'interval',
    interval: { count: 2, unit: 'days' },
    timesPerDay: 1,
  },
  { name: 'Vitamin D', dose: '20000', unit: 'IU', schedule: 'weekly', weekday: 'Sun', timesPerDay: 1 },
  {
    name: 'Omalizumab',
    dose: '300',
    schedule: 'interval',
    interval: { count: 4, unit: 'weeks' },
    timesPerDay: 1,
  },
  { name: 'Prednisolone', dose: '20', timesPerDay: 1, startDate: '2027-03-08', dayCount: 5 },
  { name: 'Diphenhydramine', dose: '25', schedule: 'asNeeded', isRescue: true },
  { ...ADRENALINE_PEN, isRescue: true, expiryDate: '2027-04-20' },
  { ...ADRENALINE_PEN, isRescue: true, expiryDate: '2028-01-31' },
];

export const VISIT: Visit = {
  doctorName: 'Dr Maya Example',
  reason: 'Haematology follow-up',
  date: '2027-03-30',
  time: '10:30',
  questions: ['Do I need a bone scan?', 'Can I take ibuprofen?'],
};

/** With the first reaction: entries on 9 days, flushing on 6, and 2 rescue doses. */
export const ENTRIES_BY_TIMESTAMP: Record<string, JournalEntry> = {
  '2027-03-03T13:10:00+01:00': { symptoms: ['Cramps'], severity: 3 },
  '2027-03-06T16:20:00+01:00': {
    symptoms: ['Flushing', 'Hives'],
    severity: 8,
    trigger: 'Heat',
    medicineName: 'Diphenhydramine',
  },
  '2027-03-10T10:15:00+01:00': { symptoms: ['Flushing'], severity: 4 },
  '2027-03-14T19:05:00+01:00': { symptoms: ['Cramps'], severity: 2 },
  '2027-03-18T15:30:00+01:00': { symptoms: ['Flushing', 'Cramps'], severity: 5, trigger: 'Heat' },
  '2027-03-22T21:10:00+01:00': { symptoms: ['Flushing'], severity: 7, medicineName: 'Diphenhydramine' },
  '2027-03-25T09:20:00+01:00': { symptoms: ['Hives'], severity: 0 },
  '2027-03-28T11:00:00+02:00': { symptoms: ['Flushing'], severity: 3 },
};
