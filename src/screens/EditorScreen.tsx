import type { ReactElement } from 'react'
import { View } from 'react-native'
import { NoteSessionContext } from '@/features/notes/session/useNoteSession'
import type { ScreenProps } from '@/navigation/types'
import { createThemedStyles } from '@/theme/createThemedStyles'
import { EditorFallback } from './editor/EditorFallback'
import { NoteEditor } from './editor/NoteEditor'
import { useOpenNote } from './editor/useOpenNote'

export function EditorScreen({ navigation, route }: ScreenProps<'Editor'>): ReactElement {
  const { session, hasFailed, retryOpening } = useOpenNote(route.params)
  const leaveEditor = (): void => navigation.goBack()
  return (
    <View style={useStyles().screen}>
      {session ? (
        <NoteSessionContext value={session}>
          <NoteEditor audioPosition={route.params.audioPosition} onBack={leaveEditor} />
        </NoteSessionContext>
      ) : (
        <EditorFallback hasFailed={hasFailed} onRetry={retryOpening} onBack={leaveEditor} />
      )}
    </View>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.surfaceSunken },
}))
