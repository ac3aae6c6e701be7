import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Divider } from '@/components/Divider'
import { Icon } from '@/components/Icon'
import { MenuItem } from '@/components/MenuItem'
import { Touchable } from '@/components/Touchable'
import { Typography } from '@/components/Typography'
import { PageThumbnail } from '@/features/canvas/components/PageThumbnail'
import type { DateFormatter } from '@/features/notes/utils/createDateFormatter'
import { getNoteDisplayTitle } from '@/features/notes/utils/getNoteDisplayTitle'
import { createThemedStyles } from '@/theme/createThemedStyles'
import { MIN_TOUCH_TARGET, radii, spacing } from '@/theme/tokens'
import { OptionsMenu } from './OptionsMenu'
import type { DialogRequest, LibraryNote } from './types'

const BORDER_WIDTH = 1

interface NoteCardProps {
  note: LibraryNote
  width: number
  thumbnailHeight: number
  formatDate: DateFormatter
  onOpen: (noteId: number) => void
  onRequestDialog: (request: DialogRequest) => void
}

export function NoteCard({
  note,
  width,
  thumbnailHeight,
  formatDate,
  onOpen,
  onRequestDialog,
}: NoteCardProps): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  const title = getNoteDisplayTitle(note, t)
  const date = formatDate(note.modifiedAt)
  return (
    <View style={[styles.card, { width }]}>
      <Touchable
        testID="note-card"
        aria-label={[title, date, ...(note.hasAudio ? [t('library.hasAudio')] : [])].join(', ')}
        pressedStyle={styles.pressed}
        onPress={() => onOpen(note.id)}
      >
        <View style={[styles.frame, { height: thumbnailHeight }]}>
          <View style={styles.spacer} />
          <PageThumbnail page={note.firstPage} width={width - 2 * BORDER_WIDTH} />
          <View style={styles.spacer} />
          {note.hasAudio && (
            <View style={styles.badge}>
              <Icon name="mic" size={14} color="textOnFill" />
            </View>
          )}
        </View>
        <View style={styles.text}>
          <Typography variant="label" numberOfLines={2}>
            {title}
          </Typography>
          <Typography variant="caption" color="textSecondary">
            {date}
          </Typography>
        </View>
      </Touchable>
      <View style={[styles.menu, { top: thumbnailHeight }]}>
        <OptionsMenu title={title}>
          <MenuItem
            icon="pencil"
            label={t('common.rename')}
            onPress={() => onRequestDialog({ type: 'renameNote', note })}
          />
          <MenuItem
            icon="folder-input"
            label={t('library.move')}
            onPress={() => onRequestDialog({ type: 'moveNote', note })}
          />
          <MenuItem
            icon="archive"
            label={t('backup.backUpNote')}
            onPress={() => onRequestDialog({ type: 'backUpNote', note })}
          />
          <Divider />
          <MenuItem
            icon="trash-2"
            label={t('common.delete')}
            isDestructive
            onPress={() => onRequestDialog({ type: 'deleteNote', note })}
          />
        </OptionsMenu>
      </View>
    </View>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { paddingBottom: spacing.xl },
  pressed: { opacity: 0.7 },
  frame: {
    overflow: 'hidden',
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceSunken,
  },
  // Spacers centre a slide, and collapse so that a tall page shows its top.
  spacer: { flex: 1 },
  badge: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.action,
  },
  text: {
    paddingTop: spacing.md,
    paddingLeft: spacing.xxs,
    paddingRight: MIN_TOUCH_TARGET - spacing.sm,
    // Contrast checkers would otherwise take the clipped part of a tall page as the background.
    backgroundColor: colors.surface,
  },
  menu: { position: 'absolute', right: -spacing.sm },
}))
