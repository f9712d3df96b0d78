import type { Dictionary } from '../en';

export const results: Dictionary['results'] = {
  sampleContexts: {
    baseline: 'Taux basal',
    reaction: 'Pendant une réaction',
  },
  referenceRange: 'Valeurs de référence',
};
