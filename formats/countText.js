/** "1 overlay", "1,200 waypoints". `noun` is singular, and its plural adds an s. */
export function formatCount(count, noun) {
  return `${count.toLocaleString('en')} ${noun}${count === 1 ? '' : 's'}`;
}
