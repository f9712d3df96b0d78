import type { Dictionary } from '../en';

export const results: Dictionary['results'] = {
  sampleContexts: {
    baseline: 'Basalwert',
    reaction: 'Während einer Reaktion',
  },
  referenceRange: 'Referenzbereich',
};
