import { useState, type ReactElement } from 'react'
import { View } from 'react-native'
import { InkExcerpt } from '@/features/canvas/components/InkExcerpt'
import { createThemedStyles } from '@/theme/createThemedStyles'
import { spacing } from '@/theme/tokens'
import type { Idea } from '../types'

const INK_HEIGHT = 32

/** On white in both colour schemes, as on the page. */
export function IdeaHandwriting({ idea }: { idea: Idea }): ReactElement {
  const styles = useStyles()
  const [width, setWidth] = useState(0)
  return (
    <View style={styles.paper}>
      <View style={styles.ink} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        {width > 0 && (
          <InkExcerpt
            // A recycled row must not show its previous idea while this one loads.
            key={idea.key}
            pageId={idea.pageId}
            recordingId={idea.recordingId}
            ideaIndex={idea.ideaIndex}
            width={width}
            height={INK_HEIGHT}
          />
        )}
      </View>
    </View>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  paper: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: 6,
    backgroundColor: colors.page,
  },
  ink: { height: INK_HEIGHT, overflow: 'hidden' },
}))
