import type { Dictionary } from '../en';

export const calendar: Dictionary['calendar'] = {
  previousMonth: 'Vorheriger Monat',
  nextMonth: 'Nächster Monat',
  chooseMonth: 'Monat wählen',
  previousYear: 'Vorheriges Jahr',
  nextYear: 'Nächstes Jahr',
  legend: { observation: 'Eintrag', appointment: 'Termin', photos: 'Fotos' },
  observationCount: (count) => (count === 1 ? '1 Eintrag' : `${count} Einträge`),
  appointmentCount: (count) => (count === 1 ? '1 Termin' : `${count} Termine`),
  highestSeverity: (severity) => `höchste Stärke ${severity}`,
  hasPhotos: 'mit Fotos',
  marksFailed: 'Die Markierungen für diesen Monat konnten nicht geladen werden. Ihre Daten sind sicher.',
  selectPrompt: 'Wählen Sie einen markierten Tag, um die Details zu sehen',
  nothingRecorded: 'An diesem Tag ist nichts notiert',
  nothingPlanned: 'An diesem Tag ist nichts geplant',
  addObservation: 'Eintrag hinzufügen',
  addToDay: 'Zu diesem Tag hinzufügen',
};
