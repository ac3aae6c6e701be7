import { memo, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native'
import { PopoverMenu } from '@/components/PopoverMenu'
import { Touchable } from '@/components/Touchable'
import { useNoteSession } from '@/features/notes/session/useNoteSession'
import { MIN_TOUCH_TARGET, radii } from '@/theme/tokens'
import { formatDuration } from '@/utils/formatDuration'
import { playIdea } from '../api/playIdea'
import type { Idea } from '../types'
import { areClusterPropsEqual } from '../utils/compareIdeas'
import { describeIdea } from '../utils/describeIdea'
import { ClusterRows } from './ClusterRows'
import { MarkerGlyph } from './MarkerGlyph'

interface IdeaMarkerProps {
  /** One idea plays at once; a cluster opens a list to choose from. */
  ideas: readonly Idea[]
  testID: string
  style?: StyleProp<ViewStyle>
}

export const IdeaMarker = memo(function IdeaMarker({
  ideas,
  testID,
  style,
}: IdeaMarkerProps): ReactElement {
  const { t } = useTranslation()
  const session = useNoteSession()
  const [firstIdea] = ideas
  const ideaCount = ideas.length
  const label =
    ideaCount === 1
      ? describeIdea(firstIdea, t)
      : t('recording.ideas.cluster', { ideaCount, time: formatDuration(firstIdea.audioOffsetMs) })

  function renderButton(onPress: () => void): ReactElement {
    return (
      <Touchable
        aria-label={label}
        testID={testID}
        style={[styles.marker, style]}
        onPress={onPress}
      >
        <MarkerGlyph ideaCount={ideaCount} />
      </Touchable>
    )
  }

  if (ideaCount === 1) return renderButton(() => playIdea(session, firstIdea))
  return (
    <PopoverMenu label={label} renderAnchor={renderButton}>
      {(closeMenu) => (
        <ClusterRows
          ideas={ideas}
          onSelect={(idea) => {
            closeMenu()
            void playIdea(session, idea)
          }}
        />
      )}
    </PopoverMenu>
  )
}, areClusterPropsEqual)

const styles = StyleSheet.create({
  marker: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
})
