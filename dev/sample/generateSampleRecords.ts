import type { Observation } from '../../src/domain/observations/observation';
import { generateAttachments, generateDocuments } from './generateAttachments';
import { generateCareRecords } from './generateCareRecords';
import { generateDoseRecords } from './generateDoseRecords';
import { ENTRIES_PER_DAY, generateFrequentSymptoms, generateObservations } from './generateObservations';
import { generateProfile } from './generateProfile';
import { generateResults } from './generateResults';
import { generateTreatments } from './generateTreatments';
import { SampleContext } from './SampleContext';
import type { SampleRecords } from './SampleRecords';

const DAYS_PER_YEAR = 365;
/** Gives about 300 observations a year, with some days left without an entry. */
const SAMPLE_ENTRY_PROBABILITY = 0.27;

function generateRecords(context: SampleContext, observations: Observation[]): SampleRecords {
  const treatments = generateTreatments(context);
  const documents = generateDocuments(context);
  return {
    profile: generateProfile(context),
    observations,
    attachments: generateAttachments(context, observations, documents),
    frequentSymptoms: generateFrequentSymptoms(context, observations),
    treatments,
    doseRecords: generateDoseRecords(context, treatments, observations),
    documents,
    results: generateResults(context, documents[0]?.id ?? null),
    ...generateCareRecords(context),
  };
}

/** Returns a fictional patient's year up to `currentTime`. The same argument gives the same records. */
export function generateSampleYear(currentTime: Date): SampleRecords {
  const context = new SampleContext(currentTime, DAYS_PER_YEAR);
  return generateRecords(context, generateObservations(context, SAMPLE_ENTRY_PROBABILITY));
}

/** Returns exactly `observationCount` observations, three a day, with the other records of that period. */
export function generateLargeHistory(
  currentTime: Date,
  observationCount: number,
  seed?: number,
): SampleRecords {
  const context = new SampleContext(currentTime, Math.ceil(observationCount / ENTRIES_PER_DAY) + 1, seed);
  return generateRecords(context, generateObservations(context, 1).slice(0, observationCount));
}
