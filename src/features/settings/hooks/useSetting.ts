import { useStore } from 'zustand'
import { useRuntime } from '@/runtime/useRuntime'
import { getSettings } from '../stores/settings'
import type { Settings } from '../utils/settingsSchema'

export function useSetting<Value>(selectValue: (settings: Settings) => Value): Value {
  return useStore(getSettings(useRuntime()).store, selectValue)
}
