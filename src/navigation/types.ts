import type { NativeStackScreenProps } from '@react-navigation/native-stack'
import type { AudioPosition } from '@/types/entities'

export interface EditorParams {
  noteId: number
  /** Replaces the note's `lastPageIndex`. */
  pageId?: number
  /** The player seeks here once the note is open. */
  audioPosition?: AudioPosition
}

export type RootStackParamList = {
  Library: undefined
  Editor: EditorParams
  Search: undefined
  Settings: undefined
  Licenses: undefined
}

export type ScreenProps<Route extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Route
>
