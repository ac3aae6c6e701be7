import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button } from '@/components/Button'
import { Icon } from '@/components/Icon'
import { IconButton } from '@/components/IconButton'
import { Touchable } from '@/components/Touchable'
import { Typography } from '@/components/Typography'
import { createThemedStyles } from '@/theme/createThemedStyles'
import { MIN_TOUCH_TARGET, radii, spacing } from '@/theme/tokens'
import { useFontScale } from '@/theme/useFontScale'
import { getGridLayout } from './getGridLayout'
import { SortMenu } from './SortMenu'

/** Widths at the default text size. */
const MIN_SINGLE_ROW_WIDTH = 760
const MIN_LABELLED_BUTTON_WIDTH = 500

interface LibraryHeaderProps {
  title: string
  width: number
  onOpenDrawer?: () => void
  onOpenSearch: () => void
  /** Omitted while the empty state has the button. */
  onCreateNote?: () => void
}

export function LibraryHeader({
  title,
  width,
  onOpenDrawer,
  onOpenSearch,
  onCreateNote,
}: LibraryHeaderProps): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  const fontScale = useFontScale()
  const isSingleRow = width >= MIN_SINGLE_ROW_WIDTH * fontScale
  const CreateButton = width >= MIN_LABELLED_BUTTON_WIDTH * fontScale ? Button : IconButton
  const searchAndSort = (
    <View style={[styles.row, isSingleRow && styles.inlineSearch]}>
      <Touchable
        testID="search-field"
        aria-label={t('search.title')}
        style={styles.searchField}
        onPress={onOpenSearch}
      >
        <Icon name="search" size={18} color="textSecondary" />
        <Typography color="textSecondary" numberOfLines={1}>
          {t('search.title')}
        </Typography>
      </Touchable>
      <SortMenu />
    </View>
  )
  return (
    <View style={[styles.header, { paddingHorizontal: getGridLayout(width, fontScale).gap }]}>
      <View style={styles.row}>
        {onOpenDrawer && (
          <IconButton icon="panel-left" label={t('library.notebooks')} onPress={onOpenDrawer} />
        )}
        <Typography role="heading" variant="title" numberOfLines={2} style={styles.title}>
          {title}
        </Typography>
        {isSingleRow && searchAndSort}
        {onCreateNote && (
          <CreateButton
            variant="primary"
            icon="square-pen"
            label={t('library.newNote')}
            onPress={onCreateNote}
          />
        )}
      </View>
      {!isSingleRow && searchAndSort}
    </View>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: { gap: spacing.sm, paddingVertical: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: MIN_TOUCH_TARGET },
  title: { flex: 1 },
  inlineSearch: { width: '38%', maxWidth: 400 },
  searchField: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceSubtle,
  },
}))
