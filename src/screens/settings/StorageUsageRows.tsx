import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Divider } from '@/components/Divider'
import type { IconName } from '@/components/Icon'
import { ListRow } from '@/components/ListRow'
import { NoticeBox } from '@/components/NoticeBox'
import { Skeleton } from '@/components/Skeleton'
import { Typography } from '@/components/Typography'
import { useStorageUsage, type StorageUsage } from '@/features/settings/api/getStorageUsage'
import { formatByteCount } from '@/i18n/formatByteCount'

const USAGE_KINDS: readonly { kind: keyof StorageUsage; icon: IconName }[] = [
  { kind: 'audio', icon: 'audio-lines' },
  { kind: 'pdf', icon: 'file-text' },
  { kind: 'image', icon: 'image' },
  { kind: 'database', icon: 'pen-line' },
  { kind: 'snapshots', icon: 'layout-grid' },
]

function ByteCount({ value, isTotal }: { value?: number; isTotal?: boolean }): ReactElement {
  const { i18n } = useTranslation()
  if (value === undefined) return <Skeleton width={56} />
  return (
    <Typography
      isTabular
      variant={isTotal ? 'bodyStrong' : 'body'}
      color={isTotal ? 'text' : 'textSecondary'}
    >
      {formatByteCount(value, i18n)}
    </Typography>
  )
}

export function StorageUsageRows(): ReactElement {
  const { t } = useTranslation()
  const { data: usage, isError, refetch } = useStorageUsage()
  if (isError) {
    return (
      <NoticeBox
        tone="error"
        message={t('settings.storage.failed')}
        action={{ label: t('common.retry'), onPress: refetch }}
      />
    )
  }
  const totalByteCount = usage && Object.values(usage).reduce((sum, byteCount) => sum + byteCount)
  return (
    <>
      <ListRow
        icon="hard-drive"
        title={t('settings.storage.total')}
        trailing={<ByteCount isTotal value={totalByteCount} />}
      />
      <Divider />
      {USAGE_KINDS.map(({ kind, icon }) => (
        <ListRow
          key={kind}
          icon={icon}
          title={t(`settings.storage.${kind}`)}
          trailing={<ByteCount value={usage?.[kind]} />}
        />
      ))}
    </>
  )
}
