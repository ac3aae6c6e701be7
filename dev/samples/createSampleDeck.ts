import { PDFDocument, rgb, StandardFonts } from '@cantoo/pdf-lib'

const SLIDE_WIDTH = 720
const SLIDE_HEIGHT = 405

const SLIDES = [
  [
    'The new library',
    'A roof that makes its own power',
    'A reading room for 120',
    'Open next November',
  ],
  ['Roof', '240 solar panels', 'Paid back in seven years', 'Rainwater for the garden'],
  ['Reading room', 'Open until ten at night', 'Daylight from the north', 'Six quiet corners'],
  ['Schedule', 'March: construction starts', 'August: interior work', 'November: opening'],
]

export async function createSampleDeck(): Promise<Uint8Array> {
  const deck = await PDFDocument.create()
  const titleFont = await deck.embedFont(StandardFonts.HelveticaBold)
  for (const [title, ...bullets] of SLIDES) {
    const page = deck.addPage([SLIDE_WIDTH, SLIDE_HEIGHT])
    page.drawRectangle({
      y: SLIDE_HEIGHT - 110,
      width: SLIDE_WIDTH,
      height: 110,
      color: rgb(0.06, 0.36, 0.36),
    })
    page.drawText(title, {
      x: 48,
      y: SLIDE_HEIGHT - 72,
      size: 36,
      font: titleFont,
      color: rgb(1, 1, 1),
    })
    const text = bullets.map((bullet) => `•  ${bullet}`).join('\n')
    page.drawText(text, { x: 48, y: SLIDE_HEIGHT - 172, size: 22, lineHeight: 56 })
  }
  return deck.save()
}
