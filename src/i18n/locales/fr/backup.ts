import type { Dictionary } from '../en';

const USE_ANOTHER_COPY = 'Essayez une autre copie, ou refaites l’export depuis l’appareil d’origine.';

export const backup: Dictionary['backup'] = {
  kilobytes: (amount) => `${amount} ko`,
  megabytes: (amount) => `${amount} Mo`,
  percentage: (value) => `${value} %`,
  keepOpen: 'Laissez Mastlight ouvert jusqu’à la fin.',
  nothingChanged: 'Rien n’a été modifié.',
  supportDetail: 'Détails pour l’assistance',
  numberedRecord: (kindName, recordNumber) => `${kindName} n° ${recordNumber}`,
  recordKinds: {
    profile: 'Profil',
    settings: 'Réglages',
    observations: 'Observation',
    documents: 'Document',
    attachments: 'Fichier joint',
    frequentSymptoms: 'Symptôme fréquent',
    doctors: 'Médecin',
    appointments: 'Rendez-vous',
    treatments: 'Traitement',
    doseRecords: 'Prise',
    results: 'Résultat',
  },
  counts: {
    observations: 'Observations',
    photos: 'Photos',
    documents: 'Documents',
    results: 'Résultats',
    treatments: 'Traitements',
    doseRecords: 'Prises',
    appointments: 'Rendez-vous',
    doctors: 'Médecins',
    frequentSymptoms: 'Symptômes fréquents',
    profile: 'Profil',
  },
  lastExport: {
    never: 'Aucun export pour l’instant',
    today: 'Dernier export : aujourd’hui',
    daysAgo: (count) => (count === 1 ? 'Dernier export : hier' : `Dernier export : il y a ${count} jours`),
    hint: (date) =>
      `Vos observations depuis le ${date} n’ont pas été exportées de cet appareil. Quand vous aurez un moment, un export les mettra à l’abri.`,
  },
  export: {
    title: 'Exporter',
    introTitle: 'Mettez votre historique à l’abri',
    introMessage:
      'Une sauvegarde contient toutes vos données, photos et documents. Elle permet de les retrouver sur un nouveau téléphone.',
    contents: 'Ce qu’elle contiendra',
    unencryptedTitle: 'Le fichier n’est pas chiffré',
    unencryptedMessage:
      'Toute personne qui y a accès peut le lire. Gardez-le en lieu sûr, hors de ce téléphone.',
    create: 'Créer la sauvegarde',
    emptyTitle: 'Rien à exporter pour l’instant',
    emptyMessage: 'Dès que vous aurez ajouté quelque chose, vous pourrez le sauvegarder ici.',
    creating: 'Création de la sauvegarde',
    failedTitle: 'La sauvegarde n’a pas pu être créée',
    failedMessage: 'Vos données sont intactes. Veuillez réessayer.',
    invalidRecord: (record) =>
      `Cet élément ne peut pas être exporté : ${record}. Ouvrez-le et enregistrez-le à nouveau, ou supprimez-le, puis réessayez.`,
    readyTitle: 'Votre sauvegarde est prête',
    readyMessage: (partCount) =>
      partCount === 1
        ? 'Elle n’est encore que sur ce téléphone. Partagez-la ou enregistrez-la dans un dossier.'
        : `Trop grande pour un seul fichier, elle compte ${partCount} parties. Il les faut toutes pour la restaurer.`,
    partName: (partNumber, partCount) => `Partie ${partNumber} sur ${partCount}`,
    fileName: 'Fichier de sauvegarde',
    sharePart: (partNumber) => `Partager la partie ${partNumber}`,
    shareTitle: 'Sauvegarde Mastlight',
    saveToDirectory: 'Enregistrer dans un dossier',
    saveFailed:
      'La sauvegarde n’a pas pu y être enregistrée. Vérifiez l’espace disponible ou choisissez un autre dossier.',
    shareUnavailableTitle: 'Le partage n’est pas disponible',
    shareUnavailableMessage: (locations) =>
      `Utilisez « Enregistrer dans un dossier ». Jusqu’au redémarrage de l’application, la sauvegarde se trouve ici :\n${locations}`,
    omissionsTitle: (count) =>
      count === 1
        ? '1 fichier n’est plus sur cet appareil'
        : `${count} fichiers ne sont plus sur cet appareil`,
    omissionsMessage: (records) =>
      `La sauvegarde contient tout le reste. Gardez vos anciennes sauvegardes, qui ont peut-être encore ce qui manque à :\n${records}`,
    confirmTitle: (partCount) =>
      partCount === 1 ? 'Avez-vous enregistré le fichier ?' : 'Avez-vous enregistré toutes les parties ?',
    confirmMessage:
      'Mastlight ne peut pas savoir si le partage a abouti. Vérifiez que la sauvegarde est bien arrivée.',
    confirm: 'Oui, c’est enregistré',
    savedTitle: 'Sauvegarde enregistrée',
    savedMessage:
      'Gardez-en une copie hors de ce téléphone. Pour la restaurer, choisissez Importer dans l’onglet Plus.',
  },
  import: {
    title: 'Importer',
    introTitle: 'Restaurer une sauvegarde',
    introMessage:
      'Choisissez un fichier exporté depuis Mastlight. Vous verrez son contenu avant tout changement.',
    partsHint: 'Si votre sauvegarde compte plusieurs parties, sélectionnez-les toutes ensemble.',
    choose: 'Choisir le fichier',
    chooseAnother: 'Choisir un autre fichier',
    checking: 'Vérification de la sauvegarde',
    checkedTitle: 'Cette sauvegarde est complète',
    exportedAt: (date, time) => `Exportée le ${date} à ${time}`,
    contents: 'Ce qu’elle contient',
    noRecords: 'Cette sauvegarde ne contient aucune donnée.',
    replaceAll: 'Tout remplacer',
    confirmationWord: 'REMPLACER',
    confirmTitle: 'Remplacer toutes les données ?',
    replaceWarning:
      'Tout ce qui est sur cet appareil sera remplacé par la sauvegarde. Cette action est définitive.',
    currentContents: (counts) => `Actuellement sur cet appareil : ${counts}.`,
    nothingToLose: 'Cet appareil ne contient encore aucune donnée : vous n’avez rien à perdre.',
    exportFirst: 'Exporter d’abord mes données',
    restoring: 'Restauration de vos données',
    restoredTitle: 'Votre sauvegarde est restaurée',
    restoredMessage: 'Vos données, photos et documents sont de retour sur cet appareil.',
    openJournal: 'Ouvrir le Journal',
  },
  problems: {
    notABackup: {
      title: 'Ce fichier n’est pas une sauvegarde',
      message:
        'Choisissez un fichier exporté depuis Mastlight. Son nom commence en général par « mastlight-backup ».',
    },
    empty: {
      title: 'Ce fichier est vide',
      message: 'Son téléchargement n’est peut-être pas terminé. Vérifiez-le ou choisissez une autre copie.',
    },
    truncated: {
      title: 'Cette sauvegarde est incomplète',
      message: 'Il manque la fin du fichier. Copiez-le ou téléchargez-le à nouveau.',
    },
    damaged: {
      title: 'Cette sauvegarde est endommagée',
      message: `Une partie du fichier est illisible. ${USE_ANOTHER_COPY}`,
    },
    newerSchema: {
      title: 'Mettez d’abord l’application à jour',
      message: 'Cette sauvegarde vient d’une version plus récente de Mastlight.',
    },
    tooLarge: {
      title: 'Ce fichier dépasse 500 Mo',
      message:
        'Mastlight découpe une sauvegarde plus grande en parties de 500 Mo au plus. Choisissez ces parties.',
    },
    limitExceeded: {
      title: 'Ce fichier ne peut pas être importé',
      message: `Un de ses éléments est bien plus grand ou complexe que dans une vraie sauvegarde. ${USE_ANOTHER_COPY}`,
    },
    mixedBackups: {
      title: 'Ces fichiers ne vont pas ensemble',
      message: 'Choisissez une seule sauvegarde, ou une fois chaque partie de la même sauvegarde.',
    },
    unreadable: {
      title: 'Ce fichier n’a pas pu être ouvert',
      message:
        'S’il est stocké en ligne, téléchargez-le d’abord sur cet appareil, puis choisissez-le à nouveau.',
    },
    storageFull: {
      title: 'Espace libre insuffisant',
      message: 'Libérez de l’espace sur cet appareil, puis réessayez.',
    },
    unexpected: { title: 'L’import n’a pas abouti', message: 'Veuillez réessayer.' },
    notEnoughSpace: (size) => ({
      title: 'Espace libre insuffisant',
      message: `Libérez au moins ${size} sur cet appareil, puis réessayez.`,
    }),
    missingParts: (partNumbers, partCount) => ({
      title:
        partNumbers.length === 1
          ? `Il manque la partie ${partNumbers.join()}`
          : `Il manque les parties ${partNumbers.join(', ')}`,
      message: `Cette sauvegarde compte ${partCount} parties. Sélectionnez-les toutes ensemble.`,
    }),
    invalidRecord: (record) => ({
      title: 'Un élément de la sauvegarde est endommagé',
      message: `Élément concerné : ${record}. ${USE_ANOTHER_COPY}`,
    }),
    missingAttachment: (record) => ({
      title: 'Il manque une photo ou un document',
      message: `Le fichier manquant appartient à : ${record}. ${USE_ANOTHER_COPY}`,
    }),
    damagedAttachment: (record) => ({
      title: 'Une photo ou un document est endommagé',
      message: `Le fichier endommagé appartient à : ${record}. ${USE_ANOTHER_COPY}`,
    }),
  },
};
