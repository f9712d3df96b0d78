import type { Dictionary } from '../en';

export const profile: Dictionary['profile'] = {
  fields: {
    fullName: 'Vollständiger Name',
    birthDate: 'Geburtsdatum',
    sex: 'Geschlecht',
    bloodGroup: 'Blutgruppe',
    weightKg: 'Gewicht',
    diagnosis: 'Diagnose',
    diagnosisDate: 'Datum der Diagnose',
    diagnosisDetails: 'Details zur Diagnose',
    history: 'Vorgeschichte',
    allergies: 'Allergien',
    triggers: 'Bekannte Auslöser',
    medicinesToAvoid: 'Zu meidende Medikamente',
    medicinesTolerated: 'Vertragene Medikamente',
    emergencyNotes: 'Notfallhinweise',
    emergencyContacts: 'Notfallkontakte',
  },
  sexes: {
    female: 'Weiblich',
    male: 'Männlich',
    other: 'Divers',
  },
  diagnoses: {
    systemicMastocytosis: 'Systemische Mastozytose',
    cutaneousMastocytosis: 'Kutane Mastozytose',
    mcas: 'Mastzellaktivierungssyndrom (MCAS)',
    other: 'Andere Diagnose',
  },
  noneRecorded: 'Nichts eingetragen',
};
