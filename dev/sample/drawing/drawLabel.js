/** Draws `text` at `[x, y]`, with an outline in `haloColor` if one is given. */
export function drawLabel(context, text, [x, y], style) {
  const { font, color, haloColor, haloWidth = 3, textAlign = 'center', letterSpacing = 0 } = style;
  Object.assign(context, {
    font,
    textAlign,
    textBaseline: 'middle',
    letterSpacing: `${letterSpacing}px`,
    fillStyle: color,
  });
  if (haloColor) {
    Object.assign(context, { strokeStyle: haloColor, lineWidth: haloWidth, lineJoin: 'round' });
    context.strokeText(text, x, y);
  }
  context.fillText(text, x, y);
}
