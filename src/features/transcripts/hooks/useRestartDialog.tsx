import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ConfirmDialog } from '@/components/ConfirmDialog'
import { LanguageDialog } from '@/features/settings/components/LanguageDialog'
import { useRuntime } from '@/runtime/useRuntime'
import { hasCorrections } from '../api/hasCorrections'
import { getTranscriptionQueue } from '../stores/transcriptionQueue'

type Step = { name: 'closed' | 'language' } | { name: 'confirmation'; language: string }

interface RestartDialog {
  openRestartDialog: () => void
  /** The caller renders it. */
  restartDialog: ReactElement | null
}

/** Asks for a language, then for confirmation if corrections would be lost, and transcribes again. */
export function useRestartDialog(recordingId: number, currentLanguage: string): RestartDialog {
  const { t } = useTranslation()
  const runtime = useRuntime()
  const [step, setStep] = useState<Step>({ name: 'closed' })
  const closeDialog = (): void => setStep({ name: 'closed' })

  function restartTranscription(language: string): Promise<void> {
    closeDialog()
    return getTranscriptionQueue(runtime).restartTranscription(recordingId, language)
  }

  async function selectLanguage(language: string): Promise<void> {
    if (await hasCorrections(runtime, recordingId)) setStep({ name: 'confirmation', language })
    else await restartTranscription(language)
  }

  function renderDialog(): ReactElement | null {
    switch (step.name) {
      case 'closed':
        return null
      case 'language':
        return (
          <LanguageDialog
            selectedTag={currentLanguage}
            onSelect={(language) => selectLanguage(language).catch(runtime.notices.reportError)}
            onClose={closeDialog}
          />
        )
      case 'confirmation':
        return (
          <ConfirmDialog
            isDestructive
            title={t('transcript.restart.confirmTitle')}
            message={t('transcript.restart.confirmMessage')}
            confirmLabel={t('transcript.restart.confirm')}
            onConfirm={() => restartTranscription(step.language).catch(runtime.notices.reportError)}
            onCancel={closeDialog}
          />
        )
    }
  }

  return { openRestartDialog: () => setStep({ name: 'language' }), restartDialog: renderDialog() }
}
