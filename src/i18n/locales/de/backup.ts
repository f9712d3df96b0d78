import type { Dictionary } from '../en';

const USE_ANOTHER_COPY =
  'Versuchen Sie eine andere Kopie oder exportieren Sie erneut vom ursprünglichen Gerät.';

export const backup: Dictionary['backup'] = {
  kilobytes: (amount) => `${amount} kB`,
  megabytes: (amount) => `${amount} MB`,
  percentage: (value) => `${value} %`,
  keepOpen: 'Lassen Sie Mastlight geöffnet, bis alles fertig ist.',
  nothingChanged: 'Es wurde nichts geändert.',
  supportDetail: 'Details für den Support',
  numberedRecord: (kindName, recordNumber) => `${kindName} Nr. ${recordNumber}`,
  recordKinds: {
    profile: 'Profil',
    settings: 'Einstellungen',
    observations: 'Eintrag',
    documents: 'Dokument',
    attachments: 'Anhang',
    frequentSymptoms: 'Häufiges Symptom',
    doctors: 'Arztkontakt',
    appointments: 'Termin',
    treatments: 'Behandlung',
    doseRecords: 'Einnahme',
    results: 'Wert',
  },
  counts: {
    observations: 'Einträge',
    photos: 'Fotos',
    documents: 'Dokumente',
    results: 'Werte',
    treatments: 'Behandlungen',
    doseRecords: 'Einnahmen',
    appointments: 'Termine',
    doctors: 'Ärzte',
    frequentSymptoms: 'Häufige Symptome',
    profile: 'Profil',
  },
  lastExport: {
    never: 'Noch kein Export',
    today: 'Letzter Export: heute',
    daysAgo: (count) => (count === 1 ? 'Letzter Export: gestern' : `Letzter Export: vor ${count} Tagen`),
    hint: (date) =>
      `Ihre Einträge seit dem ${date} wurden noch nicht von diesem Gerät exportiert. Wenn Sie einen Moment Zeit haben, bringt ein Export sie in Sicherheit.`,
  },
  export: {
    title: 'Exportieren',
    introTitle: 'Sichern Sie Ihre Daten',
    introMessage:
      'Eine Sicherung enthält alle Ihre Daten, Fotos und Dokumente. Damit holen Sie alles auf ein neues Telefon.',
    contents: 'Das wird gesichert',
    unencryptedTitle: 'Die Datei ist nicht verschlüsselt',
    unencryptedMessage:
      'Wer sie hat, kann sie lesen. Bewahren Sie sie geschützt und außerhalb dieses Telefons auf.',
    create: 'Sicherung erstellen',
    emptyTitle: 'Noch nichts zu exportieren',
    emptyMessage: 'Sobald Sie etwas eingetragen haben, können Sie es hier sichern.',
    creating: 'Sicherung wird erstellt',
    failedTitle: 'Die Sicherung konnte nicht erstellt werden',
    failedMessage: 'Ihre Daten sind sicher. Bitte versuchen Sie es erneut.',
    invalidRecord: (record) =>
      `Dieser Datensatz lässt sich nicht exportieren: ${record}. Öffnen und speichern Sie ihn erneut oder löschen Sie ihn, und versuchen Sie es dann noch einmal.`,
    readyTitle: 'Ihre Sicherung ist bereit',
    readyMessage: (partCount) =>
      partCount === 1
        ? 'Sie liegt bisher nur auf diesem Telefon. Teilen Sie sie oder speichern Sie sie in einem Ordner.'
        : `Sie ist zu groß für eine Datei und hat daher ${partCount} Teile. Zum Wiederherstellen brauchen Sie alle.`,
    partName: (partNumber, partCount) => `Teil ${partNumber} von ${partCount}`,
    fileName: 'Sicherungsdatei',
    sharePart: (partNumber) => `Teil ${partNumber} teilen`,
    shareTitle: 'Mastlight-Sicherung',
    saveToDirectory: 'In Ordner speichern',
    saveFailed:
      'Die Sicherung konnte dort nicht gespeichert werden. Prüfen Sie den freien Speicher oder wählen Sie einen anderen Ordner.',
    shareUnavailableTitle: 'Teilen ist nicht verfügbar',
    shareUnavailableMessage: (locations) =>
      `Nutzen Sie „In Ordner speichern“. Bis zum Neustart der App liegt die Sicherung hier:\n${locations}`,
    omissionsTitle: (count) =>
      count === 1
        ? '1 Datei ist nicht mehr auf diesem Gerät'
        : `${count} Dateien sind nicht mehr auf diesem Gerät`,
    omissionsMessage: (records) =>
      `Die Sicherung enthält alles andere. Behalten Sie Ihre früheren Sicherungen. Vielleicht enthalten sie noch, was hier fehlt:\n${records}`,
    confirmTitle: (partCount) =>
      partCount === 1 ? 'Haben Sie die Datei gespeichert?' : 'Haben Sie alle Teile gespeichert?',
    confirmMessage:
      'Mastlight sieht nicht, ob das Teilen geklappt hat. Prüfen Sie, ob die Sicherung angekommen ist.',
    confirm: 'Ja, ist gespeichert',
    savedTitle: 'Sicherung gespeichert',
    savedMessage:
      'Bewahren Sie eine Kopie außerhalb dieses Telefons auf. Zum Wiederherstellen wählen Sie unter „Mehr“ den Import.',
  },
  import: {
    title: 'Importieren',
    introTitle: 'Sicherung wiederherstellen',
    introMessage:
      'Wählen Sie eine aus Mastlight exportierte Datei. Sie sehen den Inhalt, bevor sich etwas ändert.',
    partsHint: 'Hat Ihre Sicherung mehrere Teile, wählen Sie alle zusammen aus.',
    choose: 'Sicherungsdatei wählen',
    chooseAnother: 'Andere Datei wählen',
    checking: 'Sicherung wird geprüft',
    checkedTitle: 'Die Sicherung ist vollständig',
    exportedAt: (date, time) => `Exportiert am ${date} um ${time}`,
    contents: 'Das ist enthalten',
    noRecords: 'Diese Sicherung enthält keine Daten.',
    replaceAll: 'Alles ersetzen',
    confirmationWord: 'ERSETZEN',
    confirmTitle: 'Alle Daten ersetzen?',
    replaceWarning:
      'Alles auf diesem Gerät wird durch die Sicherung ersetzt. Das lässt sich nicht rückgängig machen.',
    currentContents: (counts) => `Jetzt auf diesem Gerät: ${counts}.`,
    nothingToLose: 'Auf diesem Gerät gibt es noch keine Daten. Es geht also nichts verloren.',
    exportFirst: 'Dieses Gerät zuerst sichern',
    restoring: 'Daten werden wiederhergestellt',
    restoredTitle: 'Ihre Sicherung ist wiederhergestellt',
    restoredMessage: 'Ihre Daten, Fotos und Dokumente sind wieder auf diesem Gerät.',
    openJournal: 'Tagebuch öffnen',
  },
  problems: {
    notABackup: {
      title: 'Diese Datei ist keine Sicherung',
      message:
        'Wählen Sie eine aus Mastlight exportierte Datei. Ihr Name beginnt meist mit „mastlight-backup“.',
    },
    empty: {
      title: 'Diese Datei ist leer',
      message:
        'Vielleicht ist der Download noch nicht fertig. Prüfen Sie sie oder wählen Sie eine andere Kopie.',
    },
    truncated: {
      title: 'Diese Sicherung ist unvollständig',
      message: 'Das Ende der Datei fehlt. Kopieren Sie sie erneut oder laden Sie sie noch einmal herunter.',
    },
    damaged: {
      title: 'Diese Sicherung ist beschädigt',
      message: `Ein Teil der Datei ist nicht lesbar. ${USE_ANOTHER_COPY}`,
    },
    newerSchema: {
      title: 'Aktualisieren Sie zuerst die App',
      message: 'Diese Sicherung stammt aus einer neueren Version von Mastlight.',
    },
    tooLarge: {
      title: 'Diese Datei ist größer als 500 MB',
      message: 'Mastlight zerlegt größere Sicherungen in Teile bis 500 MB. Wählen Sie diese Teile aus.',
    },
    limitExceeded: {
      title: 'Diese Datei lässt sich nicht importieren',
      message: `Etwas darin ist weit größer oder komplexer als in einer echten Sicherung. ${USE_ANOTHER_COPY}`,
    },
    mixedBackups: {
      title: 'Diese Dateien gehören nicht zusammen',
      message: 'Wählen Sie eine Sicherung oder jeden Teil derselben Sicherung genau einmal.',
    },
    unreadable: {
      title: 'Diese Datei ließ sich nicht öffnen',
      message:
        'Ist sie online gespeichert, laden Sie sie zuerst auf dieses Gerät und wählen Sie sie dann erneut.',
    },
    storageFull: {
      title: 'Nicht genug freier Speicher',
      message: 'Geben Sie Speicher auf diesem Gerät frei und versuchen Sie es erneut.',
    },
    unexpected: { title: 'Der Import wurde nicht abgeschlossen', message: 'Bitte versuchen Sie es erneut.' },
    notEnoughSpace: (size) => ({
      title: 'Nicht genug freier Speicher',
      message: `Geben Sie mindestens ${size} auf diesem Gerät frei und versuchen Sie es erneut.`,
    }),
    missingParts: (partNumbers, partCount) => ({
      title:
        partNumbers.length === 1
          ? `Teil ${partNumbers.join()} fehlt`
          : `Die Teile ${partNumbers.join(', ')} fehlen`,
      message: `Diese Sicherung hat ${partCount} Teile. Wählen Sie alle zusammen aus.`,
    }),
    invalidRecord: (record) => ({
      title: 'Ein Datensatz der Sicherung ist beschädigt',
      message: `Betroffen ist: ${record}. ${USE_ANOTHER_COPY}`,
    }),
    missingAttachment: (record) => ({
      title: 'Ein Foto oder Dokument fehlt',
      message: `Die fehlende Datei gehört zu: ${record}. ${USE_ANOTHER_COPY}`,
    }),
    damagedAttachment: (record) => ({
      title: 'Ein Foto oder Dokument ist beschädigt',
      message: `Die beschädigte Datei gehört zu: ${record}. ${USE_ANOTHER_COPY}`,
    }),
  },
};
