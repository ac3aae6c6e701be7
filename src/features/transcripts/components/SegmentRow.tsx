import { Fragment, memo, use, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Text, View } from 'react-native'
import { useStore } from 'zustand'
import { PressGuardContext } from '@/components/PressGuardContext'
import { Touchable } from '@/components/Touchable'
import { Typography } from '@/components/Typography'
import { createThemedStyles } from '@/theme/createThemedStyles'
import { MIN_TOUCH_TARGET, radii, spacing } from '@/theme/tokens'
import { formatDuration } from '@/utils/formatDuration'
import type { WordTracker } from '../stores/createWordTracker'
import type { TranscriptSegment, TranscriptWord } from '../types'
import { isRightToLeftLanguage, listVisibleWords } from '../utils/segmentText'

/** Looser than body text, since each word is a target. */
const LINE_HEIGHT = 26
const TEXT_PADDING = (MIN_TOUCH_TARGET - LINE_HEIGHT) / 2
/** Android ignores `writingDirection` and takes a paragraph's direction from its first letter. */
const RIGHT_TO_LEFT_MARK = '\u200F'

export type WordPressHandler = (segment: TranscriptSegment, word: TranscriptWord) => void

interface WordTextProps {
  segment: TranscriptSegment
  word: TranscriptWord
  isCurrent: boolean
  onPress: WordPressHandler
}

const WordText = memo(function WordText({
  segment,
  word,
  isCurrent,
  onPress,
}: WordTextProps): ReactElement {
  const styles = useStyles()
  const isPressAllowed = use(PressGuardContext)
  return (
    <Text
      testID="transcript-word"
      aria-current={isCurrent || undefined}
      style={[
        word.recognizedText !== null && styles.correctedWord,
        isCurrent && styles.currentWord,
      ]}
      onPress={(event) => {
        if (isPressAllowed(event)) onPress(segment, word)
      }}
    >
      {word.text}
    </Text>
  )
})

interface SegmentRowProps {
  segment: TranscriptSegment
  language: string
  tracker: WordTracker
  onWordPress: WordPressHandler
}

/** The words are nested in one `Text`, so the system shapes, orders and wraps them as one paragraph. */
export const SegmentRow = memo(function SegmentRow({
  segment,
  language,
  tracker,
  onWordPress,
}: SegmentRowProps): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  const currentWordId = useStore(tracker.store, (state) =>
    state.segmentIndex === segment.segmentIndex ? state.wordId : null
  )
  const isCurrent = currentWordId !== null
  const isRightToLeft = isRightToLeftLanguage(language)
  const visibleWords = listVisibleWords(segment.words)
  const time = formatDuration(segment.startMs)
  const pressFirstWord = (): void => onWordPress(segment, segment.words[0])

  return (
    <View style={[styles.row, isRightToLeft && styles.reversedRow, isCurrent && styles.currentRow]}>
      <Touchable
        aria-label={t('transcript.seekTo', { time })}
        style={styles.timestamp}
        onPress={pressFirstWord}
      >
        <Typography
          isTabular
          variant="caption"
          color={isCurrent ? 'actionText' : 'textSecondary'}
          style={styles.line}
        >
          {time}
        </Typography>
      </Touchable>
      {visibleWords.length === 0 ? (
        <Touchable style={styles.text} onPress={pressFirstWord}>
          <Typography variant="caption" color="textSecondary" style={styles.line}>
            {t('transcript.removedText')}
          </Typography>
        </Touchable>
      ) : (
        <Typography
          accessibilityLanguage={language}
          style={[styles.text, styles.line, isRightToLeft && styles.rightToLeftText]}
        >
          {isRightToLeft && RIGHT_TO_LEFT_MARK}
          {visibleWords.map(({ word, separator }, index) => (
            // Index keys let a recycled row reuse its views.
            <Fragment key={index}>
              {separator}
              <WordText
                segment={segment}
                word={word}
                isCurrent={word.id === currentWordId}
                onPress={onWordPress}
              />
            </Fragment>
          ))}
        </Typography>
      )}
    </View>
  )
})

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    marginHorizontal: spacing.xs,
    borderRadius: radii.row,
  },
  reversedRow: { flexDirection: 'row-reverse' },
  currentRow: { backgroundColor: colors.infoSurface },
  timestamp: {
    alignItems: 'center',
    minWidth: MIN_TOUCH_TARGET,
    paddingHorizontal: spacing.xxs,
    borderRadius: radii.row,
  },
  line: { paddingVertical: TEXT_PADDING, lineHeight: LINE_HEIGHT },
  text: { flex: 1, paddingHorizontal: spacing.sm },
  rightToLeftText: { textAlign: 'right', writingDirection: 'rtl' },
  currentWord: {
    borderRadius: spacing.xs,
    backgroundColor: colors.action,
    color: colors.textOnFill,
  },
  correctedWord: {
    textDecorationLine: 'underline',
    textDecorationStyle: 'dotted',
    textDecorationColor: colors.borderStrong,
  },
}))
