import type { Dictionary } from '../en';

export const emergency: Dictionary['emergency'] = {
  title: 'Notfallkarte',
  medicalAlert: 'Medizinischer Warnhinweis',
  born: (date) => `Geboren am ${date}`,
  sections: {
    rescueMedicines: 'Notfallmedikamente',
    doctors: 'Ärztinnen und Ärzte',
    currentMedicines: 'Aktuelle Medikamente',
    baselineTryptase: 'Basale Tryptase',
  },
  language: 'Sprache der Karte',
  notTranslated: 'Selbst eingegebene Texte werden nicht übersetzt.',
  enteredByPatient: 'Eigene Angaben',
  print: 'Drucken',
  sharePdf: 'PDF ansehen und teilen',
  printFailed: 'Die Karte konnte nicht zum Drucken vorbereitet werden. Bitte versuchen Sie es erneut.',
  cutAndFold: 'Für den Geldbeutel: entlang der Striche ausschneiden und entlang der Punkte falten.',
  onFullSheet: (titles) => `Auf dem vollständigen Blatt: ${titles}`,
  emptyTitle: 'Ihre Karte ist noch leer',
  emptyMessage:
    'Tragen Sie Diagnose, Allergien und Kontakte ein, damit die Karte für Sie spricht, wenn Sie es nicht können.',
  lockedEmptyTitle: 'Diese Karte ist leer',
  profileMissing: 'Ihr Name, Ihre Diagnose und Ihre Allergien fehlen noch auf dieser Karte.',
};
