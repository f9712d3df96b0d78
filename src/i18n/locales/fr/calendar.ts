import type { Dictionary } from '../en';

export const calendar: Dictionary['calendar'] = {
  previousMonth: 'Mois précédent',
  nextMonth: 'Mois suivant',
  chooseMonth: 'Choisir un mois',
  previousYear: 'Année précédente',
  nextYear: 'Année suivante',
  legend: { observation: 'Observation', appointment: 'Rendez-vous', photos: 'Photos' },
  observationCount: (count) => (count === 1 ? '1 observation' : `${count} observations`),
  appointmentCount: (count) => `${count} rendez-vous`,
  highestSeverity: (severity) => `intensité maximale ${severity}`,
  hasPhotos: 'avec photos',
  marksFailed: 'Les repères de ce mois n’ont pas pu être chargés. Vos données sont intactes.',
  selectPrompt: 'Choisissez un jour marqué pour voir ses détails',
  nothingRecorded: 'Rien de noté ce jour-là',
  nothingPlanned: 'Rien de prévu ce jour-là',
  addObservation: 'Ajouter une observation',
  addToDay: 'Ajouter à ce jour',
};
