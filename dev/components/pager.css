.pager {
  position: absolute;
  inset: 0;
  overflow: clip;
  touch-action: none;
  user-select: none;
}

.pager-track {
  display: flex;
  height: 100%;
}

@media (prefers-reduced-motion: no-preference) {
  .pager-track[data-dragging='false'] {
    transition: translate 250ms ease-out;
  }
}

.pager-page {
  display: grid;
  flex: 0 0 100%;
  grid-template: 100% / 100%;
  min-width: 0;
}
