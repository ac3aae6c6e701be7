import { createSlideDeck, SLIDE_SIZE } from '../fixtures/createPdf'
import { createPicture } from '../fixtures/createPicture'
import { createSpeech } from '../fixtures/createSpeech'

const [width, height] = SLIDE_SIZE

export const SLIDE_SIZES = [
  { width, height },
  { width, height },
]
export const SLIDE_DECK = await createSlideDeck(SLIDE_SIZES.length)
export const PICTURE = createPicture({ width: 16, height: 16 })
/** What every recording says, up to its duration. */
export const SPEECH_WORDS = createSpeech(2000)
