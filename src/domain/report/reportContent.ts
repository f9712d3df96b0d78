import type { Appointment, PreparationItem } from '../appointments/appointment';
import type { Doctor } from '../doctors/doctor';
import type { Profile } from '../profile/profile';
import type { Result } from '../results/result';
import type { SummaryRecords } from '../summary/summary';
import type { DateRange } from '../time/localDate';
import type { Treatment } from '../treatments/treatment';
import { listObservationPhotos, type ObservationPhoto } from './reportPhotos';

export const REPORT_SECTIONS = [
  'profile',
  'observations',
  'photos',
  'medicines',
  'results',
  'appointments',
] as const;
export type ReportSection = (typeof REPORT_SECTIONS)[number];

/** What the patient can switch off: a section, or a detail within the sections. */
export type ReportPart = ReportSection | 'mood' | 'notes';
export type IncludedParts = Record<ReportPart, boolean>;

export const ALL_PARTS: IncludedParts = {
  profile: true,
  observations: true,
  photos: true,
  medicines: true,
  results: true,
  appointments: true,
  mood: true,
  notes: true,
};

/** Everything that a report can print. Dated lists are oldest first. */
export interface ReportRecords extends SummaryRecords {
  range: DateRange;
  profile: Profile | null;
  /** Current on the day of the report, whatever the range. */
  currentTreatments: readonly Treatment[];
  results: readonly Result[];
  /** For each test and sample context in `results`, the last result before the range. */
  earlierResults: readonly Result[];
  appointments: readonly Appointment[];
  /** The appointment for which the report is made. It is usually after the range. */
  visit: Appointment | null;
  doctors: readonly Doctor[];
}

/** The records without the parts that are switched off. The template sees nothing else, so none can leak. */
export interface ReportContent extends ReportRecords {
  parts: IncludedParts;
  photos: readonly ObservationPhoto[];
}

function removeMoodAndNotes(records: ReportRecords, parts: IncludedParts): ReportRecords {
  const filterNotes = (notes: string): string => (parts.notes ? notes : '');
  const filterTreatment = (treatment: Treatment): Treatment => ({
    ...treatment,
    notes: filterNotes(treatment.notes),
  });
  const filterAppointment = (appointment: Appointment): Appointment => ({
    ...appointment,
    visitNotes: filterNotes(appointment.visitNotes),
  });
  return {
    ...records,
    observations: records.observations.map((observation) => ({
      ...observation,
      mood: parts.mood ? observation.mood : null,
      notes: filterNotes(observation.notes),
    })),
    treatments: records.treatments.map(filterTreatment),
    currentTreatments: records.currentTreatments.map(filterTreatment),
    appointments: records.appointments.map(filterAppointment),
    visit: records.visit && filterAppointment(records.visit),
  };
}

export function selectReportContent(records: ReportRecords, parts: IncludedParts): ReportContent {
  return {
    ...removeMoodAndNotes(records, parts),
    ...(!parts.profile && { profile: null }),
    ...(!parts.observations && { observations: [] }),
    ...(!parts.medicines && { treatments: [], currentTreatments: [], doseRecords: [] }),
    ...(!parts.results && { results: [], earlierResults: [] }),
    ...(!parts.appointments && { appointments: [], visit: null, doctors: [] }),
    photos: parts.photos ? listObservationPhotos(records.observations) : [],
    parts,
  };
}

/** Returns the treatments of the range, and the current ones that started after it. */
export function listReportTreatments({ treatments, currentTreatments }: ReportRecords): Treatment[] {
  return [...new Map([...treatments, ...currentTreatments].map((item) => [item.id, item])).values()];
}

/** Returns the appointments of the range, then the visit. */
export function listReportAppointments({ appointments, visit }: ReportRecords): Appointment[] {
  const otherAppointments = appointments.filter(({ id }) => id !== visit?.id);
  return visit ? [...otherAppointments, visit] : otherAppointments;
}

/** Returns the visit's preparation list, open items first. */
export function listQuestions({ visit }: ReportRecords): PreparationItem[] {
  return [...(visit?.prepItems ?? [])].sort((first, second) => Number(first.done) - Number(second.done));
}

export function countSectionRecords(records: ReportRecords): Record<ReportSection, number> {
  return {
    profile: records.profile ? 1 : 0,
    observations: records.observations.length,
    photos: listObservationPhotos(records.observations).length,
    medicines: listReportTreatments(records).length,
    results: records.results.length,
    appointments: listReportAppointments(records).length,
  };
}

/** The profile has no date, and a medicine started since is not in the range: neither makes a report alone. */
export function hasReportContent(records: ReportRecords, parts: IncludedParts): boolean {
  const { observations, treatments, results, appointments, visit } = records;
  const hasDataInRange = [observations, treatments, results, appointments].some(({ length }) => length > 0);
  const counts = countSectionRecords(records);
  return (
    (hasDataInRange || visit !== null) &&
    REPORT_SECTIONS.some((section) => parts[section] && counts[section] > 0)
  );
}
