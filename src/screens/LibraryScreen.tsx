import { useIsFocused } from '@react-navigation/native'
import { useMutation } from '@tanstack/react-query'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useNotebooks } from '@/features/notebooks/api/listNotebooks'
import { createNote } from '@/features/notes/api/createNote'
import type { ScreenProps } from '@/navigation/types'
import { useRuntime } from '@/runtime/useRuntime'
import { createThemedStyles } from '@/theme/createThemedStyles'
import { useFontScale } from '@/theme/useFontScale'
import { Drawer } from './library/Drawer'
import { getSidebarLayout } from './library/getSidebarLayout'
import { LibraryHeader } from './library/LibraryHeader'
import { NoteGrid } from './library/NoteGrid'
import { Sidebar } from './library/Sidebar'
import { useLibraryDialog } from './library/useLibraryDialog'
import { useLibraryNotes } from './library/useLibraryNotes'

const NOTE_CREATION_KEY = ['createNote']

export function LibraryScreen({ navigation }: ScreenProps<'Library'>): ReactElement {
  const { t } = useTranslation()
  const runtime = useRuntime()
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const windowWidth = useWindowDimensions().width
  const { sidebarWidth, isDrawer } = getSidebarLayout(windowWidth, useFontScale())
  const contentWidth = windowWidth - insets.left - insets.right - (isDrawer ? 0 : sidebarWidth)
  const [selectedNotebookId, setSelectedNotebookId] = useState<number | null>(null)
  const [isDrawerOpen, setIsDrawerOpen] = useState(false)
  const { requestDialog, dialog } = useLibraryDialog(selectNotebook)
  // Once the selected notebook has been deleted, all notes show.
  const notebook = useNotebooks().data?.find(({ id }) => id === selectedNotebookId)
  const notebookId = notebook?.id ?? null
  const libraryNotes = useLibraryNotes(notebookId, useIsFocused())

  const openNote = (noteId: number): void => navigation.navigate('Editor', { noteId })
  const noteCreation = useMutation({
    mutationKey: NOTE_CREATION_KEY,
    mutationFn: () => createNote(runtime, notebook?.id),
    onSuccess: openNote,
    onError: (error) => runtime.notices.reportError(error, t('library.createFailed')),
  })

  function startNote(): void {
    // `noteCreation.isPending` changes only in a later render, which a double tap can precede.
    const isCreating = runtime.queryClient.isMutating({ mutationKey: NOTE_CREATION_KEY }) > 0
    if (!isCreating && navigation.isFocused()) noteCreation.mutate()
  }

  function selectNotebook(id: number | null): void {
    setSelectedNotebookId(id)
    setIsDrawerOpen(false)
  }

  function openSettings(): void {
    setIsDrawerOpen(false)
    navigation.navigate('Settings')
  }

  const sidebar = (
    <Sidebar
      width={sidebarWidth}
      selectedNotebookId={notebookId}
      onSelectNotebook={selectNotebook}
      onRequestDialog={requestDialog}
      onOpenSettings={openSettings}
    />
  )
  return (
    <View style={styles.screen}>
      {!isDrawer && sidebar}
      <View
        style={[
          styles.content,
          {
            paddingTop: insets.top,
            paddingRight: insets.right,
            paddingLeft: isDrawer ? insets.left : 0,
          },
        ]}
      >
        <LibraryHeader
          title={notebook?.title ?? t('library.allNotes')}
          width={contentWidth}
          onOpenDrawer={isDrawer ? () => setIsDrawerOpen(true) : undefined}
          onOpenSearch={() => navigation.navigate('Search')}
          onCreateNote={libraryNotes.notes?.length ? startNote : undefined}
        />
        <NoteGrid
          libraryNotes={libraryNotes}
          width={contentWidth}
          onOpenNote={openNote}
          onCreateNote={startNote}
          onRequestDialog={requestDialog}
        />
      </View>
      {isDrawer && isDrawerOpen && (
        <Drawer label={t('library.notebooks')} onClose={() => setIsDrawerOpen(false)}>
          {sidebar}
        </Drawer>
      )}
      {dialog}
    </View>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, flexDirection: 'row', backgroundColor: colors.surface },
  content: { flex: 1 },
}))
