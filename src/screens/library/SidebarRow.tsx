import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { DRAG_DELAY_MS } from '@/components/DraggableList'
import { Icon, type IconName } from '@/components/Icon'
import { Touchable } from '@/components/Touchable'
import { Typography } from '@/components/Typography'
import { createThemedStyles } from '@/theme/createThemedStyles'
import { MIN_TOUCH_TARGET, radii, spacing } from '@/theme/tokens'

interface SidebarRowProps {
  icon: IconName
  title: string
  /** Undefined until the notebooks have loaded. */
  noteCount?: number
  isSelected: boolean
  menu?: ReactNode
  onPress: () => void
  onLongPress?: () => void
}

export function SidebarRow({
  icon,
  title,
  noteCount,
  isSelected,
  menu,
  ...pressHandlers
}: SidebarRowProps): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  const detailColor = isSelected ? 'actionText' : 'textSecondary'
  return (
    <View style={[styles.row, isSelected && styles.selectedRow]}>
      <Touchable
        aria-label={
          noteCount === undefined
            ? title
            : `${title}, ${t('library.noteCount', { count: noteCount })}`
        }
        isSelected={isSelected}
        style={styles.button}
        delayLongPress={DRAG_DELAY_MS}
        {...pressHandlers}
      >
        <Icon name={icon} size={18} color={detailColor} />
        <Typography
          variant={isSelected ? 'bodyStrong' : 'body'}
          color={isSelected ? 'actionText' : 'text'}
          numberOfLines={2}
          style={styles.title}
        >
          {title}
        </Typography>
        <Typography variant="caption" color={detailColor} isTabular>
          {noteCount}
        </Typography>
      </Touchable>
      {menu && <View style={styles.menu}>{menu}</View>}
    </View>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { justifyContent: 'center', borderRadius: radii.row, backgroundColor: colors.surfaceSubtle },
  selectedRow: { backgroundColor: colors.actionTint },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: MIN_TOUCH_TARGET,
    paddingLeft: spacing.md,
    paddingRight: MIN_TOUCH_TARGET,
    paddingVertical: spacing.xs,
    borderRadius: radii.row,
  },
  title: { flex: 1 },
  menu: { position: 'absolute', right: 0 },
}))
