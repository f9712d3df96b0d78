import type { Dictionary } from '../en';

export const documents: Dictionary['documents'] = {
  add: 'Dokument hinzufügen',
  title: 'Dokument',
  emptyTitle: 'Noch keine Dokumente',
  emptyMessage: 'So haben Sie Befunde, Rezepte und Briefe immer dabei, auch ohne Verbindung.',
  search: 'Dokumente suchen',
  allCategories: 'Alle',
  noMatchTitle: 'Kein passendes Dokument',
  noMatchMessage: 'Versuchen Sie ein anderes Wort oder eine andere Kategorie.',
  showAll: 'Alle Dokumente anzeigen',
  missingTitle: 'Dieses Dokument wurde gelöscht',
  categories: { examReport: 'Befund', prescription: 'Rezept', letter: 'Brief', other: 'Sonstiges' },
  fileTypes: { pdf: 'PDF', image: 'Bild' },
  kilobytes: (count) => `${count} kB`,
  megabytes: (count) => `${count} MB`,
  pageCount: (count) => (count === 1 ? '1 Seite' : `${count} Seiten`),
  editor: {
    newTitle: 'Neues Dokument',
    editTitle: 'Dokument bearbeiten',
    file: 'Datei',
    fileHint: 'Ein PDF oder ein Bild, bis 20 MB.',
    sources: { file: 'Dateien', camera: 'Kamera', library: 'Fotos' },
    reading: 'Datei wird gelesen',
    preview: 'Vorschau',
    removeFile: 'Datei entfernen',
    title: 'Titel',
    titlePlaceholder: 'Zum Beispiel Knochendichte',
    category: 'Kategorie',
    fileRequired: 'Wählen Sie eine Datei oder machen Sie ein Foto.',
    titleRequired: 'Geben Sie dem Dokument einen Titel.',
    saved: 'Dokument gespeichert',
  },
  problems: {
    tooLarge:
      'Diese Datei ist größer als 20 MB. Wählen Sie eine kleinere Kopie oder fotografieren Sie die nötigen Seiten.',
    empty: 'Diese Datei ist leer. Laden Sie sie erneut herunter oder wählen Sie eine andere.',
    unsupportedType:
      'Diese Datei ist weder ein PDF noch ein Bild, das Mastlight lesen kann (JPEG, PNG, HEIC, WebP oder GIF). Speichern Sie sie als PDF und versuchen Sie es erneut.',
    damaged:
      'Diese Datei ist beschädigt und lässt sich nicht öffnen. Laden Sie sie erneut herunter oder wählen Sie eine andere.',
    passwordProtected:
      'Dieses PDF ist durch ein Passwort geschützt. Speichern Sie eine Kopie ohne Passwort und fügen Sie diese hinzu.',
    unreadable:
      'Diese Datei konnte nicht gelesen werden. Falls sie online liegt, laden Sie sie zuerst herunter.',
    storageFull: 'Für diese Datei ist kein Platz mehr. Geben Sie Speicher frei und versuchen Sie es erneut.',
    cameraDenied:
      'Mastlight darf die Kamera nicht verwenden. Sie können das in den Einstellungen erlauben oder eine Datei wählen.',
    libraryDenied:
      'Mastlight darf Ihre Fotos nicht öffnen. Sie können das in den Einstellungen erlauben oder eine Datei wählen.',
    cameraUnavailable:
      'Die Kamera ist nicht verfügbar. Sie können stattdessen eine Datei oder ein Foto wählen.',
    libraryUnavailable: 'Ihre Fotos konnten nicht geöffnet werden. Sie können stattdessen eine Datei wählen.',
  },
  deletion: {
    action: 'Dokument löschen',
    title: 'Dieses Dokument löschen?',
    message: 'Die Datei wird aus Mastlight entfernt. Das lässt sich nicht rückgängig machen.',
    resultsKept: (count) =>
      count === 1
        ? 'Der verknüpfte Wert bleibt erhalten.'
        : `Die ${count} verknüpften Werte bleiben erhalten.`,
    done: 'Dokument gelöscht',
  },
  results: {
    title: 'Verknüpfte Werte',
    count: (count) => (count === 1 ? '1 verknüpfter Wert' : `${count} verknüpfte Werte`),
    prompt: 'Wert verknüpfen',
    none: 'Verknüpfen Sie einen Wert, um dieses Dokument direkt vom Wert aus zu öffnen.',
    add: 'Neuen Wert hinzufügen',
    link: 'Gespeicherten Wert verknüpfen',
    unlink: (name) => `Verknüpfung mit ${name} lösen`,
    linked: 'Wert verknüpft',
    unlinked: 'Verknüpfung gelöst',
    search: 'Nach Untersuchung suchen',
    noCandidates: 'Es wurde kein Wert ohne Dokument gefunden.',
  },
  sharing: {
    unavailable: 'Dieses Gerät kann keine Dateien teilen. Die Datei liegt hier:',
    failed: 'Die Datei konnte nicht geteilt werden. Nichts ist verloren, bitte versuchen Sie es erneut.',
  },
  viewer: {
    opening: 'PDF wird geöffnet',
    pageLabel: 'Seite',
    previousPage: 'Vorherige Seite',
    nextPage: 'Nächste Seite',
    openInSystemViewer: 'In der PDF-App öffnen',
    noSystemViewer: 'Keine App auf diesem Gerät konnte das PDF öffnen.',
    failures: {
      damaged: {
        title: 'Dieses PDF lässt sich nicht anzeigen',
        message: 'Die Datei fehlt oder ist beschädigt.',
      },
      passwordProtected: {
        title: 'Dieses PDF braucht ein Passwort',
        message: 'Die PDF-App Ihres Geräts kann Sie danach fragen.',
      },
      unsupported: {
        title: 'Dieses PDF öffnet sich in der PDF-App Ihres Geräts',
        message:
          'Um PDFs direkt hier zu lesen, aktualisieren Sie Ihr Gerät: iOS 18 oder das neueste Android System WebView.',
      },
      crashed: {
        title: 'Die Anzeige wurde beendet',
        message: 'Ihre Datei ist unversehrt. Bitte versuchen Sie es erneut.',
      },
    },
  },
};
