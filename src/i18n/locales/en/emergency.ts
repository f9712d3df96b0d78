export const emergency = {
  title: 'Emergency card',
  medicalAlert: 'Medical alert',
  born: (date: string): string => `Born ${date}`,
  sections: {
    rescueMedicines: 'Rescue medicines',
    doctors: 'Doctors',
    currentMedicines: 'Current medicines',
    baselineTryptase: 'Baseline tryptase',
  },
  language: 'Language of the card',
  notTranslated: 'The patient’s own words are not translated.',
  enteredByPatient: 'Entered by the patient',
  print: 'Print',
  sharePdf: 'View and share the PDF',
  printFailed: 'The card couldn’t be prepared for printing. Please try again.',
  cutAndFold: 'For your wallet: cut along the dashes and fold along the dots.',
  onFullSheet: (titles: string): string => `On the full sheet: ${titles}`,
  emptyTitle: 'Your card is still empty',
  emptyMessage:
    'Add your diagnosis, allergies and contacts, so that the card can speak for you when you can’t.',
  lockedEmptyTitle: 'This card is empty',
  profileMissing: 'Your name, diagnosis and allergies are still missing from this card.',
};
