import type { i18n as I18n } from 'i18next'
import prettyBytes from 'pretty-bytes'

/** pretty-bytes localizes the number but not the unit: French has "Mo" for "MB". */
export function formatByteCount(byteCount: number, i18n: I18n): string {
  return prettyBytes(byteCount, { locale: i18n.language }).replace(
    /B$/,
    i18n.t('settings.storage.byteSymbol')
  )
}
