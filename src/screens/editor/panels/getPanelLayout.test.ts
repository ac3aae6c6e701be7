import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { getPanelLayout, PANEL_MARGIN, PANEL_WIDTH_RANGES } from './getPanelLayout'

const BOTH_EXPANDED = {
  pageList: { width: 160, isExpanded: true },
  transcript: { width: 300, isExpanded: true },
}

describe('getPanelLayout', () => {
  it.each([
    [1180, null, 'docked', 'docked'],
    [820, null, 'collapsed', 'docked'],
    [820, 'pageList', 'overlay', 'docked'],
    [699, 'transcript', 'docked', 'overlay'],
    [375, null, 'collapsed', 'collapsed'],
    [375, 'transcript', 'collapsed', 'overlay'],
  ])(
    'at %i pt with activePanel %s: page list %s, transcript %s',
    (width, activePanel, ...modes) => {
      expect(getPanelLayout(width, BOTH_EXPANDED, activePanel)).toMatchObject({
        pageList: { mode: modes[0], width: 160 },
        transcript: { mode: modes[1], width: 300 },
      })
    }
  )

  it('never overlaps the panels or docks them beside a page area under 400 pt', () => {
    const generatePreference = (range) =>
      fc.record({ width: fc.integer(range), isExpanded: fc.boolean() })
    const property = fc.property(
      fc.integer({ min: 320, max: 1400 }),
      fc.record({
        pageList: generatePreference(PANEL_WIDTH_RANGES.pageList),
        transcript: generatePreference(PANEL_WIDTH_RANGES.transcript),
      }),
      fc.constantFrom('pageList', 'transcript', null),
      (editorWidth, preferences, activePanel) => {
        const { pageList, transcript } = getPanelLayout(editorWidth, preferences, activePanel)
        const getExtent = ({ mode, width }) => (mode === 'collapsed' ? 0 : width + PANEL_MARGIN)
        expect(getExtent(pageList) + getExtent(transcript)).toBeLessThan(editorWidth)
        expect(editorWidth - pageList.inset - transcript.inset).toBeGreaterThanOrEqual(
          Math.min(400, editorWidth)
        )
        expect(pageList.maxWidth).toBeGreaterThanOrEqual(PANEL_WIDTH_RANGES.pageList.min)
        expect(transcript.maxWidth).toBeGreaterThanOrEqual(PANEL_WIDTH_RANGES.transcript.min)
      }
    )
    fc.assert(property, { seed: 7, numRuns: 500 })
  })
})
