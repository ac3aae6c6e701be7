import { getNoteDisplayTitle } from '@/features/notes/utils/getNoteDisplayTitle'
import type { Runtime } from '@/runtime/Runtime'
import type { Manifest } from '../format/manifest'

const MAX_TITLE_COUNT = 3

/** Warns about notes that have an empty asset entry, which stands for a file that was missing at backup time. */
export function reportMissingAssets({ i18n: { t }, notices }: Runtime, { notes }: Manifest): void {
  const titles = notes
    .filter(({ assets }) => assets.some((asset) => asset.byte_size === 0))
    .map(({ columns }) => t('backup.missing.title', { title: getNoteDisplayTitle(columns, t) }))
  if (titles.length === 0) return
  const shownTitles =
    titles.length > MAX_TITLE_COUNT ? [...titles.slice(0, MAX_TITLE_COUNT), '…'] : titles
  notices.showNotice({
    tone: 'warning',
    message: t('backup.missing.message', { count: titles.length }),
    detail: t('backup.missing.detail', { titles: shownTitles.join(', ') }),
  })
}
