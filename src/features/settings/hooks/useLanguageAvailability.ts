import { useQuery } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'
import { useAppState } from '@/runtime/useAppState'
import { useRuntime } from '@/runtime/useRuntime'

/** Returns a translated caption. Checks again on each return, since languages are installed in the system settings. */
export function useLanguageAvailability(languageTag: string): string {
  const { t } = useTranslation()
  const { speechRecognizer } = useRuntime().services
  const { data: isAvailable, isPending } = useQuery({
    queryKey: ['languageAvailability', languageTag],
    queryFn: () => speechRecognizer.isLanguageAvailable(languageTag),
    enabled: useAppState() === 'active',
    staleTime: 0,
  })
  if (isPending) return t('settings.language.checking')
  return t(isAvailable ? 'settings.language.available' : 'settings.language.unavailable')
}
