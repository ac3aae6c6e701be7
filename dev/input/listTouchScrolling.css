/* Gesture Handler sets `none` inline, and the list library has no prop for it. */
[data-testid='draggable-list'] {
  touch-action: pan-y !important;
}
