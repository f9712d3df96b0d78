import type { Dictionary } from '../en';

export const trends: Dictionary['trends'] = {
  title: 'Tendances',
  recentDays: (dayCount) => `${dayCount} derniers jours`,
  overview: 'Aperçu',
  overviewInfo:
    'Ces chiffres reflètent ce que vous avez noté. Le rapport PDF donne les mêmes pour la même période.\n\nUn jour sans observation est inconnu\u00a0: il ne compte jamais comme un jour sans symptômes. Un événement grave est une observation où vous avez indiqué une anaphylaxie, un évanouissement ou des soins d’urgence.',
  empty: {
    title: 'Aucune observation sur cette période',
    message: 'Vos graphiques apparaissent ici au fil de vos observations.',
    action: 'Ajouter une observation',
  },
  showAll: (count) => `Tout afficher (${count})`,
  showFewer: 'Afficher moins',
  charts: {
    severity: {
      info: 'Chaque barre est l’intensité la plus forte notée ce jour-là, ou cette semaine-là quand les jours sont trop étroits pour être vus. Un vide signifie qu’aucune intensité n’a été notée, pas que vous n’aviez aucun symptôme.\n\nTouchez le graphique ou utilisez les flèches pour lire une barre.',
      empty: 'Aucune intensité notée sur cette période',
    },
    mood: {
      info: 'Chaque barre est l’humeur la plus basse notée ce jour-là, ou cette semaine-là quand les jours sont trop étroits pour être vus, de 1 (très basse) à 5 (très bonne). Un vide signifie qu’aucune humeur n’a été notée.\n\nTouchez le graphique ou utilisez les flèches pour lire une barre.',
      empty: 'Aucune humeur notée sur cette période',
    },
    valueRange: (lowest, highest) => `valeurs de ${lowest} à ${highest}`,
    moodValue: (mood, label) => `Humeur ${mood} · ${label}`,
    openHint: 'Ouvre les observations',
    showList: 'Liste',
    previous: 'Plus tôt',
    next: 'Plus tard',
  },
  medicineChanges: {
    title: 'Changements de traitement',
    info: 'Dans les graphiques, une ligne numérotée marque le jour où un médicament a été commencé, modifié ou arrêté. Des changements rapprochés partagent un numéro.\n\nLa ligne indique quand, pas pourquoi. Votre médecin peut vous aider à la lire.',
    marker: (markerNumber) => `Repère ${markerNumber}`,
  },
  symptoms: {
    title: 'Symptômes',
    info: 'Le nombre de jours où vous avez noté chaque symptôme. Plusieurs observations le même jour comptent une fois. Choisissez un symptôme pour voir ses observations.',
    empty: 'Aucun symptôme noté sur cette période',
  },
  triggers: {
    title: 'Déclencheurs',
    info: 'Le nombre de jours où vous avez noté chaque déclencheur. Ce sont vos propres notes\u00a0: l’application ne cherche pas de causes. Choisissez un déclencheur pour voir ses observations.',
    empty: 'Aucun déclencheur noté sur cette période',
  },
  seriousEvents: 'Événements graves',
  rescueDoses: {
    title: 'Prises d’urgence',
    info: 'Chaque prise que vous avez notée pour un médicament d’urgence.',
  },
  doses: {
    title: 'Doses prises',
    info: 'Les doses que vous avez notées comme prises ou sautées. Une dose non notée est inconnue et ne compte pas comme oubliée.',
    empty: 'Aucune dose notée sur cette période',
  },
  timeline: {
    title: 'Photos par date',
    section: 'Photos',
    open: 'Comparer deux dates',
    openHint: 'Toutes vos photos, par date',
    emptyTitle: 'Pas encore de photos',
    emptyMessage: 'Ajoutez des photos à vos observations, puis comparez deux dates ici.',
    photoPosition: (position, total) => `photo ${position} sur ${total}`,
    chooseTwo: 'Choisissez deux photos à comparer',
    chooseSecond: 'Choisissez une deuxième photo',
    viewPhoto: 'Voir la photo',
    compare: 'Comparer',
    clearSelection: 'Effacer la sélection',
  },
  comparison: {
    title: 'Comparer',
    interval: (dayCount) => (dayCount < 2 ? `${dayCount} jour d’écart` : `${dayCount} jours d’écart`),
    sameDay: 'Le même jour',
    layouts: { sideBySide: 'Côte à côte', stacked: 'L’une sous l’autre' },
    photoOf: (date) => `Photo du ${date}`,
    fullScreen: 'Voir en plein écran',
    missingTitle: 'Une de ces photos a été supprimée',
    missingAction: 'Choisir d’autres photos',
  },
};
