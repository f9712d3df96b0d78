export const more = {
  title: 'Settings & data',
  theme: 'Theme',
  themes: { system: 'System', light: 'Light', dark: 'Dark', highContrast: 'High contrast' },
  report: 'PDF report',
  export: 'Export',
  import: 'Import',
  frequentSymptoms: 'Frequent symptoms',
  summarizeLabels: (labels: readonly string[]): string => {
    if (labels.length === 0) return 'None saved yet';
    const firstLabels = labels.slice(0, 2).join(', ');
    return labels.length > 2 ? `${firstLabels} and ${labels.length - 2} more` : firstLabels;
  },
  language: 'Language',
  deviceLanguage: 'Same as this device',
  languageNote:
    'Dates, times and numbers follow this device’s settings. What you wrote stays as you wrote it.',
  resources: {
    recommendations: 'Recommendations for doctors',
    centres: 'Rare-disease centres',
    opensWebPage: 'Opens a web page',
    offline: 'You’re offline. Connect to the internet to open this page.',
    unavailable: 'This device couldn’t open the page.',
  },
  about: {
    title: 'About',
    appName: 'Mastlight',
    version: (version: string): string => `Version ${version}`,
    topics: {
      device: {
        title: 'All data stays on this device',
        paragraphs: [
          'Mastlight has no account and no server. Your records are encrypted with a key that never leaves this device. Photos and documents are kept in storage that other apps can’t open.',
        ],
      },
      policy: {
        title: 'Privacy policy',
        paragraphs: [
          'We collect nothing: no usage statistics, no advertising, no crash reports. We can’t see your journal.',
          'Something leaves this device only when you share it: a report, a document or a backup. Those files are not encrypted, so choose who gets them.',
          'The only use of the internet is to open the two web pages in Settings & data, and those sites have their own policies. You can erase everything under Privacy.',
        ],
      },
      backup: {
        title: 'Keep your own backup',
        paragraphs: [
          'Your journal is left out of iCloud and Android backups. If this device is lost or the app is removed, only an export that you saved elsewhere brings it back.',
        ],
      },
      diary: {
        title: 'A diary, not medical advice',
        paragraphs: [
          'Mastlight stores, counts and prints what you enter. It doesn’t diagnose, judge results or advise on doses. In an emergency, follow your doctor’s plan and call the emergency services.',
        ],
      },
    },
  },
};
