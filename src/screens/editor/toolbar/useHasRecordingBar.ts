import { useNoteLayout } from '@/features/notes/session/noteLayout'
import { useSetting } from '@/features/settings/hooks/useSetting'

export function useHasRecordingBar(): boolean {
  const isVisibleByDefault = useSetting((settings) => settings.recordingBarDefaultVisible)
  return !(useNoteLayout((layout) => layout.recordingBarHidden) ?? !isVisibleByDefault)
}
