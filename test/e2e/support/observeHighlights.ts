import type { Page } from '@playwright/test'

export const CURRENT_WORD_SELECTOR = '[data-testid="transcript-word"][aria-current="true"]'

interface Highlight {
  text: string
  /** The audio element's own position when the word became highlighted. */
  audioPositionMs: number
}

/** Call before playback starts. Returns a function that lists the highlights since then. */
export async function observeHighlights(page: Page): Promise<() => Promise<Highlight[]>> {
  const handle = await page.evaluateHandle((selector) => {
    const highlights: Highlight[] = []
    const audioElements: HTMLMediaElement[] = []
    const { play } = HTMLMediaElement.prototype
    HTMLMediaElement.prototype.play = function () {
      audioElements.push(this)
      return play.call(this)
    }
    new MutationObserver(() => {
      const text = document.querySelector(selector)?.textContent
      const audio = audioElements.at(-1)
      if (text && audio?.paused === false)
        highlights.push({ text, audioPositionMs: audio.currentTime * 1000 })
    }).observe(document.body, { subtree: true, attributeFilter: ['aria-current'] })
    return highlights
  }, CURRENT_WORD_SELECTOR)
  return () => handle.jsonValue()
}
