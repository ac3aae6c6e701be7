import { createStore, type StoreApi } from 'zustand/vanilla'

/** iOS dismisses a view controller asynchronously, even without animation, and reports nothing for an unmounted `Modal`. */
export const MODAL_DISMISSAL_DELAY_MS = 100

/** Await this between closing a dialog and opening a picker or share sheet: iOS presents nothing during a dismissal. */
export function waitForModalDismissal(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, MODAL_DISMISSAL_DELAY_MS))
}

export interface ModalStack {
  store: StoreApi<{ presentedId: string | null }>
  /** Returns the function that removes the modal. */
  pushModal(modalId: string): () => void
}

/**
 * An iOS view controller presents one modal at a time. Of the open modals, the stack presents the
 * newest, and only after the previous one has been dismissed.
 */
export function createModalStack(): ModalStack {
  const store = createStore<{ presentedId: string | null }>(() => ({ presentedId: null }))
  let modalIds: string[] = []
  let isDismissing = false

  function presentNewestModal(): void {
    const newestId = modalIds.at(-1) ?? null
    const { presentedId } = store.getState()
    if (isDismissing || presentedId === newestId) return
    if (presentedId === null) return store.setState({ presentedId: newestId })
    isDismissing = true
    store.setState({ presentedId: null })
    void waitForModalDismissal().then(() => {
      isDismissing = false
      presentNewestModal()
    })
  }

  return {
    store,
    pushModal(modalId) {
      modalIds.push(modalId)
      presentNewestModal()
      return () => {
        modalIds = modalIds.filter((id) => id !== modalId)
        presentNewestModal()
      }
    },
  }
}
