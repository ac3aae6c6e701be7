import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Divider } from '@/components/Divider'
import { IconMenu } from '@/components/IconMenu'
import { MenuItem } from '@/components/MenuItem'
import { SwitchRow } from '@/components/SwitchRow'
import { useBackup } from '@/features/backups/hooks/useBackup'
import { setWritingMargin } from '@/features/documents/api/setWritingMargin'
import { hasWritingMargin } from '@/features/documents/utils/writingMargin'
import { ExportSheet } from '@/features/exports/components/ExportSheet'
import { exportPdf } from '@/features/exports/pdf/exportPdf'
import { RenameNoteDialog } from '@/features/notes/components/RenameNoteDialog'
import { getNoteLayout } from '@/features/notes/session/noteLayout'
import { useNoteSession } from '@/features/notes/session/useNoteSession'
import { useSessionNote } from '@/features/notes/session/useSessionNote'
import { usePageList } from '@/features/pages/hooks/usePageList'
import { useSetting } from '@/features/settings/hooks/useSetting'
import { getSettings } from '@/features/settings/stores/settings'
import { isFingerDrawingEnabled } from '@/features/settings/utils/settingsSchema'
import type { OperationRunner } from '@/utils/longOperation'
import { useTimelineRecording } from '../recordingBar/useTimelineRecording'
import { useHasRecordingBar } from './useHasRecordingBar'
import type { ToolbarAction } from './useToolbarActions'

const MENU_WIDTH = 312

interface MoreMenuProps {
  /** The toolbar buttons that do not fit. */
  overflowActions: readonly ToolbarAction[]
  runOperation: OperationRunner
}

export function MoreMenu({ overflowActions, runOperation }: MoreMenuProps): ReactElement {
  const { t } = useTranslation()
  const session = useNoteSession()
  const { runtime } = session
  const note = useSessionNote()
  const hasRecordingBar = useHasRecordingBar()
  const hasFingerDrawing = useSetting(isFingerDrawingEnabled)
  const pages = usePageList((state) => state.pages)
  const [isRenaming, setIsRenaming] = useState(false)
  const recording = useTimelineRecording()
  const [exportedRecordingId, setExportedRecordingId] = useState<number | null>(null)
  const { startBackup, backupDialog } = useBackup(session.noteId)

  return (
    <>
      <IconMenu icon="ellipsis" label={t('common.more')} width={MENU_WIDTH}>
        {overflowActions.map((action) => (
          <MenuItem key={action.label} {...action} />
        ))}
        {overflowActions.length > 0 && <Divider />}
        <MenuItem
          icon="text-cursor-input"
          label={t('library.renameNote')}
          onPress={() => setIsRenaming(true)}
        />
        <MenuItem
          icon={hasRecordingBar ? 'eye-off' : 'mic'}
          label={t(hasRecordingBar ? 'editor.hideRecordingBar' : 'editor.showRecordingBar')}
          onPress={() =>
            getNoteLayout(session).updateLayout({ recordingBarHidden: hasRecordingBar })
          }
        />
        <SwitchRow
          icon="pointer"
          label={t('settings.fingerDrawing')}
          value={hasFingerDrawing}
          onValueChange={(fingerDrawingOverride) =>
            getSettings(runtime).updateSettings({ fingerDrawingOverride })
          }
        />
        {pages.some((page) => page.pdf) && (
          <SwitchRow
            icon="columns-2"
            label={t('editor.margin.label')}
            caption={t('editor.margin.caption')}
            value={hasWritingMargin(pages)}
            onValueChange={(isEnabled) =>
              setWritingMargin(session, isEnabled).catch(runtime.notices.reportError)
            }
          />
        )}
        <Divider />
        <MenuItem
          icon="share"
          label={t('editor.export.label')}
          onPress={() => exportPdf(session, runOperation)}
        />
        {recording && recording.durationMs !== null && (
          <MenuItem
            icon="captions"
            label={t('exports.menuLabel')}
            onPress={() => setExportedRecordingId(recording.id)}
          />
        )}
        <MenuItem icon="archive" label={t('backup.backUpNote')} onPress={startBackup} />
      </IconMenu>
      {isRenaming && <RenameNoteDialog note={note} onClose={() => setIsRenaming(false)} />}
      {exportedRecordingId !== null && (
        <ExportSheet
          recordingId={exportedRecordingId}
          onClose={() => setExportedRecordingId(null)}
        />
      )}
      {backupDialog}
    </>
  )
}
