import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Divider } from '@/components/Divider'
import { FloatingCard } from '@/components/FloatingCard'
import { IconButton } from '@/components/IconButton'
import { useLongOperation } from '@/components/useLongOperation'
import { ToolButtons } from '@/features/drawing/components/ToolButtons'
import { ToolStyleButton } from '@/features/drawing/components/ToolStyleButton'
import { MIN_TOUCH_TARGET } from '@/theme/tokens'
import { NoteTitle } from '../NoteTitle'
import type { Panels } from '../panels/usePanels'
import { RecordingBar } from '../recordingBar/RecordingBar'
import { RecordingBarFooter } from '../recordingBar/RecordingBarFooter'
import type { OverflowItem, ToolbarLayout } from './getToolbarLayout'
import { MoreMenu } from './MoreMenu'
import { toolbarStyles } from './toolbarStyles'
import { useToolbarActions } from './useToolbarActions'

interface EditorToolbarProps {
  layout: ToolbarLayout
  panels: Panels
  onBack: () => void
}

export function EditorToolbar({ layout, panels, onBack }: EditorToolbarProps): ReactElement {
  const { t } = useTranslation()
  const { overflowItems, hasTitle, recordingBarPosition, recordingBarWidth } = layout
  const { runOperation, progressDialog } = useLongOperation()
  const actions = useToolbarActions(panels, runOperation)
  const isVisible = (item: OverflowItem): boolean => !overflowItems.includes(item)

  function renderButton(item: OverflowItem): ReactElement | null {
    return isVisible(item) ? <IconButton {...actions[item]} /> : null
  }

  return (
    <FloatingCard testID="editor-toolbar" style={toolbarStyles.card}>
      <View style={recordingBarPosition !== 'ownRow' && styles.row}>
        <View role="toolbar" aria-label={t('editor.toolbar')} style={[styles.row, styles.tools]}>
          <IconButton icon="arrow-left" label={t('common.back')} onPress={onBack} />
          {renderButton(panels.leftPanelName)}
          <View style={[styles.row, hasTitle ? styles.title : styles.spacer]}>
            {hasTitle && <NoteTitle />}
          </View>
          <Divider isVertical />
          <ToolButtons
            tools={[
              'pen',
              'highlighter',
              'eraser',
              ...(['lasso', 'seek'] as const).filter(isVisible),
            ]}
          />
          <ToolStyleButton />
          <Divider isVertical />
          <View style={styles.spacer} />
          {renderButton('insertPicture')}
          {renderButton('importDocument')}
          <IconButton {...actions.undo} />
          {renderButton('redo')}
          {renderButton(panels.rightPanelName)}
          <MoreMenu
            overflowActions={overflowItems.map((item) => actions[item])}
            runOperation={runOperation}
          />
        </View>
        {recordingBarPosition && (
          <>
            <Divider isVertical={recordingBarPosition === 'sharedRow'} />
            <View style={{ width: recordingBarWidth }}>
              <RecordingBar width={recordingBarWidth} />
            </View>
          </>
        )}
      </View>
      {recordingBarPosition && <RecordingBarFooter />}
      {progressDialog}
    </FloatingCard>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  tools: { flexGrow: 1, flexShrink: 1 },
  // Four more buttons follow the tools than precede them, so this basis centres the tools.
  title: { flexGrow: 1, flexShrink: 1, flexBasis: 4 * MIN_TOUCH_TARGET },
  spacer: { flex: 1 },
})
