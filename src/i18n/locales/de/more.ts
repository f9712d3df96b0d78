import type { Dictionary } from '../en';

export const more: Dictionary['more'] = {
  title: 'Einstellungen & Daten',
  theme: 'Darstellung',
  themes: { system: 'System', light: 'Hell', dark: 'Dunkel', highContrast: 'Hoher Kontrast' },
  report: 'PDF-Bericht',
  export: 'Export',
  import: 'Import',
  frequentSymptoms: 'Häufige Symptome',
  summarizeLabels: (labels) => {
    if (labels.length === 0) return 'Noch keine gespeichert';
    const firstLabels = labels.slice(0, 2).join(', ');
    return labels.length > 2 ? `${firstLabels} und ${labels.length - 2} mehr` : firstLabels;
  },
  language: 'Sprache',
  deviceLanguage: 'Wie dieses Gerät',
  languageNote:
    'Datum, Uhrzeit und Zahlen folgen den Einstellungen des Geräts. Was Sie geschrieben haben, bleibt unverändert.',
  resources: {
    recommendations: 'Empfehlungen für Ärzte',
    centres: 'Zentren für seltene Erkrankungen',
    opensWebPage: 'Öffnet eine Webseite',
    offline: 'Sie sind offline. Verbinden Sie sich mit dem Internet, um diese Seite zu öffnen.',
    unavailable: 'Dieses Gerät konnte die Seite nicht öffnen.',
  },
  about: {
    title: 'Über die App',
    appName: 'Mastlight',
    version: (version) => `Version ${version}`,
    topics: {
      device: {
        title: 'Alle Daten bleiben auf diesem Gerät',
        paragraphs: [
          'Mastlight hat kein Konto und keinen Server. Ihre Daten sind mit einem Schlüssel verschlüsselt, der dieses Gerät nie verlässt. Fotos und Dokumente liegen in einem Speicher, den andere Apps nicht öffnen können.',
        ],
      },
      policy: {
        title: 'Datenschutzerklärung',
        paragraphs: [
          'Wir erheben nichts: keine Nutzungsstatistik, keine Werbedaten, keine Absturzberichte. Wir können Ihr Tagebuch nicht sehen.',
          'Nur was Sie teilen, verlässt dieses Gerät: ein Bericht, ein Dokument oder eine Sicherung. Diese Dateien sind nicht verschlüsselt. Überlegen Sie daher, wer sie bekommt.',
          'Das Internet dient nur dazu, die zwei Webseiten unter Einstellungen & Daten zu öffnen. Für sie gelten eigene Regeln. Unter Datenschutz können Sie alles löschen.',
        ],
      },
      backup: {
        title: 'Sichern Sie Ihre Daten selbst',
        paragraphs: [
          'Ihr Tagebuch ist von iCloud- und Android-Sicherungen ausgenommen. Geht das Gerät verloren oder wird die App entfernt, lässt es sich nur aus einer anderswo gespeicherten Sicherung wiederherstellen.',
        ],
      },
      diary: {
        title: 'Ein Tagebuch, kein ärztlicher Rat',
        paragraphs: [
          'Mastlight speichert, zählt und druckt, was Sie eingeben. Es stellt keine Diagnose, bewertet keine Werte und empfiehlt keine Dosis. Folgen Sie im Notfall Ihrem ärztlichen Notfallplan und rufen Sie den Rettungsdienst.',
        ],
      },
    },
  },
};
