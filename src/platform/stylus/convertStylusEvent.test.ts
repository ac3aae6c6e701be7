import { expect, it } from 'vitest'
import { convertStylusEvent } from './convertStylusEvent'

it('unpacks coalesced samples in order and limits pressure to 1', () => {
  expect(
    convertStylusEvent({
      phase: 'move',
      isEraser: true,
      sampleValues: [1, 2, 0.25, 100, 3, 4, 1.8, 104],
    })
  ).toEqual({
    phase: 'move',
    isEraser: true,
    samples: [
      { x: 1, y: 2, pressure: 0.25, timeMs: 100 },
      { x: 3, y: 4, pressure: 1, timeMs: 104 },
    ],
  })
})
