import { useEffect, useRef } from 'react'
import { useAppState } from '@/runtime/useAppState'
import { useRuntime } from '@/runtime/useRuntime'
import { getLock } from '../stores/lock'

/** Prompts as soon as the app is active, and only once: closing a prompt makes the app active again. */
export function useAutomaticUnlockPrompt(): void {
  const lock = getLock(useRuntime())
  const appState = useAppState()
  const hasPromptedRef = useRef(false)
  useEffect(() => {
    if (appState !== 'active' || hasPromptedRef.current) return
    hasPromptedRef.current = true
    void lock.unlockApp()
  }, [lock, appState])
}
