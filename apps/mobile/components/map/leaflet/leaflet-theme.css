/* The variables come from the app's palette, through LeafletCanvas. */

.map-canvas {
  position: absolute;
  inset: 0;
  /* Keeps Leaflet's high z-indexes under the app's own controls. */
  isolation: isolate;
}

.map-canvas .leaflet-container {
  height: 100%;
  background: color-mix(in srgb, var(--map-tint) 6%, var(--map-paper));
  font-family: var(--map-face);
}

.map-canvas .leaflet-container .leaflet-control-scale-line,
.map-canvas .leaflet-container .leaflet-control-attribution {
  background: color-mix(in srgb, var(--map-paper) 75%, transparent);
  color: var(--map-ink);
  font-size: 11px;
  text-shadow: none;
}

.map-canvas .leaflet-control-scale-line {
  border-width: 0 1px 1px;
  border-color: var(--map-ink);
}

.map-canvas .leaflet-control-scale {
  margin: 12px;
}
