import { TOOL_COLORS } from '@/features/drawing/utils/toolPresets'
import type { InkDocumentStroke, InkSample } from '../../test/fixtures/InkDocument'
import { generateHandwriting } from '../../test/fixtures/generateHandwriting'
import talkWords from './talk/words.json'

const LEFT_MARGIN = 80
const HIGHLIGHT_SAMPLE_COUNT = 20

/** Longer than the pause that starts a new idea. */
const IDEA_GAP_MS = 1700

interface Section {
  heading: string
  body: string
  color?: string
}

/** Each section is written from the moment that `cueWord` is spoken. */
const TALK_SECTIONS: (Section & { cueWord: string })[] = [
  { cueWord: 'budget', heading: 'New library budget', body: '3 things to decide' },
  {
    cueWord: 'First,',
    heading: '1. Roof',
    body: 'Solar panels cost more now\n→ paid back in 7 years',
  },
  {
    cueWord: 'Second,',
    heading: '2. Reading room',
    body: 'Longer hours, better lighting,\nquiet corners',
  },
  { cueWord: 'Third,', heading: '3. Schedule', body: 'March → next November' },
  {
    cueWord: 'Maria',
    heading: 'To do',
    body: 'Send questions to Maria by Friday!',
    color: TOOL_COLORS.pen.red,
  },
]

function createHighlight(strokes: InkDocumentStroke[], y: number): InkDocumentStroke {
  const xValues = strokes.flatMap(({ points }) => points.map(([x]) => x))
  const [startX, endX] = [Math.min(...xValues), Math.max(...xValues)]
  const points = Array.from({ length: HIGHLIGHT_SAMPLE_COUNT + 1 }, (_, index): InkSample => {
    return [startX + ((endX - startX) * index) / HIGHLIGHT_SAMPLE_COUNT, y, 0.5, index]
  })
  return { tool: 'highlighter', color: TOOL_COLORS.highlighter.yellow, width: 22, points }
}

/** Spreads the samples of `strokes` evenly over the interval. */
function retimeStrokes(
  strokes: InkDocumentStroke[],
  startMs: number,
  endMs: number
): InkDocumentStroke[] {
  const intervalMs = (endMs - startMs) / strokes.flatMap(({ points }) => points).length
  let sampleIndex = 0
  return strokes.map((stroke) => ({
    ...stroke,
    points: stroke.points.map(([x, y, pressure]) => [
      x,
      y,
      pressure,
      startMs + sampleIndex++ * intervalMs,
    ]),
  }))
}

/** Lays sections out down a page, the first as its highlighted title. Returns the strokes of each. */
export function writeSections(sections: Section[]): InkDocumentStroke[][] {
  let nextY = 100
  return sections.map(({ heading, body, color = TOOL_COLORS.pen.blue }, index) => {
    const y = nextY
    const isTitle = index === 0
    const seed = index + 1
    nextY += 80 + body.split('\n').length * 40
    const headingStrokes = generateHandwriting(heading, {
      ...(isTitle ? { xHeight: 17, width: 3 } : { xHeight: 13, width: 2.5, color }),
      x: LEFT_MARGIN,
      y,
      seed,
    })
    return [
      ...headingStrokes,
      ...(isTitle ? [createHighlight(headingStrokes, y - 8)] : []),
      ...generateHandwriting(body, { x: LEFT_MARGIN + 32, y: y + 46, xHeight: 11, width: 2, seed }),
    ]
  })
}

/** Handwritten notes of the sample talk, timed to its words. */
export function writeTalkNotes(talkDurationMs: number): InkDocumentStroke[] {
  const startTimesMs = TALK_SECTIONS.map(({ cueWord }) => {
    const word = talkWords.find(({ text }) => text === cueWord)
    if (!word) throw new Error(`cueWord ${cueWord} is not in words.json`)
    return word.startMs
  })
  return writeSections(TALK_SECTIONS).flatMap((strokes, index) =>
    retimeStrokes(
      strokes,
      startTimesMs[index],
      (startTimesMs[index + 1] ?? talkDurationMs) - IDEA_GAP_MS
    )
  )
}

export function writeSlideAnnotation(): InkDocumentStroke[] {
  return generateHandwriting('→ ask about grants!', {
    x: 440,
    y: 172,
    color: TOOL_COLORS.pen.red,
    width: 2,
  })
}
