import type { Dictionary } from '../en';

export const more: Dictionary['more'] = {
  title: 'Réglages et données',
  theme: 'Thème',
  themes: { system: 'Système', light: 'Clair', dark: 'Sombre', highContrast: 'Contraste élevé' },
  report: 'Rapport PDF',
  export: 'Exporter',
  import: 'Importer',
  frequentSymptoms: 'Symptômes fréquents',
  summarizeLabels: (labels) => {
    if (labels.length === 0) return 'Aucun pour l’instant';
    const firstLabels = labels.slice(0, 2).join(', ');
    return labels.length > 2 ? `${firstLabels} et ${labels.length - 2} de plus` : firstLabels;
  },
  language: 'Langue',
  deviceLanguage: 'Comme cet appareil',
  languageNote:
    'Les dates, les heures et les nombres suivent les réglages de l’appareil. Ce que vous avez écrit reste tel quel.',
  resources: {
    recommendations: 'Recommandations pour les médecins',
    centres: 'Centres maladies rares',
    opensWebPage: 'Ouvre une page web',
    offline: 'Vous êtes hors ligne. Connectez-vous à Internet pour ouvrir cette page.',
    unavailable: 'Cet appareil n’a pas pu ouvrir la page.',
  },
  about: {
    title: 'À propos',
    appName: 'Mastlight',
    version: (version) => `Version ${version}`,
    topics: {
      device: {
        title: 'Toutes les données restent sur cet appareil',
        paragraphs: [
          'Mastlight n’a ni compte ni serveur. Vos données sont chiffrées avec une clé qui ne quitte jamais cet appareil. Les photos et les documents sont conservés dans un espace inaccessible aux autres applications.',
        ],
      },
      policy: {
        title: 'Politique de confidentialité',
        paragraphs: [
          'Nous ne collectons rien\u00a0: ni statistiques d’utilisation, ni données publicitaires, ni rapports d’erreur. Nous ne pouvons pas voir votre journal.',
          'Seul ce que vous partagez quitte cet appareil\u00a0: un rapport, un document ou une sauvegarde. Ces fichiers ne sont pas chiffrés, choisissez donc bien leurs destinataires.',
          'Internet ne sert qu’à ouvrir les deux pages web de Réglages et données, dont les sites ont leur propre politique. Vous pouvez tout effacer dans Confidentialité.',
        ],
      },
      backup: {
        title: 'Gardez votre propre sauvegarde',
        paragraphs: [
          'Votre journal est exclu des sauvegardes iCloud et Android. Si l’appareil est perdu ou l’application supprimée, seul un export conservé ailleurs permet de le retrouver.',
        ],
      },
      diary: {
        title: 'Un journal, pas un avis médical',
        paragraphs: [
          'Mastlight conserve, compte et imprime ce que vous saisissez. Il ne pose aucun diagnostic, n’interprète aucun résultat et ne conseille aucune dose. En cas d’urgence, suivez le protocole de votre médecin et appelez les secours.',
        ],
      },
    },
  },
};
