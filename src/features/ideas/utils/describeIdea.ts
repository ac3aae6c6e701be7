import type { TFunction } from 'i18next'
import { formatDuration } from '@/utils/formatDuration'
import type { Idea } from '../types'

/** Returns the accessible name of an idea's marker or row. */
export function describeIdea({ label, audioOffsetMs }: Idea, t: TFunction): string {
  const time = formatDuration(audioOffsetMs)
  return label === null
    ? t('recording.ideas.marker', { time })
    : t('recording.ideas.labelledMarker', { label, time })
}
