const UNITS = ['kB', 'MB', 'GB', 'TB'];

/** Decimal units, as the storage screens of both phone systems use. */
export function formatByteCount(byteCount) {
  if (byteCount < 1000) return `${byteCount} ${byteCount === 1 ? 'byte' : 'bytes'}`;
  let value = byteCount / 1000;
  let unitIndex = 0;
  while (Math.round(value) >= 1000 && unitIndex < UNITS.length - 1) {
    value /= 1000;
    unitIndex += 1;
  }
  return `${value < 9.95 ? value.toFixed(1) : Math.round(value)} ${UNITS[unitIndex]}`;
}
