import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { AppLogo } from '@/components/AppLogo'
import { Divider } from '@/components/Divider'
import { ErrorState } from '@/components/ErrorState'
import { ListRow } from '@/components/ListRow'
import { Typography } from '@/components/Typography'
import { useNotebooks } from '@/features/notebooks/api/listNotebooks'
import { createThemedStyles } from '@/theme/createThemedStyles'
import { MIN_TOUCH_TARGET, spacing } from '@/theme/tokens'
import { NotebookList } from './NotebookList'
import { SidebarRow } from './SidebarRow'
import type { DialogRequest } from './types'

interface SidebarProps {
  width: number
  selectedNotebookId: number | null
  onSelectNotebook: (notebookId: number | null) => void
  onRequestDialog: (request: DialogRequest) => void
  onOpenSettings: () => void
}

export function Sidebar({ width, onOpenSettings, ...listProps }: SidebarProps): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const { data: notebooks, isError, refetch } = useNotebooks()
  return (
    <View
      role="navigation"
      style={[
        styles.sidebar,
        {
          width: width + insets.left,
          paddingLeft: insets.left + spacing.md,
          paddingTop: insets.top + spacing.lg,
          paddingBottom: insets.bottom + spacing.sm,
        },
      ]}
    >
      <View style={styles.brand}>
        <AppLogo />
        <Typography variant="heading">{t('common.appName')}</Typography>
      </View>
      <SidebarRow
        icon="layout-grid"
        title={t('library.allNotes')}
        noteCount={notebooks?.reduce((count, notebook) => count + notebook.noteCount, 0)}
        isSelected={listProps.selectedNotebookId === null}
        onPress={() => listProps.onSelectNotebook(null)}
      />
      <Typography
        role="heading"
        variant="captionStrong"
        color="textSecondary"
        style={styles.sectionTitle}
      >
        {t('library.notebooks')}
      </Typography>
      <View style={styles.list}>
        {isError ? (
          <ErrorState title={t('library.notebooksFailed')} onRetry={refetch} />
        ) : (
          notebooks && <NotebookList notebooks={notebooks} {...listProps} />
        )}
      </View>
      <Divider />
      <ListRow icon="settings" title={t('settings.title')} onPress={onOpenSettings} />
    </View>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  sidebar: {
    paddingRight: spacing.md,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceSubtle,
  },
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_TARGET,
    marginBottom: spacing.lg,
    paddingHorizontal: spacing.xs,
  },
  sectionTitle: { marginTop: spacing.lg, marginBottom: spacing.xs, paddingHorizontal: spacing.md },
  list: { flex: 1 },
}))
