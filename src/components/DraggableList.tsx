import { useMemo, type ReactElement, type Ref } from 'react'
import type { FlatList } from 'react-native'
import { Gesture } from 'react-native-gesture-handler'
import ReorderableList, { type ReorderableListProps } from 'react-native-reorderable-list'

/** The `delayLongPress` of a row that starts a drag with `useReorderableDrag`. */
export const DRAG_DELAY_MS = 300

/** A list whose rows can be dragged after a long press. */
export function DraggableList<Item>(
  props: ReorderableListProps<Item> & { ref?: Ref<FlatList<Item>> }
): ReactElement {
  // Activating only after the row's long press leaves earlier movement to scrolling.
  const panGesture = useMemo(() => Gesture.Pan().activateAfterLongPress(DRAG_DELAY_MS + 20), [])
  // @ts-expect-error The list takes a builder gesture, whose type name Gesture Handler 3 gave to its hook API.
  return <ReorderableList {...props} testID="draggable-list" panGesture={panGesture} />
}
