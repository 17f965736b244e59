/** Returns one character for each byte from `start` to `end`, for matching file signatures. */
export function readLatin1(bytes, start, end) {
  return String.fromCharCode(...bytes.subarray(start, end));
}
