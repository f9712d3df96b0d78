import type { Dictionary } from '../en';

export const startup: Dictionary['startup'] = {
  failures: {
    encryptionUnavailable: {
      title: 'Diese Kopie von Mastlight kann nicht verschlüsseln',
      message:
        'Ihr Tagebuch wird nie unverschlüsselt gespeichert, daher wurde nichts geöffnet oder geschrieben. Installieren Sie die aktuelle Version von Mastlight.',
    },
    keyStoreFailed: {
      title: 'Ihr Tagebuch ließ sich nicht entsperren',
      message:
        'Dieses Gerät hat den Schlüssel zu Ihrem Tagebuch nicht freigegeben. Nichts ist verloren. Entsperren Sie das Gerät oder starten Sie es neu, und versuchen Sie es noch einmal.',
    },
    keyLost: {
      title: 'Der Schlüssel zu Ihrem Tagebuch fehlt',
      message:
        'Ihr Tagebuch ist noch da, aber ohne Schlüssel nicht lesbar. Nichts wurde geändert. Starten Sie das Gerät neu und versuchen Sie es noch einmal, oder stellen Sie eine Sicherung wieder her.',
    },
    databaseUnreadable: {
      title: 'Ihr Tagebuch ist nicht lesbar',
      message:
        'Die Datei scheint beschädigt zu sein. Nichts wurde geändert. Starten Sie das Gerät neu und versuchen Sie es noch einmal, oder stellen Sie eine Sicherung wieder her.',
    },
    newerSchema: {
      title: 'Aktualisieren Sie zuerst die App',
      message:
        'Ihr Tagebuch wurde mit einer neueren Version von Mastlight gespeichert. Nichts wurde geändert, und nach dem Update öffnet es sich wieder.',
    },
    storageFull: {
      title: 'Der Speicher dieses Geräts ist voll',
      message: 'Nichts ist verloren. Geben Sie Speicher frei und versuchen Sie es noch einmal.',
    },
    eraseFailed: {
      title: 'Nicht alles konnte gelöscht werden',
      message:
        'Einige Ihrer Daten sind vielleicht noch auf diesem Gerät. Versuchen Sie es noch einmal, um sie ganz zu löschen.',
    },
    unexpected: {
      title: 'Ihr Tagebuch ließ sich nicht öffnen',
      message:
        'Nichts wurde geändert. Versuchen Sie es noch einmal, und starten Sie das Gerät neu, falls es wieder passiert.',
    },
  },
  stillFailing: 'Das hat noch nicht geklappt. Nichts wurde geändert.',
  restoreBackup: 'Sicherung wiederherstellen',
  startOver: 'Neues Tagebuch beginnen',
  resetTitle: 'Das unlesbare Tagebuch entfernen?',
  resetMessage: 'Es wird mit seinen Fotos und Dokumenten endgültig von diesem Gerät gelöscht.',
  restoreMessage:
    'Ihre Sicherung ist vollständig und lässt sich wiederherstellen. Dafür wird das unlesbare Tagebuch mit seinen Fotos und Dokumenten endgültig von diesem Gerät gelöscht.',
  resetConfirm: 'Entfernen und fortfahren',
  crashTitle: 'Etwas ist schiefgelaufen',
  crashMessage:
    'Alles, was Sie gespeichert haben, ist sicher. Versuchen Sie es noch einmal, um zu Ihrem Tagebuch zurückzukehren.',
};
