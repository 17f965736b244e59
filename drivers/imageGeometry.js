// The size arithmetic that every ImageProcessor shares.

/** Scales `size` down, never up, so that its long side is at most `maxSidePx`. */
export function fitImageSize({ widthPx, heightPx }, maxSidePx) {
  const scale = Math.min(1, maxSidePx / Math.max(widthPx, heightPx));
  return {
    widthPx: Math.max(1, Math.round(widthPx * scale)),
    heightPx: Math.max(1, Math.round(heightPx * scale)),
  };
}

/** The native crop does not check origin plus size, and the two systems fail differently. */
export function requireRegionInside(region, size) {
  const { x, y, widthPx, heightPx } = region;
  if (x < 0 || y < 0 || x + widthPx > size.widthPx || y + heightPx > size.heightPx) {
    throw new RangeError(
      `Region ${JSON.stringify(region)} exceeds the ${size.widthPx}x${size.heightPx} image.`,
    );
  }
}
