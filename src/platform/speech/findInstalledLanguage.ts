/** Recognizers use these codes in place of the preferred BCP 47 ones. */
const LANGUAGE_ALIASES: Partial<Record<string, string>> = { cmn: 'zh', iw: 'he' }

/** Reduces `en_US`, `en-US@rg=gbzzzz` and `cmn-Hans-CN` to a lowercase language and region. */
function normalizeLanguageTag(tag: string): string {
  const [language, ...subtags] = tag.toLowerCase().split('@')[0].split(/[-_]/)
  const region = subtags.find((subtag) => /^([a-z]{2}|\d{3})$/.test(subtag))
  return `${LANGUAGE_ALIASES[language] ?? language}-${region ?? ''}`
}

/** Returns the system's own tag for `language`. */
export function findInstalledLanguage(
  installedLanguages: readonly string[],
  language: string
): string | undefined {
  const expectedTag = normalizeLanguageTag(language)
  return installedLanguages.find((tag) => normalizeLanguageTag(tag) === expectedTag)
}
