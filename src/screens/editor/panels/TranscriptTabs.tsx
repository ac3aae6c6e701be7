import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Touchable } from '@/components/Touchable'
import { Typography } from '@/components/Typography'
import { IdeaList } from '@/features/ideas/components/IdeaList'
import { TranscriptPanel } from '@/features/transcripts/components/TranscriptPanel'
import { createThemedStyles } from '@/theme/createThemedStyles'
import { MAX_PANEL_CONTROL_FONT_SCALE, MIN_TOUCH_TARGET, spacing } from '@/theme/tokens'
import type { AudioPosition } from '@/types/entities'
import { PanelHeader } from './PanelHeader'
import type { Panel } from './usePanels'

const TABS = ['transcript', 'ideas'] as const

interface TranscriptTabsProps {
  panel: Panel
  onSeek: (position: AudioPosition) => void
  onExport: (recordingId: number) => void
}

export function TranscriptTabs({ panel, onSeek, onExport }: TranscriptTabsProps): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  const [selectedTab, setSelectedTab] = useState<(typeof TABS)[number]>('transcript')
  return (
    <>
      <PanelHeader panel={panel}>
        <View role="tablist" style={styles.tabList}>
          {TABS.map((tab) => (
            <Touchable
              key={tab}
              role="tab"
              aria-selected={tab === selectedTab}
              style={styles.tab}
              onPress={() => setSelectedTab(tab)}
            >
              <Typography
                variant="bodyStrong"
                color={tab === selectedTab ? 'actionText' : 'textSecondary'}
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_PANEL_CONTROL_FONT_SCALE}
              >
                {t(`editor.panels.${tab}Tab`)}
              </Typography>
              {tab === selectedTab && <View style={styles.indicator} />}
            </Touchable>
          ))}
        </View>
      </PanelHeader>
      {selectedTab === 'transcript' ? (
        <TranscriptPanel onSeek={onSeek} onExport={onExport} />
      ) : (
        <IdeaList />
      )}
    </>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  tabList: { flex: 1, flexDirection: 'row' },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: MIN_TOUCH_TARGET,
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: spacing.sm,
  },
  indicator: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    bottom: -1,
    height: 2,
    borderRadius: 1,
    backgroundColor: colors.actionText,
  },
}))
