import type { LocaleSource } from '../../src/platform/LocaleSource';
import { toDeviceLocale } from './toDeviceLocale';

export const localeSource: LocaleSource = {
  // A browser started under the POSIX locale reports `en-US@posix`, which is not a valid tag.
  getLocale: () => toDeviceLocale(navigator.languages.map((tag) => tag.replace(/@.*/, ''))),
};
