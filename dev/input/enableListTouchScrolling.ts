import './listTouchScrolling.css'

/** Lets a finger scroll a `DraggableList` inside `root`, except while it drags a row. */
export function enableListTouchScrolling(root: HTMLElement): void {
  root.addEventListener(
    'touchmove',
    (event) => {
      const list = (event.target as Element).closest('[data-testid=draggable-list]')
      // A drag disables scrolling, but the browser would still start a pan and cancel the pointer.
      const isDragging = list && getComputedStyle(list).overflowY === 'hidden'
      if (isDragging && event.cancelable) event.preventDefault()
    },
    { passive: false }
  )
}
