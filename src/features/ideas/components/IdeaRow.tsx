import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Touchable } from '@/components/Touchable'
import { Typography } from '@/components/Typography'
import { usePageList } from '@/features/pages/hooks/usePageList'
import { findPageIndex } from '@/features/pages/stores/pageList'
import { radii, spacing } from '@/theme/tokens'
import { formatDuration } from '@/utils/formatDuration'
import type { Idea } from '../types'
import { describeIdea } from '../utils/describeIdea'
import { IdeaHandwriting } from './IdeaHandwriting'

export function IdeaRow({ idea, onPress }: { idea: Idea; onPress: () => void }): ReactElement {
  const { t } = useTranslation()
  const pageIndex = usePageList(({ pages }) => findPageIndex(pages, idea.pageId))
  return (
    <Touchable
      aria-label={describeIdea(idea, t)}
      testID="idea-row"
      style={styles.row}
      onPress={onPress}
    >
      <Typography variant="caption" color="textSecondary" isTabular>
        <Typography variant="captionStrong" color="actionText" isTabular>
          {formatDuration(idea.audioOffsetMs)}
        </Typography>
        {` · ${t('common.pageNumber', { number: pageIndex + 1 })}`}
      </Typography>
      {idea.label !== null && <Typography variant="label">{idea.label}</Typography>}
      {idea.ideaIndex !== null && <IdeaHandwriting idea={idea} />}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: {
    gap: spacing.xs,
    padding: spacing.sm,
    borderRadius: radii.row,
  },
})
