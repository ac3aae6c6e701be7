import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { IconButton } from '@/components/IconButton'
import { IconMenu } from '@/components/IconMenu'
import { MenuItem } from '@/components/MenuItem'
import { useNoteSession } from '@/features/notes/session/useNoteSession'
import { formatDuration } from '@/utils/formatDuration'
import { getLabelEditor } from '../stores/labelEditor'
import type { Idea } from '../types'

/** Adds a label to `idea`, or offers to edit or remove the one that it has. */
export function LabelButton({ idea }: { idea: Idea }): ReactElement {
  const { t } = useTranslation()
  const { editLabel, removeLabel } = getLabelEditor(useNoteSession())
  const time = formatDuration(idea.audioOffsetMs)
  if (idea.labelId === null) {
    return (
      <IconButton
        icon="tag"
        color="textSecondary"
        label={t('recording.labels.addAt', { time })}
        onPress={() => editLabel(idea)}
      />
    )
  }
  const menuLabel = t('recording.labels.options', { time })
  return (
    <IconMenu icon="ellipsis" color="textSecondary" label={menuLabel}>
      <MenuItem icon="pencil" label={t('recording.labels.edit')} onPress={() => editLabel(idea)} />
      <MenuItem
        icon="trash-2"
        label={t('recording.labels.remove')}
        isDestructive
        onPress={() => removeLabel(idea)}
      />
    </IconMenu>
  )
}
