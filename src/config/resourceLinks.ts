import type { Diagnosis } from '../domain/profile/profile';
import type { Language } from '../domain/settings/settings';

export interface ResourceLinks {
  recommendations: string;
  centres: string;
}

const LINKS_BY_LANGUAGE: Record<Language, ResourceLinks> = {
  en: {
    recommendations: 'https://www.orpha.net/en/disease/detail/2467',
    centres: 'https://www.orpha.net/en/expert-centres',
  },
  fr: {
    recommendations: 'https://www.orpha.net/fr/disease/detail/2467',
    centres: 'https://www.orpha.net/en/expert-centres',
  },
  de: {
    recommendations:
      'https://www.onkopedia.com/de/onkopedia/guidelines/mastozytose-systemische/@@guideline/html/index.html',
    centres: 'https://www.se-atlas.de/',
  },
};

const MCAS_RECOMMENDATIONS_URL = 'https://pmc.ncbi.nlm.nih.gov/articles/PMC8659997/';

/** These are the only addresses that the app opens. */
export function getResourceLinks(language: Language, diagnosis: Diagnosis | null): ResourceLinks {
  const links = LINKS_BY_LANGUAGE[language];
  return diagnosis === 'mcas' ? { ...links, recommendations: MCAS_RECOMMENDATIONS_URL } : links;
}
