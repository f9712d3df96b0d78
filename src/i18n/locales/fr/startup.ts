import type { Dictionary } from '../en';

export const startup: Dictionary['startup'] = {
  failures: {
    encryptionUnavailable: {
      title: 'Cette copie de Mastlight ne peut pas chiffrer',
      message:
        'Votre journal n’est jamais enregistré sans chiffrement\u00a0: rien n’a été ouvert ni écrit. Installez la version actuelle de Mastlight.',
    },
    keyStoreFailed: {
      title: 'Votre journal n’a pas pu être déverrouillé',
      message:
        'Cet appareil n’a pas fourni la clé de votre journal. Rien n’est perdu. Déverrouillez ou redémarrez l’appareil, puis réessayez.',
    },
    keyLost: {
      title: 'La clé de votre journal est introuvable',
      message:
        'Votre journal est toujours là, mais illisible sans sa clé. Rien n’a été modifié. Redémarrez l’appareil et réessayez, ou restaurez une sauvegarde.',
    },
    databaseUnreadable: {
      title: 'Votre journal est illisible',
      message:
        'Son fichier semble endommagé. Rien n’a été modifié. Redémarrez l’appareil et réessayez, ou restaurez une sauvegarde.',
    },
    newerSchema: {
      title: 'Mettez d’abord l’application à jour',
      message:
        'Votre journal a été enregistré par une version plus récente de Mastlight. Rien n’a été modifié, et il s’ouvrira après la mise à jour.',
    },
    storageFull: {
      title: 'Cet appareil manque d’espace',
      message: 'Rien n’est perdu. Libérez de l’espace, puis réessayez.',
    },
    eraseFailed: {
      title: 'Tout n’a pas pu être effacé',
      message:
        'Certaines de vos données sont peut-être encore sur cet appareil. Réessayez pour terminer l’effacement.',
    },
    unexpected: {
      title: 'Votre journal n’a pas pu être ouvert',
      message: 'Rien n’a été modifié. Réessayez, et redémarrez l’appareil si cela se reproduit.',
    },
  },
  stillFailing: 'Cela n’a pas encore fonctionné. Rien n’a été modifié.',
  restoreBackup: 'Restaurer une sauvegarde',
  startOver: 'Commencer un nouveau journal',
  resetTitle: 'Supprimer le journal illisible\u00a0?',
  resetMessage: 'Il sera définitivement supprimé de cet appareil, avec ses photos et ses documents.',
  restoreMessage:
    'Votre sauvegarde est complète et peut être restaurée. Pour lui laisser la place, le journal illisible sera définitivement supprimé de cet appareil, avec ses photos et ses documents.',
  resetConfirm: 'Supprimer et continuer',
  crashTitle: 'Un problème est survenu',
  crashMessage: 'Tout ce que vous avez enregistré est intact. Réessayez pour revenir à votre journal.',
};
