import { useEffect, useRef } from 'react'
import { useStore } from 'zustand'
import { useAppState } from '@/runtime/useAppState'
import { useRuntime } from '@/runtime/useRuntime'
import { getLock } from '../stores/lock'

/** Prompts as soon as the app is active, once for each `lockCount`: closing a prompt also makes the app active. */
export function useAutomaticUnlockPrompt(): void {
  const lock = getLock(useRuntime())
  const appState = useAppState()
  const lockCount = useStore(lock.store, (state) => state.lockCount)
  const promptedLockCountRef = useRef<number | null>(null)
  useEffect(() => {
    if (appState !== 'active' || promptedLockCountRef.current === lockCount) return
    promptedLockCountRef.current = lockCount
    void lock.unlockApp()
  }, [lock, appState, lockCount])
}
