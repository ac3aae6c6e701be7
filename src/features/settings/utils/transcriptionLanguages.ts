export interface TranscriptionLanguage {
  /** BCP 47. */
  tag: string
  /** In the language itself, so it needs no translation. */
  name: string
  /** ISO 15924, for a language that has several scripts. */
  script?: string
}

/** The first entry of a language is its default region. */
export const TRANSCRIPTION_LANGUAGES: readonly TranscriptionLanguage[] = [
  { tag: 'en-US', name: 'English (US)' },
  { tag: 'en-GB', name: 'English (UK)' },
  { tag: 'en-AU', name: 'English (Australia)' },
  { tag: 'en-CA', name: 'English (Canada)' },
  { tag: 'en-IN', name: 'English (India)' },
  { tag: 'fr-FR', name: 'Français (France)' },
  { tag: 'fr-CA', name: 'Français (Canada)' },
  { tag: 'de-DE', name: 'Deutsch' },
  { tag: 'es-ES', name: 'Español (España)' },
  { tag: 'es-MX', name: 'Español (México)' },
  { tag: 'es-US', name: 'Español (EE. UU.)' },
  { tag: 'it-IT', name: 'Italiano' },
  { tag: 'nl-NL', name: 'Nederlands' },
  { tag: 'pl-PL', name: 'Polski' },
  { tag: 'pt-BR', name: 'Português (Brasil)' },
  { tag: 'tr-TR', name: 'Türkçe' },
  { tag: 'ru-RU', name: 'Русский' },
  { tag: 'ar-SA', name: 'العربية' },
  { tag: 'he-IL', name: 'עברית' },
  { tag: 'hi-IN', name: 'हिन्दी' },
  { tag: 'zh-CN', name: '中文（简体）', script: 'Hans' },
  { tag: 'zh-TW', name: '中文（繁體）', script: 'Hant' },
  { tag: 'ja-JP', name: '日本語' },
  { tag: 'ko-KR', name: '한국어' },
]

export function getLanguageName(tag: string): string {
  return TRANSCRIPTION_LANGUAGES.find((language) => language.tag === tag)?.name ?? tag
}

/** Matches the user's `languageTags` in order, by language and script or region, then by language alone. */
export function findDefaultLanguage(languageTags: readonly string[]): string {
  for (const languageTag of languageTags) {
    const [languageCode, ...subtags] = languageTag.split('-')
    const candidates = TRANSCRIPTION_LANGUAGES.filter(({ tag }) =>
      tag.startsWith(`${languageCode}-`)
    )
    const match =
      candidates.find(({ script }) => script && subtags.includes(script)) ??
      candidates.find(({ tag }) => subtags.includes(tag.split('-')[1])) ??
      candidates[0]
    if (match) return match.tag
  }
  return TRANSCRIPTION_LANGUAGES[0].tag
}
