/** Formats an `opacity` from 0 to 1 as a whole percentage. */
export function formatOpacity(opacity) {
  return `${Math.round(opacity * 100)}%`;
}
