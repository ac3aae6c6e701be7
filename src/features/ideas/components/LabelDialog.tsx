import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { TextPromptDialog } from '@/components/TextPromptDialog'
import { useNoteSession } from '@/features/notes/session/useNoteSession'
import { formatDuration } from '@/utils/formatDuration'
import { MAX_LABEL_LENGTH, saveIdeaLabel } from '../api/saveIdeaLabel'
import { getLabelEditor } from '../stores/labelEditor'

export function LabelDialog(): ReactElement | null {
  const { t } = useTranslation()
  const session = useNoteSession()
  const { store, closeEditor } = getLabelEditor(session)
  const target = useStore(store, (state) => state.target)
  if (!target) return null
  const isNew = target.labelId === null
  return (
    <TextPromptDialog
      title={t(isNew ? 'recording.labels.add' : 'recording.labels.edit')}
      label={t('recording.labels.field', { time: formatDuration(target.audioOffsetMs) })}
      placeholder={t('recording.labels.placeholder')}
      initialValue={target.label ?? ''}
      maxLength={MAX_LABEL_LENGTH}
      confirmLabel={t('recording.labels.save')}
      allowsEmptyValue={!isNew}
      onSubmit={(text) => saveIdeaLabel(session, target, text)}
      onClose={closeEditor}
    />
  )
}
