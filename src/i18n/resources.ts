import { en } from './locales/en'
import { fr } from './locales/fr'

export const resources = {
  en: { translation: en },
  // The annotation makes a missing French key a type error.
  fr: { translation: fr satisfies typeof en },
}
