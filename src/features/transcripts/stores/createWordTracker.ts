import { createStore, type StoreApi } from 'zustand/vanilla'
import type { Runtime } from '@/runtime/Runtime'
import { findLastIndexAtOrBefore } from '@/utils/findLastIndexAtOrBefore'
import { listWordTimings, type WordTiming } from '../api/listWordTimings'

const WINDOW_WORD_COUNT = 128
const PREFETCH_WORD_COUNT = 32
/** A word stays highlighted through a pause this long, so that the highlight does not flicker. */
const HIGHLIGHT_HOLD_MS = 1000
/** A larger change between two positions is a seek. */
const MAX_PLAYBACK_STEP_MS = 3000

interface WordTrackerState {
  /** The word being spoken. Null during silence. */
  wordId: number | null
  /** The segment at or before the position. Null without a position or words, and while a seek loads. */
  segmentIndex: number | null
  /** Whether the list keeps `segmentIndex` in view. A seek turns it on. */
  isFollowing: boolean
}

/** Maps the playback position to a word. It holds only the words near the position. */
export interface WordTracker {
  store: StoreApi<WordTrackerState>
  /** Null while the player is on another recording. */
  setPosition(positionMs: number | null): void
  setFollowing(isFollowing: boolean): void
  /** Call when the stored words have changed. */
  invalidateWords(): void
}

interface WordWindow {
  words: WordTiming[]
  /** `words` is complete for positions from `startMs` up to `endMs`. */
  startMs: number
  endMs: number
  /** From this position on, the next window is loaded. */
  prefetchMs: number
}

export function createWordTracker(runtime: Runtime, recordingId: number): WordTracker {
  const store = createStore<WordTrackerState>(() => ({
    wordId: null,
    segmentIndex: null,
    isFollowing: true,
  }))
  let wordWindow: WordWindow = { words: [], startMs: 0, endMs: 0, prefetchMs: 0 }
  let positionMs: number | null = null
  let isLoading = false
  let isStale = false

  async function loadWindow(startMs: number): Promise<void> {
    isLoading = true
    isStale = false
    let words: WordTiming[] = []
    try {
      words = await listWordTimings(runtime, recordingId, startMs, WINDOW_WORD_COUNT)
    } catch (error) {
      runtime.notices.reportError(error, runtime.i18n.t('transcript.loadFailed'))
    }
    // Both limits must exceed startMs, or the same window would be loaded again at once.
    const getLimitMs = (index: number): number =>
      words.length < WINDOW_WORD_COUNT ? Infinity : Math.max(startMs + 1, words[index].startMs)
    wordWindow = {
      words,
      startMs: Math.min(startMs, words.at(0)?.startMs ?? 0),
      endMs: getLimitMs(WINDOW_WORD_COUNT - 1),
      prefetchMs: getLimitMs(WINDOW_WORD_COUNT - PREFETCH_WORD_COUNT),
    }
    isLoading = false
    updateState()
  }

  function publishWord(wordId: number | null, segmentIndex: number | null): void {
    const state = store.getState()
    if (state.wordId !== wordId || state.segmentIndex !== segmentIndex) {
      store.setState({ wordId, segmentIndex })
    }
  }

  function updateState(): void {
    if (positionMs === null) return publishWord(null, null)
    const { words, startMs, endMs, prefetchMs } = wordWindow
    if (!isLoading && (isStale || positionMs < startMs || positionMs >= prefetchMs)) {
      void loadWindow(positionMs)
    }
    if (positionMs < startMs || positionMs >= endMs) return publishWord(null, null)
    const index = findLastIndexAtOrBefore(words, positionMs, (word) => word.startMs)
    if (index === -1) return publishWord(null, words.at(0)?.segmentIndex ?? null)
    const word = words[index]
    publishWord(positionMs <= word.endMs + HIGHLIGHT_HOLD_MS ? word.id : null, word.segmentIndex)
  }

  return {
    store,
    setPosition(nextPositionMs) {
      const isSeek = Math.abs((nextPositionMs ?? 0) - (positionMs ?? 0)) > MAX_PLAYBACK_STEP_MS
      positionMs = nextPositionMs
      updateState()
      if (isSeek) store.setState({ isFollowing: true })
    },
    setFollowing: (isFollowing) => store.setState({ isFollowing }),
    invalidateWords() {
      isStale = true
      updateState()
    },
  }
}
