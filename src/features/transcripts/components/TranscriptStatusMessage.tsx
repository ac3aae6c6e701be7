import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Button } from '@/components/Button'
import { EmptyState } from '@/components/EmptyState'
import type { IconName } from '@/components/Icon'
import { NoticeBox } from '@/components/NoticeBox'
import { getLanguageName } from '@/features/settings/utils/transcriptionLanguages'
import { createSystemSettingsAction } from '@/runtime/createSystemSettingsAction'
import { useRuntime } from '@/runtime/useRuntime'
import { spacing } from '@/theme/tokens'
import type { TranscriptStatus } from '../api/getTranscriptStatus'
import { getTranscriptionQueue } from '../stores/transcriptionQueue'
import type { DisplayState } from '../utils/getDisplayState'
import { TranscriptionProgress } from './TranscriptionProgress'

type ActionName = 'retry' | 'skip' | 'continue' | 'changeLanguage' | 'openSettings'

const PRESENTATIONS: Record<DisplayState, { icon: IconName; actionNames: ActionName[] }> = {
  recording: { icon: 'mic', actionNames: [] },
  waiting: { icon: 'hourglass', actionNames: [] },
  running: { icon: 'audio-lines', actionNames: [] },
  silent: { icon: 'volume-x', actionNames: ['changeLanguage'] },
  unavailable: { icon: 'languages', actionNames: ['retry', 'changeLanguage'] },
  unauthorized: { icon: 'captions-off', actionNames: ['retry', 'openSettings'] },
  recognizerError: { icon: 'circle-alert', actionNames: ['retry', 'skip'] },
  cancelledByUser: { icon: 'circle-pause', actionNames: ['continue'] },
}

interface TranscriptStatusMessageProps {
  recordingId: number
  status: TranscriptStatus
  displayState: DisplayState
  onChangeLanguage: () => void
}

/** Fills the panel while the transcript has no text, and is a banner above it otherwise. */
export function TranscriptStatusMessage({
  recordingId,
  status,
  displayState,
  onChangeLanguage,
}: TranscriptStatusMessageProps): ReactElement {
  const { t } = useTranslation()
  const runtime = useRuntime()
  const { appLifecycle } = runtime.services
  const queue = getTranscriptionQueue(runtime)
  const { icon, actionNames } = PRESENTATIONS[displayState]
  const title = t(`transcript.status.${displayState}.title`)
  const detail = t(
    displayState === 'unavailable' || displayState === 'unauthorized'
      ? `transcript.status.${displayState}.${appLifecycle.systemName}`
      : `transcript.status.${displayState}.detail`,
    { language: getLanguageName(status.language) }
  )
  const retryTranscription = (): void => void queue.retryTranscription(recordingId)
  const actions: Record<ActionName, { label: string; onPress: () => void }> = {
    retry: { label: t('common.retry'), onPress: retryTranscription },
    skip: { label: t('transcript.skip'), onPress: () => void queue.skipFailedChunk(recordingId) },
    continue: { label: t('transcript.continue'), onPress: retryTranscription },
    changeLanguage: { label: t('transcript.changeLanguage'), onPress: onChangeLanguage },
    openSettings: createSystemSettingsAction(runtime),
  }
  const hasText = status.segmentCount > 0
  const progress = (displayState === 'running' || displayState === 'waiting') && (
    <TranscriptionProgress
      label={title}
      caption={hasText ? title : getLanguageName(status.language)}
      fraction={status.progress}
      onCancel={() => void queue.cancelTranscription(recordingId)}
    />
  )

  if (hasText) {
    return (
      <View style={styles.banner}>
        {progress || (
          <NoticeBox
            tone="warning"
            message={title}
            action={actions[actionNames[0]]}
            secondaryAction={actions[actionNames[1]]}
          />
        )}
      </View>
    )
  }
  return (
    <EmptyState icon={icon} title={title} message={detail}>
      {progress || (
        <View style={styles.actions}>
          {actionNames.map((name, index) => (
            <Button key={name} variant={index === 0 ? 'tinted' : 'plain'} {...actions[name]} />
          ))}
        </View>
      )}
    </EmptyState>
  )
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.sm, paddingTop: spacing.sm },
  actions: { maxWidth: '100%', gap: spacing.xs },
})
