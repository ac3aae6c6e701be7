import type { ScenePlan } from './createPageStack'

/**
 * - `loading`: some visible content has no image yet.
 * - `approximate`: all of it is visible, some from a snapshot.
 * - `sharp`: all of it is rasterized at the displayed scale.
 */
export type SceneStatus = 'loading' | 'approximate' | 'sharp'

export function getSceneStatus({ resources, visibleViews }: ScenePlan): SceneStatus {
  const incompleteViews = [
    ...visibleViews.filter((view) => !view.isLoaded()),
    ...resources
      .filter(
        ({ resource, isVisible }) => isVisible && !resource.isReady() && !resource.isSettled()
      )
      .map(({ view }) => view),
  ]
  if (incompleteViews.length === 0) return 'sharp'
  return incompleteViews.every((view) => view.hasFallback()) ? 'approximate' : 'loading'
}

export function isSnapshotLoading({ visibleViews }: ScenePlan): boolean {
  return visibleViews
    .flatMap((view) => view.requestSnapshot())
    .some(({ resource }) => !resource.isSettled())
}

/** Whether the visible ink tiles show every edit. */
export function isInkCurrent({ resources, visibleViews }: ScenePlan): boolean {
  return (
    visibleViews.every((view) => view.isLoaded()) &&
    resources.every(
      ({ resource, isVisible }) => !isVisible || !('runStep' in resource) || resource.isSettled()
    )
  )
}
