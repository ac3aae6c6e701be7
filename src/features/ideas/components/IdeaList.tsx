import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list'
import { memo, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button } from '@/components/Button'
import { EmptyState } from '@/components/EmptyState'
import { Skeleton } from '@/components/Skeleton'
import { Typography } from '@/components/Typography'
import { useNoteSession } from '@/features/notes/session/useNoteSession'
import { useRecordings } from '@/features/recordings/api/listRecordings'
import { createThemedStyles } from '@/theme/createThemedStyles'
import { radii, spacing } from '@/theme/tokens'
import { useIdeas } from '../api/listIdeas'
import { playIdea } from '../api/playIdea'
import { useCurrentIdea } from '../hooks/useCurrentIdea'
import { getLabelEditor } from '../stores/labelEditor'
import type { Idea } from '../types'
import { IDEA_ROW_HEIGHT, IdeaRow } from './IdeaRow'
import { LabelButton } from './LabelButton'

/** Every idea of the open note, with its handwriting and its label. */
export function IdeaList(): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  const session = useNoteSession()
  const { data: ideas, isError, refetch } = useIdeas()
  const recordingIds = useRecordings(session.noteId).data?.map(({ id }) => id) ?? []

  if (isError) {
    return (
      <EmptyState icon="triangle-alert" title={t('recording.errors.loadIdeas')}>
        <Button variant="tinted" label={t('common.retry')} onPress={() => refetch()} />
      </EmptyState>
    )
  }
  if (!ideas) {
    return (
      <View aria-busy style={styles.skeletons}>
        {[0, 1, 2].map((index) => (
          <Skeleton key={index} height={IDEA_ROW_HEIGHT - spacing.sm} />
        ))}
      </View>
    )
  }
  return (
    <View testID="idea-list" style={styles.container}>
      {ideas.length > 0 ? (
        <IdeaRows ideas={ideas} recordingIds={recordingIds} />
      ) : (
        <EmptyState
          icon="diamond"
          title={t('recording.ideas.emptyTitle')}
          message={t('recording.ideas.emptyMessage')}
        />
      )}
      {recordingIds.length > 0 && (
        <View style={styles.footer}>
          <Button
            variant="plain"
            icon="tag"
            label={t('recording.labels.add')}
            onPress={getLabelEditor(session).addLabel}
          />
        </View>
      )}
    </View>
  )
}

function IdeaRows({
  ideas,
  recordingIds,
}: {
  ideas: Idea[]
  recordingIds: number[]
}): ReactElement {
  const currentIdea = useCurrentIdea(ideas)

  function renderItem({ item, index }: ListRenderItemInfo<Idea>): ReactElement {
    const hasHeader = recordingIds.length > 1 && item.recordingId !== ideas[index - 1]?.recordingId
    return (
      <IdeaListItem
        idea={item}
        isCurrent={item === currentIdea}
        recordingNumber={hasHeader ? recordingIds.indexOf(item.recordingId) + 1 : null}
      />
    )
  }

  return (
    <FlashList
      data={ideas}
      keyExtractor={getIdeaKey}
      renderItem={renderItem}
      contentContainerStyle={useStyles().rows}
    />
  )
}

function getIdeaKey(idea: Idea): string {
  return idea.key
}

interface IdeaListItemProps {
  idea: Idea
  isCurrent: boolean
  /** Set on the first idea of each recording, if the note has several. */
  recordingNumber: number | null
}

const IdeaListItem = memo(function IdeaListItem({
  idea,
  isCurrent,
  recordingNumber,
}: IdeaListItemProps): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  const session = useNoteSession()
  return (
    <>
      {recordingNumber !== null && (
        <Typography
          role="heading"
          variant="captionStrong"
          color="textSecondary"
          style={styles.header}
        >
          {t('recording.list.name', { number: recordingNumber })}
        </Typography>
      )}
      <View style={[styles.item, isCurrent && styles.currentItem]}>
        <View style={styles.container}>
          <IdeaRow idea={idea} onPress={() => playIdea(session, idea)} />
        </View>
        <LabelButton idea={idea} />
      </View>
    </>
  )
})

const useStyles = createThemedStyles(({ colors }) => ({
  container: { flex: 1 },
  skeletons: { gap: spacing.sm, padding: spacing.sm },
  rows: { paddingHorizontal: spacing.xs, paddingBottom: spacing.sm },
  header: { paddingHorizontal: spacing.sm, paddingTop: spacing.md, paddingBottom: spacing.xs },
  item: { flexDirection: 'row', alignItems: 'center', borderRadius: radii.row },
  currentItem: { backgroundColor: colors.infoSurface },
  footer: { padding: spacing.xs, borderTopWidth: 1, borderTopColor: colors.border },
}))
