import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import type { EmergencyCard } from '../../domain/emergency/emergencyCard';
import type { Language } from '../../domain/settings/settings';
import { createLocalization, type Localization } from '../../i18n/createLocalization';
import { loadEmergencyCard } from '../../services/emergency/loadEmergencyCard';
import { useToday } from '../useCurrentTime';
import { useLocalization } from '../useLocalization';
import { useServiceQuery } from '../useServiceQuery';

export function useEmergencyCard(): UseQueryResult<EmergencyCard> {
  const today = useToday();
  return useServiceQuery(['emergencyCard', today], (services) => loadEmergencyCard(services, today), {
    placeholderData: keepPreviousData,
  });
}

export interface CardLanguage {
  localization: Localization;
  setLanguage: (language: Language) => void;
}

/** The card opens in the app's language. Choosing another, for a helper abroad, changes no setting. */
export function useCardLanguage(): CardLanguage {
  const { language: appLanguage, locale } = useLocalization();
  const [language, setLanguage] = useState(appLanguage);
  const localization = useMemo(() => createLocalization(language, locale), [language, locale]);
  return { localization, setLanguage };
}
