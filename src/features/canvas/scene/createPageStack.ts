import type { SkPicture } from '@shopify/react-native-skia'
import { expandBounds } from '@/ink/geometry/bounds'
import type { PageLayout } from '@/ink/layout/pageLayout'
import { findFramesInRange } from '@/ink/layout/pageNavigation'
import { drawPageBorder } from '@/ink/rendering/drawPaper'
import { NO_FILTER, type InkFilter } from '@/ink/rendering/inkFilter'
import { recordPicture } from '@/ink/rendering/skiaResources'
import { intersectBounds } from '@/ink/tiles/tileGrid'
import type { InkTool, Page } from '@/types/entities'
import type { Bounds } from '@/types/geometry'
import { clampNumber } from '@/utils/clampNumber'
import {
  createPageView,
  type PageView,
  type RasterRequest,
  type SceneResources,
} from './createPageView'
import { convertToPageBounds, drawInFrame, type SceneSpace } from './sceneGeometry'

/** Distances around the view, in view points. Tiles are rasterized within the first. */
const PREFETCH_MARGIN = 112

/** The UI thread can scroll this far into the recorded scene while JavaScript is busy. */
const SCENE_MARGIN = 1200

/** A page keeps its images and its strokes within this distance. */
const RETENTION_MARGIN = 3000

export interface PlanOptions {
  layout: PageLayout
  /** In document coordinates. */
  visibleBounds: Bounds
  zoom: number
  /** The area to rasterize around. It leads `visibleBounds` in a scroll and stays behind in a zoom. */
  rasterBounds: Bounds
  rasterZoom: number
  space: SceneSpace
}

interface PlannedResource {
  resource: RasterRequest['resource']
  view: PageView
  isVisible: boolean
  /** From the centre of the view. */
  distance: number
}

export interface SceneLayers {
  options: PlanOptions
  pictures: Record<InkTool, SkPicture>
  dispose(): void
}

export interface ScenePlan {
  options: PlanOptions
  /** Visible first, then nearest first. */
  resources: PlannedResource[]
  visibleViews: PageView[]
}

/** The pages around the viewport. */
export interface PageStack {
  setFilter(filter: InkFilter): void
  planScene(options: PlanOptions): ScenePlan
  recordLayers(options: PlanOptions): SceneLayers
  dispose(): void
}

function getDistanceFromCenter(area: Bounds, { minX, minY, maxX, maxY }: Bounds): number {
  const x = (area.minX + area.maxX) / 2
  const y = (area.minY + area.maxY) / 2
  return Math.hypot(x - clampNumber(x, minX, maxX), y - clampNumber(y, minY, maxY))
}

export function createPageStack(resources: SceneResources, onChange: () => void): PageStack {
  const views = new Map<Page, PageView>()
  let filter = NO_FILTER

  function getView(page: Page): PageView {
    const view = views.get(page) ?? createPageView(resources, page, filter, onChange)
    views.set(page, view)
    return view
  }

  function retainViews(pages: readonly Page[]): void {
    for (const [page, view] of views) {
      if (pages.includes(page)) continue
      view.dispose()
      views.delete(page)
    }
  }

  return {
    dispose: () => retainViews([]),
    setFilter(nextFilter) {
      filter = nextFilter
      views.forEach((view) => view.setFilter(filter))
    },
    planScene(options) {
      const { layout, visibleBounds, zoom, rasterBounds, rasterZoom, space } = options
      const retainedBounds = expandBounds(visibleBounds, RETENTION_MARGIN / zoom)
      retainViews(findFramesInRange(layout, retainedBounds).map((frame) => frame.page))
      const prefetchBounds = expandBounds(rasterBounds, PREFETCH_MARGIN / rasterZoom)
      // Visible pages are opened first, so that their strokes are read first.
      const visibleViews = findFramesInRange(layout, visibleBounds).map(({ page }) => getView(page))
      const planned = findFramesInRange(layout, expandBounds(visibleBounds, SCENE_MARGIN / zoom))
        .flatMap((frame) => {
          const view = getView(frame.page)
          const visibleArea = convertToPageBounds(visibleBounds, frame)
          return [
            ...view.requestSnapshot(),
            ...view.requestRegion(convertToPageBounds(prefetchBounds, frame), space.scale),
          ].map(({ resource, bounds }) => ({
            resource,
            view,
            isVisible: intersectBounds(bounds, visibleArea) !== null,
            distance: getDistanceFromCenter(visibleArea, bounds),
          }))
        })
        .sort(
          (first, second) =>
            Number(second.isVisible) - Number(first.isVisible) || first.distance - second.distance
        )
      return { options, resources: planned, visibleViews }
    },
    recordLayers(options) {
      const { layout, visibleBounds, zoom, space } = options
      const sceneBounds = expandBounds(visibleBounds, SCENE_MARGIN / zoom)
      const painters = findFramesInRange(layout, sceneBounds).map((frame) => {
        const region = convertToPageBounds(sceneBounds, frame)
        return { frame, paintLayer: getView(frame.page).createPainter(region, space.scale) }
      })
      const recordLayer = (layer: InkTool): SkPicture =>
        recordPicture((canvas) => {
          for (const { frame, paintLayer } of painters) {
            drawInFrame(canvas, space, frame, () => {
              if (layer === 'highlighter') drawPageBorder(canvas, frame.page, space.scale)
              paintLayer(canvas, layer)
            })
          }
        })
      const pictures = { highlighter: recordLayer('highlighter'), pen: recordLayer('pen') }
      const disposePictures = (): void =>
        Object.values(pictures).forEach((picture) => picture.dispose())
      return { options, pictures, dispose: disposePictures }
    },
  }
}
