import type { NoteSession } from '@/features/notes/session/createNoteSession'
import { memoizeByScope } from '@/utils/memoizeByScope'

const getPickerState = memoizeByScope((_session: NoteSession) => ({ isRunning: false }))

/** Ignores the call while an earlier one runs: a system picker fails if another is being presented. */
export async function runExclusivePicker(
  session: NoteSession,
  pickAndAddFile: () => Promise<void>
): Promise<void> {
  const state = getPickerState(session)
  if (state.isRunning) return
  state.isRunning = true
  try {
    await pickAndAddFile()
  } finally {
    state.isRunning = false
  }
}
