// The size rules that every ImageProcessor shares.

function fitImageSize({ widthPx, heightPx }, maxSidePx) {
  const scale = maxSidePx / Math.max(widthPx, heightPx);
  return {
    widthPx: Math.max(1, Math.round(widthPx * scale)),
    heightPx: Math.max(1, Math.round(heightPx * scale)),
  };
}

/** Resolves to `image`, or releases it and resolves to a copy whose long side is `maxSidePx`. */
export async function limitImageSize(image, maxSidePx) {
  if (Math.max(image.widthPx, image.heightPx) <= maxSidePx) return image;
  try {
    return await image.resize(fitImageSize(image, maxSidePx));
  } finally {
    image.release();
  }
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
