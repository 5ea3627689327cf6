.stage {
  position: relative;
  overflow: hidden;
  touch-action: none;
  -webkit-user-select: none;
  user-select: none;
}

.page-canvas,
.detail-canvas {
  position: absolute;
  top: 0;
  left: 0;
  transform-origin: 0 0;
  /* Touch events stop when their target leaves the DOM, and a re-render replaces the canvas. */
  pointer-events: none;
}

.page-canvas {
  border-radius: 8px;
}
