import type { TFunction } from 'i18next'
import { memo, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Icon, type IconName } from '@/components/Icon'
import { Touchable } from '@/components/Touchable'
import { Typography } from '@/components/Typography'
import type { DateFormatter } from '@/features/notes/utils/createDateFormatter'
import { createThemedStyles } from '@/theme/createThemedStyles'
import { radii, spacing } from '@/theme/tokens'
import { formatDuration } from '@/utils/formatDuration'
import type { SearchMatch } from '../types'

const SOURCE_ICONS: Record<SearchMatch['source'], IconName> = {
  title: 'file-text',
  label: 'diamond',
  slide: 'presentation',
  transcript: 'audio-lines',
}

interface SearchResultRowProps {
  match: SearchMatch
  formatDate: DateFormatter
  onPress: (match: SearchMatch) => void
}

function listDetails(
  { source, note, page, recordingNumber }: SearchMatch,
  formatDate: DateFormatter,
  t: TFunction
): string[] {
  if (source === 'title') return [note.notebookTitle, formatDate(note.modifiedAt)]
  const details = [t(`search.sources.${source}`)]
  if (page) details.push(t('common.pageNumber', { number: page.number }))
  if (recordingNumber) details.push(t('recording.list.name', { number: recordingNumber }))
  return details
}

export const SearchResultRow = memo(function SearchResultRow({
  match,
  formatDate,
  onPress,
}: SearchResultRowProps): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  return (
    <Touchable testID="search-result" style={styles.row} onPress={() => onPress(match)}>
      <View style={styles.icon}>
        <Icon name={SOURCE_ICONS[match.source]} size={18} color="textSecondary" />
      </View>
      <View style={styles.text}>
        <Typography>
          {match.snippet.map(({ text, isHighlighted }, index) =>
            isHighlighted ? (
              <Typography
                key={index}
                testID="search-highlight"
                variant="bodyStrong"
                style={styles.highlight}
              >
                {text}
              </Typography>
            ) : (
              text
            )
          )}
        </Typography>
        <Typography variant="caption" color="textSecondary">
          {listDetails(match, formatDate, t).join(' · ')}
        </Typography>
      </View>
      {match.audioPosition && (
        <Typography variant="label" color="actionText" isTabular>
          {formatDuration(match.audioPosition.audioOffsetMs)}
        </Typography>
      )}
    </Touchable>
  )
})

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.row,
  },
  icon: { paddingTop: 1 },
  text: { flex: 1, gap: spacing.xxs },
  highlight: { backgroundColor: colors.actionTint },
}))
