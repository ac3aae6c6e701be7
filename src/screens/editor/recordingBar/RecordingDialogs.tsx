import type { ReactElement } from 'react'
import { LabelDialog } from '@/features/ideas/components/LabelDialog'
import { ListenPromptDialog } from '@/features/playback/components/ListenPromptDialog'

/** Mounted once in the Editor, since the page and the panels open these too. */
export function RecordingDialogs(): ReactElement {
  return (
    <>
      <ListenPromptDialog />
      <LabelDialog />
    </>
  )
}
