import { LANGUAGES, type Language } from '@podyezd/domain';
import { getLocales } from 'expo-localization';
import { usePreferencesStore } from '@/store/preferencesStore';
import { TRANSLATORS, type Translate } from './translate';

/** The first supported language among the device's preferences. Changing them restarts the app. */
const DEVICE_LANGUAGE =
  getLocales().flatMap(({ languageCode }) =>
    LANGUAGES.filter((language) => language === languageCode),
  )[0] ?? 'en';

export function useLanguage(): Language {
  return usePreferencesStore(({ language }) =>
    language === 'system' ? DEVICE_LANGUAGE : language,
  );
}

export function useTranslation(): Translate {
  return TRANSLATORS[useLanguage()];
}
