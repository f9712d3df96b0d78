import type { Dictionary } from '../en';

export const documents: Dictionary['documents'] = {
  add: 'Ajouter un document',
  title: 'Document',
  emptyTitle: 'Aucun document pour l’instant',
  emptyMessage: 'Gardez comptes rendus, ordonnances et courriers sous la main, même sans connexion.',
  search: 'Rechercher un document',
  allCategories: 'Tous',
  noMatchTitle: 'Aucun document ne correspond',
  noMatchMessage: 'Essayez un autre mot ou une autre catégorie.',
  showAll: 'Afficher tous les documents',
  missingTitle: 'Ce document a été supprimé',
  categories: { examReport: 'Compte rendu', prescription: 'Ordonnance', letter: 'Courrier', other: 'Autre' },
  fileTypes: { pdf: 'PDF', image: 'Image' },
  kilobytes: (count) => `${count} ko`,
  megabytes: (count) => `${count} Mo`,
  pageCount: (count) => (count === 1 ? '1 page' : `${count} pages`),
  editor: {
    newTitle: 'Nouveau document',
    editTitle: 'Modifier le document',
    file: 'Fichier',
    fileHint: 'Un PDF ou une image, jusqu’à 20 Mo.',
    sources: { file: 'Fichiers', camera: 'Appareil photo', library: 'Photos' },
    reading: 'Lecture du fichier',
    preview: 'Aperçu',
    removeFile: 'Retirer le fichier',
    title: 'Titre',
    titlePlaceholder: 'Par exemple\u00a0: Ostéodensitométrie',
    category: 'Catégorie',
    fileRequired: 'Choisissez un fichier ou prenez une photo.',
    titleRequired: 'Donnez un titre au document.',
    saved: 'Document enregistré',
  },
  problems: {
    tooLarge: 'Ce fichier dépasse 20 Mo. Choisissez une copie plus légère ou photographiez les pages utiles.',
    empty: 'Ce fichier est vide. Téléchargez-le à nouveau ou choisissez-en un autre.',
    unsupportedType:
      'Ce fichier n’est ni un PDF ni une image lisible par Mastlight (JPEG, PNG, HEIC, WebP ou GIF). Enregistrez-le en PDF et réessayez.',
    damaged:
      'Ce fichier est endommagé et ne s’ouvre pas. Téléchargez-le à nouveau ou choisissez-en un autre.',
    passwordProtected:
      'Ce PDF est protégé par un mot de passe. Enregistrez une copie sans mot de passe et ajoutez-la.',
    unreadable:
      'Ce fichier n’a pas pu être lu. S’il est stocké en ligne, téléchargez-le d’abord puis réessayez.',
    storageFull: 'Il n’y a plus de place pour ce fichier. Libérez de l’espace et réessayez.',
    cameraDenied:
      'Mastlight n’a pas accès à l’appareil photo. Vous pouvez l’autoriser dans les réglages ou choisir un fichier.',
    libraryDenied:
      'Mastlight n’a pas accès à vos photos. Vous pouvez l’autoriser dans les réglages ou choisir un fichier.',
    cameraUnavailable: 'L’appareil photo n’est pas disponible. Vous pouvez choisir un fichier ou une photo.',
    libraryUnavailable: 'Vos photos n’ont pas pu être ouvertes. Vous pouvez choisir un fichier.',
  },
  deletion: {
    action: 'Supprimer le document',
    title: 'Supprimer ce document\u00a0?',
    message: 'Son fichier sera retiré de Mastlight. Cette action est définitive.',
    resultsKept: (count) =>
      count === 1 ? 'Le résultat lié est conservé.' : `Les ${count} résultats liés sont conservés.`,
    done: 'Document supprimé',
  },
  results: {
    title: 'Résultats liés',
    count: (count) => (count === 1 ? '1 résultat lié' : `${count} résultats liés`),
    prompt: 'Lier un résultat',
    none: 'Liez un résultat pour retrouver ce document à partir de sa valeur.',
    add: 'Ajouter un nouveau résultat',
    link: 'Lier un résultat enregistré',
    unlink: (name) => `Délier ${name}`,
    linked: 'Résultat lié',
    unlinked: 'Résultat délié',
    search: 'Rechercher par nom d’analyse',
    noCandidates: 'Aucun résultat sans document n’a été trouvé.',
  },
  sharing: {
    unavailable: 'Cet appareil ne peut pas partager de fichiers. Le fichier se trouve ici\u00a0:',
    failed: 'Le partage a échoué. Rien n’a été perdu, veuillez réessayer.',
  },
  viewer: {
    opening: 'Ouverture du PDF',
    pageLabel: 'Page',
    previousPage: 'Page précédente',
    nextPage: 'Page suivante',
    openInSystemViewer: 'Ouvrir dans le lecteur de l’appareil',
    noSystemViewer: 'Aucune application de cet appareil n’a pu ouvrir le PDF.',
    failures: {
      damaged: {
        title: 'Impossible d’afficher ce PDF',
        message: 'Son fichier est introuvable ou endommagé.',
      },
      passwordProtected: {
        title: 'Ce PDF demande un mot de passe',
        message: 'Le lecteur de votre appareil peut vous le demander.',
      },
      unsupported: {
        title: 'Ce PDF s’ouvre dans le lecteur de votre appareil',
        message:
          'Pour lire les PDF ici, mettez votre appareil à jour\u00a0: iOS 18, ou la dernière version d’Android System WebView.',
      },
      crashed: { title: 'Le lecteur s’est arrêté', message: 'Votre fichier est intact. Veuillez réessayer.' },
    },
  },
};
