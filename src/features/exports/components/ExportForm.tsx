import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'
import { Button } from '@/components/Button'
import { Dialog } from '@/components/Dialog'
import { EmptyState } from '@/components/EmptyState'
import { NoticeBox } from '@/components/NoticeBox'
import { ProgressBar } from '@/components/ProgressBar'
import { SegmentedControl } from '@/components/SegmentedControl'
import { SwitchRow } from '@/components/SwitchRow'
import { describeFailure } from '@/i18n/describeFailure'
import { useRuntime } from '@/runtime/useRuntime'
import { createThemedStyles } from '@/theme/createThemedStyles'
import { radii, spacing } from '@/theme/tokens'
import { exportAudio } from '../api/exportAudio'
import { exportTranscript } from '../api/exportTranscript'
import type { ExportableRecording, ExportSource } from '../api/getExportSource'
import { useExportOperation } from '../hooks/useExportOperation'
import type { TranscriptDocument } from '../transcript/writeTranscriptDocument'
import { AudioSummary } from './AudioSummary'
import { TranscriptExcerpt } from './TranscriptExcerpt'

const FORMAT_NAMES = ['plainText', 'markdown', 'webVtt', 'audio'] as const
/** One height for every format, so that the controls stay under the finger when the format changes. */
const FORM_HEIGHT = 440
/** The title, the actions and the margins of the dialog. */
const DIALOG_FRAME_HEIGHT = 220

interface ExportFormProps {
  source: ExportSource
  recording: ExportableRecording
  onClose: () => void
}

export function ExportForm({ source, recording, onClose }: ExportFormProps): ReactElement {
  const { t } = useTranslation()
  const runtime = useRuntime()
  const styles = useStyles()
  const minHeight = Math.min(FORM_HEIGHT, useWindowDimensions().height - DIALOG_FRAME_HEIGHT)
  const [formatName, setFormatName] = useState<(typeof FORMAT_NAMES)[number]>('plainText')
  const [scope, setScope] = useState<'one' | 'all'>('one')
  const [hasTimestamps, setHasTimestamps] = useState(true)
  const { fraction, error, startExport, cancelExport } = useExportOperation(onClose)

  const { title } = source
  // Subtitles and audio belong to the timeline of one recording.
  const isProse = formatName === 'plainText' || formatName === 'markdown'
  const recordings = isProse && scope === 'all' ? source.recordings : [recording]
  const document: TranscriptDocument | null =
    formatName === 'audio' ? null : { title, recordings, formatName, hasTimestamps }
  const hasContent = !document || recordings.some(({ segmentCount }) => segmentCount > 0)
  const isIncomplete = recordings.some(({ transcriptState }) => transcriptState !== 'done')
  const isRunning = fraction !== null

  function shareFile(): void {
    void startExport((options) =>
      document
        ? exportTranscript(runtime, document, options)
        : exportAudio(runtime, title, recording, options)
    )
  }

  function renderContent(): ReactElement {
    if (!document) return <AudioSummary title={title} recording={recording} />
    if (hasContent) return <TranscriptExcerpt document={document} />
    return (
      <EmptyState
        icon="captions"
        title={t('transcript.empty.title')}
        message={t('exports.noWords')}
      />
    )
  }

  return (
    <Dialog
      title={t('exports.title')}
      maxWidth={560}
      ignoresBackdropPress={isRunning}
      onClose={onClose}
      actions={
        <>
          {isRunning && (
            <View style={styles.progress}>
              <ProgressBar fraction={fraction} label={t('exports.preparing')} />
            </View>
          )}
          <Button
            variant="secondary"
            label={t('common.cancel')}
            onPress={isRunning ? cancelExport : onClose}
          />
          <Button
            icon="share"
            label={t('exports.share')}
            isDisabled={!hasContent || isRunning}
            onPress={shareFile}
          />
        </>
      }
    >
      <View style={[styles.form, { minHeight }]}>
        <SegmentedControl
          label={t('exports.format')}
          options={FORMAT_NAMES.map((value) => ({ value, label: t(`exports.formats.${value}`) }))}
          value={formatName}
          style={styles.formats}
          onValueChange={setFormatName}
        />
        {isProse && source.recordings.length > 1 && (
          <SegmentedControl
            label={t('exports.scope')}
            options={[
              { value: 'one', label: recording.name },
              {
                value: 'all',
                label: t('exports.allRecordings', { total: source.recordings.length }),
              },
            ]}
            value={scope}
            onValueChange={setScope}
          />
        )}
        {isProse && (
          <SwitchRow
            label={t('exports.timestamps')}
            caption={t('exports.timestampsCaption')}
            value={hasTimestamps}
            onValueChange={setHasTimestamps}
          />
        )}
        {error !== null && (
          <NoticeBox tone="error" message={describeFailure(error, t, t('exports.failed'))} />
        )}
        {document && hasContent && isIncomplete && <NoticeBox message={t('exports.incomplete')} />}
        <View style={styles.contentFrame}>
          <View style={styles.content}>{renderContent()}</View>
        </View>
      </View>
    </Dialog>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  form: { gap: spacing.sm },
  formats: { flexWrap: 'wrap' },
  contentFrame: {
    flexGrow: 1,
    minHeight: 140,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceSubtle,
  },
  content: { position: 'absolute', inset: 0 },
  progress: { flex: 1, minWidth: 40, justifyContent: 'center', paddingRight: spacing.sm },
}))
