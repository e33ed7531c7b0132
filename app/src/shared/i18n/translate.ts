import type { Language } from '@podyezd/domain';
import { I18n, useMakePlural as createPluralizer } from 'i18n-js';
import { ru } from 'make-plural';
import { MESSAGES_BY_TOPIC } from '@/shared/i18n/messages/index';
import type { Messages } from './messageTypes';

type Topic = keyof typeof MESSAGES_BY_TOPIC;
export type MessageKey = {
  [Name in Topic]: `${Name}.${keyof (typeof MESSAGES_BY_TOPIC)[Name] & string}`;
}[Topic];
export type Translate = (key: MessageKey, params?: object) => string;

function selectLanguage(languageIndex: 0 | 1): object {
  const selectTexts = (messages: Messages): object =>
    Object.fromEntries(
      Object.entries(messages).map(([key, message]) => [key, message[languageIndex]]),
    );
  return Object.fromEntries(
    Object.entries(MESSAGES_BY_TOPIC).map(([topic, messages]) => [topic, selectTexts(messages)]),
  );
}

const i18n = new I18n({ ru: selectLanguage(0), en: selectLanguage(1) });
i18n.pluralization.register('ru', createPluralizer({ pluralizer: ru }));

export const TRANSLATORS: Record<Language, Translate> = {
  ru: (key, params) => i18n.t(key, { ...params, locale: 'ru' }),
  en: (key, params) => i18n.t(key, { ...params, locale: 'en' }),
};
