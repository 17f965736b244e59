/* Each element's transform is the screen point that it marks; its margins put its anchor there. */

.position,
.marker,
.pin,
.cluster {
  position: absolute;
  top: 0;
  left: 0;
  will-change: transform;
}

button {
  display: grid;
  place-items: center;
  width: 44px;
  height: 44px;
  margin: -22px 0 0 -22px;
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  pointer-events: auto;
  touch-action: none;
}

button.passive {
  pointer-events: none;
}

button:active > :first-child {
  filter: brightness(0.85);
}

.position > * {
  position: absolute;
  top: calc(var(--size) / -2);
  left: calc(var(--size) / -2);
  width: var(--size);
  height: var(--size);
  border-radius: 50%;
}

.position {
  color: var(--position);
}

.position[data-state='stale'] {
  color: var(--positionStale);
}

.accuracy-circle {
  border: 1.5px solid;
  opacity: 0.6;
}

.accuracy-circle::before {
  content: '';
  position: absolute;
  inset: 0;
  border-radius: 50%;
  background: currentColor;
  opacity: 0.27;
}

.heading-cone {
  --size: 116px;
  background: radial-gradient(closest-side, currentColor 12%, transparent);
  clip-path: polygon(50% 50%, 22% 0, 78% 0);
  opacity: 0.85;
}

.position-dot {
  --size: 22px;
  border: 3px solid var(--surface);
  background: currentColor;
  box-shadow: 0 1px 4px var(--shadow);
}

[data-state='approximate'] .accuracy-circle {
  border-style: dashed;
}

[data-state='approximate'] .position-dot {
  background: var(--surface);
  box-shadow:
    inset 0 0 0 3px currentColor,
    0 1px 4px var(--shadow);
}

.symbol,
.cluster-count {
  display: grid;
  place-items: center;
  min-width: 28px;
  height: 28px;
  border: 2px solid var(--surface);
  border-radius: 22px;
  background: var(--primary);
  box-shadow: 0 1px 4px var(--shadow);
  color: var(--surface);
  font-size: 13px;
}

.temporary .symbol {
  min-width: 18px;
  height: 18px;
  border-width: 3px;
  background: var(--temporaryMarker);
}

.temporary::before {
  content: '';
  position: absolute;
  inset: 7px;
  z-index: -1;
  border-radius: 50%;
  background: var(--temporaryMarker);
  opacity: 0.28;
}

.vertex .symbol {
  min-width: 22px;
  height: 22px;
  font-size: 11px;
}

.vertex .symbol:empty,
.handle .symbol {
  border: 3px solid var(--primary);
  background: var(--surface);
}

.warning .symbol {
  background: var(--warningMarker);
}

.marker.selected .symbol {
  box-shadow:
    0 0 0 3px var(--text),
    0 1px 8px var(--shadow);
}

.cluster-count {
  min-width: 36px;
  height: 36px;
  padding: 0 5px;
  background: var(--card);
  box-shadow: 0 0 0 1px var(--shadow);
}

.pin {
  margin-top: -44px;
}

.pin.selected,
.marker.selected {
  z-index: 1;
}

/* A square with one sharp corner, turned so that the corner rests on the anchor. */
.pin-head {
  position: absolute;
  right: 22px;
  bottom: 0;
  display: grid;
  place-items: center;
  width: 32px;
  height: 32px;
  border: 2px solid var(--surface);
  border-radius: 50% 50% 2px;
  box-shadow: 1px 1px 4px var(--shadow);
  transform: rotate(45deg);
  transform-origin: 100% 100%;
}

.selected .pin-head {
  transform: rotate(45deg) scale(1.3);
}

.pin-icon {
  width: 15px;
  height: 15px;
  transform: rotate(-45deg);
}

.pin-name {
  position: absolute;
  top: 45px;
  left: 50%;
  display: none;
  max-width: 132px;
  padding: 1px 5px;
  overflow: hidden;
  border-radius: 6px;
  background: var(--surfaceTranslucent);
  font-size: 11px;
  text-overflow: ellipsis;
  white-space: nowrap;
  transform: translateX(-50%);
  pointer-events: none;
}

.named .pin-name {
  display: block;
}
