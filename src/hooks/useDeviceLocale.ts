import { useEffect, useState } from 'react';
import type { DeviceLocale } from '../platform/LocaleSource';
import { useDevice } from './useDevice';

/** Follows the device's settings, which Android changes without restarting the app. */
export function useDeviceLocale(): DeviceLocale {
  const { localeSource, appLifecycle } = useDevice();
  const [locale, setLocale] = useState(() => localeSource.getLocale());

  useEffect(
    () =>
      appLifecycle.subscribeToStatus(() => {
        const currentLocale = localeSource.getLocale();
        if (JSON.stringify(currentLocale) !== JSON.stringify(locale)) setLocale(currentLocale);
      }),
    [appLifecycle, localeSource, locale],
  );
  return locale;
}
