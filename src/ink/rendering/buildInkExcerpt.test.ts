import { Skia } from '@shopify/react-native-skia'
import { expect, test } from 'vitest'
import { createScheduler } from '@/utils/createScheduler'
import { createStroke } from '../../../test/fixtures/createStroke'
import { buildInkExcerpt } from './buildInkExcerpt'

test('an excerpt fits the earliest strokes and omits those that would make it illegible', async () => {
  const strokes = [
    createStroke(
      3,
      [
        [300, 900],
        [340, 930],
      ],
      { audioOffsetMs: 300 }
    ),
    createStroke(
      2,
      [
        [350, 500],
        [400, 560],
      ],
      { audioOffsetMs: 200 }
    ),
    createStroke(
      1,
      [
        [300, 500],
        [340, 530],
      ],
      { audioOffsetMs: 100 }
    ),
  ]
  const steps = buildInkExcerpt(strokes, { width: 200, height: 40 })
  const paths = await createScheduler().runTask(steps, { priority: 'background' })
  expect(paths.map((path) => path.strokeId)).toEqual([1, 2])
  const pathData = paths.map((path) => path.pathData).join('')
  const { x, y, height } = Skia.Path.MakeFromSVGString(pathData).computeTightBounds()
  expect([x, y, y + height].map(Math.round)).toEqual([1, 1, 39])
})
