import type { FrequentSymptom } from '../../src/domain/observations/frequentSymptom';
import type { Observation } from '../../src/domain/observations/observation';
import { padNumber, type LocalTime } from '../../src/domain/time/localDate';
import { toEpochMs } from '../../src/domain/time/timestamp';
import { SERIOUS_EVENT_DAY_OFFSET, type SampleContext } from './SampleContext';

const FREQUENT_SYMPTOMS = ['Flushing', 'Brain fog', 'Itching', 'Cramps', 'Hives', 'Fatigue'];
const SYMPTOMS = [...FREQUENT_SYMPTOMS, 'Headache', 'Nausea', 'Diarrhoea', 'Palpitations', 'Bone pain'];
const SKIN_SYMPTOMS = ['Flushing', 'Itching', 'Hives'];
const TRIGGERS = ['Heat', 'Stress', 'Leftovers', 'Exercise', 'Alcohol', 'Poor sleep', 'Perfume'];
const NOTES = [
  'Settled after an hour of rest.',
  'Started about 20 minutes after the meal.',
  'Had to leave work early.',
  'A cool shower helped.',
  'Woke up twice in the night and could not concentrate in the morning.',
];
const DURATIONS_MINUTES = [30, 45, 20, 60, 90, 180];
const HOURS_OF_ENTRIES = [8, 13, 20];
const FLARE_CYCLE_DAYS = 23;
export const ENTRIES_PER_DAY = HOURS_OF_ENTRIES.length;

function clampNumber(value: number, minimum: number, maximum: number): number {
  return Math.min(maximum, Math.max(minimum, Math.round(value)));
}

function generateObservation(context: SampleContext, dayOffset: number, time: LocalTime): Observation {
  const { random } = context;
  const isFlare = [5, 6, 7].includes(-dayOffset % FLARE_CYCLE_DAYS);
  const severity = isFlare ? random.drawInteger(5, 8) : random.drawInteger(0, 5);
  const drawnSymptoms = Array.from({ length: Math.ceil(severity / 3) }, () => random.drawItem(SYMPTOMS));
  const hasPhotos =
    drawnSymptoms.some((symptom) => SKIN_SYMPTOMS.includes(symptom)) && random.drawBoolean(0.2);
  const occurredAt = context.getTimestamp(dayOffset, time);
  return {
    id: random.drawId(),
    occurredAt,
    symptoms: [...new Set(drawnSymptoms)],
    severity,
    mood: random.drawBoolean(0.85) ? clampNumber(4.2 - severity / 3 + random.drawFraction(), 1, 5) : null,
    notes: severity > 2 && random.drawBoolean(0.3) ? random.drawItem(NOTES) : '',
    triggers: severity > 1 && random.drawBoolean(0.5) ? [random.drawItem(TRIGGERS)] : [],
    durationMinutes: severity > 3 && random.drawBoolean(0.5) ? random.drawItem(DURATIONS_MINUTES) : null,
    seriousEvents: [],
    attachmentIds: Array.from({ length: hasPhotos ? random.drawInteger(1, 2) : 0 }, () => random.drawId()),
    createdAt: occurredAt,
    updatedAt: occurredAt,
  };
}

function generateDay(context: SampleContext, dayOffset: number, entryProbability: number): Observation[] {
  const { random } = context;
  return HOURS_OF_ENTRIES.filter(() => random.drawBoolean(entryProbability)).map((hour) =>
    generateObservation(context, dayOffset, `${padNumber(hour)}:${padNumber(random.drawInteger(0, 11) * 5)}`),
  );
}

/** The entries that screenshots and end-to-end tests open by name. */
function generateFixedObservations(context: SampleContext): Observation[] {
  const { random } = context;
  return [
    {
      ...generateObservation(context, 0, '14:05'),
      symptoms: ['Flushing', 'Hives'],
      severity: 6,
      mood: 2,
      triggers: ['Heat'],
      durationMinutes: 45,
      notes: 'Came on in the overheated train. Neck and chest first, then both arms.',
      attachmentIds: [random.drawId(), random.drawId(), random.drawId()],
    },
    {
      ...generateObservation(context, 0, '08:20'),
      symptoms: ['Brain fog'],
      severity: 2,
      mood: 3,
      attachmentIds: [],
    },
    {
      ...generateObservation(context, SERIOUS_EVENT_DAY_OFFSET, '16:02'),
      symptoms: ['Flushing', 'Throat tightness', 'Dizziness', 'Palpitations'],
      severity: 10,
      mood: 1,
      triggers: ['Wasp sting'],
      durationMinutes: 240,
      seriousEvents: ['anaphylaxis', 'emergencyCare'],
      notes: 'Stung in the garden. Used one adrenaline pen, and stayed in hospital overnight.',
      attachmentIds: [random.drawId()],
    },
  ];
}

/** Returns the past observations, newest first. Each of a day's entries exists with `entryProbability`. */
export function generateObservations(context: SampleContext, entryProbability: number): Observation[] {
  const fixedObservations = generateFixedObservations(context);
  const earlierDays = Array.from({ length: context.dayCount - 1 }, (_, dayIndex) =>
    generateDay(context, -1 - dayIndex, entryProbability),
  );
  return [...fixedObservations, ...earlierDays.flat()]
    .filter(({ occurredAt }) => toEpochMs(occurredAt) <= context.currentTime.getTime())
    .sort((first, second) => toEpochMs(second.occurredAt) - toEpochMs(first.occurredAt));
}

export function generateFrequentSymptoms(
  context: SampleContext,
  observations: Observation[],
): FrequentSymptom[] {
  return FREQUENT_SYMPTOMS.map((label, sortOrder) => ({
    id: context.random.drawId(),
    label,
    useCount: observations.filter(({ symptoms }) => symptoms.includes(label)).length,
    sortOrder,
  }));
}
