import type { Dictionary } from '../en';

export const privacy: Dictionary['privacy'] = {
  title: 'Confidentialité',
  accessSection: 'Qui peut voir votre journal',
  appLock: 'Verrouillage',
  appLockHint: 'Demande votre visage, votre empreinte ou votre code',
  appLockOn: 'Verrouillage activé',
  appLockOff: 'Verrouillage désactivé',
  enablePrompt: 'Activer le verrouillage',
  passcodeRequired:
    'Définissez d’abord un code dans les réglages de l’appareil, puis activez le verrouillage.',
  cardWhenLocked: 'Carte d’urgence sans déverrouiller',
  cardWhenLockedHint: 'Toute personne qui ouvre Mastlight peut lire la carte',
  hideDetails: 'Masquer le détail des notifications',
  hideDetailsHint: 'Les rappels ne citent ni médicament, ni médecin, ni lieu',
  dataSection: 'Vos données',
  erase: 'Effacer toutes les données',
  eraseHint: 'Remet Mastlight à neuf',
  eraseWarning:
    'Votre profil et tous les éléments de cet appareil seront supprimés\u00a0: observations, photos, médicaments, rappels, résultats, rendez-vous et documents. Seule une sauvegarde conservée ailleurs permet de les retrouver.',
  eraseWord: 'EFFACER',
  eraseConfirm: 'Tout effacer',
  typeToConfirm: (word) => `Saisissez ${word} pour confirmer`,
  lockedTitle: 'Mastlight est verrouillé',
  unlock: 'Déverrouiller',
  unlockPrompt: 'Déverrouiller Mastlight',
};
