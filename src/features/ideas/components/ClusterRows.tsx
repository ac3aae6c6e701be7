import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/Button'
import type { Idea } from '../types'
import { IdeaRow } from './IdeaRow'

/** A cluster of a long recording has hundreds of ideas, and each row draws ink. */
const BATCH_ROW_COUNT = 12

interface ClusterRowsProps {
  ideas: readonly Idea[]
  onSelect: (idea: Idea) => void
}

export function ClusterRows({ ideas, onSelect }: ClusterRowsProps): ReactElement {
  const { t } = useTranslation()
  const [rowCount, setRowCount] = useState(BATCH_ROW_COUNT)
  return (
    <>
      {ideas.slice(0, rowCount).map((idea) => (
        <IdeaRow key={idea.key} idea={idea} onPress={() => onSelect(idea)} />
      ))}
      {rowCount < ideas.length && (
        <Button
          variant="plain"
          label={t('recording.ideas.showMore')}
          onPress={() => setRowCount(rowCount + BATCH_ROW_COUNT)}
        />
      )}
    </>
  )
}
