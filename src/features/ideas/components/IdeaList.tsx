import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button } from '@/components/Button'
import { EmptyState } from '@/components/EmptyState'
import { ErrorState } from '@/components/ErrorState'
import { Skeleton } from '@/components/Skeleton'
import { useNoteSession } from '@/features/notes/session/useNoteSession'
import { useRecordings } from '@/features/recordings/api/listRecordings'
import { createThemedStyles } from '@/theme/createThemedStyles'
import { spacing } from '@/theme/tokens'
import { useIdeas } from '../api/listIdeas'
import { getLabelEditor } from '../stores/labelEditor'
import { IdeaRows } from './IdeaRows'

/** Every idea of the open note, with its handwriting and its label. */
export function IdeaList(): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  const session = useNoteSession()
  const { data: ideas, isError, refetch } = useIdeas()
  const recordingIds = useRecordings(session.noteId).data?.map(({ id }) => id) ?? []

  if (isError) {
    return <ErrorState title={t('recording.errors.loadIdeas')} onRetry={refetch} />
  }
  if (!ideas) {
    return (
      <View aria-busy style={styles.skeletons}>
        {[0, 1, 2].map((index) => (
          <Skeleton key={index} height={72} />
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

const useStyles = createThemedStyles(({ colors }) => ({
  container: { flex: 1 },
  skeletons: { gap: spacing.sm, padding: spacing.sm },
  footer: { padding: spacing.xs, borderTopWidth: 1, borderTopColor: colors.border },
}))
