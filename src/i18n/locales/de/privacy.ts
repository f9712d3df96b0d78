import type { Dictionary } from '../en';

export const privacy: Dictionary['privacy'] = {
  title: 'Datenschutz',
  accessSection: 'Wer Ihr Tagebuch sehen kann',
  appLock: 'App-Sperre',
  appLockHint: 'Fragt nach Gesicht, Fingerabdruck oder Code',
  appLockOn: 'App-Sperre an',
  appLockOff: 'App-Sperre aus',
  enablePrompt: 'App-Sperre einschalten',
  passcodeRequired:
    'Legen Sie zuerst in den Geräteeinstellungen einen Code fest, und schalten Sie dann die App-Sperre ein.',
  cardWhenLocked: 'Notfallkarte trotz Sperre',
  cardWhenLockedHint: 'Wer Mastlight öffnet, kann die Karte lesen',
  hideDetails: 'Details in Mitteilungen verbergen',
  hideDetailsHint: 'Erinnerungen nennen weder Medikament noch Arzt oder Ort',
  dataSection: 'Ihre Daten',
  erase: 'Alle Daten löschen',
  eraseHint: 'Setzt Mastlight auf den Anfang zurück',
  eraseWarning:
    'Ihr Profil und alle Einträge, Fotos, Medikamente, Erinnerungen, Werte, Termine und Dokumente auf diesem Gerät werden gelöscht. Nur eine anderswo gespeicherte Sicherung kann sie zurückbringen.',
  eraseWord: 'LÖSCHEN',
  eraseConfirm: 'Alles löschen',
  typeToConfirm: (word) => `Zum Bestätigen ${word} eingeben`,
  lockedTitle: 'Mastlight ist gesperrt',
  unlock: 'Entsperren',
  unlockPrompt: 'Mastlight entsperren',
};
