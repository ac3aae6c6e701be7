import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { ConfirmDialog } from '@/components/ConfirmDialog'
import { useNoteSession } from '@/features/notes/session/useNoteSession'
import { getListenPrompt } from '../stores/listenPrompt'

export function ListenPromptDialog(): ReactElement {
  const { t } = useTranslation()
  const prompt = getListenPrompt(useNoteSession())
  const isVisible = useStore(prompt.store, ({ pendingStart }) => pendingStart !== null)
  return (
    <ConfirmDialog
      isVisible={isVisible}
      title={t('recording.listenPrompt.title')}
      message={t('recording.listenPrompt.message')}
      confirmLabel={t('recording.listenPrompt.confirm')}
      cancelLabel={t('recording.listenPrompt.cancel')}
      onConfirm={prompt.confirmPrompt}
      onCancel={prompt.dismissPrompt}
    />
  )
}
