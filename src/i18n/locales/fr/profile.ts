import type { Dictionary } from '../en';

export const profile: Dictionary['profile'] = {
  fields: {
    fullName: 'Nom complet',
    birthDate: 'Date de naissance',
    sex: 'Sexe',
    bloodGroup: 'Groupe sanguin',
    weightKg: 'Poids',
    diagnosis: 'Diagnostic',
    diagnosisDate: 'Date du diagnostic',
    diagnosisDetails: 'Précisions sur le diagnostic',
    history: 'Antécédents',
    allergies: 'Allergies',
    triggers: 'Déclencheurs connus',
    medicinesToAvoid: 'Médicaments à éviter',
    medicinesTolerated: 'Médicaments tolérés',
    emergencyNotes: 'Consignes d’urgence',
    emergencyContacts: 'Contacts d’urgence',
  },
  sexes: {
    female: 'Féminin',
    male: 'Masculin',
    other: 'Autre',
  },
  diagnoses: {
    systemicMastocytosis: 'Mastocytose systémique',
    cutaneousMastocytosis: 'Mastocytose cutanée',
    mcas: 'Syndrome d’activation mastocytaire (SAMA)',
    other: 'Autre diagnostic',
  },
  noneRecorded: 'Rien d’enregistré',
};
