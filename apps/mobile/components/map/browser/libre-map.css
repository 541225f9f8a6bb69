/* All that the map needs of MapLibre's own style sheet, which is mostly for controls. */

.maplibregl-canvas {
  position: absolute;
  top: 0;
  left: 0;
}

.maplibregl-interactive {
  cursor: grab;
  user-select: none;
}

.maplibregl-interactive,
.maplibregl-interactive .maplibregl-canvas {
  touch-action: none;
}
