/* The colour variables come from ui/theme.js. */

.desktop {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 44px;
  min-width: 0;
  padding: 0 16px 0 32px;
  background: var(--border);
  color: var(--text);
  color-scheme: dark;
  accent-color: var(--link);
  font:
    13px/1.4 system-ui,
    sans-serif;
}

.phone-slot {
  flex: none;
}

.phone {
  position: relative;
  overflow: hidden;
  transform-origin: top left;
  background: var(--page);
  box-shadow:
    0 0 0 10px black,
    0 0 0 12px var(--track),
    0 24px 60px var(--scrim);
}

.phone iframe {
  width: 100%;
  height: 100%;
  border: 0;
}

.phone-clock,
.phone-home-indicator {
  position: absolute;
  mix-blend-mode: difference;
  pointer-events: none;
}

.phone-clock {
  top: 0;
  left: 36px;
  display: flex;
  align-items: center;
  font-size: 15px;
  font-weight: 600;
}

.phone-home-indicator {
  bottom: 8px;
  left: 33%;
  width: 34%;
  height: 5px;
  border-radius: 3px;
  background: var(--text);
}

.panel {
  flex: 0 1 680px;
  box-sizing: border-box;
  max-height: 100%;
  padding: 20px 0;
  overflow-y: auto;
}

.panel header {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  margin-bottom: 12px;
}

.panel h1 {
  margin: 0;
  font-size: 20px;
}

.panel h2 {
  margin: 0 0 4px;
  font-size: 14px;
}

.panel p {
  margin: 0;
  color: var(--textMuted);
  overflow-wrap: anywhere;
  white-space: pre-line;
}

.panel p[role='alert'] {
  color: var(--error);
}

.panel-sections {
  columns: 300px;
  column-gap: 12px;
}

.panel section {
  display: flex;
  flex-direction: column;
  gap: 4px;
  margin-bottom: 12px;
  padding: 12px 14px;
  border-radius: 12px;
  background: var(--page);
  break-inside: avoid;
}

.panel label,
.panel-row {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 28px;
}

.panel label > span,
.panel-row > span {
  flex: 1;
  color: var(--textMuted);
}

.panel button,
.panel select,
.panel input[type='text'] {
  box-sizing: border-box;
  max-width: 190px;
  height: 28px;
  padding: 0 9px;
  border: 1px solid var(--track);
  border-radius: 7px;
  background: var(--card);
  color: inherit;
  font: inherit;
}

.panel button {
  cursor: pointer;
}

.panel button:hover {
  border-color: var(--link);
}

.panel button[aria-pressed='true'] {
  background: var(--primary);
}

.park-locator {
  align-self: center;
  width: 180px;
  border-radius: 8px;
  cursor: crosshair;
}
