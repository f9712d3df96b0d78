import type { Dictionary } from '../en';

export const trends: Dictionary['trends'] = {
  title: 'Verlauf',
  recentDays: (dayCount) => `Letzte ${dayCount} Tage`,
  overview: 'Überblick',
  overviewInfo:
    'Diese Zahlen beruhen auf Ihren Einträgen. Der PDF-Bericht zeigt für denselben Zeitraum dieselben Zahlen.\n\nEin Tag ohne Eintrag ist unbekannt: Er zählt nie als Tag ohne Symptome. Ein ernstes Ereignis ist ein Eintrag, den Sie als Anaphylaxie, Ohnmacht oder Notfallbehandlung markiert haben.',
  empty: {
    title: 'Keine Einträge in diesem Zeitraum',
    message: 'Mit Ihren Einträgen entstehen hier Ihre Diagramme.',
    action: 'Eintrag hinzufügen',
  },
  showAll: (count) => `Alle ${count} anzeigen`,
  showFewer: 'Weniger anzeigen',
  charts: {
    severity: {
      info: 'Jeder Balken zeigt die höchste Stärke, die Sie an diesem Tag eingetragen haben, oder in dieser Woche, wenn die Tage zu schmal wären. Eine Lücke bedeutet, dass keine Stärke eingetragen wurde, nicht, dass Sie keine Symptome hatten.\n\nBerühren Sie das Diagramm oder nutzen Sie die Pfeile, um einen Balken abzulesen.',
      empty: 'Keine Stärke in diesem Zeitraum eingetragen',
    },
    mood: {
      info: 'Jeder Balken zeigt die niedrigste Stimmung, die Sie an diesem Tag eingetragen haben, oder in dieser Woche, wenn die Tage zu schmal wären, von 1 (sehr schlecht) bis 5 (sehr gut). Eine Lücke bedeutet, dass keine Stimmung eingetragen wurde.\n\nBerühren Sie das Diagramm oder nutzen Sie die Pfeile, um einen Balken abzulesen.',
      empty: 'Keine Stimmung in diesem Zeitraum eingetragen',
    },
    valueRange: (lowest, highest) => `Werte von ${lowest} bis ${highest}`,
    moodValue: (mood, label) => `Stimmung ${mood} · ${label}`,
    openHint: 'Öffnet die Einträge',
    showList: 'Liste',
    previous: 'Früher',
    next: 'Später',
  },
  medicineChanges: {
    title: 'Änderungen der Medikation',
    info: 'Eine nummerierte Linie in den Diagrammen markiert den Tag, an dem ein Medikament begonnen, geändert oder beendet wurde. Nah beieinander liegende Änderungen teilen sich eine Nummer.\n\nDie Linie zeigt, wann, nicht warum. Ihre Ärztin oder Ihr Arzt kann Ihnen bei der Einordnung helfen.',
    marker: (markerNumber) => `Markierung ${markerNumber}`,
  },
  symptoms: {
    title: 'Symptome',
    info: 'Die Zahl der Tage, an denen Sie das jeweilige Symptom eingetragen haben. Mehrere Einträge an einem Tag zählen einmal. Wählen Sie ein Symptom, um seine Einträge zu sehen.',
    empty: 'Keine Symptome in diesem Zeitraum eingetragen',
  },
  triggers: {
    title: 'Auslöser',
    info: 'Die Zahl der Tage, an denen Sie den jeweiligen Auslöser notiert haben. Es sind Ihre eigenen Notizen: Die App sucht nicht nach Ursachen. Wählen Sie einen Auslöser, um seine Einträge zu sehen.',
    empty: 'Keine Auslöser in diesem Zeitraum notiert',
  },
  seriousEvents: 'Ernste Ereignisse',
  rescueDoses: {
    title: 'Notfalldosen',
    info: 'Jede Dosis, die Sie für ein Notfallmedikament erfasst haben.',
  },
  doses: {
    title: 'Genommene Dosen',
    info: 'Die Dosen, die Sie als genommen oder ausgelassen erfasst haben. Eine nicht erfasste Dosis ist unbekannt und zählt nicht als vergessen.',
    empty: 'Keine Dosen in diesem Zeitraum erfasst',
  },
  timeline: {
    title: 'Fotoverlauf',
    section: 'Fotos',
    open: 'Zwei Tage vergleichen',
    openHint: 'Alle Ihre Fotos, neueste zuerst',
    emptyTitle: 'Noch keine Fotos',
    emptyMessage: 'Fügen Sie Ihren Einträgen Fotos hinzu und vergleichen Sie dann hier zwei Tage.',
    photoPosition: (position, total) => `Foto ${position} von ${total}`,
    chooseTwo: 'Wählen Sie zwei Fotos zum Vergleich',
    chooseSecond: 'Wählen Sie ein zweites Foto',
    viewPhoto: 'Foto ansehen',
    compare: 'Vergleichen',
    clearSelection: 'Auswahl aufheben',
  },
  comparison: {
    title: 'Fotovergleich',
    interval: (dayCount) => (dayCount === 1 ? '1 Tag Abstand' : `${dayCount} Tage Abstand`),
    sameDay: 'Am selben Tag',
    layouts: { sideBySide: 'Nebeneinander', stacked: 'Untereinander' },
    photoOf: (date) => `Foto vom ${date}`,
    fullScreen: 'Im Vollbild ansehen',
    missingTitle: 'Eines dieser Fotos wurde gelöscht',
    missingAction: 'Andere Fotos wählen',
  },
};
