import { afterEach, expect, test, vi } from 'vitest'
import { createModalStack, MODAL_DISMISSAL_DELAY_MS } from './createModalStack'

afterEach(() => void vi.useRealTimers())

function createStackFixture() {
  vi.useFakeTimers()
  const { store, pushModal } = createModalStack()
  async function expectAfterDismissal(expectedId) {
    expect(store.getState().presentedId).toBeNull()
    await vi.advanceTimersByTimeAsync(MODAL_DISMISSAL_DELAY_MS)
    expect(store.getState().presentedId).toBe(expectedId)
  }
  return { store, pushModal, expectAfterDismissal }
}

test('a modal that opens while another closes waits for the dismissal', async () => {
  const { store, pushModal, expectAfterDismissal } = createStackFixture()
  const removeMenu = pushModal('menu')
  expect(store.getState().presentedId).toBe('menu')
  removeMenu()
  pushModal('dialog')
  await expectAfterDismissal('dialog')
})

test('a newer modal replaces an open one, which then returns', async () => {
  const { pushModal, expectAfterDismissal } = createStackFixture()
  pushModal('dialog')
  const removeProgress = pushModal('progress')
  await expectAfterDismissal('progress')
  removeProgress()
  await expectAfterDismissal('dialog')
})
