/**
 * Appends `relativePath` to a directory URI, without a trailing slash. Every reserved character is
 * encoded: expo-file-system leaves brackets as they are, and Android's URI.create() rejects them.
 */
export function joinFileUri(directoryUri, relativePath) {
  const segments = relativePath.split('/').filter(Boolean).map(encodeURIComponent);
  return [directoryUri.replace(/\/$/, ''), ...segments].join('/');
}
