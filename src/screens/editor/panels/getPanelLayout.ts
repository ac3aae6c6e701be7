import {
  PAGE_LIST_WIDTH_RANGE,
  TRANSCRIPT_WIDTH_RANGE,
} from '@/features/notes/api/updateNoteLayout'
import { MIN_TOUCH_TARGET, spacing } from '@/theme/tokens'

export type PanelName = 'pageList' | 'transcript'

export const PANEL_WIDTH_RANGES: Record<PanelName, { min: number; max: number }> = {
  pageList: PAGE_LIST_WIDTH_RANGE,
  transcript: TRANSCRIPT_WIDTH_RANGE,
}

/** Between a panel and the edges of the editor. */
export const PANEL_MARGIN = spacing.sm

const MIN_PAGE_AREA_WIDTH = 400

export interface PanelPreference {
  width: number
  isExpanded: boolean
}

export interface PanelPlacement {
  mode: 'collapsed' | 'docked' | 'overlay'
  width: number
  /** Keeps the resize handle on screen and clear of the other panel. */
  maxWidth: number
  /** The width that the panel takes from the page area. */
  inset: number
}

/**
 * An expanded panel docks while the page area keeps `MIN_PAGE_AREA_WIDTH`, the transcript first.
 * Otherwise it covers the page, but only if it is `activePanel`, the one that the user last opened
 * or resized: a note never opens with its page covered.
 */
export function getPanelLayout(
  editorWidth: number,
  preferences: Record<PanelName, PanelPreference>,
  activePanel: PanelName | null
): Record<PanelName, PanelPlacement> {
  function getInset({ width, isExpanded }: PanelPreference, otherInset: number): number {
    const inset = width + PANEL_MARGIN
    return isExpanded && editorWidth - otherInset - inset >= MIN_PAGE_AREA_WIDTH ? inset : 0
  }

  function getPlacement(name: PanelName, inset: number, otherInset: number): PanelPlacement {
    const { width, isExpanded } = preferences[name]
    const undockedMode = isExpanded && name === activePanel ? 'overlay' : 'collapsed'
    const maxWidth = Math.min(
      PANEL_WIDTH_RANGES[name].max,
      editorWidth - otherInset - PANEL_MARGIN - MIN_TOUCH_TARGET
    )
    return {
      mode: inset > 0 ? 'docked' : undockedMode,
      width: Math.min(width, maxWidth),
      maxWidth,
      inset,
    }
  }

  const transcriptInset = getInset(preferences.transcript, 0)
  const pageListInset = getInset(preferences.pageList, transcriptInset)
  return {
    pageList: getPlacement('pageList', pageListInset, transcriptInset),
    transcript: getPlacement('transcript', transcriptInset, pageListInset),
  }
}
