/* The colour variables come from ui/theme.js, through main.js. */

@font-face {
  font-family: Inter;
  src: url('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf');
}

* {
  box-sizing: border-box;
  -webkit-tap-highlight-color: transparent;
  -webkit-touch-callout: none;
  -webkit-user-drag: none;
  -webkit-user-select: none;
  user-select: none;
}

body {
  position: fixed;
  inset: 0;
  margin: 0;
  color: var(--text);
  font:
    12px / 16px Inter,
    sans-serif;
  -webkit-text-size-adjust: none;
}

/* Unlike `hidden`, `clip` cannot be scrolled by focusing a pin near the edge. */
.scene {
  position: absolute;
  inset: 0;
  overflow: clip;
  background: var(--background);
  touch-action: none;
}

.scene.image {
  background: var(--card);
}

.layer {
  position: absolute;
  inset: 0;
  z-index: 0;
  pointer-events: none;
}

.base-map.leaflet-container {
  overflow: visible;
  background: none;
  transform-origin: 0 0;
  pointer-events: none;
  will-change: transform;
}

.base-tile {
  display: block;
  width: 100%;
  height: 100%;
  transform: scale(var(--tile-scale));
}

.base-map .blended {
  mix-blend-mode: hard-light;
  filter: brightness(0.62) contrast(1.6);
}

.overlay,
.overlay canvas {
  position: absolute;
  top: 0;
  left: 0;
}

.overlay canvas {
  transform-origin: 0 0;
  will-change: transform, opacity;
}

.paper {
  width: 100%;
  height: 100%;
  fill: var(--paper);
}

.lines {
  width: 100%;
  height: 100%;
  fill: none;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.lines .casing {
  stroke: var(--surface);
  stroke-width: 5.5;
}

.lines .stroke {
  stroke: var(--primary);
  stroke-width: 2.5;
}

.lines .fill {
  fill: var(--primary);
  fill-opacity: 0.18;
  fill-rule: evenodd;
}

.measure .stroke {
  stroke: var(--temporaryMarker);
  stroke-dasharray: 6 6;
}

.navigation .casing {
  stroke-width: 7;
}

.navigation .stroke {
  stroke-width: 4;
}

.crop .fill {
  fill: var(--scrim);
  fill-opacity: 1;
}

.legend {
  position: absolute;
  right: 76px;
  left: 12px;
  z-index: 0;
  display: flex;
  flex-direction: column;
  align-items: flex-start;
  gap: 4px;
  padding-bottom: 6px;
  pointer-events: none;
}

.scale-bar {
  padding: 0 0 0 4px;
  border: 2px solid var(--text);
  border-top: 0;
  background: var(--surfaceTranslucent);
  font-size: 11px;
  white-space: nowrap;
}

.attribution {
  padding: 1px 5px;
  border-radius: 4px;
  background: var(--surfaceTranslucent);
  color: var(--noticeText);
  font-size: 10px;
  line-height: 13px;
}

.attribution:empty {
  display: none;
}

.attribution a {
  position: relative;
  color: inherit;
  text-decoration: none;
  pointer-events: auto;
}

/* Makes the target 44 px high. It lies below the text of the other links. */
.attribution a::before {
  content: '';
  position: absolute;
  inset: -25px 0 -7px;
  z-index: -1;
}
