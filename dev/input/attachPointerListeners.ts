import type { StylusBatch, StylusInputViewProps } from '@/services/StylusInputView'
import type { Unsubscribe } from '@/utils/createEmitter'

const PRIMARY_BUTTON = 0
const ERASER_BUTTON = 5
const DEFAULT_PRESSURE = 0.5
const WHEEL_LINE_HEIGHT = 16

interface StylusContact {
  pointerId: number
  isEraser: boolean
  /** Read once for each contact, since reading it forces a layout. */
  viewBounds: DOMRect
  pressure: number
}

export function attachPointerListeners(
  element: HTMLElement,
  { onStylusBatch, onWheelInput }: Pick<StylusInputViewProps, 'onStylusBatch' | 'onWheelInput'>
): Unsubscribe {
  let activeContact: StylusContact | null = null

  function emitBatch(
    contact: StylusContact,
    phase: StylusBatch['phase'],
    events: PointerEvent[]
  ): void {
    const samples = events.map((event) => {
      // `pointerup` always has pressure 0, which is not a measurement.
      contact.pressure = event.pressure || contact.pressure
      return {
        x: event.clientX - contact.viewBounds.left,
        y: event.clientY - contact.viewBounds.top,
        pressure: contact.pressure,
        timeMs: event.timeStamp,
      }
    })
    onStylusBatch({ phase, samples, isEraser: contact.isEraser })
  }

  function handlePointerDown(event: PointerEvent): void {
    if (event.pointerType === 'touch') return
    event.stopPropagation()
    if (activeContact || (event.button !== PRIMARY_BUTTON && event.button !== ERASER_BUTTON)) return
    // An event that a script dispatched has no pointer to capture.
    if (event.isTrusted) element.setPointerCapture(event.pointerId)
    activeContact = {
      pointerId: event.pointerId,
      isEraser: event.button === ERASER_BUTTON,
      viewBounds: element.getBoundingClientRect(),
      pressure: DEFAULT_PRESSURE,
    }
    emitBatch(activeContact, 'down', [event])
  }

  function handleContactEvent(event: PointerEvent): void {
    const contact = activeContact
    if (contact?.pointerId !== event.pointerId) return
    event.stopPropagation()
    if (event.type === 'pointermove') {
      const coalescedEvents = event.getCoalescedEvents()
      emitBatch(contact, 'move', coalescedEvents.length > 0 ? coalescedEvents : [event])
      return
    }
    activeContact = null
    if (event.type === 'pointerup') emitBatch(contact, 'up', [event])
    else emitBatch(contact, 'cancel', [])
  }

  function handleWheel(event: WheelEvent): void {
    event.preventDefault()
    const { left, top } = element.getBoundingClientRect()
    const deltaScale = event.deltaMode === WheelEvent.DOM_DELTA_LINE ? WHEEL_LINE_HEIGHT : 1
    onWheelInput({
      x: event.clientX - left,
      y: event.clientY - top,
      deltaX: event.deltaX * deltaScale,
      deltaY: event.deltaY * deltaScale,
      isZoom: event.ctrlKey,
    })
  }

  const controller = new AbortController()
  const options = { capture: true, passive: false, signal: controller.signal }
  element.style.touchAction = 'none'
  element.style.userSelect = 'none'
  element.addEventListener('pointerdown', handlePointerDown, options)
  element.addEventListener('pointermove', handleContactEvent, options)
  element.addEventListener('pointerup', handleContactEvent, options)
  element.addEventListener('pointercancel', handleContactEvent, options)
  element.addEventListener('wheel', handleWheel, options)
  return () => controller.abort()
}
