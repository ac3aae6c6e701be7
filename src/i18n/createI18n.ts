// Hermes has no Intl.PluralRules, which i18next needs for `count`.
import 'intl-pluralrules'
import { createInstance, type i18n } from 'i18next'
import { resources } from './resources'

/** Uses the first of `languageTags` that has a translation, otherwise English. */
export function createI18n(languageTags: readonly string[]): i18n {
  const instance = createInstance()
  void instance.init({
    resources,
    lng: languageTags.find((tag) => tag.split('-')[0] in resources) ?? 'en',
    fallbackLng: 'en',
    initAsync: false,
    interpolation: { escapeValue: false },
  })
  return instance
}
