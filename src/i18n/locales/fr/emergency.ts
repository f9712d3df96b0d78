import type { Dictionary } from '../en';

export const emergency: Dictionary['emergency'] = {
  title: 'Carte d’urgence',
  medicalAlert: 'Alerte médicale',
  born: (date) => `Naissance le ${date}`,
  sections: {
    rescueMedicines: 'Médicaments d’urgence',
    doctors: 'Médecins',
    currentMedicines: 'Traitements en cours',
    baselineTryptase: 'Tryptase basale',
  },
  language: 'Langue de la carte',
  notTranslated: 'Les textes saisis par le patient ne sont pas traduits.',
  enteredByPatient: 'Saisi par le patient',
  print: 'Imprimer',
  sharePdf: 'Voir et partager le PDF',
  printFailed: 'La carte n’a pas pu être préparée pour l’impression. Veuillez réessayer.',
  cutAndFold: 'Pour votre portefeuille\u00a0: découpez le long des tirets et pliez le long des pointillés.',
  onFullSheet: (titles) => `Sur la fiche complète\u00a0: ${titles}`,
  emptyTitle: 'Votre carte est encore vide',
  emptyMessage:
    'Ajoutez votre diagnostic, vos allergies et vos contacts pour qu’elle parle à votre place quand vous ne le pouvez pas.',
  lockedEmptyTitle: 'Cette carte est vide',
  profileMissing: 'Votre nom, votre diagnostic et vos allergies manquent encore sur cette carte.',
};
